import { describe, expect, it } from 'vitest';
import { calculateFillVolume, calculateHaulage, calculatePond } from '../../src';

const TRUCKS = { truckCapacityM3: 12, allowancePct: 0 };

describe('pond', () => {
  it('gives a 16 × 6 m bottom and 289.7 m³ for 20 × 10 × 2 m at slope 1', () => {
    expect(calculatePond({ lengthM: 20, widthM: 10, depthM: 2, slopeRatio: 1 })).toEqual({
      bottomLengthM: 16,
      bottomWidthM: 6,
      volumeM3: expect.closeTo(289.7, 1),
      prismoidalVolumeM3: null,
    });
  });

  it('adds the prismoidal volume for a long pond', () => {
    expect(calculatePond({ lengthM: 40, widthM: 10, depthM: 3, slopeRatio: 1.5 })).toMatchObject({
      volumeM3: expect.closeTo(542.4, 1),
      prismoidalVolumeM3: expect.closeTo(606, 1),
    });
  });

  it.each([
    ['two negative bottom sides', { lengthM: 4, widthM: 4, depthM: 3, slopeRatio: 1 }],
    [
      'a bottom that is only rounding error',
      { lengthM: 9, widthM: 1.8, depthM: 3, slopeRatio: 0.3 },
    ],
  ])('rejects %s', (_, dimensions) => {
    expect(calculatePond(dimensions)).toBeNull();
  });
});

describe('fill', () => {
  it('fills land that is below the reference level', () => {
    expect(calculateFillVolume({ areaM2: 100, currentHeightM: -0.5, targetHeightM: 0 })).toBe(50);
  });

  it.each([0.5, 0.4])('has nothing to fill from 0.5 to %f m', (targetHeightM) => {
    expect(calculateFillVolume({ areaM2: 100, currentHeightM: 0.5, targetHeightM })).toBeNull();
  });
});

describe('truck loads', () => {
  it('takes 40 loads to raise 1,600 m² from 0.5 to 0.8 m', () => {
    const volumeM3 = calculateFillVolume({ areaM2: 1600, currentHeightM: 0.5, targetHeightM: 0.8 });

    expect(calculateHaulage(volumeM3, TRUCKS).loadCount).toBe(40);
  });

  it('adds no load for the rounding error of the division', () => {
    expect(calculateHaulage(2.1, { ...TRUCKS, truckCapacityM3: 0.7 }).loadCount).toBe(3);
  });

  it('counts a part load as a load', () => {
    expect(calculateHaulage(12.001, TRUCKS).loadCount).toBe(2);
  });

  it('prices the loads after the allowance', () => {
    expect(calculateHaulage(480, { ...TRUCKS, allowancePct: 25, pricePerLoad: 300 })).toEqual({
      hauledVolumeM3: 600,
      loadCount: 50,
      totalPrice: 15_000,
    });
  });
});
