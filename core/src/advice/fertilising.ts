import { getItem, getLocalTime, groupItems, HOUR_MS } from '../common';
import type { ForecastHour } from '../forecast';
import { ADVICE_THRESHOLDS } from './thresholds';
import { sumCompleteField } from './totals';

const LIMITS = ADVICE_THRESHOLDS.fertilising;

export type FertilisingAdvice =
  | { level: 'unknown' }
  /** `rainMm` is the total of the next 48 hours. */
  | { level: 'good' | 'caution'; rainMm: number }
  /** `rainMm` is the total of the heavy-rain day that contains `time`. */
  | { level: 'stop'; rainMm: number; time: string };

/** `hours` starts at the current hour. */
export function getFertilisingAdvice(
  hours: readonly ForecastHour[],
  timeZone: string,
): FertilisingAdvice {
  const horizonHours = hours.slice(0, LIMITS.horizonH);
  const rainDays = groupItems(
    hours,
    ({ time }) =>
      getLocalTime(new Date(Date.parse(time) - LIMITS.dayStartHour * HOUR_MS), timeZone).date,
  );
  for (const dayHours of rainDays.values()) {
    const firstHour = getItem(dayHours, 0);
    const rainMm = sumCompleteField(dayHours, 'rainMm') ?? 0;
    if (horizonHours.includes(firstHour) && rainMm > LIMITS.heavyDayRainMm)
      return { level: 'stop', rainMm, time: firstHour.time };
  }

  const rainMm = sumCompleteField(horizonHours, 'rainMm');
  if (rainMm === null || horizonHours.length < LIMITS.horizonH) return { level: 'unknown' };
  return { level: rainMm >= LIMITS.cautionRainMm ? 'caution' : 'good', rainMm };
}
