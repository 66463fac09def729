import { SECOND_MS, toRadians, type LatLon, type SatelliteFrame } from '@dinfa/core';
import { useQuery, type QueryStatus } from '@tanstack/react-query';
import { useApi } from '../accounts/useSession';
import { DEVICE_SCOPE } from '../storage/keys';
import { useIsScreenActive } from '../useIsScreenActive';

/** The source's own zoom, from which the server cuts every closer tile. */
const CHECKED_ZOOM = 6;
const RETRY_INTERVAL_MS = 15 * SECOND_MS;

function createTileUrl({ tileUrlTemplate }: SatelliteFrame, { lat, lon }: LatLon): string {
  const tilesPerSide = 2 ** CHECKED_ZOOM;
  const x = Math.floor(((lon + 180) / 360) * tilesPerSide) % tilesPerSide;
  const y = Math.floor(((1 - Math.asinh(Math.tan(toRadians(lat))) / Math.PI) / 2) * tilesPerSide);
  return tileUrlTemplate
    .replace('{z}', String(CHECKED_ZOOM))
    .replace('{x}', String(x))
    .replace('{y}', String(y));
}

/**
 * Checks that the tile of `frame` at `point` can be loaded. The map reports nothing about its
 * tiles, and a missing one looks like clear sky.
 */
export function useFrameStatus(frame: SatelliteFrame, point: LatLon): QueryStatus {
  const api = useApi();
  const tileUrl = createTileUrl(frame, point);
  return useQuery({
    queryKey: [DEVICE_SCOPE, 'satelliteTile', tileUrl],
    queryFn: () => api.satellite.checkTile(tileUrl).then(() => null),
    enabled: useIsScreenActive(),
    staleTime: Infinity,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  }).status;
}
