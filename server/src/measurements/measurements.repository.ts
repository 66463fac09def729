import { Injectable } from '@nestjs/common';
import { and, eq, isNull, lt, type SQL } from 'drizzle-orm';
import { Database } from '../database/database';
import { filterByCursor, sortNewestFirst } from '../database/keyset';
import { deleteInBatches } from '../database/retention';
import type { Cursor } from '../http/paging';
import { measurements, type MeasurementRow, type NewMeasurementRow } from './measurements.tables';

function matchMeasurement(ownerId: string, id: string): SQL | undefined {
  return and(eq(measurements.ownerId, ownerId), eq(measurements.id, id));
}

@Injectable()
export class MeasurementsRepository {
  constructor(private readonly database: Database) {}

  listMeasurements(
    ownerId: string,
    cursor: Cursor | undefined,
    limit: number,
  ): Promise<MeasurementRow[]> {
    const isListed = and(eq(measurements.ownerId, ownerId), isNull(measurements.deletedAt));
    return this.database
      .select()
      .from(measurements)
      .where(and(isListed, filterByCursor(measurements, cursor)))
      .orderBy(...sortNewestFirst(measurements))
      .limit(limit);
  }

  /** Returns the new or existing row with the id, or undefined when another user owns it. */
  async insertMeasurement(measurement: NewMeasurementRow): Promise<MeasurementRow | undefined> {
    await this.database.insert(measurements).values(measurement).onConflictDoNothing();
    const [row] = await this.database
      .select()
      .from(measurements)
      .where(matchMeasurement(measurement.ownerId, measurement.id));
    return row;
  }

  /** Returns whether the owner has, or had, a measurement with `id`. */
  async deleteMeasurement(ownerId: string, id: string, deletedAt: Date): Promise<boolean> {
    const result = await this.database
      .update(measurements)
      .set({ deletedAt })
      .where(matchMeasurement(ownerId, id));
    return result.rowCount === 1;
  }

  deleteTombstonesBefore(cutoff: Date): Promise<void> {
    return deleteInBatches(this.database, measurements, lt(measurements.deletedAt, cutoff));
  }
}
