import {
  findAlertMatch,
  findNotableAlertMatch,
  getLocalTime,
  HOUR_MS,
  selectForecastWindow,
  type AlertCondition,
} from '@dinfa/core';
import type { ForecastRow } from '../../forecast/forecast.tables';

/** Weather that starts within this time is pushed a second time. */
const IMMINENT_MS = 6 * HOUR_MS;

/** The event that a condition causes, and the push that goes with it. */
export interface Firing {
  time: string;
  value: number;
  timeZone: string;
  push: { time: string; value: number; date: string; isImminent: boolean } | null;
}

export function evaluateCondition(
  condition: AlertCondition,
  series: ForecastRow,
  now: Date,
): Firing | null {
  const window = selectForecastWindow(series.hours, now);
  const match = window && findAlertMatch(condition, window.hours);
  if (!match) return null;

  const { timeZone } = series;
  const pushedMatch = findNotableAlertMatch(condition, window);
  return {
    time: match.time,
    value: match.value,
    timeZone,
    push: pushedMatch && {
      time: pushedMatch.time,
      value: pushedMatch.value,
      date: getLocalTime(pushedMatch.time, timeZone).date,
      isImminent: Date.parse(pushedMatch.time) - now.getTime() <= IMMINENT_MS,
    },
  };
}
