import { z } from 'zod';
import { DAY_MS, HOUR_MS, MINUTE_MS, timeSchema } from '../common';
import type { ProductId } from '../purchases';
import { mapStationVariables } from './variables';

interface RangeDefinition {
  durationMs: number;
  /** A value over one hour is a whole number of hours. */
  bucketMs: number;
  /** The product that unlocks the range, or null for a free range. */
  productId: ProductId | null;
}

/** The ranges of charts and exports. */
export const READING_RANGES = {
  '24h': { durationMs: DAY_MS, bucketMs: 10 * MINUTE_MS, productId: null },
  '7d': { durationMs: 7 * DAY_MS, bucketMs: HOUR_MS, productId: null },
  '30d': { durationMs: 30 * DAY_MS, bucketMs: 6 * HOUR_MS, productId: null },
  '1y': { durationMs: 365 * DAY_MS, bucketMs: DAY_MS, productId: 'station_year_history' },
} satisfies Record<string, RangeDefinition>;
export type ReadingRange = keyof typeof READING_RANGES;
export const READING_RANGE_NAMES = Object.keys(READING_RANGES) as ReadingRange[];

export const readingRangeQuerySchema = z.object({
  range: z.enum(READING_RANGE_NAMES).default('24h'),
});
export type ReadingRangeQuery = z.infer<typeof readingRangeQuerySchema>;

const valuesSchema = z.object(mapStationVariables(() => z.number().nullable()));

export const stationReadingSchema = valuesSchema.extend({ time: timeSchema });
export type StationReading = z.infer<typeof stationReadingSchema>;

/**
 * The readings of the interval that starts at `time`. `rainMm` is their sum, `windDirDeg` their
 * vector mean, and each other variable their mean with its extremes in `min` and `max`.
 */
const readingBucketSchema = stationReadingSchema.extend({ min: valuesSchema, max: valuesSchema });
export type ReadingBucket = z.infer<typeof readingBucketSchema>;

const valueBucketSchema = z.object({
  time: timeSchema,
  value: z.number(),
  min: z.number().nullable(),
  max: z.number().nullable(),
});
export type ValueBucket = z.infer<typeof valueBucketSchema>;

/** `items` is oldest first and omits the buckets that have no reading. */
const historySchema = z.object({ from: timeSchema, to: timeSchema });

export const stationHistorySchema = historySchema.extend({ items: z.array(readingBucketSchema) });
export type StationHistory = z.infer<typeof stationHistorySchema>;

/** The history of one quantity: a station variable or an external device's value. */
export const valueHistorySchema = historySchema.extend({ items: z.array(valueBucketSchema) });
export type ValueHistory = z.infer<typeof valueHistorySchema>;
