import { mapStationVariables, STATION_VARIABLES } from '@dinfa/core';
import { doublePrecision, integer, pgTable, primaryKey, real, uuid } from 'drizzle-orm/pg-core';
import { defineTimeColumn } from '../database/columns';
import { stations } from './stations.tables';

/** Wind direction is rolled up as a vector instead. */
export const SCALAR_VARIABLES = STATION_VARIABLES.filter((variable) => variable !== 'windDirDeg');
type ScalarVariable = (typeof SCALAR_VARIABLES)[number];

/** Drizzle's own conversion would turn `co2Ppm` into `co_2_ppm`. */
function toColumnName(key: string): string {
  return key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Defines `rainMm<suffix>`, `tempC<suffix>` and so on. */
function defineStatisticColumns<Suffix extends string, Column>(
  suffix: Suffix,
  defineColumn: (name: string) => Column,
): Record<`${ScalarVariable}${Suffix}`, Column> {
  const keys = SCALAR_VARIABLES.map((variable) => variable + suffix);
  const entries = keys.map((key) => [key, defineColumn(toColumnName(key))]);
  return Object.fromEntries(entries) as Record<`${ScalarVariable}${Suffix}`, Column>;
}

/** The readings of all owners. A query for an owner filters by `stations.visibleFrom`. */
export const stationReadings = pgTable(
  'station_readings',
  {
    stationId: uuid()
      .notNull()
      .references(() => stations.id),
    time: defineTimeColumn().notNull(),
    ...mapStationVariables((variable) => real(toColumnName(variable))),
  },
  (table) => [primaryKey({ columns: [table.stationId, table.time] })],
);

/**
 * Statistics of the readings in the UTC hour that starts at `time`. They cover only readings from
 * `stations.visibleFrom`, because an unlink deletes the station's rollups.
 */
export const stationRollups = pgTable(
  'station_rollups',
  {
    stationId: uuid()
      .notNull()
      .references(() => stations.id),
    time: defineTimeColumn().notNull(),
    /** The sum of the vectors that point to where the wind comes from. */
    windEastSum: doublePrecision('wind_east_sum'),
    windNorthSum: doublePrecision('wind_north_sum'),
    ...defineStatisticColumns('Sum', (name) => doublePrecision(name)),
    ...defineStatisticColumns('Count', (name) => integer(name)),
    ...defineStatisticColumns('Min', (name) => real(name)),
    ...defineStatisticColumns('Max', (name) => real(name)),
  },
  (table) => [primaryKey({ columns: [table.stationId, table.time] })],
);

export type ReadingRow = typeof stationReadings.$inferSelect;
