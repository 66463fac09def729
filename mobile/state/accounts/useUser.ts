import type { User } from '@dinfa/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../ServicesProvider';
import { usePendingEntries } from '../writes/useWrites';
import { createUserKey } from './profileWrites';
import { useApi, useQueryScope, useUserId } from './useSession';

interface UserState {
  /** The signed-in user, with the changes that wait in the queue. */
  user: User | undefined;
  isPending: boolean;
  query: UseQueryResult<User>;
}

export function useUser(): UserState {
  const { photos } = useServices();
  const api = useApi();
  const query = useQuery({
    queryKey: createUserKey(useQueryScope()),
    queryFn: api.accounts.getUser,
    enabled: useUserId() !== null,
  });
  const entries = usePendingEntries('profile');
  const user = useMemo(
    () =>
      query.data &&
      entries.reduce(
        (result, { write: { update, avatar } }) => ({
          ...result,
          ...update,
          ...(avatar && { avatarUrl: photos.getPhotoUri(result.id, avatar.fileName) }),
        }),
        query.data,
      ),
    [query.data, entries, photos],
  );
  return { user, isPending: entries.length > 0, query };
}
