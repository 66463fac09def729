import type { CorrectionModel, MeanErrors, ModelTemperatures } from '@dinfa/core/correction';
import { doublePrecision, index, json, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { defineOwnerColumn } from '../accounts/accounts.tables';
import { defineTimeColumn } from '../database/columns';
import { stations } from '../stations/stations.tables';

export interface CorrectionResult extends MeanErrors {
  /** What to add to the blended temperature, by hours after `lastHourAt`. */
  offsetsC: number[];
}

/** What has been learned from one station, for one owner and at one position. */
export const stationCorrections = pgTable(
  'station_corrections',
  {
    stationId: uuid()
      .primaryKey()
      .references(() => stations.id),
    ownerId: defineOwnerColumn(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    model: json().$type<CorrectionModel>().notNull(),
    /** The last hour that `model` has been given. */
    lastHourAt: defineTimeColumn().notNull(),
    /** Null while the blend is the better forecast. */
    result: json().$type<CorrectionResult>(),
  },
  (table) => [index().on(table.ownerId)],
);

/** The models' temperatures as they were forecast, for learning from readings that arrive later. */
export const stationForecasts = pgTable(
  'station_forecasts',
  {
    stationId: uuid()
      .notNull()
      .references(() => stationCorrections.stationId, { onDelete: 'cascade' }),
    /** The hour during which the forecast was fetched, and the time of `modelTemperatures[0]`. */
    startTime: defineTimeColumn().notNull(),
    modelTemperatures: json().$type<ModelTemperatures[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.stationId, table.startTime] })],
);

export type CorrectionRow = typeof stationCorrections.$inferSelect;
export type StationForecastRow = typeof stationForecasts.$inferSelect;
