import { getItem, groupItems, HOUR_MS, roundNumber } from '../common';
import { getWeatherCondition, type ForecastHour } from '../forecast';
import { ADVICE_THRESHOLDS, type AdviceLevel } from './thresholds';

const LIMITS = ADVICE_THRESHOLDS.spraying;
const SPRAY_HORIZON_H = 48;
/** The logarithmic wind profile from the forecast's 10 m down to the sprayer's 2 m. */
const WIND_AT_2M_FACTOR = 0.748;

export type SprayReason =
  | { kind: 'storm' | 'dark' | 'missingData' }
  | { kind: 'rain'; time: string }
  | {
      kind: 'strongWind' | 'stillAir' | 'dryAir' | 'humidAir' | 'heat';
      value: number;
      limit: number;
    };

export interface SprayHour {
  time: string;
  level: AdviceLevel;
  /** Null for a good hour. */
  reason: SprayReason | null;
}

export interface SprayAdvice {
  level: AdviceLevel;
  window: { startTime: string; endTime: string } | null;
  /** What ends a good window. Otherwise, what keeps the level from being good. */
  reason: SprayReason | null;
}

/** Returns air minus wet-bulb temperature, by Stull's (2011) approximation of the wet bulb. */
export function calculateDeltaT(tempC: number, humidity: number): number {
  const wetBulbC =
    tempC * Math.atan(0.151977 * Math.sqrt(humidity + 8.313659)) +
    Math.atan(tempC + humidity) -
    Math.atan(humidity - 1.676331) +
    0.00391838 * humidity ** 1.5 * Math.atan(0.023101 * humidity) -
    4.686035;
  return roundNumber(Math.max(0, tempC - wetBulbC), 1);
}

interface SprayConditions {
  tempC: number;
  windKmh: number;
  deltaTC: number;
}

function findWashOffReason(rainfastHours: readonly ForecastHour[]): SprayReason | null {
  if (getWeatherCondition(getItem(rainfastHours, 0).weatherCode) === 'thunderstorm')
    return { kind: 'storm' };
  const rainyHour = rainfastHours.find(
    ({ rainMm, rainProb }) => (rainMm ?? 0) >= LIMITS.rainMm || (rainProb ?? 0) >= LIMITS.rainProb,
  );
  return rainyHour ? { kind: 'rain', time: rainyHour.time } : null;
}

/** Returns null when a value that the decision needs is missing. */
function getSprayConditions(rainfastHours: readonly ForecastHour[]): SprayConditions | null {
  const { tempC, humidity, windKmh, weatherCode, isDay } = getItem(rainfastHours, 0);
  const isRainKnown =
    rainfastHours.length > LIMITS.rainfastH &&
    rainfastHours.every((hour) => hour.rainMm !== null && hour.rainProb !== null);
  if (!isRainKnown || weatherCode === null || isDay === null) return null;
  if (tempC === null || humidity === null || windKmh === null) return null;
  return {
    tempC,
    windKmh: roundNumber(windKmh * WIND_AT_2M_FACTOR, 1),
    deltaTC: calculateDeltaT(tempC, humidity),
  };
}

function findStopReason({ tempC, windKmh, deltaTC }: SprayConditions): SprayReason | null {
  const { maxWindKmh, maxTempC, maxDeltaTC } = LIMITS;
  if (windKmh > maxWindKmh) return { kind: 'strongWind', value: windKmh, limit: maxWindKmh };
  if (tempC > maxTempC) return { kind: 'heat', value: tempC, limit: maxTempC };
  if (deltaTC > maxDeltaTC) return { kind: 'dryAir', value: deltaTC, limit: maxDeltaTC };
  return null;
}

function findCautionReason({ tempC, windKmh, deltaTC }: SprayConditions): SprayReason | null {
  const { minWindKmh, cautionTempC, cautionDeltaTC, minDeltaTC } = LIMITS;
  if (windKmh < minWindKmh) return { kind: 'stillAir', value: windKmh, limit: minWindKmh };
  if (tempC > cautionTempC) return { kind: 'heat', value: tempC, limit: cautionTempC };
  if (deltaTC > cautionDeltaTC) return { kind: 'dryAir', value: deltaTC, limit: cautionDeltaTC };
  if (deltaTC < minDeltaTC) return { kind: 'humidAir', value: deltaTC, limit: minDeltaTC };
  return null;
}

/** Assesses the first of `rainfastHours`. The others are the hours in which the spray must dry. */
function assessHour(rainfastHours: readonly ForecastHour[]): SprayHour {
  const { time, isDay } = getItem(rainfastHours, 0);
  const conditions = getSprayConditions(rainfastHours);
  const stopReason = findWashOffReason(rainfastHours) ?? (conditions && findStopReason(conditions));
  if (stopReason) return { time, level: 'stop', reason: stopReason };
  if (!conditions) return { time, level: 'unknown', reason: { kind: 'missingData' } };
  const reason: SprayReason | null = isDay ? findCautionReason(conditions) : { kind: 'dark' };
  return { time, level: reason ? 'caution' : 'good', reason };
}

/** Assesses each of the next 48 hours. `hours` starts at the current hour. */
export function assessSprayHours(hours: readonly ForecastHour[]): SprayHour[] {
  return hours
    .slice(0, SPRAY_HORIZON_H)
    .map((_, index) => assessHour(hours.slice(index, index + LIMITS.rainfastH + 1)));
}

function findFirstWindow(sprayHours: SprayHour[], level: 'good' | 'caution'): SprayAdvice | null {
  const isInWindow = (hour: SprayHour | undefined): boolean =>
    hour?.level === level && hour.reason?.kind !== 'dark';
  const startIndex = sprayHours.findIndex(isInWindow);
  if (startIndex === -1) return null;
  let endIndex = startIndex;
  while (isInWindow(sprayHours[endIndex])) endIndex++;

  const { time: startTime, reason } = getItem(sprayHours, startIndex);
  const endTime = new Date(Date.parse(startTime) + (endIndex - startIndex) * HOUR_MS).toISOString();
  return {
    level,
    window: { startTime, endTime },
    reason: reason ?? sprayHours[endIndex]?.reason ?? null,
  };
}

/** Returns the next good window, else the next daylight caution window, else the main obstacle. */
export function getSprayAdvice(hours: readonly ForecastHour[]): SprayAdvice {
  const sprayHours = assessSprayHours(hours);
  const windowAdvice =
    findFirstWindow(sprayHours, 'good') ?? findFirstWindow(sprayHours, 'caution');
  if (windowAdvice) return windowAdvice;

  const blockedHours = sprayHours.filter((hour) => hour.level !== 'caution');
  const hoursByReason = [...groupItems(blockedHours, (hour) => hour.reason?.kind).values()];
  const typicalHour = hoursByReason.sort((a, b) => b.length - a.length)[0]?.[0];
  return {
    level: typicalHour?.level ?? 'unknown',
    window: null,
    reason: typicalHour?.reason ?? { kind: 'missingData' },
  };
}
