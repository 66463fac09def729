import type { ProductId, PurchaseState } from '@dinfa/core';
import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineOwnerColumn } from '../accounts/accounts.tables';
import { defineTimeColumn } from '../database/columns';

/**
 * The latest status of each store transaction. A row has no user, so a refund can precede its
 * receipt and outlive the account. Rows are never deleted, because a receipt never expires.
 */
export const storeTransactions = pgTable('store_transactions', {
  key: text().primaryKey(),
  isRefunded: boolean().notNull(),
  changedAt: defineTimeColumn().notNull(),
});

/** A user's paid transactions, and their latest unpaid attempt at each product. */
export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineOwnerColumn(),
    productId: text().$type<ProductId>().notNull(),
    transactionKey: text().references(() => storeTransactions.key),
    /** Null for a paid purchase, whose state follows from its transaction. */
    attemptState: text().$type<Extract<PurchaseState, 'pending' | 'failed'>>(),
    updatedAt: defineTimeColumn().notNull(),
  },
  ({ userId, productId, transactionKey, attemptState }) => [
    uniqueIndex('purchases_paid_unique').on(userId, transactionKey),
    uniqueIndex('purchases_attempt_unique')
      .on(userId, productId)
      .where(sql`${transactionKey} is null`),
    check('purchases_paid_or_attempt', sql`num_nonnulls(${transactionKey}, ${attemptState}) = 1`),
  ],
);
