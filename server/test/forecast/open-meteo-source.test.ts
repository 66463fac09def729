import { setTimeout } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { KHON_KAEN } from '../../../core/test/builders';
import { createLogger } from '../../src/common/logger';
import { OpenMeteoSource } from '../../src/forecast/open-meteo-source';
import { runConcurrently } from '../support/http-client';
import { startLoopbackServer } from '../support/loopback-server';

/** Outside the blended latitudes, so a series takes one request. */
const TORONTO = { lat: 43.65, lon: -79.38 };

/** Three rows stamped 14:00, 15:00 and 16:00 in Yangon (+06:30). */
function buildBody(hourlyOverrides = {}) {
  const startS = Date.parse('2027-01-07T14:00:00+06:30') / 1000;
  return JSON.stringify({
    timezone: 'Asia/Yangon',
    hourly: {
      time: [startS, startS + 3600, startS + 7200],
      temperature_2m: [31, 29, 27],
      precipitation: [0, 6, 1],
      precipitation_probability: [10, 80, 40],
      wind_speed_10m: [8, 12, 16],
      wind_direction_10m: [90, 180, 270],
      wind_gusts_10m: [15, 35, 25],
      relative_humidity_2m: [60, 70, 80],
      weather_code: [2, 95, 61],
      et0_fao_evapotranspiration: [0.5, 0.3, 0.1],
      is_day: [1, 1, 0],
      ...hourlyOverrides,
    },
  });
}

function createReply(status: number, body: string) {
  return (response) => response.writeHead(status).end(body);
}

const sendForecast = createReply(200, buildBody());

/** Answers requests with `replies` in order, and repeats the last one. */
async function createSource(replies, options = {}) {
  let requestCount = 0;
  const { origin, requestUrls } = await startLoopbackServer((_, response) =>
    (replies[requestCount++] ?? replies.at(-1))(response),
  );
  return {
    source: new OpenMeteoSource({ origin, ...options }, createLogger('silent')),
    requestUrls,
  };
}

describe('parsing', () => {
  it('gives the 14:00 row the interval values stamped 15:00', async () => {
    const { source } = await createSource([sendForecast]);

    expect((await source.fetchSeries(TORONTO)).hours[0]).toEqual({
      time: '2027-01-07T07:30:00.000Z',
      tempC: 31,
      rainMm: 6,
      rainProb: 80,
      windKmh: 8,
      windDirDeg: 90,
      gustKmh: 35,
      humidity: 60,
      weatherCode: 95,
      et0Mm: 0.3,
      isDay: true,
    });
  });

  it('keeps nulls', async () => {
    const body = buildBody({ precipitation: [0, null, 0], is_day: [null, 1, 1] });
    const { source } = await createSource([createReply(200, body)]);

    const { hours } = await source.fetchSeries(TORONTO);

    expect(hours[0]).toMatchObject({ rainMm: null, isDay: null });
  });

  it('rejects rows that are not an hour apart', async () => {
    const { source } = await createSource([createReply(200, buildBody({ time: [0, 3600, 9000] }))]);

    await expect(source.fetchSeries(TORONTO)).rejects.toThrow('consecutive hours');
  });
});

describe('requests', () => {
  it('sends the API key', async () => {
    const { source, requestUrls } = await createSource([sendForecast], { apiKey: 'test-key' });

    await source.fetchSeries(TORONTO);

    expect(requestUrls[0].searchParams.get('apikey')).toBe('test-key');
  });

  it.each([
    ['a truncated 200', createReply(200, buildBody().slice(0, 90))],
    ['a 502 that is not JSON', createReply(502, '<html>Bad gateway</html>')],
    [
      'a connection that closes in the body',
      (response) => response.write('{', () => response.destroy()),
    ],
  ])('retries after %s', async (_, sendFailure) => {
    const { source } = await createSource([sendFailure, sendForecast]);

    expect((await source.fetchSeries(TORONTO)).hours).toHaveLength(2);
  });

  it.each([
    [400, 1],
    [429, 1],
    [503, 3],
  ])('fails on status %i after %i requests', async (status, requestCount) => {
    const { source, requestUrls } = await createSource([createReply(status, '{"error":true}')]);

    await expect(source.fetchSeries(TORONTO)).rejects.toThrow(`status ${status}`);
    expect(requestUrls).toHaveLength(requestCount);
  });

  it('times out on a hung connection', async () => {
    const { source } = await createSource([() => {}], { attemptTimeoutMs: 50 });

    await expect(source.fetchSeries(TORONTO)).rejects.toThrow(/timeout|timed out/);
  });

  it('falls back to GMT when the time zone is refused', async () => {
    const refuseZone = createReply(400, '{"error":true,"reason":"Invalid timezone"}');
    const { source, requestUrls } = await createSource([refuseZone, sendForecast]);

    await source.fetchSeries(TORONTO);

    expect(requestUrls.map((url) => url.searchParams.get('timezone'))).toEqual(['auto', 'GMT']);
  });

  it('keeps at most four requests open', async () => {
    let openCount = 0;
    let peakOpenCount = 0;
    const sendSlowly = async (response) => {
      peakOpenCount = Math.max(peakOpenCount, ++openCount);
      await setTimeout(20);
      openCount--;
      sendForecast(response);
    };
    const { source } = await createSource([sendSlowly]);

    await runConcurrently(12, () => source.fetchSeries(TORONTO));

    expect(peakOpenCount).toBeLessThanOrEqual(4);
  });
});

describe('blend in the tropics', () => {
  async function fetchFirstTemperature(sendModels) {
    const { source } = await createSource([
      (response) => (response.req.url.includes('models=') ? sendModels : sendForecast)(response),
    ]);
    return (await source.fetchSeries(KHON_KAEN)).hours[0].tempC;
  }

  it('is the median of four models', async () => {
    const body = buildBody({
      temperature_2m_ecmwf_aifs025_single: [28],
      temperature_2m_icon_global: [29],
      temperature_2m_gfs_global: [35],
    });

    expect(await fetchFirstTemperature(createReply(200, body))).toBe(30);
  });

  it('uses the models that the response has', async () => {
    expect(
      await fetchFirstTemperature(
        createReply(200, buildBody({ temperature_2m_icon_global: [28] })),
      ),
    ).toBe(29.5);
  });

  it('keeps the default model when the second request fails', async () => {
    expect(await fetchFirstTemperature(createReply(429, '{}'))).toBe(31);
  });
});
