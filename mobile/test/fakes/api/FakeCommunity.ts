import { randomBytes, randomUUID } from 'node:crypto';
import { calculateDistance, type NewReport, type PostComment } from '@dinfa/core';
import { KHON_KAEN } from '../../../../core/test/builders';
import type { CommunityApi, FeedFilter, FeedPost } from '../../../api/community';
import { ApiError } from '../../../api/errors';
import type { FakeAccounts } from './FakeAccounts';

export class FakeCommunity {
  readonly posts = new Map<string, FeedPost>();
  readonly comments = new Map<string, PostComment>();
  readonly reports: NewReport[] = [];
  readonly uploadPaths = new Set<string>();
  /** Entries of the form "like <user id> <post id>". */
  readonly relations = new Set<string>();
  pageSize = 20;
  /** Runs before each upload is stored, so that a test can delay or fail it. */
  beforeUpload = jest.fn();

  constructor(private readonly accounts: FakeAccounts) {}

  addPost(authorId: string, overrides: Partial<FeedPost> = {}) {
    const post = {
      ...this.buildContent(authorId),
      ...KHON_KAEN,
      text: 'Rice is planted',
      activity: 'planting',
      photoPaths: [],
      locationLabel: null,
      ...overrides,
    };
    this.posts.set(post.id, {
      ...post,
      photos: post.photoPaths.map((url) => ({ url, thumbnailUrl: url })),
    });
    return this.posts.get(post.id);
  }

  addComment(authorId: string, postId: string, overrides: Partial<PostComment> = {}) {
    const comment = {
      ...this.buildContent(authorId),
      postId,
      text: 'Looks healthy',
      deleted: false,
      ...overrides,
    };
    this.comments.set(comment.id, comment);
    return comment;
  }

  createApi(userId: string): CommunityApi {
    const hasRelation = (relation: string, id: string) =>
      this.relations.has(`${relation} ${userId} ${id}`);
    const createSetter = (relation: string) => async (id: string, isActive: boolean) => {
      this.relations[isActive ? 'add' : 'delete'](`${relation} ${userId} ${id}`);
    };
    const listComments = (postId: string) =>
      [...this.comments.values()].filter((comment) => comment.postId === postId).reverse();
    const addReactions = (post: FeedPost) => ({
      ...post,
      isLiked: hasRelation('like', post.id),
      likeCount: Number(hasRelation('like', post.id)),
      commentCount: listComments(post.id).length,
    });
    const listPosts = (filter: FeedFilter) =>
      [...this.posts.values()]
        .filter((post) => !hasRelation('block', post.authorId))
        .filter((post) => !filter.following || hasRelation('follow', post.authorId))
        .filter((post) => !filter.authorId || post.authorId === filter.authorId)
        .filter(
          (post) => !filter.radiusKm || calculateDistance(filter, post) <= filter.radiusKm * 1000,
        )
        .reverse();

    return {
      uploadPhoto: async () => {
        await this.beforeUpload();
        const path = `/media/${randomBytes(16).toString('hex')}.jpg`;
        this.uploadPaths.add(path);
        return { path };
      },
      listPosts: async (filter, cursor) =>
        this.createPage(listPosts(filter).map(addReactions), cursor),
      getPost: async (id) => {
        if (!this.posts.has(id)) throw new ApiError(404, 'not_found', `Post ${id} was not found`);
        return addReactions(this.posts.get(id));
      },
      createPost: async (post) => {
        if (!post.photoPaths.every((path) => this.uploadPaths.has(path))) {
          throw new ApiError(422, 'unknown_photo', 'photoPaths has an unknown path');
        }
        return addReactions(
          this.posts.get(post.id) ?? this.addPost(userId, { lat: null, lon: null, ...post }),
        );
      },
      deletePost: async (id) => void this.posts.delete(id),
      listComments: async (postId, cursor) => this.createPage(listComments(postId), cursor),
      createComment: async (postId, comment) => this.addComment(userId, postId, comment),
      deleteComment: async (id) => void this.comments.delete(id),
      createReport: async (report) => void this.reports.push(report),
      getMember: async (id) => ({
        ...this.accounts.users.get(id),
        postCount: listPosts({ authorId: id }).length,
        followerCount: Number(hasRelation('follow', id)),
        followingCount: 0,
        isFollowed: hasRelation('follow', id),
        isBlocked: hasRelation('block', id),
      }),
      listBlockedMembers: async () =>
        [...this.accounts.users.values()].filter(({ id }) => hasRelation('block', id)),
      setLike: createSetter('like'),
      setFollow: createSetter('follow'),
      setBlock: createSetter('block'),
    };
  }

  private buildContent(authorId: string) {
    const author = this.accounts.users.get(authorId);
    return {
      id: randomUUID(),
      authorId,
      author,
      status: 'published',
      createdAt: new Date().toISOString(),
    };
  }

  private createPage(items: unknown[], cursor: string | null) {
    const endIndex = Number(cursor) + this.pageSize;
    return {
      items: items.slice(Number(cursor), endIndex),
      nextCursor: endIndex < items.length ? String(endIndex) : null,
    };
  }
}
