import {
  addMilliseconds,
  DAY_MS,
  getItem,
  getUpcomingHours,
  HOUR_MS,
  idSchema,
  snapToGrid,
  type LatLon,
} from '@dinfa/core';
import { createCorrectionModel } from '@dinfa/core/correction';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { z } from 'zod';
import { Clock } from '../common/clock';
import { WeatherSource } from '../forecast/weather-source';
import { JobsService } from '../jobs/jobs.service';
import { advanceCorrection, isAtPosition } from './advance-correction';
import { CorrectionRepository } from './correction.repository';
import type { StationForecastRow } from './correction.tables';

const JOB_NAME = 'update_station_correction';
/** graphile-worker runs a higher number later, so alert pushes go first. */
const JOB_PRIORITY = 10;
const FORECAST_INTERVAL_MS = 3 * HOUR_MS;
/** A stored forecast covers the 48 corrected hours until it is a day old. */
const STORED_HOUR_COUNT = 73;
const RETENTION_MS = 7 * DAY_MS;

/** The hourly job that stores each linked station's forecast and learns from its readings. */
@Injectable()
export class LearningService implements OnModuleInit {
  constructor(
    private readonly repository: CorrectionRepository,
    private readonly weatherSource: WeatherSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(JOB_NAME, z.object({ stationId: idSchema }), ({ stationId }) =>
      this.updateCorrection(stationId),
    );
    this.jobs.scheduleJob('enqueue_station_corrections', '15 * * * *', (scheduledAt) =>
      this.enqueueUpdates(scheduledAt),
    );
    this.jobs.scheduleJob('delete_old_station_forecasts', '50 19 * * *', (scheduledAt) =>
      this.repository.deleteDataBefore(addMilliseconds(scheduledAt, -RETENTION_MS)),
    );
  }

  async updateCorrection(stationId: string): Promise<void> {
    const { station, correction } = (await this.repository.findStation(stationId)) ?? {};
    if (!station?.ownerId || !station.lastSeenAt || station.lat === null || station.lon === null)
      return;
    const { ownerId, lat, lon, lastSeenAt } = station;

    // A new owner or a new position starts from nothing.
    if (correction?.ownerId !== ownerId || !isAtPosition(station, correction)) {
      const forecast = await this.fetchForecast(stationId, { lat, lon });
      const model = createCorrectionModel();
      await this.repository.replaceCorrection({
        stationId,
        ownerId,
        lat,
        lon,
        model,
        lastHourAt: forecast.startTime,
        result: null,
      });
      await this.repository.insertForecast(forecast);
      return;
    }

    const forecasts = await this.repository.listForecasts(
      stationId,
      addMilliseconds(correction.lastHourAt, -DAY_MS),
    );
    const readings = await this.repository.listTemperatures(station, correction.lastHourAt);
    await this.repository.updateCorrection(
      advanceCorrection(correction, { forecasts, readings, endTime: lastSeenAt }),
    );

    const forecastAgeMs =
      this.clock.getNow().getTime() - (forecasts.at(-1)?.startTime.getTime() ?? 0);
    if (forecastAgeMs >= FORECAST_INTERVAL_MS) {
      await this.repository.insertForecast(await this.fetchForecast(stationId, correction));
    }
  }

  private async enqueueUpdates(now: Date): Promise<void> {
    const payloads = await this.repository.listLinkedStationIds(
      addMilliseconds(now, -RETENTION_MS),
    );
    await this.jobs.enqueueJobs(
      payloads.map((payload) => ({
        identifier: JOB_NAME,
        payload,
        jobKey: `${JOB_NAME}/${payload.stationId}`,
        priority: JOB_PRIORITY,
        maxAttempts: 3,
      })),
    );
  }

  private async fetchForecast(stationId: string, point: LatLon): Promise<StationForecastRow> {
    const { hours, modelTemperatures } = await this.weatherSource.fetchSeries(snapToGrid(point));
    const currentHour = getItem(getUpcomingHours(hours, this.clock.getNow()), 0);
    const currentIndex = hours.indexOf(currentHour);
    return {
      stationId,
      startTime: new Date(currentHour.time),
      modelTemperatures: modelTemperatures.slice(currentIndex, currentIndex + STORED_HOUR_COUNT),
    };
  }
}
