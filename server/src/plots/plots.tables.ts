import type { LatLon, PlotKind } from '@dinfa/core';
import { isNotNull, isNull } from 'drizzle-orm';
import { doublePrecision, index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineOwnerColumn } from '../accounts/accounts.tables';
import { defineTimeColumn } from '../database/columns';

export const plots = pgTable(
  'plots',
  {
    id: uuid().primaryKey(),
    ownerId: defineOwnerColumn(),
    name: text().notNull(),
    kind: text().$type<PlotKind>().notNull(),
    points: json().$type<LatLon[]>().notNull(),
    centerLat: doublePrecision().notNull(),
    centerLon: doublePrecision().notNull(),
    radiusM: doublePrecision(),
    areaM2: doublePrecision('area_m2').notNull(),
    cropNote: text(),
    createdAt: defineTimeColumn().notNull(),
    updatedAt: defineTimeColumn().notNull(),
    /** A deleted row stays, so that a replayed create cannot restore the plot. */
    deletedAt: defineTimeColumn(),
  },
  (table) => [
    index().on(table.ownerId, table.createdAt, table.id),
    index().on(table.deletedAt).where(isNotNull(table.deletedAt)),
  ],
);

export const isActivePlot = isNull(plots.deletedAt);

export type PlotRow = typeof plots.$inferSelect;
export type NewPlotRow = typeof plots.$inferInsert;
