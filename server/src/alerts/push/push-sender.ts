import type { PushToken } from '@dinfa/core';

export abstract class PushSender {
  /** Sends to every phone of the user. Rejects when the send should be retried. */
  abstract send(userId: string, title: string, body: string): Promise<void>;
}

export interface PushTokenStore {
  listTokens(userId: string): Promise<PushToken[]>;
  deleteTokens(tokens: string[]): Promise<void>;
}

/** A factory, because the token store exists only once the server has its database. */
export abstract class PushSenderFactory {
  /** Returns null when push is not configured. */
  abstract createSender(tokenStore: PushTokenStore): PushSender | null;
}
