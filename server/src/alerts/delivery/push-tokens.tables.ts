import type { PushToken } from '@dinfa/core';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../../accounts/accounts.tables';

/** A token belongs to the session that registered it last, and is deleted with that session. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    platform: text().$type<PushToken['platform']>().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.sessionId)],
);
