import type { ProductId, StoreReceipt } from '@dinfa/core';

/** A store's statement about one transaction. The statement with the latest `changedAt` holds. */
export interface TransactionStatus {
  /** Identifies the transaction across both stores. */
  key: string;
  isRefunded: boolean;
  /** The store's time of the payment, the refund or the refund's reversal. */
  changedAt: Date;
}

export interface VerifiedReceipt {
  /** The user id that the phone gave to the store, if the purchase was made in the app. */
  userId: string | undefined;
  productId: ProductId;
  /** Null while the payment is pending. */
  transaction: TransactionStatus | null;
}

interface ReceiptVerifier {
  /** Throws `invalid_receipt` unless the store signed `receipt` for this app. */
  verifyReceipt: (receipt: StoreReceipt) => Promise<VerifiedReceipt>;
}

export interface AppleStore extends ReceiptVerifier {
  /** Verifies a server notification. Returns null when it is not about a refund. */
  readNotification: (signedPayload: string) => TransactionStatus | null;
}

export interface GoogleStore extends ReceiptVerifier {
  /** Returns the purchases that were voided in the last 30 days. */
  listRefunds: () => Promise<TransactionStatus[]>;
}

/** A store is null when the server has no keys for it. */
export abstract class Stores {
  abstract apple: AppleStore | null;
  abstract google: GoogleStore | null;
}
