import { addMilliseconds, HOUR_MS, type Language } from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { users } from '../../accounts/accounts.tables';
import { Database } from '../../database/database';
import { plots } from '../../plots/plots.tables';
import { alertPushes, alertRules, isActiveRule } from '../alerts.tables';
import type { PushedAlert } from './push-message';

/** A push is due until it is sent or its forecast hour has ended. */
function matchDuePushes(now: Date): SQL | undefined {
  return and(
    lte(alertPushes.dueAt, now),
    gt(alertPushes.forecastTime, addMilliseconds(now, -HOUR_MS)),
  );
}

@Injectable()
export class AlertPushesRepository {
  constructor(private readonly database: Database) {}

  async listUsersWithDuePushes(now: Date): Promise<string[]> {
    const rows = await this.database
      .selectDistinct({ ownerId: alertPushes.ownerId })
      .from(alertPushes)
      .where(matchDuePushes(now));
    return rows.map((row) => row.ownerId);
  }

  /**
   * Postpones the user's due pushes to `leaseEnd`, which hides them from other workers and
   * returns them after a crash. Returns those whose rule is still enabled.
   */
  leasePushes(
    userId: string,
    now: Date,
    leaseEnd: Date,
  ): Promise<(PushedAlert & { language: Language })[]> {
    const leased = this.database.$with('leased').as(
      this.database
        .update(alertPushes)
        .set({ dueAt: leaseEnd })
        .where(and(eq(alertPushes.ownerId, userId), matchDuePushes(now)))
        .returning(),
    );
    return this.database
      .with(leased)
      .select({
        type: alertRules.type,
        value: leased.value,
        forecastTime: leased.forecastTime,
        timeZone: leased.timeZone,
        plotName: plots.name,
        language: users.language,
      })
      .from(leased)
      .innerJoin(alertRules, eq(alertRules.id, leased.ruleId))
      .innerJoin(users, eq(users.id, alertRules.ownerId))
      .leftJoin(plots, eq(plots.id, alertRules.plotId))
      .where(and(isActiveRule, eq(alertRules.enabled, true)))
      .orderBy(plots.name);
  }

  async hasLeasedPushes(userId: string, now: Date): Promise<boolean> {
    const isLeased = and(eq(alertPushes.ownerId, userId), gt(alertPushes.dueAt, now));
    return (await this.database.$count(alertPushes, isLeased)) > 0;
  }

  /** Ends a lease. `dueAt` is null for sent pushes. */
  async releasePushes(userId: string, leaseEnd: Date, dueAt: Date | null): Promise<void> {
    await this.database
      .update(alertPushes)
      .set({ dueAt })
      .where(and(eq(alertPushes.ownerId, userId), eq(alertPushes.dueAt, leaseEnd)));
  }
}
