import { validatePolygon, type LatLon, type PolygonError } from '@dinfa/core';
import { ApiError } from '../http/api-error';

const ERROR_MESSAGES: Record<PolygonError, string> = {
  tooFewPoints: 'points must hold at least 3 distinct points',
  crossingEdges: 'points must form a polygon whose edges do not intersect',
  zeroArea: 'points must enclose an area',
};

export function assertValidPolygon(points: readonly LatLon[]): void {
  const { error } = validatePolygon(points);
  if (error) throw new ApiError('invalid_polygon', ERROR_MESSAGES[error]);
}
