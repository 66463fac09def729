import type { Author } from '@dinfa/core';
import { useMemo } from 'react';
import { useQueryScope } from '../accounts/useSession';
import { useUser } from '../accounts/useUser';

/** Returns the author of queued content. Its name is empty until the profile has loaded. */
export function useOwnAuthor(): Author {
  const id = useQueryScope();
  const { user } = useUser();
  return useMemo(() => user ?? { id, displayName: '', avatarUrl: null }, [user, id]);
}
