import { getItem } from '../common';
import { toRadians, wrapLongitude, type LatLon } from './coordinates';

const METRES_PER_LON_DEG_AT_EQUATOR = 111_320;
const METRES_PER_LAT_DEG = 110_574;

/** Metres east (`x`) and north (`y`) of a projection's origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

export interface LocalProjection {
  toPlane: (point: LatLon) => PlanePoint;
  toLatLon: (point: PlanePoint) => LatLon;
}

/** Creates an equirectangular projection at the mean latitude of `points`, which is not empty. */
export function createLocalProjection(points: readonly LatLon[]): LocalProjection {
  const originLat = points.reduce((sum, point) => sum + point.lat, 0) / points.length;
  const originLon = getItem(points, 0).lon;
  const metresPerLonDeg = Math.cos(toRadians(originLat)) * METRES_PER_LON_DEG_AT_EQUATOR;
  return {
    toPlane: ({ lat, lon }) => ({
      x: wrapLongitude(lon - originLon) * metresPerLonDeg,
      y: (lat - originLat) * METRES_PER_LAT_DEG,
    }),
    toLatLon: ({ x, y }) => ({
      lat: originLat + y / METRES_PER_LAT_DEG,
      lon: wrapLongitude(originLon + x / metresPerLonDeg),
    }),
  };
}

export function projectPoints(points: readonly LatLon[]): PlanePoint[] {
  return points.length === 0 ? [] : points.map(createLocalProjection(points).toPlane);
}
