import type { AlertType } from '@dinfa/core';
import { isNotNull, isNull, sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineOwnerColumn } from '../accounts/accounts.tables';
import { defineTimeColumn } from '../database/columns';
import { plots } from '../plots/plots.tables';

export const alertRules = pgTable(
  'alert_rules',
  {
    id: uuid().primaryKey(),
    ownerId: defineOwnerColumn(),
    /** Null for the current location. */
    plotId: uuid().references(() => plots.id, { onDelete: 'cascade' }),
    type: text().$type<AlertType>().notNull(),
    enabled: boolean().notNull(),
    threshold: doublePrecision().notNull(),
    windowH: integer(),
    lastFiredAt: defineTimeColumn(),
    createdAt: defineTimeColumn().notNull(),
    /** A deleted row stays, so that a replayed create cannot restore the rule. */
    deletedAt: defineTimeColumn(),
  },
  (table) => [
    index().on(table.ownerId, table.createdAt, table.id),
    index().on(table.plotId),
    index().on(table.deletedAt).where(isNotNull(table.deletedAt)),
    uniqueIndex('alert_rules_location_type_index')
      .on(sql`coalesce(${table.plotId}, ${table.ownerId})`, table.ownerId, table.type)
      .where(isNull(table.deletedAt)),
  ],
);

export const alertEvents = pgTable(
  'alert_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    ruleId: uuid()
      .notNull()
      .references(() => alertRules.id, { onDelete: 'cascade' }),
    /** A copy of the rule's owner, for the history index. */
    ownerId: uuid().notNull(),
    createdAt: defineTimeColumn().notNull(),
    forecastTime: defineTimeColumn().notNull(),
    timeZone: text().notNull(),
    value: doublePrecision().notNull(),
    read: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.ownerId, table.createdAt, table.id),
    index().on(table.ruleId),
    index().on(table.createdAt),
  ],
);

/** What has been, or is to be, pushed for each rule and local forecast day. */
export const alertPushes = pgTable(
  'alert_pushes',
  {
    ruleId: uuid()
      .notNull()
      .references(() => alertRules.id, { onDelete: 'cascade' }),
    forecastDate: date().notNull(),
    ownerId: uuid().notNull(),
    forecastTime: defineTimeColumn().notNull(),
    timeZone: text().notNull(),
    value: doublePrecision().notNull(),
    isImminent: boolean().notNull(),
    /** The earliest time of the next send attempt, or null once it is sent. */
    dueAt: defineTimeColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.ruleId, table.forecastDate] }),
    index()
      .on(table.ownerId)
      .where(sql`${table.dueAt} is not null`),
  ],
);

export const alertLocations = pgTable('alert_locations', {
  userId: defineOwnerColumn().primaryKey(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  updatedAt: defineTimeColumn().notNull(),
});

/** Needs a left join of `plots`. The rules of a deleted plot count as deleted. */
export const isActiveRule = sql`${alertRules.deletedAt} is null and ${plots.deletedAt} is null`;

export type AlertRuleRow = typeof alertRules.$inferSelect;
export type NewAlertRuleRow = typeof alertRules.$inferInsert;
export type AlertLocationRow = typeof alertLocations.$inferSelect;
