import {
  getUpcomingHours,
  summarizeDays,
  type Forecast,
  type ForecastDay,
  type ForecastHour,
} from '@dinfa/core';
import { useMemo } from 'react';

interface ForecastPeriods {
  /** Starts at the current hour. Empty for a missing or expired forecast. */
  hours: ForecastHour[];
  days: ForecastDay[];
}

/** The result changes once an hour, so the charts are not redrawn each time `now` changes. */
export function useForecastPeriods(forecast: Forecast | undefined, now: Date): ForecastPeriods {
  const currentHourTime = getUpcomingHours(forecast?.hours ?? [], now)[0]?.time;
  return useMemo(() => {
    if (!forecast || !currentHourTime) return { hours: [], days: [] };
    const hourStart = new Date(currentHourTime);
    return {
      hours: getUpcomingHours(forecast.hours, hourStart),
      days: summarizeDays(forecast, hourStart),
    };
  }, [forecast, currentHourTime]);
}
