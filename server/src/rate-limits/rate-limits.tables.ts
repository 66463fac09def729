import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { defineTimeColumn } from '../database/columns';

export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: defineTimeColumn().notNull(),
});

export type RateLimitCounterRow = typeof rateLimitCounters.$inferSelect;
