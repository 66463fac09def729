import { pgTable, text } from 'drizzle-orm/pg-core';
import { defineTimeColumn } from '../database/columns';

/** The workers that are running a job. */
export const workerHeartbeats = pgTable('worker_heartbeats', {
  workerId: text().primaryKey(),
  sentAt: defineTimeColumn().notNull().defaultNow(),
});
