import {
  fitRegion,
  getItem,
  getNextVertex,
  hasPoorAccuracy,
  isInRegion,
  type EdgeCrossing,
  type LatLon,
  type Region,
  type SurveyPoint,
} from '@dinfa/core';
import type { MapShape, MarkerKind } from '../../state/dependencies/map';

/** Each handle is a native view, and a cheap phone cannot draw thousands. */
const MAX_HANDLE_COUNT = 100;

/** Returns the vertices that get a handle: all, those in view, or none if those are too many. */
export function findHandleIndexes(points: readonly LatLon[], visibleRegion: Region): number[] {
  const indexes = points.map((_, index) => index);
  if (indexes.length <= MAX_HANDLE_COUNT) return indexes;
  const visibleIndexes = indexes.filter((index) =>
    isInRegion(getItem(points, index), visibleRegion),
  );
  return visibleIndexes.length <= MAX_HANDLE_COUNT ? visibleIndexes : [];
}

export function getVertexKind(point: SurveyPoint): MarkerKind {
  return hasPoorAccuracy(point) ? 'flaggedVertex' : 'vertex';
}

/** Returns the edges that start or end at the vertex `index`. Edge `i` starts at vertex `i`. */
export function findAdjacentEdges(pointCount: number, index: number | null): number[] {
  if (index === null || pointCount < 2) return [];
  return pointCount === 2 ? [0] : [(index + pointCount - 1) % pointCount, index];
}

function getEdgePoints(points: readonly LatLon[], edgeIndex: number): LatLon[] {
  return [getItem(points, edgeIndex), getNextVertex(points, edgeIndex)];
}

export function getEdgeMidpoint(points: readonly LatLon[], edgeIndex: number): LatLon {
  const { lat, lon } = fitRegion(getEdgePoints(points, edgeIndex));
  return { lat, lon };
}

/** Returns a polygon, a line for two points, or nothing for fewer. */
export function createOutlineShapes(id: string, points: readonly LatLon[]): MapShape[] {
  return points.length < 2 ? [] : [{ id, kind: points.length === 2 ? 'line' : 'polygon', points }];
}

export function createCrossingShapes(
  points: readonly LatLon[],
  crossings: readonly EdgeCrossing[],
): MapShape[] {
  return Array.from(new Set(crossings.flat()), (edgeIndex) => ({
    id: `crossing-${edgeIndex}`,
    kind: 'invalidEdge',
    points: getEdgePoints(points, edgeIndex),
  }));
}
