import { MINUTE_MS, roundPoint, type LatLon, type SatelliteFrames } from '@dinfa/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../accounts/useSession';
import { DEVICE_SCOPE } from '../storage/keys';
import { useIsScreenActive } from '../useIsScreenActive';

/** The source adds a frame every 10 minutes. */
const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

export function useSatelliteFrames(point: LatLon | undefined): UseQueryResult<SatelliteFrames> {
  const api = useApi();
  // The position only selects the satellite, so 0.1° is precise enough.
  const roundedPoint = point && roundPoint(point, 1);
  return useQuery({
    queryKey: [DEVICE_SCOPE, 'satelliteFrames', roundedPoint],
    queryFn: () => api.satellite.listSatelliteFrames(roundedPoint),
    refetchInterval: REFRESH_INTERVAL_MS,
    enabled: useIsScreenActive(),
  });
}
