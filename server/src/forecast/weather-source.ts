import type { ForecastHour, ForecastSource, LatLon } from '@dinfa/core';

export interface WeatherSeries {
  timeZone: string;
  source: ForecastSource;
  /** Consecutive hours, from at least 24 hours ago to more than 168 hours ahead. */
  hours: ForecastHour[];
}

export abstract class WeatherSource {
  abstract fetchSeries(point: LatLon): Promise<WeatherSeries>;
}
