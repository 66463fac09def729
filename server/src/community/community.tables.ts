import type { ContentStatus, PostActivity, ReportTargetType } from '@dinfa/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineCreatorColumn, defineOwnerColumn } from '../accounts/accounts.tables';
import { defineTimeColumn } from '../database/columns';
import { CELL_EXPRESSION } from './posts/feed-cells';

export type StoredStatus = Exclude<ContentStatus, 'pending'>;

/** A deleted post or comment keeps its row, so that a replayed create cannot restore it. */
export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey(),
    authorId: defineCreatorColumn(),
    text: text().notNull(),
    activity: text().$type<PostActivity>().notNull(),
    photoPaths: text().array().notNull(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    locationLabel: text(),
    cell: integer().generatedAlwaysAs(sql.raw(CELL_EXPRESSION)),
    status: text().$type<StoredStatus>().notNull().default('published'),
    createdAt: defineTimeColumn().notNull(),
  },
  (table) => [
    index()
      .on(table.createdAt, table.id)
      .where(sql`status = 'published'`),
    // These two hold every column that a feed filters on, which allows index-only scans.
    index('posts_nearby_index')
      .on(table.cell, table.createdAt, table.id, table.lat, table.lon, table.authorId)
      .where(sql`status = 'published'`),
    index('posts_author_index').on(
      table.authorId,
      table.createdAt,
      table.id,
      table.lat,
      table.lon,
      table.status,
    ),
    index('posts_hidden_index')
      .on(table.id)
      .where(sql`status = 'hidden'`),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey(),
    postId: uuid()
      .references(() => posts.id)
      .notNull(),
    authorId: defineCreatorColumn(),
    text: text().notNull(),
    status: text().$type<StoredStatus>().notNull().default('published'),
    createdAt: defineTimeColumn().notNull(),
  },
  (table) => [
    index().on(table.postId, table.createdAt, table.id),
    index().on(table.authorId),
    index('comments_hidden_index')
      .on(table.id)
      .where(sql`status = 'hidden'`),
  ],
);

export const likes = pgTable(
  'likes',
  {
    postId: uuid()
      .references(() => posts.id)
      .notNull(),
    userId: defineOwnerColumn(),
    createdAt: defineTimeColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.postId, table.userId] }), index().on(table.userId)],
);

/** `userId` follows `memberId`. */
export const follows = pgTable(
  'follows',
  { userId: defineOwnerColumn(), memberId: defineOwnerColumn() },
  (table) => [primaryKey({ columns: [table.userId, table.memberId] }), index().on(table.memberId)],
);

/** `userId` has blocked `memberId`. */
export const blocks = pgTable(
  'blocks',
  {
    userId: defineOwnerColumn(),
    memberId: defineOwnerColumn(),
    createdAt: defineTimeColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.memberId] }), index().on(table.memberId)],
);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    targetType: text().$type<ReportTargetType>().notNull(),
    targetId: uuid().notNull(),
    reporterId: defineOwnerColumn(),
    reason: text().notNull(),
    /** False once the target has been reviewed or deleted. */
    isOpen: boolean().notNull().default(true),
    createdAt: defineTimeColumn().notNull(),
  },
  (table) => [
    uniqueIndex()
      .on(table.targetId, table.targetType, table.reporterId)
      .where(sql`is_open`),
    index().on(table.reporterId),
  ],
);

export type ContentTable = typeof posts | typeof comments;
export type NewPostRow = typeof posts.$inferInsert & { authorId: string };
export type NewCommentRow = typeof comments.$inferInsert & { authorId: string };
export type ReportRow = typeof reports.$inferSelect;
export type NewReportRow = typeof reports.$inferInsert;
