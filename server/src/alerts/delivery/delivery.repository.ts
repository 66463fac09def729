import type { PushToken } from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { eq, inArray } from 'drizzle-orm';
import { sessions } from '../../accounts/accounts.tables';
import { Database } from '../../database/database';
import { alertLocations, type AlertLocationRow } from '../alerts.tables';
import type { PushTokenStore } from '../push/push-sender';
import { pushTokens } from './push-tokens.tables';

@Injectable()
export class DeliveryRepository implements PushTokenStore {
  constructor(private readonly database: Database) {}

  /** Makes `pushToken` the only token of the session. */
  replaceToken(sessionId: string, pushToken: PushToken): Promise<void> {
    const row = { ...pushToken, sessionId };
    return this.database.transaction(async (transaction) => {
      await transaction.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
      await transaction
        .insert(pushTokens)
        .values(row)
        .onConflictDoUpdate({ target: pushTokens.token, set: row });
    });
  }

  listTokens(userId: string): Promise<PushToken[]> {
    return this.database
      .select({ token: pushTokens.token, platform: pushTokens.platform })
      .from(pushTokens)
      .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
      .where(eq(sessions.userId, userId));
  }

  async deleteTokens(tokens: string[]): Promise<void> {
    if (tokens.length === 0) return;
    await this.database.delete(pushTokens).where(inArray(pushTokens.token, tokens));
  }

  async findLocation(userId: string): Promise<AlertLocationRow | undefined> {
    const [row] = await this.database
      .select()
      .from(alertLocations)
      .where(eq(alertLocations.userId, userId));
    return row;
  }

  async upsertLocation(row: AlertLocationRow): Promise<void> {
    await this.database
      .insert(alertLocations)
      .values(row)
      .onConflictDoUpdate({ target: alertLocations.userId, set: row });
  }
}
