import {
  authorPageSchema,
  commentPageSchema,
  commentSchema,
  getThumbnailPath,
  mediaUploadSchema,
  memberSchema,
  MINUTE_MS,
  postPageSchema,
  postSchema,
  reportSchema,
  type Author,
  type ContentReport,
  type LatLon,
  type MediaUpload,
  type Member,
  type NewComment,
  type NewPost,
  type NewReport,
  type Page,
  type Post,
  type PostComment,
} from '@dinfa/core';
import { resolveAvatarUrl } from './accounts';
import type { HttpClient } from './httpClient';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export interface PostPhoto {
  url: string;
  thumbnailUrl: string;
}

/** A post with addresses from which its photos load. */
export interface FeedPost extends Post {
  photos: PostPhoto[];
}

export interface FeedFilter extends Partial<LatLon> {
  radiusKm?: number;
  following?: true;
  authorId?: string;
}

export interface CommunityApi {
  uploadPhoto: (file: Blob) => Promise<MediaUpload>;
  listPosts: (filter: FeedFilter, cursor: string | null) => Promise<Page<FeedPost>>;
  getPost: (id: string) => Promise<FeedPost>;
  createPost: (post: NewPost) => Promise<FeedPost>;
  deletePost: (id: string) => Promise<void>;
  listComments: (postId: string, cursor: string | null) => Promise<Page<PostComment>>;
  createComment: (postId: string, comment: NewComment) => Promise<PostComment>;
  deleteComment: (id: string) => Promise<void>;
  createReport: (report: NewReport) => Promise<ContentReport>;
  getMember: (id: string) => Promise<Member>;
  listBlockedMembers: () => Promise<Author[]>;
  setLike: (postId: string, isLiked: boolean) => Promise<void>;
  setFollow: (memberId: string, isFollowed: boolean) => Promise<void>;
  setBlock: (memberId: string, isBlocked: boolean) => Promise<void>;
}

function mapPage<Item, Result>(page: Page<Item>, mapItem: (item: Item) => Result): Page<Result> {
  return { ...page, items: page.items.map(mapItem) };
}

export function createCommunityApi(http: HttpClient): CommunityApi {
  const resolveAuthor = <Content extends { author: Author }>(content: Content): Content => ({
    ...content,
    author: resolveAvatarUrl(http, content.author),
  });
  const toFeedPost = (post: Post): FeedPost => ({
    ...resolveAuthor(post),
    photos: post.photoPaths.map((path) => ({
      url: http.origin + path,
      thumbnailUrl: http.origin + getThumbnailPath(path),
    })),
  });
  const setRelation = (path: string, isActive: boolean): Promise<void> =>
    http.sendRequest({ method: isActive ? 'PUT' : 'DELETE', path });

  return {
    uploadPhoto: (file) => {
      const body = new FormData();
      body.append('file', file);
      return http.fetchJson(mediaUploadSchema, {
        method: 'POST',
        path: '/media',
        body,
        timeoutMs: UPLOAD_TIMEOUT_MS,
      });
    },
    listPosts: (filter, cursor) =>
      http
        .fetchJson(postPageSchema, { path: '/posts', query: { ...filter, cursor } })
        .then((page) => mapPage(page, toFeedPost)),
    getPost: (id) =>
      http.fetchJson(postSchema, { path: `/posts/${encodeURIComponent(id)}` }).then(toFeedPost),
    createPost: (body) =>
      http.fetchJson(postSchema, { method: 'POST', path: '/posts', body }).then(toFeedPost),
    deletePost: (id) => http.sendRequest({ method: 'DELETE', path: `/posts/${id}` }),
    listComments: (postId, cursor) =>
      http
        .fetchJson(commentPageSchema, {
          path: `/posts/${encodeURIComponent(postId)}/comments`,
          query: { cursor },
        })
        .then((page) => mapPage(page, resolveAuthor)),
    createComment: (postId, body) =>
      http
        .fetchJson(commentSchema, { method: 'POST', path: `/posts/${postId}/comments`, body })
        .then(resolveAuthor),
    deleteComment: (id) => http.sendRequest({ method: 'DELETE', path: `/comments/${id}` }),
    createReport: (body) =>
      http.fetchJson(reportSchema, { method: 'POST', path: '/reports', body }),
    getMember: async (id) =>
      resolveAvatarUrl(
        http,
        await http.fetchJson(memberSchema, { path: `/users/${encodeURIComponent(id)}` }),
      ),
    listBlockedMembers: async () => {
      const members = await http.fetchAllPages(authorPageSchema, '/me/blocks');
      return members.map((member) => resolveAvatarUrl(http, member));
    },
    setLike: (postId, isLiked) => setRelation(`/posts/${postId}/like`, isLiked),
    setFollow: (memberId, isFollowed) => setRelation(`/users/${memberId}/follow`, isFollowed),
    setBlock: (memberId, isBlocked) => setRelation(`/users/${memberId}/block`, isBlocked),
  };
}
