import type { ProductId, StoreReceipt } from '@dinfa/core';
import { createFakeReceipt } from '../../../dev/fakes/fakeReceipt';
import type { TestUser } from '../support/test-server';

/** Shortly before the time of `FakeClock`. */
export const PURCHASE_TIME_MS = Date.parse('2027-01-07T03:00:00Z');

export function sendReceipt(buyer: TestUser, receipt: StoreReceipt) {
  return buyer.post('/purchases', { kind: 'receipt', ...receipt });
}

export function sendAttempt(buyer: TestUser, state: string) {
  return buyer.post('/purchases', { kind: 'attempt', productId: 'supporter_badge', state });
}

/** Sends a fake receipt. Each user has one transaction per product. */
export function buyProduct(buyer: TestUser, productId: ProductId, overrides = {}) {
  const receipt = createFakeReceipt({
    transactionId: `${buyer.user.email}/${productId}`,
    userId: buyer.user.id,
    productId,
    isRefunded: false,
    changedAtMs: PURCHASE_TIME_MS,
    ...overrides,
  });
  return sendReceipt(buyer, receipt);
}

export async function listStates(buyer: TestUser) {
  return (await buyer.get('/purchases')).body.items.map(({ state }) => state);
}
