import { MAX_DEVICE_COUNT, type DeviceCommand, type DeviceDirection } from '@dinfa/core';
import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimeColumn } from '../database/columns';
import { stations } from './stations.tables';

export const externalDevices = pgTable(
  'external_devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    stationId: uuid()
      .notNull()
      .references(() => stations.id),
    slot: smallint().notNull(),
    name: text().notNull(),
    type: text().notNull(),
    direction: text().$type<DeviceDirection>().notNull(),
    /** An earlier value for this slot can be from a removed device or a previous owner. */
    readingsFrom: defineTimeColumn().notNull(),
    runningUntil: defineTimeColumn(),
  },
  (table) => [
    unique('external_devices_slot_unique').on(table.stationId, table.slot),
    check(
      'external_devices_slot_range',
      sql`${table.slot} between 1 and ${sql.raw(String(MAX_DEVICE_COUNT))}`,
    ),
  ],
);

export const deviceReadings = pgTable(
  'device_readings',
  {
    deviceId: uuid()
      .notNull()
      .references(() => externalDevices.id, { onDelete: 'cascade' }),
    time: defineTimeColumn().notNull(),
    value: doublePrecision().notNull(),
    unit: text(),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.time] })],
);

/** A device has one command. A new one replaces it, so "off" cancels an uncollected "on". */
export const deviceCommands = pgTable('device_commands', {
  deviceId: uuid()
    .primaryKey()
    .references(() => externalDevices.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
  action: text().$type<DeviceCommand['action']>().notNull(),
  durationS: integer(),
  createdAt: defineTimeColumn().notNull(),
  /** Null for "off", which is safe at any later time. */
  expiresAt: defineTimeColumn(),
  /** When an ingest response last carried the command. */
  deliveredAt: defineTimeColumn(),
  acknowledgedAt: defineTimeColumn(),
});

export type DeviceRow = typeof externalDevices.$inferSelect;
export type DeviceReadingRow = typeof deviceReadings.$inferSelect;
export type CommandRow = typeof deviceCommands.$inferSelect;
