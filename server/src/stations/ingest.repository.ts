import { HOUR_MS, mapStationVariables, STATION_VARIABLES } from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { Database } from '../database/database';
import type { CleanBatch } from './clean-batch';
import type { PreparedQuery } from './prepared-query';
import { stationReadings, stationRollups } from './readings.tables';
import { ROLLUP_MERGE_ASSIGNMENTS, selectRollupColumns } from './rollups';
import { stations, type StationRow } from './stations.tables';

const { placeholder } = sql;

/** Several times faster than the driver's encoder, which quotes and escapes each element. */
function toArrayLiteral(values: readonly (number | null)[]): string {
  return `{${JSON.stringify(values).slice(1, -1)}}`;
}

/**
 * Takes the placeholder `valueKey` if the placeholder `timeKey` is visible to the owner and not
 * older than the stored time. Otherwise, or if that time is null, keeps the stored value.
 */
function selectNewerValue(valueKey: keyof StationRow, timeKey: keyof StationRow): SQL {
  return sql`case when ${placeholder(timeKey)} >= greatest(${stations[timeKey]}, ${stations.visibleFrom})
    then ${placeholder(valueKey)} else ${stations[valueKey]} end`;
}

const STATE_ASSIGNMENTS: PgUpdateSetSource<typeof stations> = {
  lastSeenAt: selectNewerValue('lastSeenAt', 'lastSeenAt'),
  lat: selectNewerValue('lat', 'positionMeasuredAt'),
  lon: selectNewerValue('lon', 'positionMeasuredAt'),
  positionMeasuredAt: selectNewerValue('positionMeasuredAt', 'positionMeasuredAt'),
  batteryPct: selectNewerValue('batteryPct', 'batteryMeasuredAt'),
  batteryMeasuredAt: selectNewerValue('batteryMeasuredAt', 'batteryMeasuredAt'),
  solarW: selectNewerValue('solarW', 'solarMeasuredAt'),
  solarMeasuredAt: selectNewerValue('solarMeasuredAt', 'solarMeasuredAt'),
};

/**
 * One statement updates the station, inserts the readings and rolls up those that were new. The
 * update locks the station row, which orders a batch against other batches and an unlink.
 */
function prepareBatchInsert(database: Database): PreparedQuery<unknown> {
  const station = database.$with('station').as(
    database
      .update(stations)
      .set(STATE_ASSIGNMENTS)
      .where(eq(stations.id, placeholder('stationId')))
      .returning({ id: stations.id, visibleFrom: stations.visibleFrom }),
  );
  const valueColumns = STATION_VARIABLES.map(
    (variable) => sql`unnest(${placeholder(variable)}::real[])`,
  );
  const newReadings = database.$with('new_readings').as(
    database
      .insert(stationReadings)
      .select(
        sql`select ${station.id}, to_timestamp(unnest(${placeholder('timesMs')}::float8[]) / 1000),
          ${sql.join(valueColumns, sql`, `)} from ${station}`,
      )
      .onConflictDoNothing()
      .returning(),
  );
  return database
    .with(station, newReadings)
    .insert(stationRollups)
    .select(
      sql`select ${selectRollupColumns(newReadings, HOUR_MS)} from ${newReadings}
        where ${newReadings.time} >= (select ${station.visibleFrom} from ${station}) group by 1, 2`,
    )
    .onConflictDoUpdate({
      target: [stationRollups.stationId, stationRollups.time],
      set: ROLLUP_MERGE_ASSIGNMENTS,
    })
    .prepare('insert_station_batch');
}

@Injectable()
export class IngestRepository {
  private readonly stationIdQuery: PreparedQuery<{ id: string }[]>;
  private readonly batchInsert: PreparedQuery<unknown>;

  constructor(database: Database) {
    this.stationIdQuery = database
      .select({ id: stations.id })
      .from(stations)
      .where(
        and(
          eq(stations.serial, placeholder('serial')),
          eq(stations.secretHash, placeholder('secretHash')),
        ),
      )
      .prepare('find_station_id');
    this.batchInsert = prepareBatchInsert(database);
  }

  async findStationId(serial: string, secretHash: string): Promise<string | undefined> {
    const [row] = await this.stationIdQuery.execute({ serial, secretHash });
    return row?.id;
  }

  async insertBatch(stationId: string, batch: CleanBatch): Promise<void> {
    const { position, batteryPct, solarW, stateTime } = batch;
    await this.batchInsert.execute({
      stationId,
      timesMs: toArrayLiteral(batch.timesMs),
      ...mapStationVariables((variable) => toArrayLiteral(batch.values[variable])),
      lastSeenAt: batch.newestTime,
      lat: position?.lat,
      lon: position?.lon,
      positionMeasuredAt: position === null ? null : stateTime,
      batteryPct: batteryPct === null ? null : Math.round(batteryPct),
      batteryMeasuredAt: batteryPct === null ? null : stateTime,
      solarW,
      solarMeasuredAt: solarW === null ? null : stateTime,
    });
  }
}
