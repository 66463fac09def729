import { getItem, HOURS_PER_DAY, roundNumber } from '../common';
import { getWeatherCondition, type Forecast, type ForecastHour } from '../forecast';
import type { AlertRuleInput } from './schemas';
import { ALERT_HORIZON_H, DEFAULT_TEMPERATURE_WINDOW_H } from './thresholds';

export type AlertCondition = Pick<AlertRuleInput, 'type' | 'threshold' | 'windowH'>;

export interface AlertMatch {
  time: string;
  value: number;
}

/** A change of temperature between two hours. `time` is the later one. */
interface TemperatureWindow extends AlertMatch {
  startIndex: number;
  endIndex: number;
}

function calculateChangeC(
  start: ForecastHour | undefined,
  end: ForecastHour | undefined,
): number | null {
  if (typeof start?.tempC !== 'number' || typeof end?.tempC !== 'number') return null;
  // Without rounding, 32.3 - 27.3 falls just short of 5.
  return roundNumber(end.tempC - start.tempC, 2);
}

/** Lists the windows that reach the threshold, by end hour and then by the size of the change. */
function listTemperatureWindows(
  { threshold, windowH }: AlertCondition,
  hours: readonly ForecastHour[],
): TemperatureWindow[] {
  const windows: TemperatureWindow[] = [];
  for (let endIndex = 1; endIndex < Math.min(hours.length, ALERT_HORIZON_H); endIndex++) {
    const end = getItem(hours, endIndex);
    const firstIndex = Math.max(0, endIndex - (windowH ?? DEFAULT_TEMPERATURE_WINDOW_H));
    for (let startIndex = firstIndex; startIndex < endIndex; startIndex++) {
      const value = calculateChangeC(hours[startIndex], end);
      if (value !== null && Math.abs(value) >= threshold) {
        windows.push({ time: end.time, value, startIndex, endIndex });
      }
    }
  }
  return windows.sort((a, b) => a.endIndex - b.endIndex || Math.abs(b.value) - Math.abs(a.value));
}

/** Returns the value with which `hour` meets a storm, rain or wind condition. Null never does. */
function getMatchingValue({ type, threshold }: AlertCondition, hour: ForecastHour): number | null {
  if (type === 'storm') {
    const isStorm = getWeatherCondition(hour.weatherCode) === 'thunderstorm';
    return isStorm && (hour.rainProb ?? 0) >= threshold ? hour.weatherCode : null;
  }
  const value = type === 'rain' ? hour.rainMm : hour.windKmh;
  return value !== null && value >= threshold ? value : null;
}

/** Returns the earliest match in the next 48 hours. `hours` starts at the current hour. */
export function findAlertMatch(
  condition: AlertCondition,
  hours: readonly ForecastHour[],
): AlertMatch | null {
  if (condition.type === 'tempChange') return listTemperatureWindows(condition, hours)[0] ?? null;
  for (const hour of hours.slice(0, ALERT_HORIZON_H)) {
    const value = getMatchingValue(condition, hour);
    if (value !== null) return { time: hour.time, value };
  }
  return null;
}

/**
 * Returns the earliest match that is worth a notification. A temperature change must differ from
 * the same hours a day earlier by at least half the threshold, which excludes the daily cycle.
 */
export function findNotableAlertMatch(
  condition: AlertCondition,
  { hours, pastHours }: Pick<Forecast, 'hours' | 'pastHours'>,
): AlertMatch | null {
  if (condition.type !== 'tempChange') return findAlertMatch(condition, hours);
  const getHourOfPreviousDay = (index: number): ForecastHour | undefined =>
    index >= HOURS_PER_DAY ? hours[index - HOURS_PER_DAY] : pastHours.at(index - HOURS_PER_DAY);
  const isUnusual = ({ value, startIndex, endIndex }: TemperatureWindow): boolean => {
    const previousChangeC = calculateChangeC(
      getHourOfPreviousDay(startIndex),
      getHourOfPreviousDay(endIndex),
    );
    return (
      previousChangeC === null ||
      Math.abs(roundNumber(value - previousChangeC, 2)) >= condition.threshold / 2
    );
  };
  return listTemperatureWindows(condition, hours).find(isUnusual) ?? null;
}
