import { clampNumber, roundNumber } from '../common';
import type { LatLon } from '../geometry';

export const DEFAULT_FORECAST_GRID_DEG = 0.001;

/** Returns the grid point whose forecast stands for `point`. */
export function snapToGrid(point: LatLon, gridDeg = DEFAULT_FORECAST_GRID_DEG): LatLon {
  const snapAngle = (angleDeg: number): number =>
    roundNumber(Math.round(angleDeg / gridDeg) * gridDeg, 3);
  return {
    lat: clampNumber(snapAngle(point.lat), -90, 90),
    lon: clampNumber(snapAngle(point.lon), -180, 180),
  };
}

export function createPlaceKey(point: LatLon, gridDeg = DEFAULT_FORECAST_GRID_DEG): string {
  const { lat, lon } = snapToGrid(point, gridDeg);
  return `${lat.toFixed(3)},${lon.toFixed(3)}`;
}
