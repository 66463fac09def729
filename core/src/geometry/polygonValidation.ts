import { getItem } from '../common';
import type { LatLon } from './coordinates';
import { calculatePolygonArea, getNextVertex, removeRepeatedPoints } from './polygon';
import { projectPoints, type PlanePoint } from './projection';

const MIN_AREA_M2 = 0.01;
/** Absorbs the rounding error of the projection in the collinearity test. */
const COLLINEAR_TOLERANCE_M2 = 1e-6;
/** A 2,000-point ring can have about two million crossings. */
const MAX_REPORTED_CROSSING_COUNT = 100;

export type PolygonError = 'tooFewPoints' | 'crossingEdges' | 'zeroArea';

/** Two edges that intersect, lower index first. Edge `i` starts at `points[i]`. */
export type EdgeCrossing = [firstEdgeIndex: number, secondEdgeIndex: number];

export interface PolygonValidation {
  error: PolygonError | null;
  crossings: EdgeCrossing[];
}

interface Edge {
  pointIndex: number;
  /** The index among the edges of non-zero length. */
  ringIndex: number;
  start: PlanePoint;
  end: PlanePoint;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

function createEdges(ring: readonly PlanePoint[]): Edge[] {
  const edges: Edge[] = [];
  ring.forEach((start, pointIndex) => {
    const end = getNextVertex(ring, pointIndex);
    if (start.x === end.x && start.y === end.y) return;
    edges.push({
      pointIndex,
      ringIndex: edges.length,
      start,
      end,
      minX: Math.min(start.x, end.x),
      maxX: Math.max(start.x, end.x),
      minY: Math.min(start.y, end.y),
      maxY: Math.max(start.y, end.y),
    });
  });
  return edges;
}

/** Returns 1 when `point` is left of the edge's line, -1 when it is right and 0 when it is on it. */
function getSide({ start, end }: Edge, point: PlanePoint): number {
  const cross = (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
  return Math.abs(cross) < COLLINEAR_TOLERANCE_M2 ? 0 : Math.sign(cross);
}

/** Tests two edges whose x ranges overlap. Touching counts as an intersection. */
function hasIntersection(first: Edge, second: Edge): boolean {
  return (
    first.minY <= second.maxY &&
    second.minY <= first.maxY &&
    getSide(first, second.start) * getSide(first, second.end) <= 0 &&
    getSide(second, first.start) * getSide(second, first.end) <= 0
  );
}

function areAdjacent(first: Edge, second: Edge, edgeCount: number): boolean {
  const indexDistance = Math.abs(first.ringIndex - second.ringIndex);
  return indexDistance === 1 || indexDistance === edgeCount - 1;
}

/** Finds up to 100 crossings. Edges are sorted by x, so only overlapping ranges are compared. */
export function findEdgeCrossings(points: readonly LatLon[]): EdgeCrossing[] {
  const edges = createEdges(projectPoints(points)).sort((a, b) => a.minX - b.minX);
  const crossings: EdgeCrossing[] = [];
  for (let firstIndex = 0; firstIndex < edges.length; firstIndex++) {
    const first = getItem(edges, firstIndex);
    for (let secondIndex = firstIndex + 1; secondIndex < edges.length; secondIndex++) {
      const second = getItem(edges, secondIndex);
      if (second.minX > first.maxX) break;
      if (!hasIntersection(first, second) || areAdjacent(first, second, edges.length)) continue;
      crossings.push([
        Math.min(first.pointIndex, second.pointIndex),
        Math.max(first.pointIndex, second.pointIndex),
      ]);
      if (crossings.length === MAX_REPORTED_CROSSING_COUNT) return crossings;
    }
  }
  return crossings;
}

export function validatePolygon(points: readonly LatLon[]): PolygonValidation {
  if (removeRepeatedPoints(points).length < 3) return { error: 'tooFewPoints', crossings: [] };
  const crossings = findEdgeCrossings(points);
  if (crossings.length > 0) return { error: 'crossingEdges', crossings };
  return { error: calculatePolygonArea(points) < MIN_AREA_M2 ? 'zeroArea' : null, crossings };
}
