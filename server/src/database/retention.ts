import { DAY_MS } from '@dinfa/core';
import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './database';

/** How long a deleted row blocks the replay of its create request from a phone that was offline. */
export const TOMBSTONE_RETENTION_MS = 90 * DAY_MS;

const BATCH_ROW_COUNT = 1000;

/** Deletes the rows that match `condition` in statements that stay within the statement timeout. */
export async function deleteInBatches(
  database: Database,
  table: PgTable,
  condition: SQL,
): Promise<void> {
  // DELETE has no LIMIT. `ctid` is a row's physical address, which every table has.
  const isInBatch = sql`ctid = any(array(select ctid from ${table} where ${condition} limit ${BATCH_ROW_COUNT}))`;
  let rowCount: number | null;
  do {
    ({ rowCount } = await database.delete(table).where(isInBatch));
  } while (rowCount);
}
