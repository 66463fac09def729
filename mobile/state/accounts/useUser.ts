import type { User } from '@dinfa/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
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
  const api = useApi();
  const query = useQuery({
    queryKey: createUserKey(useQueryScope()),
    queryFn: api.accounts.getUser,
    enabled: useUserId() !== null,
  });
  const entries = usePendingEntries('profile');
  const user =
    query.data &&
    entries.reduce((result, { write }) => ({ ...result, ...write.update }), query.data);
  return { user, isPending: entries.length > 0, query };
}
