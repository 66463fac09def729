import { verify, type KeyObject } from 'node:crypto';
import { productIdSchema, type StoreReceipt } from '@dinfa/core';
import { z } from 'zod';
import { hashSecret } from '../../common/secrets';
import { assertReceipt, parseReceiptJson } from '../receipt-checks';
import type { GoogleStore, TransactionStatus, VerifiedReceipt } from '../stores';
import type { PublisherClient } from './publisher-client';

// A receipt and the Developer API number the same states differently.
const RECEIPT_STATES = { purchased: 0, pending: 4 } as const;
const API_STATES = { purchased: 0, cancelled: 1, pending: 2 } as const;
const TEST_PURCHASE_TYPE = 0;

const signedPurchaseSchema = z.object({
  packageName: z.string(),
  productId: productIdSchema,
  purchaseState: z.enum(RECEIPT_STATES),
  purchaseTime: z.number(),
  purchaseToken: z.string(),
  obfuscatedAccountId: z.string().optional(),
});
type SignedPurchase = z.infer<typeof signedPurchaseSchema>;

const productPurchaseSchema = z.object({
  purchaseState: z.enum(API_STATES),
  purchaseType: z.number().optional(),
});

const voidedPageSchema = z.object({
  voidedPurchases: z
    .array(z.object({ purchaseToken: z.string(), voidedTimeMillis: z.coerce.number() }))
    .default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

interface PlayStoreOptions {
  publicKey: KeyObject;
  packageName: string;
  isSandboxAllowed: boolean;
  client: PublisherClient;
}

function createKey(purchaseToken: string): string {
  return `google/${hashSecret(purchaseToken)}`;
}

export class PlayStore implements GoogleStore {
  constructor(private readonly options: PlayStoreOptions) {}

  async verifyReceipt({ payload, signature = '' }: StoreReceipt): Promise<VerifiedReceipt> {
    const { publicKey, packageName } = this.options;
    assertReceipt(
      verify('sha1', Buffer.from(payload), publicKey, Buffer.from(signature, 'base64')),
      'signature does not match payload',
    );
    const purchase = parseReceiptJson(payload, signedPurchaseSchema, 'payload');
    assertReceipt(
      purchase.packageName === packageName,
      `packageName must be ${packageName}, received ${purchase.packageName}`,
    );
    const isPending = purchase.purchaseState === RECEIPT_STATES.pending;
    return {
      userId: purchase.obfuscatedAccountId,
      productId: purchase.productId,
      transaction: isPending ? null : await this.fetchStatus(purchase),
    };
  }

  async listRefunds(): Promise<TransactionStatus[]> {
    const { client, packageName } = this.options;
    const refunds: TransactionStatus[] = [];
    let pageToken: string | undefined;
    do {
      const query = pageToken ? `?token=${encodeURIComponent(pageToken)}` : '';
      const path = `${packageName}/purchases/voidedpurchases${query}`;
      const page = await client.fetchJson(voidedPageSchema, path);
      for (const { purchaseToken, voidedTimeMillis } of page.voidedPurchases) {
        const changedAt = new Date(voidedTimeMillis);
        refunds.push({ key: createKey(purchaseToken), isRefunded: true, changedAt });
      }
      pageToken = page.tokenPagination?.nextPageToken;
    } while (pageToken);
    return refunds;
  }

  /** A licence tester's receipt is signed like a paid one. Only the API tells them apart. */
  private async fetchStatus(purchase: SignedPurchase): Promise<TransactionStatus | null> {
    const { client, isSandboxAllowed } = this.options;
    const { packageName, productId, purchaseToken, purchaseTime } = purchase;
    const { purchaseState, purchaseType } = await client.fetchJson(
      productPurchaseSchema,
      `${packageName}/purchases/products/${productId}/tokens/${encodeURIComponent(purchaseToken)}`,
    );
    assertReceipt(
      purchaseType !== TEST_PURCHASE_TYPE || isSandboxAllowed,
      'purchaseType is 0 (test), and ALLOW_SANDBOX_PURCHASES is not true',
    );
    if (purchaseState === API_STATES.pending) return null;
    return {
      key: createKey(purchaseToken),
      isRefunded: purchaseState === API_STATES.cancelled,
      changedAt: new Date(purchaseTime),
    };
  }
}
