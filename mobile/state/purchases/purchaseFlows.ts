import type { ProductId, Purchase, PurchaseReport, PurchaseState } from '@dinfa/core';
import type { Api } from '../../api/createApi';
import { isRejection, isRequestError } from '../../api/errors';
import type { StoreTransaction } from '../dependencies/billing';
import { updateCachedQuery } from '../queries/queryClient';
import type { QueryName } from '../queries/queryKeys';
import type { Services } from '../services';
import { removeItem } from '../writes/listUpdates';

/** The queries whose responses depend on which products the user owns. */
const PRODUCT_QUERY_NAMES: QueryName[] = ['readings', 'feed', 'post', 'comments', 'member'];

export interface PurchaseContext {
  services: Services;
  api: Api;
  userId: string;
}

/** `unconfirmed` means that the store issued a receipt and the background sync will deliver it. */
type PurchaseOutcome = PurchaseState | 'cancelled' | 'unconfirmed';

async function recordPurchase(
  { services: { queryClient }, api, userId }: PurchaseContext,
  report: PurchaseReport,
): Promise<Purchase> {
  const purchase = await api.purchases.recordPurchase(report);
  await updateCachedQuery<Purchase[]>(queryClient, [userId, 'purchases'], (purchases) => [
    purchase,
    ...removeItem(purchases, purchase.id),
  ]);
  return purchase;
}

/** The store keeps a transaction until it is finished, so a failure before that loses nothing. */
async function deliverTransaction(
  context: PurchaseContext,
  { id, receipt }: StoreTransaction,
): Promise<Purchase> {
  const purchase = await recordPurchase(context, { kind: 'receipt', ...receipt });
  if (purchase.state === 'pending') return purchase;

  const { services, userId } = context;
  for (const name of PRODUCT_QUERY_NAMES) {
    void services.queryClient.invalidateQueries({ queryKey: [userId, name] });
  }
  await services.billing.finishTransaction(id);
  return purchase;
}

/** Runs concurrently, so one refused receipt does not block the others. */
export function deliverTransactions(
  context: PurchaseContext,
  transactions: readonly StoreTransaction[],
): Promise<Purchase[]> {
  return Promise.all(transactions.map((transaction) => deliverTransaction(context, transaction)));
}

export async function buyProduct(
  context: PurchaseContext,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  const { services, userId } = context;
  const result = await services.billing.purchase(productId, userId);
  if (result.outcome === 'cancelled') return 'cancelled';
  if (result.outcome !== 'receipt') {
    await recordPurchase(context, { kind: 'attempt', productId, state: result.outcome });
    return result.outcome;
  }
  try {
    return (await deliverTransaction(context, result.transaction)).state;
  } catch (error) {
    if (isRejection(error) || !isRequestError(error)) throw error;
    void services.queryClient.invalidateQueries({ queryKey: [userId, 'purchaseSync'] });
    return 'unconfirmed';
  }
}

/** Returns whether the store account has a purchase that is now active. */
export async function restorePurchases(context: PurchaseContext): Promise<boolean> {
  const purchases = await deliverTransactions(context, await context.services.billing.restore());
  return purchases.some(({ state }) => state === 'active');
}
