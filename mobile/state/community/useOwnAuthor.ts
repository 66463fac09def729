import type { Author } from '@dinfa/core';
import { useMemo } from 'react';
import { useQueryScope } from '../accounts/useSession';
import { useUser } from '../accounts/useUser';
import { useIsProductOwned } from '../purchases/usePurchases';

/** Returns the author of queued content. Its name is empty until the profile has loaded. */
export function useOwnAuthor(): Author {
  const id = useQueryScope();
  const { user } = useUser();
  const isSupporter = useIsProductOwned('supporter_badge');
  return useMemo(
    () => ({ id, displayName: '', avatarUrl: null, ...user, isSupporter }),
    [user, id, isSupporter],
  );
}
