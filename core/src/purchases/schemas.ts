import { z } from 'zod';
import { idSchema, timeSchema } from '../common';
import { MAX_RECEIPT_LENGTH } from './limits';

/** The ids of the one-time products in App Store Connect and the Play Console. */
export const PRODUCT_IDS = ['supporter_badge', 'station_year_history'] as const;
export const productIdSchema = z.enum(PRODUCT_IDS);
export type ProductId = z.infer<typeof productIdSchema>;

export const purchaseSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** Any string, because an installed app can be older than the product list. */
  productId: z.string(),
  state: z.enum(['pending', 'active', 'failed', 'refunded']),
  updatedAt: timeSchema,
});
export type Purchase = z.infer<typeof purchaseSchema>;
export type PurchaseState = Purchase['state'];

/** `items` is newest first. */
export const purchaseListSchema = z.object({ items: z.array(purchaseSchema) });
export type PurchaseList = z.infer<typeof purchaseListSchema>;

export const storeReceiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple's `jwsRepresentation` or Google's `originalJson`, unchanged. */
  payload: z.string().max(MAX_RECEIPT_LENGTH),
  /** Google's signature of `payload`. A JWS contains its own. */
  signature: z.string().max(MAX_RECEIPT_LENGTH).optional(),
});
export type StoreReceipt = z.infer<typeof storeReceiptSchema>;

/** A purchase that has not been paid. It needs no proof, because it grants nothing. */
const purchaseAttemptSchema = z.object({
  productId: productIdSchema,
  state: z.enum(['pending', 'failed']),
});
export type PurchaseAttempt = z.infer<typeof purchaseAttemptSchema>;

export const purchaseReportSchema = z.discriminatedUnion('kind', [
  storeReceiptSchema.extend({ kind: z.literal('receipt') }),
  purchaseAttemptSchema.extend({ kind: z.literal('attempt') }),
]);
export type PurchaseReport = z.infer<typeof purchaseReportSchema>;
