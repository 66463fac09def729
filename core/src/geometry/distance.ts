import { toRadians, type LatLon } from './coordinates';

export const EARTH_RADIUS_M = 6_371_000;

/** Returns the haversine distance in metres. */
export function calculateDistance(start: LatLon, end: LatLon): number {
  const latTerm = Math.sin(toRadians(end.lat - start.lat) / 2) ** 2;
  const lonTerm = Math.sin(toRadians(end.lon - start.lon) / 2) ** 2;
  const haversine =
    latTerm + Math.cos(toRadians(start.lat)) * Math.cos(toRadians(end.lat)) * lonTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
