import { HIDING_REPORTER_COUNT, type ReportTarget, type ReportTargetType } from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, lte, ne, or, sql } from 'drizzle-orm';
import { users } from '../../accounts/accounts.tables';
import { Database, type Transaction } from '../../database/database';
import {
  posts,
  reports,
  type NewReportRow,
  type ReportRow,
  type StoredStatus,
} from '../community.tables';
import { CONTENT_TABLES, matchOpenReports, setContentStatus } from '../content.repository';

/** A post or comment that is hidden or has open reports. */
export interface ReviewItem extends ReportTarget {
  status: StoredStatus;
  authorId: string;
  authorName: string;
  text: string;
  photoPaths: string[];
  /** One for each open report, oldest first. */
  reasons: string[];
}

/** Finds the reporter's report that has the same id, or that is open for the same target. */
async function findEquivalentReport(
  transaction: Transaction,
  report: NewReportRow,
): Promise<ReportRow | undefined> {
  const [row] = await transaction
    .select()
    .from(reports)
    .where(
      and(
        eq(reports.reporterId, report.reporterId),
        or(eq(reports.id, report.id), matchOpenReports(report)),
      ),
    );
  return row;
}

@Injectable()
export class ReportsRepository {
  constructor(private readonly database: Database) {}

  /** Inserts `report` unless it repeats one, and hides the target at `HIDING_REPORTER_COUNT`. */
  insertReport(
    report: NewReportRow,
  ): Promise<ReportRow | 'unknownTarget' | 'ownContent' | 'foreignId'> {
    const table = CONTENT_TABLES[report.targetType];
    const isTarget = and(eq(table.id, report.targetId), ne(table.status, 'deleted'));
    return this.database.transaction(async (transaction) => {
      // The lock serializes the reports of one target, so each count includes all earlier ones.
      const [target] = await transaction
        .select({ authorId: table.authorId })
        .from(table)
        .where(isTarget)
        .for('no key update');
      const existingRow = await findEquivalentReport(transaction, report);
      if (existingRow) return existingRow;
      if (!target) return 'unknownTarget';
      if (target.authorId === report.reporterId) return 'ownContent';

      const [row] = await transaction
        .insert(reports)
        .values(report)
        .onConflictDoNothing()
        .returning();
      if (!row) return 'foreignId';
      const reporterCount = await transaction.$count(reports, matchOpenReports(report));
      if (reporterCount >= HIDING_REPORTER_COUNT) {
        await transaction.update(table).set({ status: 'hidden' }).where(isTarget);
      }
      return row;
    });
  }

  listReviewItems(targetType: ReportTargetType): Promise<ReviewItem[]> {
    const table = CONTENT_TABLES[targetType];
    const isOpenReport = and(eq(reports.targetType, targetType), reports.isOpen);
    // Hidden content has no reports left when all of its reporters have deleted their accounts.
    const targetIds = this.database
      .select({ id: reports.targetId })
      .from(reports)
      .where(isOpenReport)
      .union(this.database.select({ id: table.id }).from(table).where(eq(table.status, 'hidden')));
    return this.database
      .select({
        targetType: sql<ReportTargetType>`${targetType}::text`,
        targetId: table.id,
        status: table.status,
        authorId: users.id,
        authorName: users.displayName,
        text: table.text,
        photoPaths: targetType === 'post' ? posts.photoPaths : sql<string[]>`array[]::text[]`,
        reasons: sql<string[]>`array(select ${reports.reason} from ${reports}
          where ${reports.targetId} = ${table.id} and ${isOpenReport} order by ${reports.createdAt})`,
      })
      .from(table)
      .innerJoin(users, eq(users.id, table.authorId))
      .where(inArray(table.id, targetIds))
      .orderBy(table.createdAt);
  }

  async hasTarget({ targetType, targetId }: ReportTarget): Promise<boolean> {
    const table = CONTENT_TABLES[targetType];
    return (await this.database.$count(table, eq(table.id, targetId))) > 0;
  }

  /** Returns false when the target is deleted, because a review must not undo a deletion. */
  applyReview(target: ReportTarget, status: 'published' | 'deleted'): Promise<boolean> {
    const condition = ne(CONTENT_TABLES[target.targetType].status, 'deleted');
    return setContentStatus(this.database, { ...target, status, condition });
  }

  async deleteClosedReports(maxCreatedAt: Date): Promise<void> {
    await this.database
      .delete(reports)
      .where(and(eq(reports.isOpen, false), lte(reports.createdAt, maxCreatedAt)));
  }
}
