import {
  calculateSum,
  findMaximum,
  findMinimum,
  getItem,
  getLocalTime,
  groupItems,
  removeNulls,
} from '../common';
import { summarizeConditions, type WeatherCondition } from './conditions';
import { FORECAST_DAY_COUNT } from './limits';
import type { Forecast, ForecastHour } from './schemas';

const LAST_HOUR_OF_DAY = 23;

export interface DayHours {
  /** The local date as YYYY-MM-DD. */
  date: string;
  hours: ForecastHour[];
}

export interface ForecastDay extends DayHours {
  highC: number | null;
  lowC: number | null;
  rainMm: number | null;
  rainProb: number | null;
  condition: WeatherCondition | null;
}

export function groupHoursByDay(hours: readonly ForecastHour[], timeZone: string): DayHours[] {
  const hoursByDate = groupItems(hours, (hour) => getLocalTime(hour.time, timeZone).date);
  return Array.from(hoursByDate, ([date, dayHours]) => ({ date, hours: dayHours }));
}

function summarizeDay({ date, hours }: DayHours): ForecastDay {
  const temperatures = hours.map((hour) => hour.tempC);
  return {
    date,
    hours,
    highC: findMaximum(temperatures),
    lowC: findMinimum(temperatures),
    rainMm: calculateSum(hours.map((hour) => hour.rainMm)),
    rainProb: findMaximum(hours.map((hour) => hour.rainProb)),
    condition: summarizeConditions(removeNulls(hours.map((hour) => hour.weatherCode))),
  };
}

/**
 * Returns up to seven local days from today. Today includes its past hours. A last day that the
 * forecast covers only in part is left out, because its high and its rain total would be too low.
 */
export function summarizeDays(forecast: Forecast, now: Date): ForecastDay[] {
  const { pastHours, hours, timeZone } = forecast;
  const today = getLocalTime(now, timeZone).date;
  const isComplete = (day: DayHours): boolean =>
    getLocalTime(getItem(day.hours, day.hours.length - 1).time, timeZone).hour === LAST_HOUR_OF_DAY;
  return groupHoursByDay([...pastHours, ...hours], timeZone)
    .filter((day) => day.date >= today && isComplete(day))
    .slice(0, FORECAST_DAY_COUNT)
    .map(summarizeDay);
}
