export const MEGABYTE = 1024 * 1024;
export const MAX_JSON_BODY_BYTES = 1 * MEGABYTE;

/** Allows `maxCount` events for one subject in each window of `windowMs`. */
export interface RateLimit {
  /** Identifies the counter and completes the sentence "The limit is 5 …". */
  name: string;
  maxCount: number;
  windowMs: number;
}
