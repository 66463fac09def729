import type { Author, Member } from '@dinfa/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isRejection } from '../../api/errors';
import { useApi, useQueryScope, useUserId } from '../accounts/useSession';
import { useServices } from '../ServicesProvider';
import { removeItem, upsertItem } from '../writes/listUpdates';
import { createBlockedMembersKey, createMemberKey } from './communityCache';
import { applyBlock, applyFollow } from './relationWrites';
import { usePendingBlocks, usePendingRelation } from './useRelations';

interface MemberState {
  /** The member with the queued follow and block applied. */
  member: Member | undefined;
  isUnavailable: boolean;
  query: UseQueryResult<Member>;
}

export function useMember(memberId: string): MemberState {
  const api = useApi();
  const query = useQuery({
    queryKey: createMemberKey(useQueryScope(), memberId),
    queryFn: () => api.community.getMember(memberId),
  });
  const isFollowed = usePendingRelation('follow', memberId);
  const isBlocked = usePendingRelation('block', memberId);
  const isUnavailable = isRejection(query.error);
  const member =
    query.data && !isUnavailable
      ? applyBlock(applyFollow(query.data, isFollowed), isBlocked)
      : undefined;
  return { member, isUnavailable, query };
}

interface BlockedMembersState {
  members: Author[];
  query: UseQueryResult<Author[]>;
}

export function useBlockedMembers(): BlockedMembersState {
  const { queryClient } = useServices();
  const scope = useQueryScope();
  const query = useQuery({
    queryKey: createBlockedMembersKey(scope),
    queryFn: useApi().community.listBlockedMembers,
    enabled: useUserId() !== null,
  });
  let members = query.data ?? [];
  for (const [memberId, isBlocked] of Object.entries(usePendingBlocks())) {
    const member = queryClient.getQueryData<Member>(createMemberKey(scope, memberId));
    members = isBlocked && member ? upsertItem(members, member) : removeItem(members, memberId);
  }
  return { members, query };
}
