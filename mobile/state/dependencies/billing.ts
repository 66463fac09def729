import type { ProductId, StoreReceipt } from '@dinfa/core';
import { NetworkError } from '../../api/errors';

export interface StoreProduct {
  id: ProductId;
  /** Formatted by the store, in the buyer's currency. */
  price: string;
}

export interface StoreTransaction {
  id: string;
  receipt: StoreReceipt;
}

/** Google issues a receipt for a pending payment too. Apple issues none until it is approved. */
export type PurchaseResult =
  | { outcome: 'receipt'; transaction: StoreTransaction }
  | { outcome: 'pending' | 'failed' | 'cancelled' };

/** The phone's app store is missing, signed out or unreachable. */
export class StoreUnavailableError extends NetworkError {}

/** The phone's app store. Each asynchronous method can throw `StoreUnavailableError`. */
export interface Billing {
  listProducts: () => Promise<StoreProduct[]>;
  /** Opens the payment sheet. The store signs `userId` into the receipt. */
  purchase: (productId: ProductId, userId: string) => Promise<PurchaseResult>;
  /** Returns everything that the phone's store account owns. It can ask for a password. */
  restore: () => Promise<StoreTransaction[]>;
  listUnfinishedTransactions: () => Promise<StoreTransaction[]>;
  /** Tells the store that the product was delivered. */
  finishTransaction: (id: string) => Promise<void>;
  /** Calls `listener` when a transaction changes outside `purchase`. Returns the unsubscriber. */
  subscribeToTransactions: (listener: () => void) => () => void;
}
