import { MEGABYTE } from '@dinfa/core';

/** Together with the largest photo decode, these keep an instance under 512 MB. */
export const CACHE_BYTES = {
  forecastResponses: 16 * MEGABYTE,
  satellitePixels: 32 * MEGABYTE,
  satellitePngs: 16 * MEGABYTE,
};

/** Covers the key and the objects of one entry. */
export const CACHE_ENTRY_OVERHEAD_BYTES = 1024;
