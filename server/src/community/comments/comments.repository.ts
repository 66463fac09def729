import type { Author } from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { users } from '../../accounts/accounts.tables';
import { Database } from '../../database/database';
import { filterByCursor, sortNewestFirst } from '../../database/keyset';
import type { Cursor } from '../../http/paging';
import { comments, type NewCommentRow } from '../community.tables';
import { authorColumns, isVisibleTo, setContentStatus } from '../content.repository';

export type CommentRow = typeof comments.$inferSelect & { author: Author };

interface CommentSelection {
  viewerId: string | null;
  postId: string;
  cursor: Cursor | undefined;
  limit: number;
}

@Injectable()
export class CommentsRepository {
  constructor(private readonly database: Database) {}

  listComments({ viewerId, postId, cursor, limit }: CommentSelection): Promise<CommentRow[]> {
    return this.selectComments(
      and(
        eq(comments.postId, postId),
        isVisibleTo(comments, viewerId),
        filterByCursor(comments, cursor),
      ),
      limit,
    );
  }

  /** Also finds a deleted comment. */
  async findOwnComment(authorId: string, id: string): Promise<CommentRow | undefined> {
    const [row] = await this.selectComments(
      and(eq(comments.id, id), eq(comments.authorId, authorId)),
      1,
    );
    return row;
  }

  /** Returns undefined when another user's comment has the id. */
  async insertComment(comment: NewCommentRow): Promise<CommentRow | undefined> {
    await this.database.insert(comments).values(comment).onConflictDoNothing();
    return this.findOwnComment(comment.authorId, comment.id);
  }

  /** Returns whether the author has, or had, a comment with `id`. */
  deleteComment(authorId: string, id: string): Promise<boolean> {
    return setContentStatus(this.database, {
      targetType: 'comment',
      targetId: id,
      status: 'deleted',
      condition: eq(comments.authorId, authorId),
    });
  }

  private selectComments(condition: SQL | undefined, limit: number): Promise<CommentRow[]> {
    return this.database
      .select({ ...getTableColumns(comments), author: authorColumns })
      .from(comments)
      .innerJoin(users, eq(users.id, comments.authorId))
      .where(condition)
      .orderBy(...sortNewestFirst(comments))
      .limit(limit);
  }
}
