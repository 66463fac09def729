import { getItem, type ProductId, type PurchaseAttempt, type PurchaseState } from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull, lt, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/accounts.tables';
import { Database } from '../database/database';
import { purchases, storeTransactions } from './purchases.tables';
import type { TransactionStatus } from './stores';

interface PurchaseFields {
  userId: string;
  productId: ProductId;
  updatedAt: Date;
}

export interface PurchaseRow extends PurchaseFields {
  id: string;
  state: PurchaseState;
}

const isPurchaseTransaction = eq(storeTransactions.key, purchases.transactionKey);
const isAttempt = isNull(purchases.transactionKey);

const purchaseState = sql<PurchaseState>`case ${storeTransactions.isRefunded}
  when true then 'refunded' when false then 'active' else ${purchases.attemptState} end`;

const latestChangeTime =
  sql`greatest(${purchases.updatedAt}, ${storeTransactions.changedAt})`.mapWith(
    purchases.updatedAt,
  );

/** A condition that the user in `userIdColumn` has an active purchase of `productId`. */
export function matchProductOwner(userIdColumn: SQLWrapper, productId: ProductId): SQL<boolean> {
  const activePurchases = new QueryBuilder()
    .select({ id: purchases.id })
    .from(purchases)
    .innerJoin(storeTransactions, isPurchaseTransaction)
    .where(
      and(
        eq(purchases.userId, userIdColumn),
        eq(purchases.productId, productId),
        eq(storeTransactions.isRefunded, false),
      ),
    );
  // For EXISTS, PostgreSQL may hash every user's purchases instead of looking up one user's.
  return sql`(${activePurchases.limit(1)} is not null)`.mapWith(Boolean);
}

@Injectable()
export class PurchasesRepository {
  constructor(private readonly database: Database) {}

  listPurchases(userId: string): Promise<PurchaseRow[]> {
    return this.selectPurchases(eq(purchases.userId, userId));
  }

  async isProductOwned(userId: string, productId: ProductId): Promise<boolean> {
    const isOwner = and(eq(accounts.userId, userId), matchProductOwner(accounts.userId, productId));
    return (await this.database.$count(accounts, isOwner)) > 0;
  }

  async upsertAttempt({
    state,
    ...fields
  }: PurchaseFields & PurchaseAttempt): Promise<PurchaseRow> {
    const rows = await this.database
      .insert(purchases)
      .values({ ...fields, attemptState: state })
      .onConflictDoUpdate({
        target: [purchases.userId, purchases.productId],
        targetWhere: isAttempt,
        set: { attemptState: state, updatedAt: fields.updatedAt },
      })
      .returning({ id: purchases.id });
    return { ...fields, id: getItem(rows, 0).id, state };
  }

  /** Replaces the user's attempt with a paid purchase. A replay returns the existing row. */
  async insertPaidPurchase(fields: PurchaseFields, transactionKey: string): Promise<PurchaseRow> {
    const isOwn = eq(purchases.userId, fields.userId);
    await this.database.transaction(async (transaction) => {
      const { rowCount } = await transaction
        .insert(purchases)
        .values({ ...fields, transactionKey })
        .onConflictDoNothing();
      if (rowCount === 0) return;
      await transaction
        .delete(purchases)
        .where(and(isOwn, eq(purchases.productId, fields.productId), isAttempt));
    });
    const rows = await this.selectPurchases(
      and(isOwn, eq(purchases.transactionKey, transactionKey)),
    );
    return getItem(rows, 0);
  }

  /** Stores `status` unless a later one is stored. At equal times a refund has priority. */
  async upsertTransactionStatus(status: TransactionStatus): Promise<void> {
    const { isRefunded, changedAt } = status;
    const storedTime = storeTransactions.changedAt;
    await this.database
      .insert(storeTransactions)
      .values(status)
      .onConflictDoUpdate({
        target: storeTransactions.key,
        set: { isRefunded, changedAt },
        setWhere: isRefunded ? lte(storedTime, changedAt) : lt(storedTime, changedAt),
      });
  }

  async failPendingAttempts(updatedBefore: Date, now: Date): Promise<void> {
    await this.database
      .update(purchases)
      .set({ attemptState: 'failed', updatedAt: now })
      .where(and(eq(purchases.attemptState, 'pending'), lt(purchases.updatedAt, updatedBefore)));
  }

  private selectPurchases(filter: SQL | undefined): Promise<PurchaseRow[]> {
    const { id, userId, productId } = purchases;
    return this.database
      .select({ id, userId, productId, state: purchaseState, updatedAt: latestChangeTime })
      .from(purchases)
      .leftJoin(storeTransactions, isPurchaseTransaction)
      .where(filter)
      .orderBy(desc(latestChangeTime));
  }
}
