import { z } from 'zod';
import { toDegrees, toRadians, wrapLongitude, type LatLon } from './coordinates';
import { EARTH_RADIUS_M } from './distance';

const CIRCLE_VERTEX_COUNT = 64;
const MIN_RADIUS_M = 10;
const MAX_RADIUS_M = 50_000;

export const radiusSchema = z.number().min(MIN_RADIUS_M).max(MAX_RADIUS_M);

export function calculateCircleArea(radiusM: number): number {
  return Math.PI * radiusM ** 2;
}

/** Returns 64 vertices at the haversine distance `radiusM` from `center`, clockwise from north. */
export function createCircleBoundary(center: LatLon, radiusM: number): LatLon[] {
  const arcRad = radiusM / EARTH_RADIUS_M;
  const sinCenterLat = Math.sin(toRadians(center.lat));
  const cosCenterLat = Math.cos(toRadians(center.lat));
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const bearingRad = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    const sinLat =
      sinCenterLat * Math.cos(arcRad) + cosCenterLat * Math.sin(arcRad) * Math.cos(bearingRad);
    const lonOffsetRad = Math.atan2(
      Math.sin(bearingRad) * Math.sin(arcRad) * cosCenterLat,
      Math.cos(arcRad) - sinCenterLat * sinLat,
    );
    return {
      lat: toDegrees(Math.asin(sinLat)),
      lon: wrapLongitude(center.lon + toDegrees(lonOffsetRad)),
    };
  });
}
