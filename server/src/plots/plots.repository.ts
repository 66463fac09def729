import { MAX_PLOT_COUNT } from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { and, eq, lt, type SQL } from 'drizzle-orm';
import { lockAccount } from '../accounts/accounts.repository';
import { Database } from '../database/database';
import { filterByCursor, sortNewestFirst } from '../database/keyset';
import { deleteInBatches } from '../database/retention';
import type { Cursor } from '../http/paging';
import { isActivePlot, plots, type NewPlotRow, type PlotRow } from './plots.tables';

function matchPlot(ownerId: string, id: string): SQL | undefined {
  return and(eq(plots.ownerId, ownerId), eq(plots.id, id));
}

@Injectable()
export class PlotsRepository {
  constructor(private readonly database: Database) {}

  listPlots(ownerId: string, cursor: Cursor | undefined, limit: number): Promise<PlotRow[]> {
    return this.database
      .select()
      .from(plots)
      .where(and(eq(plots.ownerId, ownerId), isActivePlot, filterByCursor(plots, cursor)))
      .orderBy(...sortNewestFirst(plots))
      .limit(limit);
  }

  async findPlot(ownerId: string, id: string): Promise<PlotRow | undefined> {
    const [row] = await this.database
      .select()
      .from(plots)
      .where(and(matchPlot(ownerId, id), isActivePlot));
    return row;
  }

  /** Inserts `plot`, or returns the owner's existing row with the same id. */
  insertPlot(plot: NewPlotRow): Promise<PlotRow | 'limitReached' | 'foreignId'> {
    const { ownerId, id } = plot;
    return this.database.transaction(async (transaction) => {
      await lockAccount(transaction, ownerId);
      const [existingRow] = await transaction.select().from(plots).where(matchPlot(ownerId, id));
      if (existingRow) return existingRow;

      const plotCount = await transaction.$count(
        plots,
        and(eq(plots.ownerId, ownerId), isActivePlot),
      );
      if (plotCount >= MAX_PLOT_COUNT) return 'limitReached';

      const [row] = await transaction.insert(plots).values(plot).onConflictDoNothing().returning();
      return row ?? 'foreignId';
    });
  }

  async updatePlot(
    ownerId: string,
    id: string,
    changes: Partial<NewPlotRow>,
  ): Promise<PlotRow | undefined> {
    const [row] = await this.database
      .update(plots)
      .set(changes)
      .where(and(matchPlot(ownerId, id), isActivePlot))
      .returning();
    return row;
  }

  /** Returns whether the owner has, or had, a plot with `id`. */
  async deletePlot(ownerId: string, id: string, deletedAt: Date): Promise<boolean> {
    const result = await this.database
      .update(plots)
      .set({ deletedAt })
      .where(matchPlot(ownerId, id));
    return result.rowCount === 1;
  }

  deleteTombstonesBefore(cutoff: Date): Promise<void> {
    return deleteInBatches(this.database, plots, lt(plots.deletedAt, cutoff));
  }
}
