import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import { lockAccount } from '../../accounts/accounts.repository';
import { Database } from '../../database/database';
import { filterByCursor, sortNewestFirst } from '../../database/keyset';
import type { Cursor } from '../../http/paging';
import { plots } from '../../plots/plots.tables';
import {
  alertRules,
  isActiveRule,
  type AlertRuleRow,
  type NewAlertRuleRow,
} from '../alerts.tables';

export type AlertRuleFields = Omit<NewAlertRuleRow, 'createdAt'>;

function matchRule(ownerId: string, id: string): SQL | undefined {
  return and(eq(alertRules.ownerId, ownerId), eq(alertRules.id, id));
}

function matchLocationAndType({ ownerId, plotId, type }: AlertRuleFields): SQL | undefined {
  return and(
    eq(alertRules.ownerId, ownerId),
    plotId ? eq(alertRules.plotId, plotId) : isNull(alertRules.plotId),
    eq(alertRules.type, type),
    isNull(alertRules.deletedAt),
  );
}

@Injectable()
export class AlertRulesRepository {
  constructor(private readonly database: Database) {}

  listRules(ownerId: string, cursor: Cursor | undefined, limit: number): Promise<AlertRuleRow[]> {
    return this.database
      .select(getTableColumns(alertRules))
      .from(alertRules)
      .leftJoin(plots, eq(plots.id, alertRules.plotId))
      .where(and(eq(alertRules.ownerId, ownerId), isActiveRule, filterByCursor(alertRules, cursor)))
      .orderBy(...sortNewestFirst(alertRules))
      .limit(limit);
  }

  /**
   * Inserts `rule` in place of any other for its location and type, or returns the owner's
   * existing row with the same id. Returns undefined when another user has that id.
   */
  insertRule(rule: NewAlertRuleRow): Promise<AlertRuleRow | undefined> {
    return this.database.transaction(async (transaction) => {
      await lockAccount(transaction, rule.ownerId);
      const [existingRow] = await transaction
        .select()
        .from(alertRules)
        .where(eq(alertRules.id, rule.id));
      if (existingRow) return existingRow.ownerId === rule.ownerId ? existingRow : undefined;

      await transaction
        .update(alertRules)
        .set({ deletedAt: rule.createdAt })
        .where(matchLocationAndType(rule));
      const [row] = await transaction.insert(alertRules).values(rule).returning();
      return row;
    });
  }

  async updateRule(rule: AlertRuleFields): Promise<AlertRuleRow | undefined> {
    const [row] = await this.database
      .update(alertRules)
      .set({ enabled: rule.enabled, threshold: rule.threshold, windowH: rule.windowH })
      .where(and(eq(alertRules.id, rule.id), matchLocationAndType(rule)))
      .returning();
    return row;
  }

  /** Returns whether the owner has, or had, a rule with `id`. */
  async deleteRule(ownerId: string, id: string, deletedAt: Date): Promise<boolean> {
    const result = await this.database
      .update(alertRules)
      .set({ deletedAt })
      .where(matchRule(ownerId, id));
    return result.rowCount === 1;
  }
}
