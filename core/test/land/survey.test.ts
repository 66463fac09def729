import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  calculateAreaUncertainty,
  calculatePolygonArea,
  calculateSurvey,
  createLocalProjection,
  hasPoorAccuracy,
  removeSmallLoops,
  validateSurvey,
  wrapLongitude,
} from '../../src';
import { KHON_KAEN, SQUARE_POINTS } from '../builders';
import { fieldArbitrary, PROPERTY_OPTIONS } from './arbitraries';

const [A, B] = SQUARE_POINTS;
const { toLatLon } = createLocalProjection([KHON_KAEN]);

/** Reads "x,y x,y …" in metres. */
function buildRing(path: string) {
  return path.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return toLatLon({ x, y });
  });
}

it('gives two points a one-way length and no area', () => {
  expect(calculateSurvey([A, B])).toEqual({ lengthM: expect.closeTo(39.9, 1), areaM2: null });
});

it('rejects the points A, B, A', () => {
  expect(validateSurvey([A, B, A]).error).toBe('tooFewPoints');
});

it.each([
  [20, false],
  [20.1, true],
  [null, false],
])('flags an accuracy of %s m: %s', (accuracyM, expected) => {
  expect(hasPoorAccuracy({ ...A, accuracyM })).toBe(expected);
});

describe('area uncertainty', () => {
  it('is accuracy × diagonal for a square', () => {
    const points = SQUARE_POINTS.map((point) => ({ ...point, accuracyM: 5 }));

    expect(calculateAreaUncertainty(points)).toBeCloseTo(5 * 56.67, 0);
  });

  it('is null without GPS points', () => {
    expect(calculateAreaUncertainty(SQUARE_POINTS)).toBeNull();
  });
});

it.each([
  [
    'the starting point',
    (points, offset) => points.map((_, index) => points[(index + offset) % points.length]),
  ],
  ['the direction', (points) => points.toReversed()],
  [
    'crossing 180°',
    (points) =>
      points.map(({ lat, lon }) => ({
        lat,
        lon: wrapLongitude(180.00005 + wrapLongitude(lon - points[0].lon)),
      })),
  ],
])('keeps the area unchanged by %s', (_, transformPoints) => {
  const property = fc.property(fieldArbitrary, fc.nat(40), (points, offset) => {
    expect(calculateSurvey(transformPoints(points, offset)).areaM2).toBeCloseTo(
      calculateSurvey(points).areaM2,
      3,
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

describe('loop removal', () => {
  it.each([
    ['a loop at a corner', '0,0 105,0 100,-5 100,100 0,100'],
    ['an overshoot past the start', '-5,0 100,0 100,100 0,100 0,-5'],
    ['a spur walked out and back', '0,0 50,0 50,-10 50,-20 50,-10 50,0 100,0 100,100 0,100'],
  ])('restores a 100 m square with %s', (_, path) => {
    const { points } = removeSmallLoops(buildRing(path));

    expect(validateSurvey(points).error).toBeNull();
    expect(calculatePolygonArea(points)).toBeCloseTo(10_000, 0);
  });

  it.each([
    ['a simple ring', '0,0 100,0 100,100 0,100'],
    ['a loop of 2.2% of the area', '0,0 121,0 100,-21 100,100 0,100'],
  ])('offers nothing for %s', (_, path) => {
    expect(removeSmallLoops(buildRing(path))).toBeNull();
  });

  it('applies the 2% limit to the sum of the loops', () => {
    const ring = buildRing('0,0 116,0 100,-16 100,100 -16,100 0,116');

    expect(removeSmallLoops(ring).loopCount).toBe(1);
  });

  it('makes a noisy 2,000-point track valid', () => {
    const noiseM = fc
      .sample(fc.noBias(fc.integer({ min: -100, max: 100 })), {
        ...PROPERTY_OPTIONS,
        numRuns: 4000,
      })
      .map((noiseCm) => noiseCm / 100);
    const track = Array.from({ length: 2000 }, (_, index) =>
      toLatLon({
        x: 200 * Math.cos((index * Math.PI) / 1000) + noiseM[2 * index],
        y: 200 * Math.sin((index * Math.PI) / 1000) + noiseM[2 * index + 1],
      }),
    );

    expect(validateSurvey(removeSmallLoops(track).points).error).toBeNull();
  });
});
