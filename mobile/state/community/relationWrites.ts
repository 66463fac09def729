import { idSchema, type Author, type Member } from '@dinfa/core';
import { z } from 'zod';
import type { FeedPost } from '../../api/community';
import { updateCachedQuery } from '../queries/queryClient';
import { removeItem } from '../writes/listUpdates';
import type { WriteContext } from '../writes/writeContext';
import {
  createBlockedMembersKey,
  createFeedKey,
  createMemberKey,
  invalidateCommunityQueries,
  removeCachedPosts,
  updateCachedPost,
} from './communityCache';

/** Sets or clears the user's like of a post, or their follow or block of a member. */
export const relationWriteSchema = z.object({
  entity: z.enum(['like', 'follow', 'block']),
  operation: z.literal('update'),
  entityId: z.string(),
  /** The id of the post or the member. */
  parentId: idSchema,
  isActive: z.boolean(),
});
export type RelationWrite = z.infer<typeof relationWriteSchema>;
export type Relation = RelationWrite['entity'];

export function createRelationWrite(
  entity: Relation,
  targetId: string,
  isActive: boolean,
): RelationWrite {
  return {
    entity,
    operation: 'update',
    entityId: `${entity}:${targetId}`,
    parentId: targetId,
    isActive,
  };
}

/** Idempotent, because `post` may already include the change. */
export function applyLike(post: FeedPost, isLiked = post.isLiked): FeedPost {
  return { ...post, isLiked, likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked) };
}

export function applyFollow(member: Member, isFollowed = member.isFollowed): Member {
  const followerCount = member.followerCount + Number(isFollowed) - Number(member.isFollowed);
  return { ...member, isFollowed, followerCount };
}

export function applyBlock(member: Member, isBlocked = member.isBlocked): Member {
  return { ...(isBlocked ? applyFollow(member, false) : member), isBlocked };
}

export async function sendLikeWrite(
  { parentId: postId, isActive }: RelationWrite,
  context: WriteContext,
): Promise<void> {
  await context.api.community.setLike(postId, isActive);
  await updateCachedPost(context, postId, (post) => applyLike(post, isActive));
}

export async function sendFollowWrite(
  { parentId: memberId, isActive }: RelationWrite,
  { api, services: { queryClient }, userId }: WriteContext,
): Promise<void> {
  await api.community.setFollow(memberId, isActive);
  await updateCachedQuery<Member>(queryClient, createMemberKey(userId, memberId), (member) =>
    applyFollow(member, isActive),
  );
  void queryClient.invalidateQueries({ queryKey: createFeedKey(userId, { following: true }) });
  void queryClient.invalidateQueries({ queryKey: createMemberKey(userId, userId) });
}

export async function sendBlockWrite(
  { parentId: memberId, isActive }: RelationWrite,
  context: WriteContext,
): Promise<void> {
  const { api, services, userId } = context;
  await api.community.setBlock(memberId, isActive);
  await updateCachedQuery<Member>(
    services.queryClient,
    createMemberKey(userId, memberId),
    (member) => applyBlock(member, isActive),
  );
  if (isActive) {
    await removeCachedPosts(context, (post) => post.authorId === memberId);
  } else {
    await updateCachedQuery<Author[]>(
      services.queryClient,
      createBlockedMembersKey(userId),
      (members) => removeItem(members, memberId),
    );
  }
  invalidateCommunityQueries(context);
}
