import type { ForecastHour, ForecastSource, LatLon } from '@dinfa/core';
import type { ModelTemperatures } from '@dinfa/core/correction';

export interface WeatherSeries {
  timeZone: string;
  source: ForecastSource;
  /** Consecutive hours, from at least 24 hours ago to more than 168 hours ahead. */
  hours: ForecastHour[];
  /** For each of `hours`, the temperatures that its `tempC` was blended from. */
  modelTemperatures: ModelTemperatures[];
}

export abstract class WeatherSource {
  abstract fetchSeries(point: LatLon): Promise<WeatherSeries>;
}
