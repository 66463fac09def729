import type { ForecastHour, ForecastSource } from '@dinfa/core';
import { json, pgTable, text } from 'drizzle-orm/pg-core';
import { defineTimeColumn } from '../database/columns';

/** The last good series for each grid point. */
export const forecasts = pgTable('forecasts', {
  placeKey: text().primaryKey(),
  fetchedAt: defineTimeColumn().notNull(),
  timeZone: text().notNull(),
  source: json().$type<ForecastSource>().notNull(),
  hours: json().$type<ForecastHour[]>().notNull(),
});

export type ForecastRow = typeof forecasts.$inferSelect;
