import { HOUR_MS } from '../common';
import { FORECAST_HOUR_COUNT, PAST_HOUR_COUNT } from './limits';
import type { Forecast, ForecastHour } from './schemas';

/** Returns the index of the hour that contains `now`, which is past the end for an expired series. */
function getCurrentHourIndex(hours: readonly ForecastHour[], now: Date): number {
  const [firstHour] = hours;
  if (!firstHour) return 0;
  return Math.max(0, Math.floor((now.getTime() - Date.parse(firstHour.time)) / HOUR_MS));
}

/** Returns the consecutive `hours` from the one that contains `now`. */
export function getUpcomingHours(hours: readonly ForecastHour[], now: Date): ForecastHour[] {
  return hours.slice(getCurrentHourIndex(hours, now));
}

function createEmptyHour(timeMs: number): ForecastHour {
  return {
    time: new Date(timeMs).toISOString(),
    tempC: null,
    rainMm: null,
    rainProb: null,
    windKmh: null,
    windDirDeg: null,
    gustKmh: null,
    humidity: null,
    weatherCode: null,
    et0Mm: null,
    isDay: null,
  };
}

/**
 * Splits consecutive hours into the 168 from `now` and the 24 before them. Hours past the end of
 * `series` have null values. Returns null when `series` ended before `now`.
 */
export function selectForecastWindow(
  series: readonly ForecastHour[],
  now: Date,
): Pick<Forecast, 'hours' | 'pastHours'> | null {
  const currentIndex = getCurrentHourIndex(series, now);
  const currentHour = series[currentIndex];
  if (!currentHour) return null;
  const startMs = Date.parse(currentHour.time);
  return {
    hours: Array.from(
      { length: FORECAST_HOUR_COUNT },
      (_, offset) => series[currentIndex + offset] ?? createEmptyHour(startMs + offset * HOUR_MS),
    ),
    pastHours: series.slice(Math.max(0, currentIndex - PAST_HOUR_COUNT), currentIndex),
  };
}
