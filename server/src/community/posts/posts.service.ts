import {
  getPostPoint,
  POST_LOCATION_DECIMAL_COUNT,
  POST_RATE_LIMIT,
  roundPoint,
  type NewPost,
  type Page,
  type Post,
} from '@dinfa/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AccountsService } from '../../accounts/accounts.service';
import { Clock } from '../../common/clock';
import { createNotFoundError } from '../../http/api-error';
import { createPage } from '../../http/paging';
import { RateLimitsService } from '../../rate-limits/rate-limits.service';
import { eraseUserContent } from '../content.repository';
import type { FeedArea } from './feed-cells';
import type { FeedQuery } from './feed-query';
import { PostsRepository, type PostRow } from './posts.repository';

const PAGE_SIZE = 20;

/** PostgreSQL raises an underflow error when it squares a difference such as 1e-200. */
const CENTER_DECIMAL_COUNT = 9;

function toPost(row: PostRow): Post {
  return {
    id: row.id,
    authorId: row.author.id,
    author: row.author,
    text: row.text,
    activity: row.activity,
    photoPaths: row.photoPaths,
    lat: row.lat,
    lon: row.lon,
    locationLabel: row.locationLabel,
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    isLiked: row.isLiked,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
  };
}

function getFeedArea(query: FeedQuery): FeedArea | undefined {
  const center = getPostPoint(query);
  if (!center || query.radiusKm === undefined) return undefined;
  return { center: roundPoint(center, CENTER_DECIMAL_COUNT), radiusM: query.radiusKm * 1000 };
}

@Injectable()
export class PostsService implements OnModuleInit {
  constructor(
    private readonly repository: PostsRepository,
    private readonly accounts: AccountsService,
    private readonly rateLimits: RateLimitsService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.accounts.registerDeletionStep(eraseUserContent);
  }

  async listPosts(viewerId: string | null, query: FeedQuery): Promise<Page<Post>> {
    const rows = await this.repository.listPosts({
      viewerId,
      area: getFeedArea(query),
      authorId: query.authorId,
      isFollowingOnly: query.following ?? false,
      cursor: query.cursor,
      limit: PAGE_SIZE + 1,
    });
    return createPage(rows, PAGE_SIZE, toPost);
  }

  async getPost(viewerId: string | null, id: string): Promise<Post> {
    const row = await this.repository.findVisiblePost(viewerId, id);
    if (!row) throw createNotFoundError('Post', id);
    return toPost(row);
  }

  async createPost(authorId: string, post: NewPost): Promise<Post> {
    await this.rateLimits.consumeQuota(POST_RATE_LIMIT, authorId);
    const point = getPostPoint(post);
    const row = await this.repository.insertPost({
      ...post,
      ...(point && roundPoint(point, POST_LOCATION_DECIMAL_COUNT)),
      locationLabel: post.locationLabel || null,
      authorId,
      createdAt: this.clock.getNow(),
    });
    if (!row) throw createNotFoundError('Post', post.id);
    return toPost(row);
  }

  async deletePost(authorId: string, id: string): Promise<void> {
    const isFound = await this.repository.deletePost(authorId, id);
    if (!isFound) throw createNotFoundError('Post', id);
  }

  async likePost(userId: string, id: string): Promise<void> {
    const post = await this.getPost(userId, id);
    await this.repository.insertLike(userId, post.id, this.clock.getNow());
  }

  unlikePost(userId: string, id: string): Promise<void> {
    return this.repository.deleteLike(userId, id);
  }
}
