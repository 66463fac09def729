import type { LatLon } from '@dinfa/core';

/** Farmland north-west of Khon Kaen. */
export const DEMO_FARM_POINT: LatLon = { lat: 16.521, lon: 102.702 };

export const DEMO_USERS = [
  { email: 'grower1@example.com', displayName: 'Demo grower 1' },
  { email: 'grower2@example.com', displayName: 'Demo grower 2' },
  { email: 'grower3@example.com', displayName: 'Demo grower 3' },
  { email: 'grower4@example.com', displayName: 'Demo grower 4' },
] as const;
