import { calculateDistance, getPostPoint, MINUTE_MS, type Author } from '@dinfa/core';
import type { QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { FeedFilter, FeedPost } from '../../api/community';
import { useApi, useQueryScope } from '../accounts/useSession';
import type { Photos } from '../dependencies/photos';
import {
  usePagedQuery,
  type CachedData,
  type PagedList,
  type Pages,
} from '../queries/usePagedQuery';
import { useServices } from '../ServicesProvider';
import type { QueueEntry } from '../writes/QueueStorage';
import { usePendingEntries } from '../writes/useWrites';
import { createFeedKey, listCachedFeeds } from './communityCache';
import { listPhotoFileNames, type PostCreate } from './postWrites';
import { useOwnAuthor } from './useOwnAuthor';
import { usePendingBlocks } from './useRelations';

const MAX_SUBSTITUTE_DISTANCE_M = 5000;

export interface PostUpload {
  hasFailed: boolean;
  photoFileNames: string[];
  uploadedPhotoCount: number;
}

/** `upload` is set while the post waits in the write queue. */
export type ListedPost = FeedPost & { upload?: PostUpload };

function toPendingPost(entry: QueueEntry<PostCreate>, author: Author, photos: Photos): ListedPost {
  const { write, userId, createdAt, hasFailed } = entry;
  const { text, activity, lat = null, lon = null, locationLabel = null } = write.details;
  const photoFileNames = listPhotoFileNames(write);
  const photoUris = photoFileNames.map((fileName) => photos.getPhotoUri(userId, fileName));
  const uploadedPhotoCount = write.photos.filter((photo) => photo.path).length;
  return {
    id: write.entityId,
    authorId: userId,
    author,
    text,
    activity,
    lat,
    lon,
    locationLabel,
    photoPaths: [],
    photos: photoUris.map((uri) => ({ url: uri, thumbnailUrl: uri })),
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    status: 'pending',
    createdAt,
    upload: { hasFailed, photoFileNames, uploadedPhotoCount },
  };
}

/** Finds the same feed around a nearby centre, for a user who has moved since going offline. */
function findSubstituteFeed(
  queryClient: QueryClient,
  scope: string,
  filter: FeedFilter,
): CachedData<Pages<FeedPost>> | undefined {
  const center = getPostPoint(filter);
  const feed = listCachedFeeds(queryClient, scope).find(({ filter: cachedFilter }) => {
    const cachedCenter = getPostPoint(cachedFilter);
    return (
      center &&
      cachedCenter &&
      cachedFilter.radiusKm === filter.radiusKm &&
      cachedFilter.following === filter.following &&
      calculateDistance(center, cachedCenter) <= MAX_SUBSTITUTE_DISTANCE_M
    );
  });
  // An age of at least `staleTime` makes the query fetch its own posts at once.
  return feed && { data: feed.data, updatedAt: Math.min(feed.updatedAt, Date.now() - MINUTE_MS) };
}

/** Returns the posts for `filter` with the queued changes applied. A null filter fetches nothing. */
export function useFeed(filter: FeedFilter | null): PagedList<ListedPost> {
  const { queryClient, photos } = useServices();
  const api = useApi();
  const scope = useQueryScope();
  const list = usePagedQuery({
    queryKey: createFeedKey(scope, filter),
    fetchPage: (cursor) => api.community.listPosts({ ...filter }, cursor),
    isEnabled: filter !== null,
    findInitialData: () => (filter ? findSubstituteFeed(queryClient, scope, filter) : undefined),
  });
  const author = useOwnAuthor();
  const entries = usePendingEntries('post');
  const pendingBlocks = usePendingBlocks();
  const includesOwnPosts = !filter?.authorId || filter.authorId === author.id;

  const items = useMemo(() => {
    const queuedIds = new Set(entries.map(({ write }) => write.entityId));
    const pendingPosts = entries.flatMap(({ write, ...entry }) =>
      includesOwnPosts && write.operation === 'create'
        ? toPendingPost({ ...entry, write }, author, photos)
        : [],
    );
    const fetchedPosts = list.items.filter(
      (post) => !queuedIds.has(post.id) && !pendingBlocks[post.authorId],
    );
    return [...pendingPosts.reverse(), ...fetchedPosts];
  }, [list.items, entries, pendingBlocks, includesOwnPosts, author, photos]);
  return { ...list, items };
}
