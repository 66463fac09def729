import type { X509Certificate } from 'node:crypto';
import { productIdSchema, type StoreReceipt } from '@dinfa/core';
import { z } from 'zod';
import { assertReceipt } from '../receipt-checks';
import type { AppleStore, TransactionStatus, VerifiedReceipt } from '../stores';
import { verifySignedData } from './signed-data';

const REFUND_NOTIFICATION_TYPES = ['REFUND', 'REVOKE', 'REFUND_REVERSED'];

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  productId: productIdSchema,
  appAccountToken: z.string().toLowerCase().optional(),
  purchaseDate: z.number(),
  revocationDate: z.number().optional(),
});
type Transaction = z.infer<typeof transactionSchema>;

const notificationSchema = z.object({
  notificationType: z.string(),
  signedDate: z.number(),
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

interface AppStoreOptions {
  rootCertificate: X509Certificate;
  bundleId: string;
  isSandboxAllowed: boolean;
}

function createKey({ environment, originalTransactionId }: Transaction): string {
  return `apple/${environment}/${originalTransactionId}`;
}

/** Verifies StoreKit 2 transactions and version 2 server notifications, without a request. */
export class AppStore implements AppleStore {
  constructor(private readonly options: AppStoreOptions) {}

  async verifyReceipt({ payload }: StoreReceipt): Promise<VerifiedReceipt> {
    const transaction = this.verifyTransaction(payload);
    const { appAccountToken, productId, purchaseDate, revocationDate } = transaction;
    return {
      userId: appAccountToken,
      productId,
      transaction: {
        key: createKey(transaction),
        isRefunded: revocationDate !== undefined,
        changedAt: new Date(revocationDate ?? purchaseDate),
      },
    };
  }

  readNotification(signedPayload: string): TransactionStatus | null {
    const { notificationType, signedDate, data } = verifySignedData(
      signedPayload,
      this.options.rootCertificate,
      notificationSchema,
    );
    if (!REFUND_NOTIFICATION_TYPES.includes(notificationType)) return null;
    assertReceipt(data?.signedTransactionInfo, `${notificationType} has no signedTransactionInfo`);

    const transaction = this.verifyTransaction(data.signedTransactionInfo);
    const key = createKey(transaction);
    if (notificationType === 'REFUND_REVERSED') {
      return { key, isRefunded: false, changedAt: new Date(signedDate) };
    }
    return { key, isRefunded: true, changedAt: new Date(transaction.revocationDate ?? signedDate) };
  }

  private verifyTransaction(jws: string): Transaction {
    const { rootCertificate, bundleId, isSandboxAllowed } = this.options;
    const transaction = verifySignedData(jws, rootCertificate, transactionSchema);
    assertReceipt(
      transaction.bundleId === bundleId,
      `bundleId must be ${bundleId}, received ${transaction.bundleId}`,
    );
    assertReceipt(
      transaction.environment === 'Production' || isSandboxAllowed,
      'environment is Sandbox, and ALLOW_SANDBOX_PURCHASES is not true',
    );
    return transaction;
  }
}
