import type { ReportTarget, ReportTargetType } from '@dinfa/core';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/accounts.tables';
import type { Database, Transaction } from '../database/database';
import { discardPostPhotos } from '../media/media.repository';
import { matchProductOwner } from '../purchases/purchases.repository';
import { blocks, comments, posts, reports, type ContentTable } from './community.tables';

export const CONTENT_TABLES: Record<ReportTargetType, ContentTable> = {
  post: posts,
  comment: comments,
};

/** Selects an `Author` in a query that includes `users`. Every response takes its authors from here. */
export const authorColumns = {
  id: users.id,
  displayName: users.displayName,
  avatarUrl: users.avatarUrl,
  isSupporter: matchProductOwner(users.id, 'supporter_badge'),
};

/** Matches published content, unless its author and the viewer have a block in either direction. */
export function isPublishedFor(table: ContentTable, viewerId: string | null): SQL {
  const isPublished = sql`${table.status} = 'published'`;
  if (!viewerId) return isPublished;
  return sql`${isPublished} and ${table.authorId} <> all(array(
    select ${blocks.memberId} from ${blocks} where ${blocks.userId} = ${viewerId}
    union all
    select ${blocks.userId} from ${blocks} where ${blocks.memberId} = ${viewerId}))`;
}

/** Like `isPublishedFor`, but authors also see their own hidden content. */
export function isVisibleTo(table: ContentTable, viewerId: string | null): SQL | undefined {
  const isOwnHidden = viewerId
    ? and(eq(table.authorId, viewerId), eq(table.status, 'hidden'))
    : undefined;
  return or(isPublishedFor(table, viewerId), isOwnHidden);
}

export function matchOpenReports({ targetType, targetId }: ReportTarget): SQL | undefined {
  return and(eq(reports.targetId, targetId), eq(reports.targetType, targetType), reports.isOpen);
}

interface StatusChange extends ReportTarget {
  status: 'published' | 'deleted';
  /** The change applies only to a row that also matches this. */
  condition?: SQL;
}

/** Restores or soft-deletes a post or comment and closes its reports. Returns whether it matched. */
export function setContentStatus(database: Database, change: StatusChange): Promise<boolean> {
  const { targetType, targetId, status, condition } = change;
  const table = CONTENT_TABLES[targetType];
  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(table)
      .set({ status })
      .where(and(eq(table.id, targetId), condition));
    if (!rowCount) return false;
    await transaction.update(reports).set({ isOpen: false }).where(matchOpenReports(change));
    if (targetType === 'post' && status === 'deleted')
      await discardPostPhotos(transaction, targetId);
    return true;
  });
}

/** The account deletion step: soft-deletes and empties everything that `userId` wrote. */
export async function eraseUserContent(transaction: Transaction, userId: string): Promise<void> {
  const erasedFields = { status: 'deleted', text: '' } as const;
  await transaction
    .update(posts)
    .set({ ...erasedFields, photoPaths: [], lat: null, lon: null, locationLabel: null })
    .where(eq(posts.authorId, userId));
  await transaction.update(comments).set(erasedFields).where(eq(comments.authorId, userId));

  for (const targetType of ['post', 'comment'] as const) {
    const table = CONTENT_TABLES[targetType];
    const ownIds = transaction
      .select({ id: table.id })
      .from(table)
      .where(eq(table.authorId, userId));
    await transaction
      .update(reports)
      .set({ isOpen: false })
      .where(
        and(eq(reports.targetType, targetType), inArray(reports.targetId, ownIds), reports.isOpen),
      );
  }
}
