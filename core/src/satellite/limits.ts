import { MINUTE_MS, type RateLimit } from '../common';

/** At this zoom a tile spans four source pixels, so a higher one adds no information. */
export const MAX_SATELLITE_TILE_ZOOM = 12;

export const SATELLITE_MISS_RATE_LIMIT: RateLimit = {
  name: 'uncached satellite tiles a minute per IP address',
  maxCount: 1200,
  windowMs: MINUTE_MS,
};
