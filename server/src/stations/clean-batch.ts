import {
  DAY_MS,
  findMaximum,
  latLonSchema,
  mapStationVariables,
  MINUTE_MS,
  roundNumber,
  type LatLon,
  type StationVariable,
} from '@dinfa/core';
import type { IngestRequest } from './ingest-schemas';

/** An older time comes from a clock that has been reset. */
const MAX_READING_AGE_MS = 5 * 365 * DAY_MS;
const MAX_CLOCK_LEAD_MS = 10 * MINUTE_MS;
/** Rounding also prevents an underflow error in a `real` column. */
const STORED_DECIMAL_COUNT = 4;

interface PlausibleRange {
  min: number;
  max: number;
  /** A value up to this much over `max` is stored as `max`. */
  tolerance?: number;
}

/** Wider than recorded weather, so that only a sensor fault is outside a range. */
const PLAUSIBLE_RANGES = {
  rainMm: { min: 0, max: 500 },
  tempC: { min: -90, max: 70 },
  rhPct: { min: 0, max: 100, tolerance: 5 },
  windMs: { min: 0, max: 120 },
  windDirDeg: { min: 0, max: 360 },
  pressureHpa: { min: 300, max: 1100 },
  redLux: { min: 0, max: 200_000 },
  greenLux: { min: 0, max: 200_000 },
  blueLux: { min: 0, max: 200_000 },
  nirWm2: { min: 0, max: 1500 },
  totalLux: { min: 0, max: 250_000 },
  uvIndex: { min: 0, max: 30 },
  pm1: { min: 0, max: 5000 },
  pm2_5: { min: 0, max: 5000 },
  pm4: { min: 0, max: 5000 },
  pm10: { min: 0, max: 5000 },
  co2Ppm: { min: 100, max: 40_000 },
  batteryPct: { min: 0, max: 100, tolerance: 5 },
  solarW: { min: 0, max: 1000 },
  deviceValue: { min: -1e9, max: 1e9 },
} satisfies Record<string, PlausibleRange>;

export interface CleanBatch {
  /** The times of the accepted readings. Each array in `values` has the same order. */
  timesMs: number[];
  values: Record<StationVariable, (number | null)[]>;
  newestTime: Date | null;
  /** When the position, battery and solar state were measured, or null when that is unknown. */
  stateTime: Date | null;
  position: LatLon | null;
  batteryPct: number | null;
  solarW: number | null;
}

export interface SlotReading {
  slot: number;
  time: Date;
  value: number;
  unit: string | null;
}

function cleanValue(value: number | null | undefined, range: PlausibleRange): number | null {
  const { min, max, tolerance = 0 } = range;
  if (typeof value !== 'number' || value < min || value > max + tolerance) return null;
  return roundNumber(Math.min(value, max), STORED_DECIMAL_COUNT);
}

function cleanTimeMs(time: string | null | undefined, now: Date): number | null {
  if (!time) return null;
  const timeMs = Date.parse(time);
  const ageMs = now.getTime() - timeMs;
  return ageMs >= -MAX_CLOCK_LEAD_MS && ageMs <= MAX_READING_AGE_MS ? timeMs : null;
}

function cleanPosition({ lat, lon }: IngestRequest): LatLon | null {
  // A GPS receiver without a fix reports 0, 0.
  if (lat === 0 && lon === 0) return null;
  return latLonSchema.safeParse({ lat, lon }).data ?? null;
}

/** Drops the readings whose time is unusable, and replaces each implausible value with null. */
export function cleanBatch(request: IngestRequest, now: Date): CleanBatch {
  const accepted = request.readings.flatMap((reading) => {
    const timeMs = cleanTimeMs(reading.time, now);
    return timeMs === null ? [] : { timeMs, reading };
  });
  const timesMs = accepted.map(({ timeMs }) => timeMs);
  const newestTimeMs = findMaximum(timesMs);
  const newestTime = newestTimeMs === null ? null : new Date(newestTimeMs);
  return {
    timesMs,
    values: mapStationVariables((variable) =>
      accepted.map(({ reading }) => cleanValue(reading[variable], PLAUSIBLE_RANGES[variable])),
    ),
    newestTime,
    stateTime: request.readings.length === 0 ? now : newestTime,
    position: cleanPosition(request),
    batteryPct: cleanValue(request.batteryPct, PLAUSIBLE_RANGES.batteryPct),
    solarW: cleanValue(request.solarW, PLAUSIBLE_RANGES.solarW),
  };
}

/** Drops the device readings whose time or value is unusable. */
export function cleanDeviceReadings(request: IngestRequest, now: Date): SlotReading[] {
  return (request.deviceReadings ?? []).flatMap((reading) => {
    const timeMs = cleanTimeMs(reading.time, now);
    const value = cleanValue(reading.value, PLAUSIBLE_RANGES.deviceValue);
    if (timeMs === null || value === null) return [];
    return { slot: reading.slot, time: new Date(timeMs), value, unit: reading.unit || null };
  });
}
