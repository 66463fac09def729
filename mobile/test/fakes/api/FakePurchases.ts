import type { Purchase, PurchaseReport } from '@dinfa/core';
import { ApiError } from '../../../api/errors';
import type { PurchasesApi } from '../../../api/purchases';

export class FakePurchases {
  rows: Purchase[] = [];

  addPurchase(fields: Omit<Purchase, 'updatedAt'>) {
    const purchase = { ...fields, updatedAt: new Date().toISOString() };
    this.rows = [purchase, ...this.rows.filter(({ id }) => id !== purchase.id)];
    return purchase;
  }

  isProductOwned(userId: string, productId: string) {
    return this.rows.some(
      (row) => row.userId === userId && row.productId === productId && row.state === 'active',
    );
  }

  createApi(userId: string): PurchasesApi {
    return {
      listPurchases: async () => this.rows.filter((row) => row.userId === userId),
      recordPurchase: async (report) => this.recordPurchase(userId, report),
    };
  }

  private recordPurchase(userId: string, report: PurchaseReport) {
    if (report.kind === 'attempt') {
      const { productId, state } = report;
      return this.addPurchase({ id: productId, userId, productId, state });
    }
    const { transactionId, productId, isRefunded, userId: buyerId } = JSON.parse(report.payload);
    if (buyerId !== userId) throw new ApiError(409, 'foreign_receipt', 'userId does not match');
    const state = isRefunded ? 'refunded' : 'active';
    return this.addPurchase({ id: transactionId, userId, productId, state });
  }
}
