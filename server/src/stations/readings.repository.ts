import { getItem, HOUR_MS, type ReadingBucket, type StationDetail } from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, gte, sql, type SQL } from 'drizzle-orm';
import { Database } from '../database/database';
import type { HistoryWindow } from './history-window';
import type { PreparedQuery } from './prepared-query';
import {
  stationReadings as readings,
  stationRollups as rollups,
  type ReadingRow,
} from './readings.tables';
import { BUCKET_FIELDS, floorTime, selectRollupColumns } from './rollups';
import type { StationRow } from './stations.tables';

type BucketRow = Omit<ReadingBucket, 'time'> & { time: Date };

function matchVisibleReadings(station: StationRow): SQL | undefined {
  return and(eq(readings.stationId, station.id), gte(readings.time, station.visibleFrom));
}

/** Combines the stored rollups from `rollupsFrom` with the raw readings from `from` until then. */
function prepareBucketQuery(database: Database): PreparedQuery<BucketRow[]> {
  const stationId = sql.placeholder('stationId');
  const bucketMs = sql.placeholder('bucketMs');
  const rollupsFrom = sql.placeholder('rollupsFrom');
  return database
    .select({ time: floorTime(rollups.time, bucketMs).mapWith(rollups.time), ...BUCKET_FIELDS })
    .from(
      sql`(
        select ${sql.join(Object.values(getTableColumns(rollups)), sql`, `)} from ${rollups}
        where ${rollups.stationId} = ${stationId} and ${rollups.time} >= ${rollupsFrom}
        union all
        select ${selectRollupColumns(readings, bucketMs)} from ${readings}
        where ${readings.stationId} = ${stationId}
          and ${readings.time} >= ${sql.placeholder('from')} and ${readings.time} < ${rollupsFrom}
        group by 1, 2
      ) as ${rollups}`,
    )
    .groupBy(sql`1`)
    .orderBy(sql`1`)
    .prepare('list_station_buckets');
}

@Injectable()
export class ReadingsRepository {
  private readonly bucketQuery: PreparedQuery<BucketRow[]>;

  constructor(private readonly database: Database) {
    this.bucketQuery = prepareBucketQuery(database);
  }

  async findLatestReading(station: StationRow): Promise<ReadingRow | undefined> {
    const [row] = await this.database
      .select()
      .from(readings)
      .where(matchVisibleReadings(station))
      .orderBy(desc(readings.time))
      .limit(1);
    return row;
  }

  async summarizeReadings(station: StationRow, from: Date): Promise<StationDetail['last24Hours']> {
    const rows = await this.database
      .select({
        rainMm: sql<number | null>`round(sum(${readings.rainMm}::numeric), 2)::float8`,
        pm2_5: sql<number | null>`round(avg(${readings.pm2_5})::numeric, 1)::float8`,
      })
      .from(readings)
      .where(and(matchVisibleReadings(station), gte(readings.time, from)));
    return getItem(rows, 0);
  }

  listBuckets(station: StationRow, { from, bucketMs }: HistoryWindow): Promise<BucketRow[]> {
    const fromMs = Math.max(from.getTime(), station.visibleFrom.getTime());
    const firstWholeHour = new Date(Math.ceil(fromMs / HOUR_MS) * HOUR_MS);
    return this.bucketQuery.execute({
      stationId: station.id,
      bucketMs,
      from: new Date(fromMs),
      rollupsFrom: bucketMs >= HOUR_MS ? firstWholeHour : 'infinity',
    });
  }
}
