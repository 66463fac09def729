import { productIdSchema, type StoreReceipt } from '@dinfa/core';
import { z } from 'zod';

export const fakePurchaseSchema = z.object({
  transactionId: z.string(),
  userId: z.string(),
  productId: productIdSchema,
  isRefunded: z.boolean(),
  changedAtMs: z.number(),
});

/** Returns an unsigned receipt, which only the dev server's verifier accepts. */
export function createFakeReceipt(purchase: z.infer<typeof fakePurchaseSchema>): StoreReceipt {
  return { store: 'google', payload: JSON.stringify(purchase) };
}
