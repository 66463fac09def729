import { z } from 'zod';
import { queryNumberSchema, roundNumber } from '../common';

export const MAX_POLYGON_POINT_COUNT = 2000;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const latLonSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type LatLon = z.infer<typeof latLonSchema>;

export const latLonQuerySchema = z.object({
  lat: queryNumberSchema.pipe(latitudeSchema),
  lon: queryNumberSchema.pipe(longitudeSchema),
});

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Wraps a longitude, or a difference of longitudes, into the range -180 to 180. */
export function wrapLongitude(lonDeg: number): number {
  if (lonDeg > 180) return lonDeg - 360;
  if (lonDeg < -180) return lonDeg + 360;
  return lonDeg;
}

export function isSamePoint(first: LatLon, second: LatLon): boolean {
  return first.lat === second.lat && wrapLongitude(first.lon - second.lon) === 0;
}

export function roundPoint({ lat, lon }: LatLon, decimalCount: number): LatLon {
  return { lat: roundNumber(lat, decimalCount), lon: roundNumber(lon, decimalCount) };
}
