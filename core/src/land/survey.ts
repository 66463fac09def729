import { getItem } from '../common';
import {
  calculateDistance,
  calculatePerimeter,
  calculatePolygonArea,
  getNextVertex,
  validatePolygon,
  type LatLon,
  type PolygonValidation,
} from '../geometry';
import type { SurveyPoint } from './schemas';

export const MAX_GOOD_ACCURACY_M = 20;

export interface SurveyResult {
  /** The distance between two points, or the perimeter of three or more. */
  lengthM: number | null;
  areaM2: number | null;
}

export function hasPoorAccuracy({ accuracyM }: SurveyPoint): boolean {
  return (accuracyM ?? 0) > MAX_GOOD_ACCURACY_M;
}

/** One or two points are a valid survey. Three or more must form a valid polygon. */
export function validateSurvey(points: readonly LatLon[]): PolygonValidation {
  return points.length < 3 ? { error: null, crossings: [] } : validatePolygon(points);
}

/** Returns the length of the segment that starts at `points[index]`, or null if none does. */
export function calculateSegmentLength(points: readonly LatLon[], index: number): number | null {
  if (points.length < 3 && index >= points.length - 1) return null;
  return calculateDistance(getItem(points, index), getNextVertex(points, index));
}

export function calculateSurvey(points: readonly LatLon[]): SurveyResult {
  if (points.length < 3) return { lengthM: calculateSegmentLength(points, 0), areaM2: null };
  return { lengthM: calculatePerimeter(points), areaM2: calculatePolygonArea(points) };
}

/**
 * Propagates each `accuracyM`, as an independent standard deviation, through the shoelace formula.
 * Returns m², or null when `points` has no area or no GPS point.
 */
export function calculateAreaUncertainty(points: readonly SurveyPoint[]): number | null {
  if (points.length < 3 || !points.some((point) => point.accuracyM)) return null;
  const variance = points.reduce((sum, previousPoint, index) => {
    const accuracyM = getNextVertex(points, index).accuracyM ?? 0;
    // A vertex is the apex of a triangle whose base joins its two neighbours.
    const baseM = calculateDistance(previousPoint, getNextVertex(points, index + 1));
    return sum + ((accuracyM * baseM) / 2) ** 2;
  }, 0);
  return Math.sqrt(variance);
}
