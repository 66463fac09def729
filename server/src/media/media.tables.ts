import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineCreatorColumn } from '../accounts/accounts.tables';
import { posts } from '../community/community.tables';
import { defineTimeColumn } from '../database/columns';

export const media = pgTable(
  'media',
  {
    path: text().primaryKey(),
    uploaderId: defineCreatorColumn(),
    /** A `discarded` row stays until its files are deleted. */
    state: text().$type<'uploaded' | 'postPhoto' | 'avatar' | 'discarded'>().notNull(),
    postId: uuid().references(() => posts.id),
    createdAt: defineTimeColumn().notNull(),
  },
  (table) => [
    index().on(table.uploaderId),
    index().on(table.postId),
    index()
      .on(table.state, table.createdAt)
      .where(sql`state in ('uploaded', 'discarded')`),
  ],
);
