import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import {
  FORECAST_MAX_AGE_MS,
  getItem,
  HOUR_MS,
  MEGABYTE,
  MINUTE_MS,
  type Forecast,
  type LatLon,
} from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { Clock } from '../common/clock';
import type { EncodedJson } from '../http/encoded-json';
import { ForecastService } from './forecast.service';

const MAX_CACHE_BYTES = 64 * MEGABYTE;
const FAILED_SOURCE_RETRY_DELAY_MS = MINUTE_MS;

interface CachedResponse extends EncodedJson {
  expiresAtMs: number;
}

/** A response expires when its forecast needs a refresh or when its first hour ends. */
function getExpiryMs(forecast: Forecast, nowMs: number): number {
  const staleAtMs = Date.parse(forecast.fetchedAt) + FORECAST_MAX_AGE_MS;
  const refreshAtMs = staleAtMs > nowMs ? staleAtMs : nowMs + FAILED_SOURCE_RETRY_DELAY_MS;
  return Math.min(refreshAtMs, Date.parse(getItem(forecast.hours, 0).time) + HOUR_MS);
}

/** Keeps compressed responses in memory, so a hit needs no query, serialization or compression. */
@Injectable()
export class ForecastResponsesService {
  private readonly responses = new LRUCache<string, CachedResponse>({
    maxSize: MAX_CACHE_BYTES,
    // zlib returns a view of a larger allocation, all of which stays in memory.
    sizeCalculation: (response): number => response.gzipBody.buffer.byteLength,
  });

  constructor(
    private readonly forecasts: ForecastService,
    private readonly clock: Clock,
  ) {}

  /** `getClientIp` is called only on a miss, because it parses the proxy headers. */
  async getResponse(point: LatLon, getClientIp: () => string): Promise<EncodedJson> {
    const placeKey = this.forecasts.getPlaceKey(point);
    const nowMs = this.clock.getNow().getTime();
    const cachedResponse = this.responses.get(placeKey);
    if (cachedResponse && cachedResponse.expiresAtMs > nowMs) return cachedResponse;

    const forecast = await this.forecasts.getForecast(point, getClientIp());
    const gzipBody = gzipSync(JSON.stringify(forecast));
    const etag = `W/"${hash('sha1', gzipBody, 'base64url')}"`;
    const response = { gzipBody, etag, expiresAtMs: getExpiryMs(forecast, nowMs) };
    this.responses.set(placeKey, response);
    return response;
  }
}
