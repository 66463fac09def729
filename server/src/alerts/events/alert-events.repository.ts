import type { AlertType } from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, lt, type SQL } from 'drizzle-orm';
import { Database } from '../../database/database';
import { filterByCursor, sortNewestFirst } from '../../database/keyset';
import { deleteInBatches } from '../../database/retention';
import type { Cursor } from '../../http/paging';
import { plots } from '../../plots/plots.tables';
import { alertEvents, alertPushes, alertRules } from '../alerts.tables';

export type AlertEventRow = typeof alertEvents.$inferSelect & {
  type: AlertType;
  plotId: string | null;
  plotName: string | null;
};

@Injectable()
export class AlertEventsRepository {
  constructor(private readonly database: Database) {}

  listEvents(ownerId: string, cursor: Cursor | undefined, limit: number): Promise<AlertEventRow[]> {
    return this.selectEvents(
      and(eq(alertEvents.ownerId, ownerId), filterByCursor(alertEvents, cursor)),
      limit,
    );
  }

  async updateEvent(
    ownerId: string,
    id: string,
    read: boolean,
  ): Promise<AlertEventRow | undefined> {
    const isEvent = and(eq(alertEvents.ownerId, ownerId), eq(alertEvents.id, id));
    await this.database.update(alertEvents).set({ read }).where(isEvent);
    const [row] = await this.selectEvents(isEvent, 1);
    return row;
  }

  /** Deletes the events and deleted rules from before `cutoff`. */
  async deleteHistoryBefore(cutoff: Date): Promise<void> {
    await deleteInBatches(this.database, alertEvents, lt(alertEvents.createdAt, cutoff));
    await deleteInBatches(this.database, alertRules, lt(alertRules.deletedAt, cutoff));
  }

  deletePushesBefore(cutoff: Date): Promise<void> {
    return deleteInBatches(this.database, alertPushes, lt(alertPushes.forecastTime, cutoff));
  }

  private selectEvents(filter: SQL | undefined, limit: number): Promise<AlertEventRow[]> {
    return this.database
      .select({
        ...getTableColumns(alertEvents),
        type: alertRules.type,
        plotId: alertRules.plotId,
        plotName: plots.name,
      })
      .from(alertEvents)
      .innerJoin(alertRules, eq(alertRules.id, alertEvents.ruleId))
      .leftJoin(plots, eq(plots.id, alertRules.plotId))
      .where(filter)
      .orderBy(...sortNewestFirst(alertEvents))
      .limit(limit);
  }
}
