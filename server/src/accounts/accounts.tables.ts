import type { Language } from '@dinfa/core';
import type { NotNull } from 'drizzle-orm';
import {
  boolean,
  index,
  pgTable,
  text,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { defineTimeColumn } from '../database/columns';

/** The public profile. Account deletion empties the row and marks it as deleted. */
export const users = pgTable('users', {
  id: uuid().primaryKey(),
  displayName: text().notNull(),
  avatarUrl: text(),
  language: text().$type<Language>().notNull(),
  createdAt: defineTimeColumn().notNull(),
  deleted: boolean().notNull().default(false),
});

/** The private part of a user. Account deletion removes the row. */
export const accounts = pgTable('accounts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  email: text().notNull().unique(),
});

/** A user id column whose row PostgreSQL deletes together with that user's account. */
export function defineOwnerColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .references(() => accounts.userId, { onDelete: 'cascade' })
    .notNull();
}

/** A user id column whose row outlives that user's account. The deletion sets it to null. */
export function defineCreatorColumn(): PgUUIDBuilderInitial<''> {
  return uuid().references(() => accounts.userId, { onDelete: 'set null' });
}

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineOwnerColumn(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    createdAt: defineTimeColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInRequests = pgTable('sign_in_requests', {
  id: uuid().primaryKey(),
  email: text().notNull(),
  language: text().$type<Language>().notNull(),
  codeHash: text().notNull(),
  expiresAt: defineTimeColumn().notNull(),
});

export type UserRow = typeof users.$inferSelect;
export type SignInRequestRow = typeof signInRequests.$inferSelect;
