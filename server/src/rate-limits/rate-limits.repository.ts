import { getItem } from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { Database } from '../database/database';
import { rateLimitCounters as counters, type RateLimitCounterRow } from './rate-limits.tables';

@Injectable()
export class RateLimitsRepository {
  constructor(private readonly database: Database) {}

  /** Adds 1 to the counter, or restarts it with `expiresAt` when its window has ended. */
  async incrementCounter(key: string, now: Date, expiresAt: Date): Promise<RateLimitCounterRow> {
    const isExpired = lte(counters.expiresAt, now);
    const rows = await this.database
      .insert(counters)
      .values({ key, count: 1, expiresAt })
      .onConflictDoUpdate({
        target: counters.key,
        set: {
          count: sql`case when ${isExpired} then 1 else ${counters.count} + 1 end`,
          expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${counters.expiresAt} end`,
        },
      })
      .returning();
    return getItem(rows, 0);
  }

  async decrementCounter(key: string): Promise<void> {
    await this.database
      .update(counters)
      .set({ count: sql`${counters.count} - 1` })
      .where(and(eq(counters.key, key), gt(counters.count, 0)));
  }

  async deleteExpiredCounters(now: Date): Promise<void> {
    await this.database.delete(counters).where(lte(counters.expiresAt, now));
  }
}
