import { Injectable } from '@nestjs/common';
import { and, eq, gte, isNotNull, lt } from 'drizzle-orm';
import { Database } from '../database/database';
import { deleteInBatches } from '../database/retention';
import { stationReadings } from '../stations/readings.tables';
import { stations, type StationRow } from '../stations/stations.tables';
import {
  stationCorrections,
  stationForecasts,
  type CorrectionRow,
  type StationForecastRow,
} from './correction.tables';

export interface TemperatureReading {
  time: Date;
  tempC: number | null;
}

export type OwnCorrection = Pick<CorrectionRow, 'lat' | 'lon' | 'lastHourAt' | 'result'> & {
  station: Pick<StationRow, 'name' | 'lat' | 'lon'>;
};

@Injectable()
export class CorrectionRepository {
  constructor(private readonly database: Database) {}

  /** Returns what was learned for `ownerId` from the stations that they still own. */
  listOwnCorrections(ownerId: string): Promise<OwnCorrection[]> {
    const { lat, lon, lastHourAt, result } = stationCorrections;
    return this.database
      .select({
        lat,
        lon,
        lastHourAt,
        result,
        station: { name: stations.name, lat: stations.lat, lon: stations.lon },
      })
      .from(stationCorrections)
      .innerJoin(stations, eq(stations.id, stationCorrections.stationId))
      .where(and(eq(stationCorrections.ownerId, ownerId), eq(stations.ownerId, ownerId)));
  }

  listLinkedStationIds(seenSince: Date): Promise<{ stationId: string }[]> {
    return this.database
      .select({ stationId: stations.id })
      .from(stations)
      .where(and(isNotNull(stations.ownerId), gte(stations.lastSeenAt, seenSince)));
  }

  async findStation(
    stationId: string,
  ): Promise<{ station: StationRow; correction: CorrectionRow | null } | undefined> {
    const [row] = await this.database
      .select({ station: stations, correction: stationCorrections })
      .from(stations)
      .leftJoin(stationCorrections, eq(stationCorrections.stationId, stations.id))
      .where(eq(stations.id, stationId));
    return row;
  }

  listTemperatures(station: StationRow, since: Date): Promise<TemperatureReading[]> {
    const { stationId, time, tempC } = stationReadings;
    return this.database
      .select({ time, tempC })
      .from(stationReadings)
      .where(and(eq(stationId, station.id), gte(time, station.visibleFrom), gte(time, since)));
  }

  listForecasts(stationId: string, since: Date): Promise<StationForecastRow[]> {
    return this.database
      .select()
      .from(stationForecasts)
      .where(and(eq(stationForecasts.stationId, stationId), gte(stationForecasts.startTime, since)))
      .orderBy(stationForecasts.startTime);
  }

  async insertForecast(row: StationForecastRow): Promise<void> {
    await this.database.insert(stationForecasts).values(row).onConflictDoNothing();
  }

  /** Replaces the station's correction, and with it deletes the station's stored forecasts. */
  replaceCorrection(row: CorrectionRow): Promise<void> {
    return this.database.transaction(async (transaction) => {
      await transaction
        .delete(stationCorrections)
        .where(eq(stationCorrections.stationId, row.stationId));
      await transaction.insert(stationCorrections).values(row);
    });
  }

  async updateCorrection({ stationId, model, lastHourAt, result }: CorrectionRow): Promise<void> {
    await this.database
      .update(stationCorrections)
      .set({ model, lastHourAt, result })
      .where(eq(stationCorrections.stationId, stationId));
  }

  /** Also deletes the corrections of stations that have been silent or unlinked since `cutoff`. */
  async deleteDataBefore(cutoff: Date): Promise<void> {
    await deleteInBatches(
      this.database,
      stationCorrections,
      lt(stationCorrections.lastHourAt, cutoff),
    );
    await deleteInBatches(this.database, stationForecasts, lt(stationForecasts.startTime, cutoff));
  }
}
