import { clampNumber, EARTH_RADIUS_M, toDegrees, toRadians, type LatLon } from '@dinfa/core';

/** The globe is divided into 0.25° cells, numbered row by row from 90°S, 180°W. */
const CELLS_PER_DEG = 4;
const COLUMN_COUNT = 360 * CELLS_PER_DEG;

/** Computes a post's cell in PostgreSQL. */
export const CELL_EXPRESSION = `floor((lat + 90) * ${CELLS_PER_DEG})::integer * ${COLUMN_COUNT} + floor((lon + 180) * ${CELLS_PER_DEG})::integer % ${COLUMN_COUNT}`;

/** Keeps rounding errors from excluding a cell that the circle only touches. */
const RADIUS_MARGIN_M = 1;

export interface FeedArea {
  center: LatLon;
  radiusM: number;
}

/** Returns half of the longitude range that a circle covers at the latitude `latRad`. */
function calculateHalfWidthDeg(centerLatRad: number, radiusRad: number, latRad: number): number {
  const cosine =
    (Math.cos(radiusRad) - Math.sin(centerLatRad) * Math.sin(latRad)) /
    (Math.cos(centerLatRad) * Math.cos(latRad));
  return toDegrees(Math.acos(clampNumber(cosine, -1, 1)));
}

function getRowIndex(lat: number): number {
  return Math.floor((clampNumber(lat, -90, 90) + 90) * CELLS_PER_DEG);
}

function getSouthEdgeRad(rowIndex: number): number {
  return toRadians(Math.min(rowIndex / CELLS_PER_DEG - 90, 90));
}

/** Lists each cell that intersects `area` once, also across a pole or the antimeridian. */
export function listIntersectingCells({ center, radiusM }: FeedArea): number[] {
  const radiusRad = (radiusM + RADIUS_MARGIN_M) / EARTH_RADIUS_M;
  const centerLatRad = toRadians(center.lat);
  // A circle on a sphere spans the most longitude slightly poleward of its centre.
  const widestLatRad = Math.asin(clampNumber(Math.sin(centerLatRad) / Math.cos(radiusRad), -1, 1));
  const firstRow = getRowIndex(center.lat - toDegrees(radiusRad));
  const lastRow = getRowIndex(center.lat + toDegrees(radiusRad));

  const cells: number[] = [];
  for (let row = firstRow; row <= lastRow; row++) {
    const latRad = clampNumber(widestLatRad, getSouthEdgeRad(row), getSouthEdgeRad(row + 1));
    const halfWidthDeg = calculateHalfWidthDeg(centerLatRad, radiusRad, latRad);
    const firstColumn = Math.floor((center.lon - halfWidthDeg + 180) * CELLS_PER_DEG);
    const lastColumn = Math.floor((center.lon + halfWidthDeg + 180) * CELLS_PER_DEG);
    const columnCount = Math.min(lastColumn - firstColumn + 1, COLUMN_COUNT);
    for (let offset = 0; offset < columnCount; offset++) {
      cells.push(row * COLUMN_COUNT + ((firstColumn + offset + COLUMN_COUNT) % COLUMN_COUNT));
    }
  }
  return cells;
}
