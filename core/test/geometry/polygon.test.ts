import { describe, expect, it } from 'vitest';
import {
  calculateCentroid,
  calculateDistance,
  calculatePerimeter,
  calculatePolygonArea,
  createCircleBoundary,
  fitRegion,
  toThaiArea,
  validatePolygon,
} from '../../src';
import { KHON_KAEN, SQUARE_POINTS } from '../builders';

const [A, B, C, D] = SQUARE_POINTS;

function buildRing(...offsets: [number, number][]) {
  return offsets.map(([east, north]) => ({ lat: 16 + north / 1000, lon: 103 + east / 1000 }));
}

describe('measurements', () => {
  it('gives 1,598.4 m² for the 40 m square', () => {
    expect(calculatePolygonArea([A, B, C, D])).toBeCloseTo(1598.4, 1);
  });

  it('gives the same area when the first point is repeated', () => {
    expect(calculatePolygonArea([A, B, C, D, A])).toBe(calculatePolygonArea([A, B, C, D]));
  });

  it('includes the closing edge in the perimeter', () => {
    expect(calculatePerimeter([A, B, C, D])).toBeCloseTo(160.3, 1);
  });

  it('weights the centroid by area, not by vertex count', () => {
    const centroid = calculateCentroid(buildRing([0, 0], [1, 0], [2, 0], [4, 0], [4, 2], [0, 2]));

    expect(centroid).toEqual({ lat: expect.closeTo(16.001, 8), lon: expect.closeTo(103.002, 8) });
  });

  it('puts all 64 circle vertices at the radius', () => {
    const distances = createCircleBoundary(KHON_KAEN, 50_000).map((vertex) =>
      Math.round(calculateDistance(KHON_KAEN, vertex)),
    );

    expect(distances).toEqual(Array(64).fill(50_000));
  });

  it('fits a region across the antimeridian', () => {
    const region = fitRegion([
      { lat: -17, lon: 179 },
      { lat: -17, lon: -179 },
    ]);

    expect(region).toMatchObject({ lon: 180, lonSpanDeg: 3 });
  });
});

describe('toThaiArea', () => {
  it('splits 4,592 m² into 2-3-48', () => {
    expect(toThaiArea(4592)).toEqual({ rai: 2, ngan: 3, squareWa: 48 });
  });

  it('carries 1,599.9 m² into 1 rai', () => {
    expect(toThaiArea(1599.9)).toEqual({ rai: 1, ngan: 0, squareWa: 0 });
  });
});

describe('validatePolygon', () => {
  it.each([
    ['a triangle', [A, B, C]],
    ['a closed ring', [A, B, C, D, A]],
    ['a double-tapped vertex', [A, B, B, C, D]],
    ['a concave ring', buildRing([0, 0], [4, 0], [4, 4], [2, 1], [0, 4])],
    ['collinear vertices on one side', buildRing([0, 0], [1, 1], [2, 2], [3, 3], [0, 3])],
  ])('accepts %s', (_, points) => {
    expect(validatePolygon(points).error).toBeNull();
  });

  it('rejects the points A, B, A', () => {
    expect(validatePolygon([A, B, A]).error).toBe('tooFewPoints');
  });

  it('rejects three points on one line', () => {
    expect(validatePolygon(buildRing([0, 0], [1, 1], [2, 2])).error).toBe('zeroArea');
  });

  it('returns the indexes of two crossing edges', () => {
    expect(validatePolygon([A, C, B, D])).toEqual({ error: 'crossingEdges', crossings: [[0, 2]] });
  });

  it('rejects a vertex that touches another edge', () => {
    const ring = buildRing([0, 0], [4, 0], [4, 4], [2, 0], [0, 4]);

    expect(validatePolygon(ring).error).toBe('crossingEdges');
  });
});
