import { FEED_RADII_KM, POST_LOCATION_DECIMAL_COUNT, roundPoint, type LatLon } from '@dinfa/core';
import { useMemo } from 'react';
import { z } from 'zod';
import type { FeedFilter } from '../../api/community';
import { useDraft, type Draft } from '../drafts/useDraft';
import { useSelectedLocation } from '../location/useSelectedLocation';

/** A null `radiusKm` means all posts. */
const feedSettingsSchema = z.object({
  radiusKm: z.literal(FEED_RADII_KM).nullable(),
  isFollowingOnly: z.boolean(),
});
export type FeedSettings = z.infer<typeof feedSettingsSchema>;

const DEFAULT_SETTINGS: FeedSettings = { radiusKm: 50, isFollowingOnly: false };

/** Stored per user, so that an offline restart opens the feed whose pages are cached. */
export function useFeedSettings(): Draft<FeedSettings> {
  return useDraft('feed-settings', feedSettingsSchema, DEFAULT_SETTINGS);
}

/** Returns the selected location, rounded so that no community request holds an exact position. */
export function useApproximatePoint(): LatLon | null {
  const { lat, lon } = useSelectedLocation().location?.point ?? {};
  return useMemo(
    () =>
      lat === undefined || lon === undefined
        ? null
        : roundPoint({ lat, lon }, POST_LOCATION_DECIMAL_COUNT),
    [lat, lon],
  );
}

/** Returns null when the settings have a radius but there is no centre. */
export function createFeedFilter(
  { radiusKm, isFollowingOnly }: FeedSettings,
  center: LatLon | null,
): FeedFilter | null {
  const following = isFollowingOnly || undefined;
  if (radiusKm === null) return { following };
  return center && { ...center, radiusKm, following };
}
