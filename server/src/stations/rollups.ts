import { isAveragedVariable, mapStationVariables, type StationVariable } from '@dinfa/core';
import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { SCALAR_VARIABLES, stationRollups as rollups } from './readings.tables';

type ReadingColumns = Record<'stationId' | 'time' | StationVariable, SQLWrapper>;
type StatisticKey = Exclude<keyof typeof rollups.$inferSelect, 'stationId' | 'time'>;
type NullableNumberSql = SQL<number | null>;

/** A shorter wind vector is calm air, or rounding error from winds that cancel out. */
const MIN_WIND_VECTOR_LENGTH = 1e-6;

interface Statistic {
  key: StatisticKey;
  aggregateReadings: (readings: ReadingColumns) => SQL;
  mergeValues: (first: SQLWrapper, second: SQLWrapper) => SQL;
}

function addNullableValues(first: SQLWrapper, second: SQLWrapper): SQL {
  return sql`coalesce(${first} + ${second}, ${first}, ${second})`;
}

/** A direction without a speed has the weight of 1 m/s. */
const STATISTICS: Statistic[] = [
  {
    key: 'windEastSum',
    aggregateReadings: ({ windMs, windDirDeg }) =>
      sql`sum(coalesce(${windMs}, 1) * sin(radians(${windDirDeg})))`,
    mergeValues: addNullableValues,
  },
  {
    key: 'windNorthSum',
    aggregateReadings: ({ windMs, windDirDeg }) =>
      sql`sum(coalesce(${windMs}, 1) * cos(radians(${windDirDeg})))`,
    mergeValues: addNullableValues,
  },
  ...SCALAR_VARIABLES.flatMap((variable): Statistic[] => [
    {
      key: `${variable}Sum`,
      aggregateReadings: (readings) => sql`sum(${readings[variable]}::float8)`,
      mergeValues: addNullableValues,
    },
    {
      key: `${variable}Count`,
      aggregateReadings: (readings) => sql`count(${readings[variable]})::int`,
      mergeValues: addNullableValues,
    },
    {
      key: `${variable}Min`,
      aggregateReadings: (readings) => sql`min(${readings[variable]})`,
      mergeValues: (first, second) => sql`least(${first}, ${second})`,
    },
    {
      key: `${variable}Max`,
      aggregateReadings: (readings) => sql`max(${readings[variable]})`,
      mergeValues: (first, second) => sql`greatest(${first}, ${second})`,
    },
  ]),
];

/** Returns the start of the bucket that contains `time`. Buckets are aligned to UTC midnight. */
export function floorTime(time: SQLWrapper, bucketMs: SQLWrapper | number): SQL {
  return sql`date_bin(${bucketMs} * interval '1 millisecond', ${time}, 'epoch')`;
}

/** Returns a select list in the column order of `stationRollups`. Group it by columns 1 and 2. */
export function selectRollupColumns(readings: ReadingColumns, bucketMs: SQLWrapper | number): SQL {
  const expressions = new Map<string, SQLWrapper>([
    ['stationId', readings.stationId],
    ['time', floorTime(readings.time, bucketMs)],
    ...STATISTICS.map(({ key, aggregateReadings }) => [key, aggregateReadings(readings)] as const),
  ]);
  const keys = Object.keys(getTableColumns(rollups));
  return sql.join(
    keys.map((key) => expressions.get(key)),
    sql`, `,
  );
}

/** The `ON CONFLICT` assignments that add new readings to an existing rollup. */
export const ROLLUP_MERGE_ASSIGNMENTS = Object.fromEntries(
  STATISTICS.map(({ key, mergeValues }) => [
    key,
    mergeValues(rollups[key], sql`excluded.${sql.identifier(rollups[key].name)}`),
  ]),
);

function roundToHundredths(value: SQL): NullableNumberSql {
  return sql`round(${value} * 100) / 100`;
}

function selectBucketValue(variable: StationVariable): NullableNumberSql {
  if (variable === 'windDirDeg') {
    const east = sql`sum(${rollups.windEastSum})`;
    const north = sql`sum(${rollups.windNorthSum})`;
    return sql`case when abs(${east}) + abs(${north}) > ${MIN_WIND_VECTOR_LENGTH}
      then (round(atan2d(${east}, ${north}))::int + 360) % 360 end`;
  }
  const sum = sql`sum(${rollups[`${variable}Sum`]})`;
  if (variable === 'rainMm') return roundToHundredths(sum);
  return roundToHundredths(sql`${sum} / nullif(sum(${rollups[`${variable}Count`]}), 0)`);
}

/** The aggregates that combine a group of rollups into one bucket. */
export const BUCKET_FIELDS = {
  ...mapStationVariables(selectBucketValue),
  min: mapStationVariables((variable) =>
    isAveragedVariable(variable)
      ? roundToHundredths(sql`min(${rollups[`${variable}Min`]})`)
      : sql<null>`null`,
  ),
  max: mapStationVariables((variable) =>
    isAveragedVariable(variable)
      ? roundToHundredths(sql`max(${rollups[`${variable}Max`]})`)
      : sql<null>`null`,
  ),
};
