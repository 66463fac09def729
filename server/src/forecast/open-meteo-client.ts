import { SECOND_MS } from '@dinfa/core';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import type { z } from 'zod';

/** The free host answers 429 to a sixth concurrent request. */
const MAX_CONCURRENT_REQUEST_COUNT = 4;
const DEFAULT_ATTEMPT_TIMEOUT_MS = 4 * SECOND_MS;
const RETRY_COUNT = 2;
const FIRST_RETRY_DELAY_MS = 100;
const MAX_REPORTED_BODY_LENGTH = 200;

export interface OpenMeteoOptions {
  origin: string;
  apiKey?: string;
  attemptTimeoutMs?: number;
}

export class OpenMeteoStatusError extends Error {
  constructor(
    readonly status: number,
    body: string,
  ) {
    super(`Open-Meteo returned status ${status}: ${body.slice(0, MAX_REPORTED_BODY_LENGTH)}`);
  }
}

/** A 4xx is final. That includes 429, whose shortest quota window is a minute. */
function isRetryable(error: Error): boolean {
  return !(error instanceof OpenMeteoStatusError) || error.status >= 500;
}

export class OpenMeteoClient {
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_REQUEST_COUNT);
  private readonly attemptTimeoutMs: number;

  constructor(private readonly options: OpenMeteoOptions) {
    this.attemptTimeoutMs = options.attemptTimeoutMs ?? DEFAULT_ATTEMPT_TIMEOUT_MS;
  }

  /** Calls `/v1/forecast`. Queueing and retries together take at most two attempt timeouts. */
  requestForecast<Body>(query: Record<string, string>, schema: z.ZodType<Body>): Promise<Body> {
    const { origin, apiKey } = this.options;
    const search = new URLSearchParams(apiKey ? { ...query, apikey: apiKey } : query);
    const url = `${origin}/v1/forecast?${search.toString()}`;
    const deadlineMs = Date.now() + 2 * this.attemptTimeoutMs;
    return pRetry(
      async () => schema.parse(await this.limitConcurrency(() => this.fetchJson(url, deadlineMs))),
      {
        retries: RETRY_COUNT,
        minTimeout: FIRST_RETRY_DELAY_MS,
        shouldRetry: ({ error }) => isRetryable(error) && Date.now() < deadlineMs,
      },
    );
  }

  private async fetchJson(url: string, deadlineMs: number): Promise<unknown> {
    const timeoutMs = Math.min(this.attemptTimeoutMs, deadlineMs - Date.now());
    if (timeoutMs <= 0) throw new Error('The Open-Meteo request timed out in the request queue');
    const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
    if (!response.ok) throw new OpenMeteoStatusError(response.status, await response.text());
    return response.json();
  }
}
