import type { UserUpdate } from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Database, type Transaction } from '../database/database';
import { replaceAvatar } from '../media/media.repository';
import { accounts, signInRequests, users, type UserRow } from './accounts.tables';

export interface AccountRow {
  user: UserRow;
  email: string;
}

/** Runs before the account row, and every row that cascades from it, is deleted. */
export type DeletionStep = (transaction: Transaction, userId: string) => Promise<void>;

/** Serializes the transactions of one user, for a limit that a constraint cannot express. */
export async function lockAccount(transaction: Transaction, userId: string): Promise<void> {
  await transaction.select().from(accounts).where(eq(accounts.userId, userId)).for('no key update');
}

@Injectable()
export class AccountsRepository {
  constructor(private readonly database: Database) {}

  async findAccount(userId: string): Promise<AccountRow | undefined> {
    const [row] = await this.database
      .select({ user: users, email: accounts.email })
      .from(accounts)
      .innerJoin(users, eq(users.id, accounts.userId))
      .where(eq(accounts.userId, userId));
    return row;
  }

  updateUser(userId: string, update: UserUpdate): Promise<void> {
    const isActiveUser = and(eq(users.id, userId), eq(users.deleted, false));
    return this.database.transaction(async (transaction) => {
      await lockAccount(transaction, userId);
      const [user] = await transaction.select().from(users).where(isActiveUser);
      if (user && update.avatarUrl !== undefined && update.avatarUrl !== user.avatarUrl) {
        await replaceAvatar(transaction, userId, update.avatarUrl);
      }
      await transaction.update(users).set(update).where(isActiveUser);
    });
  }

  deleteAccount(userId: string, steps: readonly DeletionStep[]): Promise<void> {
    const isOwnAccount = eq(accounts.userId, userId);
    return this.database.transaction(async (transaction) => {
      // FOR UPDATE blocks inserts that reference the account, so the steps see all of its rows.
      const [account] = await transaction.select().from(accounts).where(isOwnAccount).for('update');
      if (!account) return;
      for (const runStep of steps) await runStep(transaction, userId);
      await transaction.delete(signInRequests).where(eq(signInRequests.email, account.email));
      await transaction.delete(accounts).where(isOwnAccount);
      await transaction
        .update(users)
        .set({ displayName: '', avatarUrl: null, deleted: true })
        .where(eq(users.id, userId));
    });
  }
}
