import type { Author } from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { users } from '../../accounts/accounts.tables';
import { Database } from '../../database/database';
import { sortNewestFirst } from '../../database/keyset';
import { attachUploads } from '../../media/media.repository';
import { comments, likes, posts, type NewPostRow } from '../community.tables';
import {
  authorColumns,
  isPublishedFor,
  isVisibleTo,
  setContentStatus,
} from '../content.repository';
import { matchFeedPage, type FeedSelection } from './feed.repository';

export type PostRow = typeof posts.$inferSelect & {
  author: Author;
  likeCount: number;
  commentCount: number;
  isLiked: boolean;
};

@Injectable()
export class PostsRepository {
  constructor(private readonly database: Database) {}

  listPosts(selection: FeedSelection): Promise<PostRow[]> {
    return this.selectPosts(selection.viewerId, matchFeedPage(selection), selection.limit);
  }

  async findVisiblePost(viewerId: string | null, id: string): Promise<PostRow | undefined> {
    const [row] = await this.selectPosts(
      viewerId,
      and(eq(posts.id, id), isVisibleTo(posts, viewerId)),
      1,
    );
    return row;
  }

  /** Inserts `post`, or returns the author's existing row. Undefined means another user has the id. */
  async insertPost(post: NewPostRow): Promise<PostRow | undefined> {
    const { id, authorId, photoPaths } = post;
    await this.database.transaction(async (transaction) => {
      const { rowCount } = await transaction.insert(posts).values(post).onConflictDoNothing();
      if (!rowCount) return;
      await attachUploads(transaction, { uploaderId: authorId, paths: photoPaths, postId: id });
    });
    const [row] = await this.selectPosts(
      authorId,
      and(eq(posts.id, id), eq(posts.authorId, authorId)),
      1,
    );
    return row;
  }

  /** Returns whether the author has, or had, a post with `id`. */
  deletePost(authorId: string, id: string): Promise<boolean> {
    return setContentStatus(this.database, {
      targetType: 'post',
      targetId: id,
      status: 'deleted',
      condition: eq(posts.authorId, authorId),
    });
  }

  async insertLike(userId: string, postId: string, createdAt: Date): Promise<void> {
    await this.database.insert(likes).values({ userId, postId, createdAt }).onConflictDoNothing();
  }

  async deleteLike(userId: string, postId: string): Promise<void> {
    await this.database
      .delete(likes)
      .where(and(eq(likes.postId, postId), eq(likes.userId, userId)));
  }

  /** Counts come from the rows themselves, so no write, block or deletion can make them drift. */
  private selectPosts(
    viewerId: string | null,
    condition: SQL | undefined,
    limit: number,
  ): Promise<PostRow[]> {
    const isLikeOfPost = eq(likes.postId, posts.id);
    return this.database
      .select({
        ...getTableColumns(posts),
        author: authorColumns,
        likeCount: this.database.$count(likes, isLikeOfPost),
        commentCount: this.database.$count(
          comments,
          and(eq(comments.postId, posts.id), isPublishedFor(comments, viewerId)),
        ),
        isLiked: sql<boolean>`exists(select from ${likes} where ${isLikeOfPost} and ${likes.userId} = ${viewerId})`,
      })
      .from(posts)
      .innerJoin(users, eq(users.id, posts.authorId))
      .where(condition)
      .orderBy(...sortNewestFirst(posts))
      .limit(limit);
  }
}
