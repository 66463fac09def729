import { clampNumber, getItem, removeNulls } from '../common';
import {
  calculatePolygonArea,
  createLocalProjection,
  findEdgeCrossings,
  getNextVertex,
  removeRepeatedPoints,
  type LatLon,
} from '../geometry';
import type { SurveyPoint } from './schemas';

export const MAX_LOOP_AREA_PCT = 2;

/** The part of a ring between two edges that cross. It can wrap past the last point. */
interface Loop {
  startEdgeIndex: number;
  pointCount: number;
}

export interface LoopRemoval {
  points: SurveyPoint[];
  loopCount: number;
  /** The sum of the areas of the removed loops. */
  loopAreaM2: number;
}

/** A crossing splits the ring into two loops. Returns all of them, innermost first. */
function findLoops(ring: readonly LatLon[]): Loop[] {
  return findEdgeCrossings(ring)
    .flatMap(([firstIndex, secondIndex]) => [
      { startEdgeIndex: firstIndex, pointCount: secondIndex - firstIndex },
      { startEdgeIndex: secondIndex, pointCount: ring.length - secondIndex + firstIndex },
    ])
    .sort((a, b) => a.pointCount - b.pointCount);
}

function findCrossingPoint(ring: readonly LatLon[], { startEdgeIndex, pointCount }: Loop): LatLon {
  const endEdgeIndex = (startEdgeIndex + pointCount) % ring.length;
  // The origin is the start of the first edge, so that edge's end is also its direction.
  const { toPlane, toLatLon } = createLocalProjection([getItem(ring, startEdgeIndex)]);
  const direction = toPlane(getNextVertex(ring, startEdgeIndex));
  const start = toPlane(getItem(ring, endEdgeIndex));
  const end = toPlane(getNextVertex(ring, endEdgeIndex));
  const determinant = direction.x * (end.y - start.y) - direction.y * (end.x - start.x);
  const fraction =
    determinant === 0 ? 1 : clampNumber((start.x * end.y - start.y * end.x) / determinant, 0, 1);
  return toLatLon({ x: direction.x * fraction, y: direction.y * fraction });
}

/** Replaces loops that share no edge with their crossing points, up to `maxLoopAreaM2` in total. */
function removeDisjointLoops(previous: LoopRemoval, maxLoopAreaM2: number): LoopRemoval {
  const ring = previous.points;
  let { loopCount, loopAreaM2 } = previous;
  const points: (SurveyPoint | null)[] = [...ring];
  const changedEdgeIndexes = new Set<number>();

  for (const loop of findLoops(ring)) {
    if (changedEdgeIndexes.has(loop.startEdgeIndex)) continue;
    const indexes = Array.from(
      { length: loop.pointCount },
      (_, offset) => (loop.startEdgeIndex + 1 + offset) % ring.length,
    );
    if (indexes.some((index) => changedEdgeIndexes.has(index))) continue;

    const crossingPoint = findCrossingPoint(ring, loop);
    const loopPoints = [crossingPoint, ...indexes.map((index) => getItem(ring, index))];
    const areaM2 = calculatePolygonArea(loopPoints);
    // The lobes of a loop that crosses itself cancel out, so its shoelace area understates it.
    if (loopAreaM2 + areaM2 >= maxLoopAreaM2 || findEdgeCrossings(loopPoints).length > 0) continue;

    changedEdgeIndexes.add(loop.startEdgeIndex);
    indexes.forEach((index, offset) => {
      changedEdgeIndexes.add(index);
      points[index] = offset === 0 ? crossingPoint : null;
    });
    loopCount += 1;
    loopAreaM2 += areaM2;
  }
  return { points: removeRepeatedPoints(removeNulls(points)), loopCount, loopAreaM2 };
}

/** Removes loops that together cover under 2% of the area. Returns null when there is none. */
export function removeSmallLoops(points: readonly SurveyPoint[]): LoopRemoval | null {
  const maxLoopAreaM2 = (calculatePolygonArea(points) * MAX_LOOP_AREA_PCT) / 100;
  let removal: LoopRemoval = { points: removeRepeatedPoints(points), loopCount: 0, loopAreaM2: 0 };
  let previousLoopCount: number;
  do {
    previousLoopCount = removal.loopCount;
    removal = removeDisjointLoops(removal, maxLoopAreaM2);
  } while (removal.loopCount > previousLoopCount);
  return removal.loopCount > 0 ? removal : null;
}
