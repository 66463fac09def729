import type { StoreReceipt } from '@dinfa/core';
import { parseReceiptJson } from '../../server/src/purchases/receipt-checks';
import type { Stores, VerifiedReceipt } from '../../server/src/purchases/stores';
import { fakePurchaseSchema } from '../fakes/fakeReceipt';

async function verifyReceipt({ payload }: StoreReceipt): Promise<VerifiedReceipt> {
  const purchase = parseReceiptJson(payload, fakePurchaseSchema, 'payload');
  const { userId, productId, transactionId, isRefunded, changedAtMs } = purchase;
  const changedAt = new Date(changedAtMs);
  return {
    userId,
    productId,
    transaction: { key: `fake/${transactionId}`, isRefunded, changedAt },
  };
}

/** Accepts the unsigned receipts of `FakeBilling`. */
export function createFakeStores(): Stores {
  return { apple: null, google: { verifyReceipt, listRefunds: async () => [] } };
}
