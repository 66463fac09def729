import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { FeedPost } from '../../api/community';
import { isRejection } from '../../api/errors';
import { useApi, useQueryScope } from '../accounts/useSession';
import { listPageItems, type CachedData } from '../queries/usePagedQuery';
import { useServices } from '../ServicesProvider';
import { useEnqueueWrite } from '../writes/useWrites';
import { createPostKey, listCachedFeeds } from './communityCache';
import type { ListedPost } from './useFeed';
import { usePendingBlocks } from './useRelations';

interface PostState {
  post: FeedPost | undefined;
  /** True when the post is deleted, hidden or blocked, even if an older copy is cached. */
  isUnavailable: boolean;
  query: UseQueryResult<FeedPost>;
}

function findPostInFeeds(
  queryClient: QueryClient,
  scope: string,
  postId: string,
): CachedData<FeedPost> | undefined {
  for (const { data, updatedAt } of listCachedFeeds(queryClient, scope)) {
    const post = listPageItems(data).find(({ id }) => id === postId);
    if (post) return { data: post, updatedAt };
  }
  return undefined;
}

/** Starts from the copy in a cached feed, so the post opens at once and offline. */
export function usePost(postId: string): PostState {
  const { queryClient } = useServices();
  const api = useApi();
  const scope = useQueryScope();
  const query = useQuery({
    queryKey: createPostKey(scope, postId),
    queryFn: () => api.community.getPost(postId),
    refetchOnMount: 'always',
    initialData: () => findPostInFeeds(queryClient, scope, postId)?.data,
    initialDataUpdatedAt: () => findPostInFeeds(queryClient, scope, postId)?.updatedAt,
  });
  const pendingBlocks = usePendingBlocks();
  const isUnavailable =
    isRejection(query.error) || Boolean(query.data && pendingBlocks[query.data.authorId]);
  return { post: isUnavailable ? undefined : query.data, isUnavailable, query };
}

export function useDeletePost(): (post: ListedPost) => Promise<void> {
  const { photos } = useServices();
  const enqueueWrite = useEnqueueWrite();
  return async ({ id, authorId, upload }) => {
    await enqueueWrite({ entity: 'post', operation: 'delete', entityId: id });
    if (upload) photos.deletePhotos(authorId, upload.photoFileNames);
  };
}
