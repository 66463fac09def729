import {
  getItem,
  HOUR_MS,
  SECOND_MS,
  type ForecastHour,
  type ForecastSource,
  type LatLon,
} from '@dinfa/core';
import { blendTemperatures, MAX_BLEND_LATITUDE_DEG } from '@dinfa/core/correction';
import { z } from 'zod';
import type { Logger } from '../common/logger';
import { OpenMeteoClient, OpenMeteoStatusError, type OpenMeteoOptions } from './open-meteo-client';
import {
  alignModelTemperatures,
  MODELS_QUERY,
  modelsResponseSchema,
  type ModelsResponse,
} from './open-meteo-models';
import type { WeatherSeries, WeatherSource } from './weather-source';

const SOURCE: ForecastSource = { name: 'Open-Meteo.com', url: 'https://open-meteo.com/' };

function isHourly(timesS: number[]): boolean {
  return timesS.every(
    (timeS, index) => (timeS - getItem(timesS, 0)) * SECOND_MS === index * HOUR_MS,
  );
}

const columnSchema = z.array(z.number().nullable());
const variablesSchema = z.object({
  temperature_2m: columnSchema,
  precipitation: columnSchema,
  precipitation_probability: columnSchema,
  wind_speed_10m: columnSchema,
  wind_direction_10m: columnSchema,
  wind_gusts_10m: columnSchema,
  relative_humidity_2m: columnSchema,
  weather_code: columnSchema,
  et0_fao_evapotranspiration: columnSchema,
  is_day: columnSchema,
});
const hourlySchema = variablesSchema.extend({
  time: z.array(z.number()).min(2).refine(isHourly, 'must be consecutive hours'),
});
const responseSchema = z.object({ timezone: z.string(), hourly: hourlySchema });

/**
 * Open-Meteo stamps sums, maxima and the weather code with the end of their hour, and our rows are
 * stamped with the start. Those columns are read from the next index, so the last row is dropped.
 */
function toForecastHours(hourly: z.infer<typeof hourlySchema>): ForecastHour[] {
  return hourly.time.slice(0, -1).map((timeS, index) => {
    const daylightFlag = hourly.is_day[index] ?? null;
    return {
      time: new Date(timeS * SECOND_MS).toISOString(),
      tempC: hourly.temperature_2m[index] ?? null,
      rainMm: hourly.precipitation[index + 1] ?? null,
      rainProb: hourly.precipitation_probability[index + 1] ?? null,
      windKmh: hourly.wind_speed_10m[index] ?? null,
      windDirDeg: hourly.wind_direction_10m[index] ?? null,
      gustKmh: hourly.wind_gusts_10m[index + 1] ?? null,
      humidity: hourly.relative_humidity_2m[index] ?? null,
      weatherCode: hourly.weather_code[index + 1] ?? null,
      et0Mm: hourly.et0_fao_evapotranspiration[index + 1] ?? null,
      isDay: daylightFlag === null ? null : daylightFlag === 1,
    };
  });
}

export class OpenMeteoSource implements WeatherSource {
  private readonly client: OpenMeteoClient;

  constructor(
    options: OpenMeteoOptions,
    private readonly logger: Logger,
  ) {
    this.client = new OpenMeteoClient(options);
  }

  async fetchSeries(point: LatLon): Promise<WeatherSeries> {
    try {
      return await this.fetchSeriesInZone(point, 'auto');
    } catch (error) {
      // Open-Meteo cannot resolve the time zone of some coordinates.
      if (error instanceof OpenMeteoStatusError && error.message.includes('Invalid timezone')) {
        return this.fetchSeriesInZone(point, 'GMT');
      }
      throw error;
    }
  }

  private async fetchSeriesInZone(point: LatLon, timeZone: string): Promise<WeatherSeries> {
    const query = {
      latitude: String(point.lat),
      longitude: String(point.lon),
      timezone: timeZone,
      timeformat: 'unixtime',
      past_days: '1',
      // Days start at local midnight, and a stored series must outlast a day's outage.
      forecast_days: '9',
    };
    const hourly = Object.keys(variablesSchema.shape).join(',');
    const [response, modelsResponse] = await Promise.all([
      this.client.requestForecast({ ...query, hourly }, responseSchema),
      Math.abs(point.lat) <= MAX_BLEND_LATITUDE_DEG ? this.fetchOtherModels(query) : null,
    ]);

    const defaultHours = toForecastHours(response.hourly);
    const modelTemperatures = alignModelTemperatures(defaultHours, modelsResponse);
    const blendC = blendTemperatures(modelTemperatures);
    const hours = defaultHours.map((hour, index) => ({ ...hour, tempC: getItem(blendC, index) }));
    return { timeZone: response.timezone, source: SOURCE, hours, modelTemperatures };
  }

  /** Returns null after a failure, which leaves the default model's temperature. */
  private fetchOtherModels(query: Record<string, string>): Promise<ModelsResponse | null> {
    return this.client
      .requestForecast({ ...query, ...MODELS_QUERY }, modelsResponseSchema)
      .catch((error: unknown) => {
        this.logger.warn({ error }, 'model temperature request failed');
        return null;
      });
  }
}
