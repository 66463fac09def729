import { desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Cursor } from '../http/paging';

interface KeysetColumns {
  createdAt: PgColumn;
  id: PgColumn;
}

/** Matches the rows that follow `cursor` in newest-first order, or all rows without a cursor. */
export function filterByCursor(table: KeysetColumns, cursor: Cursor | undefined): SQL | undefined {
  if (!cursor) return undefined;
  return sql`(${table.createdAt}, ${table.id}) < (${cursor.createdAt.toISOString()}, ${cursor.id})`;
}

export function sortNewestFirst(table: KeysetColumns): SQL[] {
  return [desc(table.createdAt), desc(table.id)];
}
