import type { MeasurementInput, MeasurementTool, SurveyPoint } from '@dinfa/core';
import { isNotNull } from 'drizzle-orm';
import { doublePrecision, index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineOwnerColumn } from '../accounts/accounts.tables';
import { defineTimeColumn } from '../database/columns';

export const measurements = pgTable(
  'measurements',
  {
    id: uuid().primaryKey(),
    ownerId: defineOwnerColumn(),
    name: text(),
    tool: text().$type<MeasurementTool>().notNull(),
    inputs: json().$type<MeasurementInput['inputs']>().notNull(),
    points: json().$type<SurveyPoint[]>().notNull(),
    lengthM: doublePrecision(),
    areaM2: doublePrecision('area_m2'),
    volumeM3: doublePrecision('volume_m3'),
    createdAt: defineTimeColumn().notNull(),
    /** A deleted row stays, so that a replayed create cannot restore the measurement. */
    deletedAt: defineTimeColumn(),
  },
  (table) => [
    index().on(table.ownerId, table.createdAt, table.id),
    index().on(table.deletedAt).where(isNotNull(table.deletedAt)),
  ],
);

export type MeasurementRow = typeof measurements.$inferSelect;
export type NewMeasurementRow = typeof measurements.$inferInsert;
