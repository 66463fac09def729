import type { ProductId, Purchase } from './schemas';

/** Returns the active purchase of `productId`, or else its newest. `purchases` is newest first. */
export function findCurrentPurchase(
  purchases: readonly Purchase[],
  productId: ProductId,
): Purchase | undefined {
  const productPurchases = purchases.filter((purchase) => purchase.productId === productId);
  return productPurchases.find(({ state }) => state === 'active') ?? productPurchases[0];
}
