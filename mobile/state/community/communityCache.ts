import { calculateDistance, getPostPoint, type PostComment } from '@dinfa/core';
import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { FeedFilter, FeedPost } from '../../api/community';
import { updateCachedQuery } from '../queries/queryClient';
import type { AppQueryKey, QueryName } from '../queries/queryKeys';
import { listPageItems, mapPages, type CachedData, type Pages } from '../queries/usePagedQuery';
import { removeItem } from '../writes/listUpdates';
import type { WriteContext } from '../writes/writeContext';

const COMMUNITY_QUERY_NAMES: QueryName[] = ['feed', 'post', 'comments', 'member'];

const feedFilterSchema: z.ZodType<FeedFilter> = z
  .object({
    lat: z.number(),
    lon: z.number(),
    radiusKm: z.number(),
    following: z.literal(true),
    authorId: z.string(),
  })
  .partial();

export function createFeedKey(scope: string, filter: FeedFilter | null): AppQueryKey {
  return [scope, 'feed', filter];
}

export function createPostKey(scope: string, postId: string): AppQueryKey {
  return [scope, 'post', postId];
}

export function createCommentsKey(scope: string, postId: string): AppQueryKey {
  return [scope, 'comments', postId];
}

export function createMemberKey(scope: string, memberId: string): AppQueryKey {
  return [scope, 'member', memberId];
}

export function createBlockedMembersKey(scope: string): AppQueryKey {
  return [scope, 'member', { isBlocked: true }];
}

interface CachedFeed extends CachedData<Pages<FeedPost>> {
  filter: FeedFilter;
}

/** Lists the feeds that have data, the most recently updated first. */
export function listCachedFeeds(queryClient: QueryClient, scope: string): CachedFeed[] {
  return queryClient
    .getQueriesData<Pages<FeedPost>>({ queryKey: [scope, 'feed'] })
    .flatMap(([queryKey, data]) => {
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return data ? { data, updatedAt, filter: feedFilterSchema.parse(queryKey[2]) } : [];
    })
    .sort((first, second) => second.updatedAt - first.updatedAt);
}

/** Returns whether the server lists `post` in its author's own feed for `filter`. */
function isInOwnFeed(post: FeedPost, filter: FeedFilter): boolean {
  if (filter.following || (filter.authorId && filter.authorId !== post.authorId)) return false;
  const center = getPostPoint(filter);
  const point = getPostPoint(post);
  if (!center || !point || !filter.radiusKm) return true;
  return calculateDistance(center, point) <= filter.radiusKm * 1000;
}

function prependItem<Item extends { id: string }>(data: Pages<Item>, newItem: Item): Pages<Item> {
  if (listPageItems(data).some((item) => item.id === newItem.id)) return data;
  return mapPages(data, (items, pageIndex) => (pageIndex === 0 ? [newItem, ...items] : items));
}

export function invalidateCommunityQueries({ services, userId }: WriteContext): void {
  for (const name of COMMUNITY_QUERY_NAMES) {
    void services.queryClient.invalidateQueries({ queryKey: [userId, name] });
  }
}

async function updateFeeds(
  { services: { queryClient }, userId }: WriteContext,
  isAffected: (feed: CachedFeed) => boolean,
  updatePages: (data: Pages<FeedPost>) => Pages<FeedPost>,
): Promise<void> {
  // A response in flight may predate the write, also for a feed that has no data yet.
  const fetchingKeys = queryClient
    .getQueriesData({ queryKey: [userId, 'feed'], fetchStatus: 'fetching' })
    .map(([queryKey]) => queryKey);
  await queryClient.cancelQueries({ queryKey: [userId, 'feed'] });
  for (const feed of listCachedFeeds(queryClient, userId).filter(isAffected)) {
    // The feed keeps its age, because its other posts are no newer than before.
    const { filter, data, updatedAt } = feed;
    queryClient.setQueryData(createFeedKey(userId, filter), updatePages(data), { updatedAt });
  }
  for (const queryKey of fetchingKeys)
    void queryClient.invalidateQueries({ queryKey, exact: true });
}

function hasPost(feed: CachedFeed, isMatch: (post: FeedPost) => boolean): boolean {
  return listPageItems(feed.data).some(isMatch);
}

export function addCachedPost(context: WriteContext, post: FeedPost): Promise<void> {
  return updateFeeds(
    context,
    (feed) => isInOwnFeed(post, feed.filter),
    (data) => prependItem(data, post),
  );
}

export function removeCachedPosts(
  context: WriteContext,
  isRemoved: (post: FeedPost) => boolean,
): Promise<void> {
  return updateFeeds(
    context,
    (feed) => hasPost(feed, isRemoved),
    (data) => mapPages(data, (posts) => posts.filter((post) => !isRemoved(post))),
  );
}

export async function updateCachedPost(
  context: WriteContext,
  postId: string,
  updatePost: (post: FeedPost) => FeedPost,
): Promise<void> {
  const isTarget = (post: FeedPost): boolean => post.id === postId;
  await updateCachedQuery(
    context.services.queryClient,
    createPostKey(context.userId, postId),
    updatePost,
  );
  await updateFeeds(
    context,
    (feed) => hasPost(feed, isTarget),
    (data) =>
      mapPages(data, (posts) => posts.map((post) => (isTarget(post) ? updatePost(post) : post))),
  );
}

export function addCachedComment(
  { services, userId }: WriteContext,
  comment: PostComment,
): Promise<void> {
  return updateCachedQuery<Pages<PostComment>>(
    services.queryClient,
    createCommentsKey(userId, comment.postId),
    (data) => prependItem(data, comment),
  );
}

export function removeCachedComment(
  { services, userId }: WriteContext,
  postId: string,
  commentId: string,
): Promise<void> {
  return updateCachedQuery<Pages<PostComment>>(
    services.queryClient,
    createCommentsKey(userId, postId),
    (data) => mapPages(data, (comments) => removeItem(comments, commentId)),
  );
}
