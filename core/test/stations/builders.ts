import { mapStationVariables, type ReadingBucket } from '../../src';

export const FULL_READING_VALUES = {
  rainMm: 0.4,
  tempC: 31.2,
  rhPct: 64,
  windMs: 2.5,
  windDirDeg: 225,
  pressureHpa: 1008.6,
  redLux: 21000,
  greenLux: 33000,
  blueLux: 14000,
  nirWm2: 310,
  totalLux: 68000,
  uvIndex: 7.5,
  pm1: 12.1,
  pm2_5: 21.3,
  pm4: 25.7,
  pm10: 34.9,
  co2Ppm: 421,
};

export function buildBucket(time: string, overrides: object = {}): ReadingBucket {
  const nulls = mapStationVariables(() => null);
  const { min, max, ...values } = overrides;
  return { time, ...nulls, ...values, min: { ...nulls, ...min }, max: { ...nulls, ...max } };
}
