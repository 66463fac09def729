import { MINUTE_MS, type RateLimit } from '../common';

export const FORECAST_DAY_COUNT = 7;
export const FORECAST_HOUR_COUNT = 168;
export const PAST_HOUR_COUNT = 24;
export const FORECAST_MAX_AGE_MS = 30 * MINUTE_MS;

export const FORECAST_MISS_RATE_LIMIT: RateLimit = {
  name: 'uncached forecasts a minute per IP address',
  maxCount: 120,
  windowMs: MINUTE_MS,
};
