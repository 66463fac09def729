import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Millisecond precision, as in `Date`. A cursor on a microsecond column would skip rows. */
export function defineTimeColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
