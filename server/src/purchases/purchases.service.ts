import {
  addMilliseconds,
  PENDING_PURCHASE_LIFETIME_MS,
  PURCHASE_RATE_LIMIT,
  type ProductId,
  type Purchase,
  type PurchaseAttempt,
  type PurchaseList,
  type PurchaseReport,
  type StoreReceipt,
} from '@dinfa/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { ApiError } from '../http/api-error';
import { JobsService } from '../jobs/jobs.service';
import { RateLimitsService } from '../rate-limits/rate-limits.service';
import { PurchasesRepository, type PurchaseRow } from './purchases.repository';
import { assertReceipt } from './receipt-checks';
import { Stores } from './stores';

function toPurchase({ id, userId, productId, state, updatedAt }: PurchaseRow): Purchase {
  return { id, userId, productId, state, updatedAt: updatedAt.toISOString() };
}

@Injectable()
export class PurchasesService implements OnModuleInit {
  constructor(
    private readonly repository: PurchasesRepository,
    private readonly stores: Stores,
    private readonly rateLimits: RateLimitsService,
    private readonly jobs: JobsService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.scheduleJob('import_google_refunds', '35 * * * *', () => this.importGoogleRefunds());
    this.jobs.scheduleJob('expire_pending_purchases', '45 * * * *', (scheduledAt) =>
      this.repository.failPendingAttempts(
        addMilliseconds(scheduledAt, -PENDING_PURCHASE_LIFETIME_MS),
        scheduledAt,
      ),
    );
  }

  async listPurchases(userId: string): Promise<PurchaseList> {
    const rows = await this.repository.listPurchases(userId);
    return { items: rows.map(toPurchase) };
  }

  async recordPurchase(userId: string, report: PurchaseReport): Promise<Purchase> {
    await this.rateLimits.consumeQuota(PURCHASE_RATE_LIMIT, userId);
    if (report.kind === 'attempt') return this.recordAttempt(userId, report);
    return this.recordReceipt(userId, report);
  }

  async recordAppleNotification(signedPayload: string): Promise<void> {
    assertReceipt(this.stores.apple, 'The server has no keys for store "apple"');
    const status = this.stores.apple.readNotification(signedPayload);
    if (status) await this.repository.upsertTransactionStatus(status);
  }

  async assertProductOwned(userId: string, productId: ProductId): Promise<void> {
    if (await this.repository.isProductOwned(userId, productId)) return;
    throw new ApiError('purchase_required', `An active purchase of ${productId} is required`);
  }

  private async recordAttempt(
    userId: string,
    { productId, state }: PurchaseAttempt,
  ): Promise<Purchase> {
    const updatedAt = this.clock.getNow();
    return toPurchase(await this.repository.upsertAttempt({ userId, productId, state, updatedAt }));
  }

  private async recordReceipt(userId: string, receipt: StoreReceipt): Promise<Purchase> {
    const store = this.stores[receipt.store];
    assertReceipt(store, `The server has no keys for store "${receipt.store}"`);
    const { userId: buyerId, productId, transaction } = await store.verifyReceipt(receipt);
    if (buyerId !== userId) {
      throw new ApiError('foreign_receipt', `The receipt is not bound to user ${userId}`);
    }
    if (!transaction) return this.recordAttempt(userId, { productId, state: 'pending' });

    await this.repository.upsertTransactionStatus(transaction);
    const fields = { userId, productId, updatedAt: this.clock.getNow() };
    return toPurchase(await this.repository.insertPaidPurchase(fields, transaction.key));
  }

  private async importGoogleRefunds(): Promise<void> {
    const refunds = (await this.stores.google?.listRefunds()) ?? [];
    for (const refund of refunds) await this.repository.upsertTransactionStatus(refund);
  }
}
