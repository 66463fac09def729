import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import {
  FORECAST_MAX_AGE_MS,
  getItem,
  HOUR_MS,
  MINUTE_MS,
  type Forecast,
  type LatLon,
} from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { CACHE_BYTES, CACHE_ENTRY_OVERHEAD_BYTES } from '../common/cache-sizes';
import { Clock } from '../common/clock';
import type { EncodedJson } from '../http/encoded-json';
import { ForecastService } from './forecast.service';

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
    maxSize: CACHE_BYTES.forecastResponses,
    sizeCalculation: (response): number => response.gzipBody.length + CACHE_ENTRY_OVERHEAD_BYTES,
  });

  constructor(
    private readonly forecasts: ForecastService,
    private readonly clock: Clock,
  ) {}

  findResponse(point: LatLon): EncodedJson | undefined {
    const response = this.responses.get(this.forecasts.getPlaceKey(point));
    return response && response.expiresAtMs > this.clock.getNow().getTime() ? response : undefined;
  }

  async createResponse(point: LatLon, clientIp: string): Promise<EncodedJson> {
    const nowMs = this.clock.getNow().getTime();
    const forecast = await this.forecasts.getForecast(point, clientIp);
    // Copied, because zlib returns a view that keeps a 16 KB allocation in memory.
    const gzipBody = Buffer.from(new Uint8Array(gzipSync(JSON.stringify(forecast))).buffer);
    const etag = `W/"${hash('sha1', gzipBody, 'base64url')}"`;
    const response = { gzipBody, etag, expiresAtMs: getExpiryMs(forecast, nowMs) };
    this.responses.set(forecast.placeKey, response);
    return response;
  }
}
