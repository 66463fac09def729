import { getItem, getLocalTime, removeNulls } from '../common';
import { groupHoursByDay, type ForecastHour } from '../forecast';
import { ADVICE_THRESHOLDS } from './thresholds';
import { sumCompleteField } from './totals';

const LIMITS = ADVICE_THRESHOLDS.drying;

export interface DryingDay {
  /** The first drying hour. */
  time: string;
  outlook: 'drying' | 'rain' | 'humid' | 'unknown';
}

export type DryingAdvice =
  | { level: 'stop' | 'unknown' }
  | { level: 'good' | 'caution'; startTime: string; dayCount: number };

function getOutlook(hours: ForecastHour[]): DryingDay['outlook'] {
  const rainMm = sumCompleteField(hours, 'rainMm');
  const rainProbs = removeNulls(hours.map((hour) => hour.rainProb));
  const humidities = removeNulls(hours.map((hour) => hour.humidity));
  if (rainMm === null || Math.min(rainProbs.length, humidities.length) < hours.length)
    return 'unknown';
  if (rainMm >= LIMITS.rainMm || Math.max(...rainProbs) >= LIMITS.rainProb) return 'rain';
  const dryAirHourCount = humidities.filter((humidity) => humidity <= LIMITS.maxHumidity).length;
  return dryAirHourCount >= LIMITS.minDryAirHourCount ? 'drying' : 'humid';
}

/** Assesses each day whose drying hours, 09:00 to 16:00, are all in `hours`. */
export function assessDryingDays(hours: readonly ForecastHour[], timeZone: string): DryingDay[] {
  const dryingHours = hours.filter(({ time }) => {
    const { hour } = getLocalTime(time, timeZone);
    return hour >= LIMITS.startHour && hour < LIMITS.endHour;
  });
  return groupHoursByDay(dryingHours, timeZone)
    .filter((day) => day.hours.length === LIMITS.endHour - LIMITS.startHour)
    .map((day) => ({ time: getItem(day.hours, 0).time, outlook: getOutlook(day.hours) }));
}

/** Returns the first run of drying days that is long enough for paddy, or else the first run. */
export function getDryingAdvice(hours: readonly ForecastHour[], timeZone: string): DryingAdvice {
  const days = assessDryingDays(hours, timeZone);
  const runs = days.map(({ time }, startIndex) => {
    let dayCount = 0;
    while (days[startIndex + dayCount]?.outlook === 'drying') dayCount++;
    return { startTime: time, dayCount };
  });
  const longRun = runs.find((run) => run.dayCount >= LIMITS.minDayCount);
  if (longRun) return { level: 'good', ...longRun };
  const shortRun = runs.find((run) => run.dayCount > 0);
  if (shortRun) return { level: 'caution', ...shortRun };
  const isKnown = days.length > 0 && days.every((day) => day.outlook !== 'unknown');
  return { level: isKnown ? 'stop' : 'unknown' };
}
