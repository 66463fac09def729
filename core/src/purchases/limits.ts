import { DAY_MS, HOUR_MS, type RateLimit } from '../common';

export const MAX_RECEIPT_LENGTH = 32_000;

/** Neither store reports a pending payment that was declined or never made. */
export const PENDING_PURCHASE_LIFETIME_MS = 7 * DAY_MS;

export const PURCHASE_RATE_LIMIT: RateLimit = {
  name: 'purchase reports an hour per account',
  maxCount: 120,
  windowMs: HOUR_MS,
};
