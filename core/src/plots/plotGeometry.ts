import { getItem } from '../common';
import {
  calculateCentroid,
  calculateCircleArea,
  calculatePolygonArea,
  createCircleBoundary,
  removeRepeatedPoints,
  type LatLon,
} from '../geometry';
import type { Plot, PlotInput, PlotShape } from './schemas';

export type PlotFields = Omit<Plot, 'id' | 'ownerId' | 'createdAt' | 'updatedAt'>;

export function calculatePlotArea({ kind, points, radiusM }: PlotShape): number {
  return kind === 'circle' && radiusM ? calculateCircleArea(radiusM) : calculatePolygonArea(points);
}

/** Derives the stored fields of a plot. A polygon must first pass `validatePolygon`. */
export function derivePlotFields(input: PlotInput): PlotFields {
  const points = removeRepeatedPoints(input.points);
  const center = input.kind === 'polygon' ? calculateCentroid(points) : getItem(points, 0);
  return {
    name: input.name,
    cropNote: input.cropNote || null,
    kind: input.kind,
    points,
    centerLat: center.lat,
    centerLon: center.lon,
    radiusM: input.kind === 'circle' ? (input.radiusM ?? null) : null,
    areaM2: calculatePlotArea(input),
  };
}

export function getPlotCenter(plot: Pick<Plot, 'centerLat' | 'centerLon'>): LatLon {
  return { lat: plot.centerLat, lon: plot.centerLon };
}

/** Returns the points to draw: the ring of a polygon or circle, or the single point of a pin. */
export function getPlotOutline({ kind, points, radiusM }: PlotShape): LatLon[] {
  const [center] = points;
  return kind === 'circle' && center && radiusM ? createCircleBoundary(center, radiusM) : points;
}
