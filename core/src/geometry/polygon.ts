import { getItem } from '../common';
import { isSamePoint, type LatLon } from './coordinates';
import { calculateDistance } from './distance';
import { createLocalProjection, projectPoints, type PlanePoint } from './projection';

/** Returns the vertex after `index` in a closed ring. */
export function getNextVertex<Point>(ring: readonly Point[], index: number): Point {
  return getItem(ring, (index + 1) % ring.length);
}

/** Drops each point that repeats the next one, which includes a closing copy of the first. */
export function removeRepeatedPoints<Point extends LatLon>(points: readonly Point[]): Point[] {
  const ring = points.filter((point, index) => !isSamePoint(point, getNextVertex(points, index)));
  return ring.length === 0 ? points.slice(0, 1) : ring;
}

function sumEdges<Point>(
  ring: readonly Point[],
  getTerm: (start: Point, end: Point) => number,
): number {
  return ring.reduce((sum, start, index) => sum + getTerm(start, getNextVertex(ring, index)), 0);
}

function calculateCrossProduct(start: PlanePoint, end: PlanePoint): number {
  return start.x * end.y - end.x * start.y;
}

/** Returns the shoelace area in m², or 0 for fewer than three points. */
export function calculatePolygonArea(points: readonly LatLon[]): number {
  const ring = projectPoints(removeRepeatedPoints(points));
  return Math.abs(sumEdges(ring, calculateCrossProduct)) / 2;
}

/** Returns the length in metres of the closed ring through `points`. */
export function calculatePerimeter(points: readonly LatLon[]): number {
  return sumEdges(points, calculateDistance);
}

/** Returns the area centroid of a polygon that passes `validatePolygon`. */
export function calculateCentroid(points: readonly LatLon[]): LatLon {
  const projection = createLocalProjection(points);
  const ring = points.map(projection.toPlane);
  const divisor = 3 * sumEdges(ring, calculateCrossProduct);
  const calculateMoment = (axis: 'x' | 'y'): number =>
    sumEdges(ring, (start, end) => (start[axis] + end[axis]) * calculateCrossProduct(start, end));
  return projection.toLatLon({
    x: calculateMoment('x') / divisor,
    y: calculateMoment('y') / divisor,
  });
}
