import { ALERT_CHANNEL_ID, SECOND_MS, type PushToken } from '@dinfa/core';
import { z } from 'zod';
import type { PushSender, PushTokenStore } from './push-sender';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const DEAD_TOKEN_ERROR =
  /Requested entity was not found|NotRegistered|not a valid FCM registration token|Unregistered/;

const responseSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ token: z.string(), error: z.string() })).nullish(),
});

interface GatewayOptions {
  origin: string;
  iosBundleId: string;
}

/** Sends through a gorush gateway, which holds the Apple and Google credentials. */
export class GatewayPushSender implements PushSender {
  constructor(
    private readonly options: GatewayOptions,
    private readonly tokenStore: PushTokenStore,
  ) {}

  async send(userId: string, title: string, body: string): Promise<void> {
    const tokens = await this.tokenStore.listTokens(userId);
    if (tokens.length === 0) return;

    const notifications = tokens.map((token) => ({
      ...this.createAddress(token),
      title,
      message: body,
      priority: 'high',
      data: { body: {} },
    }));
    const response = await fetch(`${this.options.origin}/api/push`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ notifications }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`The push gateway returned status ${response.status}`);

    // gorush answers 200 even when every send fails, and omits a disabled platform from `counts`.
    const { counts, logs } = responseSchema.parse(await response.json());
    const failures = logs ?? [];
    const deadTokens = failures.filter(({ error }) => DEAD_TOKEN_ERROR.test(error));
    await this.tokenStore.deleteTokens(deadTokens.map(({ token }) => token));

    // Once one phone has the notification, a retry would repeat it there.
    const isDelivered = counts > failures.length;
    if (!isDelivered && deadTokens.length < tokens.length) {
      const reason = failures[0]?.error ?? 'the platform is disabled in the gateway';
      throw new Error(`The push gateway delivered 0 of ${tokens.length} notifications: ${reason}`);
    }
  }

  private createAddress({ token, platform }: PushToken): object {
    // On Android, `topic` would broadcast to every subscriber.
    return platform === 'ios'
      ? {
          platform: 1,
          tokens: [token],
          topic: this.options.iosBundleId,
          push_type: 'alert',
          sound: 'default',
        }
      : {
          platform: 2,
          tokens: [token],
          android: { notification: { channel_id: ALERT_CHANNEL_ID } },
        };
  }
}
