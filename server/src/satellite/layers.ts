import { calculateDistance, EARTH_RADIUS_M, toDegrees, type LatLon } from '@dinfa/core';

export const SATELLITE_LAYERS = ['himawari', 'goes-west', 'goes-east'] as const;
export type SatelliteLayer = (typeof SATELLITE_LAYERS)[number];

/** A geostationary satellite's horizon is 81° from its nadir, and the last degrees are unusable. */
const MAX_NADIR_ANGLE_DEG = 75;

const COVERAGE: Record<SatelliteLayer, { westLon: number; eastLon: number; nadirLon: number }> = {
  himawari: { westLon: 80, eastLon: 180, nadirLon: 140.7 },
  'goes-west': { westLon: -180, eastLon: -106, nadirLon: -137 },
  'goes-east': { westLon: -106, eastLon: -15, nadirLon: -75.2 },
};

export function findCoveringLayer(point: LatLon): SatelliteLayer | undefined {
  return SATELLITE_LAYERS.find((layer) => {
    const { westLon, eastLon, nadirLon } = COVERAGE[layer];
    const nadirAngleDeg = toDegrees(
      calculateDistance(point, { lat: 0, lon: nadirLon }) / EARTH_RADIUS_M,
    );
    return point.lon >= westLon && point.lon <= eastLon && nadirAngleDeg <= MAX_NADIR_ANGLE_DEG;
  });
}
