import { sql } from 'drizzle-orm';
import { doublePrecision, index, pgTable, real, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/accounts.tables';
import { defineTimeColumn } from '../database/columns';

export const stations = pgTable(
  'stations',
  {
    id: uuid().primaryKey().defaultRandom(),
    serial: text().notNull().unique(),
    pairingCodeHash: text().notNull(),
    secretHash: text().notNull(),
    createdAt: defineTimeColumn().notNull(),
    /** Null while the station is unlinked. */
    ownerId: uuid().references(() => accounts.userId),
    name: text().notNull().default(''),
    /** Readings before this time belong to a previous owner. */
    visibleFrom: defineTimeColumn()
      .notNull()
      .default(sql`'epoch'`),
    /** The time of the newest visible reading. */
    lastSeenAt: defineTimeColumn(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    positionMeasuredAt: defineTimeColumn(),
    batteryPct: smallint(),
    batteryMeasuredAt: defineTimeColumn(),
    solarW: real(),
    solarMeasuredAt: defineTimeColumn(),
    lastDeviceRemovedAt: defineTimeColumn(),
  },
  (table) => [index().on(table.ownerId, table.createdAt, table.id)],
);

export type StationRow = typeof stations.$inferSelect;
