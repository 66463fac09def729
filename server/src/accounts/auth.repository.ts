import { randomUUID } from 'node:crypto';
import type { Language } from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../database/database';
import {
  accounts,
  sessions,
  signInRequests,
  users,
  type SignInRequestRow,
} from './accounts.tables';

export interface SessionIdentity {
  id: string;
  userId: string;
}

interface Redemption {
  requestId: string;
  codeHash: string;
  tokenHash: string;
  now: Date;
  createDisplayName: (language: Language) => string;
}

/** Returns the id of the user who owns `email`, and creates that user on the first sign-in. */
async function findOrCreateUser(
  transaction: Transaction,
  { email, language }: SignInRequestRow,
  { now, createDisplayName }: Redemption,
): Promise<string> {
  // Two first sign-ins for one address have no row to lock, so they lock the address itself.
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`);
  const [account] = await transaction.select().from(accounts).where(eq(accounts.email, email));
  if (account) return account.userId;

  const userId = randomUUID();
  await transaction
    .insert(users)
    .values({ id: userId, displayName: createDisplayName(language), language, createdAt: now });
  await transaction.insert(accounts).values({ userId, email });
  return userId;
}

@Injectable()
export class AuthRepository {
  constructor(private readonly database: Database) {}

  async insertRequest(request: SignInRequestRow): Promise<void> {
    await this.database.insert(signInRequests).values(request);
  }

  /** Exchanges a sign-in request for a session, at most once. Returns the session's user id. */
  redeemRequest(redemption: Redemption): Promise<string | undefined> {
    const { requestId, codeHash, tokenHash, now } = redemption;
    return this.database.transaction(async (transaction) => {
      const [request] = await transaction
        .delete(signInRequests)
        .where(
          and(
            eq(signInRequests.id, requestId),
            eq(signInRequests.codeHash, codeHash),
            gt(signInRequests.expiresAt, now),
          ),
        )
        .returning();
      if (!request) return undefined;

      const userId = await findOrCreateUser(transaction, request, redemption);
      await transaction.insert(sessions).values({ userId, tokenHash, createdAt: now });
      return userId;
    });
  }

  async deleteExpiredRequests(now: Date): Promise<void> {
    await this.database.delete(signInRequests).where(lte(signInRequests.expiresAt, now));
  }

  async findSession(tokenHash: string): Promise<SessionIdentity | undefined> {
    const [session] = await this.database
      .select({ id: sessions.id, userId: sessions.userId })
      .from(sessions)
      .where(eq(sessions.tokenHash, tokenHash));
    return session;
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.id, sessionId));
  }
}
