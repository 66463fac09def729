import { SECOND_MS, type ProductId, type PurchaseState } from '@dinfa/core';
import type {
  Billing,
  PurchaseResult,
  StoreProduct,
  StoreTransaction,
} from '../../mobile/state/dependencies/billing';
import { createFakeReceipt } from './fakeReceipt';

export const FAKE_APPROVAL_DELAY_MS = 30 * SECOND_MS;

export type FakeOutcome = PurchaseState | 'cancelled';

/** An in-memory store that charges nothing. A pending payment is approved after a delay. */
export class FakeBilling implements Billing {
  private readonly transactions: StoreTransaction[] = [];
  private readonly finishedIds = new Set<string>();
  private readonly listeners = new Set<() => void>();

  /** `chooseOutcome` stands in for the store's payment sheet. */
  constructor(public chooseOutcome: () => Promise<FakeOutcome>) {}

  async listProducts(): Promise<StoreProduct[]> {
    return [
      { id: 'supporter_badge', price: '฿99.00' },
      { id: 'station_year_history', price: '฿199.00' },
    ];
  }

  async purchase(productId: ProductId, userId: string): Promise<PurchaseResult> {
    const outcome = await this.chooseOutcome();
    if (outcome === 'active' || outcome === 'refunded') {
      const transaction = this.addTransaction(productId, userId, outcome === 'refunded');
      return { outcome: 'receipt', transaction };
    }
    if (outcome === 'pending') {
      setTimeout(() => {
        this.addTransaction(productId, userId);
        this.listeners.forEach((listener) => listener());
      }, FAKE_APPROVAL_DELAY_MS);
    }
    return { outcome };
  }

  async restore(): Promise<StoreTransaction[]> {
    return [...this.transactions];
  }

  async listUnfinishedTransactions(): Promise<StoreTransaction[]> {
    return this.transactions.filter(({ id }) => !this.finishedIds.has(id));
  }

  async finishTransaction(id: string): Promise<void> {
    this.finishedIds.add(id);
  }

  subscribeToTransactions(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  addTransaction(productId: ProductId, userId: string, isRefunded = false): StoreTransaction {
    const changedAtMs = Date.now();
    const transactionId = `${changedAtMs}-${this.transactions.length}`;
    const receipt = createFakeReceipt({
      transactionId,
      userId,
      productId,
      isRefunded,
      changedAtMs,
    });
    const transaction = { id: transactionId, receipt };
    this.transactions.push(transaction);
    return transaction;
  }
}
