import { getItem } from '../common';
import { wrapLongitude, type LatLon } from './coordinates';

/** About 200 m. */
const FIELD_SPAN_DEG = 0.002;
const MARGIN_FACTOR = 1.5;

/** A map area given by its centre and its extent. */
export interface Region extends LatLon {
  latSpanDeg: number;
  lonSpanDeg: number;
}

export const THAILAND_REGION: Region = { lat: 13.5, lon: 101, latSpanDeg: 15, lonSpanDeg: 9 };

/** Returns a region that holds `points` with a margin. `points` is not empty. */
export function fitRegion(points: readonly LatLon[], minSpanDeg = FIELD_SPAN_DEG): Region {
  const originLon = getItem(points, 0).lon;
  const lats = points.map((point) => point.lat);
  const lonOffsets = points.map((point) => wrapLongitude(point.lon - originLon));
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lonOffsets), Math.max(...lonOffsets)];
  return {
    lat: (south + north) / 2,
    lon: wrapLongitude(originLon + (west + east) / 2),
    latSpanDeg: Math.max((north - south) * MARGIN_FACTOR, minSpanDeg),
    lonSpanDeg: Math.max((east - west) * MARGIN_FACTOR, minSpanDeg),
  };
}

export function isInRegion(point: LatLon, region: Region): boolean {
  return (
    Math.abs(point.lat - region.lat) <= region.latSpanDeg / 2 &&
    Math.abs(wrapLongitude(point.lon - region.lon)) <= region.lonSpanDeg / 2
  );
}
