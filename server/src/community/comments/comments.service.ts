import { COMMENT_RATE_LIMIT, type NewComment, type Page, type PostComment } from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { createNotFoundError } from '../../http/api-error';
import { createPage, type Cursor } from '../../http/paging';
import { RateLimitsService } from '../../rate-limits/rate-limits.service';
import { PostsService } from '../posts/posts.service';
import { CommentsRepository, type CommentRow } from './comments.repository';

const PAGE_SIZE = 30;

function toComment(row: CommentRow): PostComment {
  return {
    id: row.id,
    postId: row.postId,
    authorId: row.author.id,
    author: row.author,
    text: row.text,
    status: row.status,
    deleted: row.status === 'deleted',
    createdAt: row.createdAt.toISOString(),
  };
}

@Injectable()
export class CommentsService {
  constructor(
    private readonly repository: CommentsRepository,
    private readonly posts: PostsService,
    private readonly rateLimits: RateLimitsService,
    private readonly clock: Clock,
  ) {}

  async listComments(
    viewerId: string | null,
    postId: string,
    cursor: Cursor | undefined,
  ): Promise<Page<PostComment>> {
    const post = await this.posts.getPost(viewerId, postId);
    const rows = await this.repository.listComments({
      viewerId,
      postId: post.id,
      cursor,
      limit: PAGE_SIZE + 1,
    });
    return createPage(rows, PAGE_SIZE, toComment);
  }

  async createComment(authorId: string, postId: string, comment: NewComment): Promise<PostComment> {
    // A replay succeeds also when the post has been hidden or deleted since the first request.
    const existingRow = await this.repository.findOwnComment(authorId, comment.id);
    if (existingRow) return toComment(existingRow);

    await this.rateLimits.consumeQuota(COMMENT_RATE_LIMIT, authorId);
    const post = await this.posts.getPost(authorId, postId);
    const row = await this.repository.insertComment({
      ...comment,
      postId: post.id,
      authorId,
      createdAt: this.clock.getNow(),
    });
    if (!row) throw createNotFoundError('Comment', comment.id);
    return toComment(row);
  }

  async deleteComment(authorId: string, id: string): Promise<void> {
    const isFound = await this.repository.deleteComment(authorId, id);
    if (!isFound) throw createNotFoundError('Comment', id);
  }
}
