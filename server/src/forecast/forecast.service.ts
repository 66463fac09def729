import {
  addMilliseconds,
  createPlaceKey,
  DAY_MS,
  FORECAST_MAX_AGE_MS,
  FORECAST_MISS_RATE_LIMIT,
  selectForecastWindow,
  snapToGrid,
  type Forecast,
  type LatLon,
} from '@dinfa/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { Clock } from '../common/clock';
import { Logger } from '../common/logger';
import { Settings } from '../common/settings';
import { ApiError } from '../http/api-error';
import { JobsService } from '../jobs/jobs.service';
import { RateLimitsService } from '../rate-limits/rate-limits.service';
import { ForecastRepository } from './forecast.repository';
import type { ForecastRow } from './forecast.tables';
import { WeatherSource } from './weather-source';

const RETENTION_MS = 7 * DAY_MS;
const MAX_SHARED_DOWNLOAD_COUNT = 200;

function toForecast(row: ForecastRow, now: Date): Forecast | null {
  const { placeKey, fetchedAt, timeZone, source, hours } = row;
  const window = selectForecastWindow(hours, now);
  return window && { placeKey, fetchedAt: fetchedAt.toISOString(), timeZone, source, ...window };
}

@Injectable()
export class ForecastService implements OnModuleInit {
  /** Concurrent misses for one grid point share one download. */
  private readonly downloads = new LRUCache<string, ForecastRow, LatLon>({
    max: MAX_SHARED_DOWNLOAD_COUNT,
    ignoreFetchAbort: true,
    fetchMethod: (placeKey, _, { context }): Promise<ForecastRow> =>
      this.downloadForecast(placeKey, context),
  });

  constructor(
    private readonly repository: ForecastRepository,
    private readonly weatherSource: WeatherSource,
    private readonly rateLimits: RateLimitsService,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly logger: Logger,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.scheduleJob('delete_old_forecasts', '30 19 * * *', (scheduledAt) =>
      this.repository.deleteForecastsBefore(addMilliseconds(scheduledAt, -RETENTION_MS)),
    );
  }

  getPlaceKey(point: LatLon): string {
    return createPlaceKey(point, this.settings.forecastGridDeg);
  }

  /** Returns a forecast under 30 minutes old or, when the source fails, the last good one. */
  async getForecast(point: LatLon, clientIp: string): Promise<Forecast> {
    let [row] = await this.repository.findForecasts([this.getPlaceKey(point)]);
    if (!this.isFresh(row)) {
      await this.rateLimits.consumeQuota(FORECAST_MISS_RATE_LIMIT, clientIp);
      row = (await this.refreshForecast(point)) ?? row;
    }
    const forecast = row && toForecast(row, this.clock.getNow());
    if (!forecast) {
      throw new ApiError(
        'service_unavailable',
        'The weather source failed and no forecast is stored for lat and lon',
      );
    }
    return forecast;
  }

  /** Returns the stored series of any age, by place key. */
  async findStoredForecasts(placeKeys: string[]): Promise<Map<string, ForecastRow>> {
    const rows = await this.repository.findForecasts(placeKeys);
    return new Map(rows.map((row) => [row.placeKey, row]));
  }

  /** Downloads and stores the series for `point`. Logs a failure and returns undefined. */
  async refreshForecast(point: LatLon): Promise<ForecastRow | undefined> {
    const placeKey = this.getPlaceKey(point);
    const forceRefresh = !this.isFresh(this.downloads.peek(placeKey));
    try {
      return await this.downloads.fetch(placeKey, { context: point, forceRefresh });
    } catch (error) {
      this.logger.warn({ error }, 'forecast refresh failed');
      return undefined;
    }
  }

  private isFresh(row: ForecastRow | undefined): boolean {
    if (!row) return false;
    return this.clock.getNow().getTime() - row.fetchedAt.getTime() < FORECAST_MAX_AGE_MS;
  }

  private async downloadForecast(placeKey: string, point: LatLon): Promise<ForecastRow> {
    const gridPoint = snapToGrid(point, this.settings.forecastGridDeg);
    const { timeZone, source, hours } = await this.weatherSource.fetchSeries(gridPoint);
    const row = { placeKey, timeZone, source, hours, fetchedAt: this.clock.getNow() };
    await this.repository.upsertForecast(row);
    return row;
  }
}
