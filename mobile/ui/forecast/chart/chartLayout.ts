import type { ForecastHour } from '@dinfa/core';
import { createTicks, createValueScale, type ValueScale } from '../../charts/scale';

export const AXIS_WIDTH = 34;
export const CHART_HEIGHT = 428;
export const WIND_ARROW_Y = 308;
export const HOUR_LABEL_YS = [10, 418];

const TICK_COUNT = 3;
const PERCENT_TICKS = [0, 50, 100];

export type WeekScales = Record<
  'temperature' | 'rain' | 'rainChance' | 'wind' | 'humidity',
  ValueScale
>;

/** Stacks the four panels. Each has one scale for the whole week, so that days can be compared. */
export function createWeekScales(hours: readonly ForecastHour[]): WeekScales {
  const temperatureTicks = createTicks(
    hours.map((hour) => hour.tempC),
    TICK_COUNT,
  );
  const rainTicks = createTicks([0, ...hours.map((hour) => hour.rainMm)], TICK_COUNT);
  const windTicks = createTicks([0, ...hours.map((hour) => hour.windKmh)], TICK_COUNT);
  return {
    temperature: createValueScale(temperatureTicks, 54, 118),
    rain: createValueScale(rainTicks, 158, 214),
    rainChance: createValueScale(PERCENT_TICKS, 158, 214),
    wind: createValueScale(windTicks, 254, 296),
    humidity: createValueScale(PERCENT_TICKS, 354, 402),
  };
}
