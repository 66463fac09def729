import { DAY_MS, mapStationVariables, MINUTE_MS } from '@dinfa/core';
import { describe, expect } from 'vitest';
import { FULL_READING_VALUES } from '../../../core/test/stations/builders';
import { countStatuses, runConcurrently } from '../support/http-client';
import { it } from './fixtures';
import { provisionStation } from './requests';

describe('authentication', () => {
  it.for(['none', 'otherStation', 'session'])(
    'stores nothing with the token "%s"',
    async (tokenName, { server, station }) => {
      const otherStation = await provisionStation(server);
      const clients = {
        none: server.guest,
        otherStation: server.guest.withHeaders({ authorization: `Bearer ${otherStation.secret}` }),
        session: station.owner,
      };
      const body = { serial: station.serial, readings: [station.buildReading(0)] };

      expect((await clients[tokenName].post('/station/ingest', body)).status).toBe(401);
      expect(await server.queryRows('select from station_readings')).toEqual([]);
    },
  );
});

describe('values', () => {
  it('stores all 17 variables', async ({ station }) => {
    const reading = station.buildReading(0, FULL_READING_VALUES);

    await station.sendReadings(reading);

    expect((await station.getDetail()).latestReading).toEqual(reading);
  });

  it.for([
    ['co2Ppm', -9999, null],
    ['rhPct', 101, 100],
    ['rhPct', 150, null],
    ['rainMm', -0.2, null],
    ['totalLux', 1e39, null],
    ['uvIndex', 1e-60, 0],
    ['windMs', 'NaN', null],
  ])('stores %s %s as %s and keeps the rest', async ([variable, value, expected], { station }) => {
    const reading = station.buildReading(0, { tempC: 28.4 });

    await station.sendReadings({ ...reading, [variable]: value });

    expect((await station.getDetail()).latestReading).toEqual({
      ...mapStationVariables(() => null),
      ...reading,
      [variable]: expected,
    });
  });
});

describe('times', () => {
  it.for(['2027-01-07T03:30:01Z', '1970-01-01T00:00:00Z', '2027-02-30T00:00:00Z', 17, undefined])(
    'rejects and counts a reading at %s',
    async (time, { station }) => {
      const { body } = await station.sendReadings({ time }, station.buildReading(-10));

      expect(body).toMatchObject({ acceptedCount: 1, rejectedCount: 1 });
    },
  );

  it('converts a time with an offset to UTC', async ({ station }) => {
    await station.sendReadings({ time: '2027-01-07T10:15:00.123+07:00' });

    expect((await station.getDetail()).latestReading.time).toBe('2027-01-07T03:15:00.123Z');
  });

  it.for([
    [30 * MINUTE_MS, 'online'],
    [30 * MINUTE_MS + 1, 'stale'],
    [DAY_MS, 'stale'],
    [DAY_MS + 1, 'offline'],
  ])(
    'lists a station %i ms after its reading as %s',
    async ([ageMs, status], { server, station }) => {
      await station.sendReadings(station.buildReading(0));

      server.clock.advanceTime(ageMs);

      expect((await station.owner.get('/stations')).body.items).toMatchObject([{ status }]);
    },
  );
});

describe('batches', () => {
  it('counts rain once when overlapping batches arrive together', async ({ station }) => {
    const readings = Array.from({ length: 100 }, (_, age) =>
      station.buildReading(age, { rainMm: 0.2 }),
    );

    const responses = await runConcurrently(8, (index) =>
      station.sendBatch({ readings: index % 2 ? readings.slice(index) : readings.toReversed() }),
    );

    expect(countStatuses(responses)).toEqual({ 200: 8 });
    expect(await station.getBuckets('30d')).toMatchObject([{ rainMm: 20 }]);
  });

  it('counts rain once when a batch repeats a reading', async ({ station }) => {
    const reading = station.buildReading(0, { rainMm: 2 });

    await station.sendReadings(reading, reading);

    expect(await station.getBuckets('7d')).toMatchObject([{ rainMm: 2 }]);
  });

  it('refuses 1,001 readings and names the limit', async ({ station }) => {
    const readings = Array(1001).fill(station.buildReading(0));

    expect(await station.sendBatch({ readings })).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(/^readings: .*1000 items/) },
    });
  });
});

describe('position, battery and solar state', () => {
  const STATE = { lat: 16.5, lon: 102.7, batteryPct: 80, solarW: 3.5 };

  it('survives a late batch', async ({ station }) => {
    const newestReading = station.buildReading(0);
    await station.sendBatch({ ...STATE, readings: [newestReading] });

    const lateState = { lat: 13, lon: 100, batteryPct: 10, solarW: 0 };
    await station.sendBatch({ ...lateState, readings: [station.buildReading(60)] });

    expect(await station.getDetail()).toMatchObject({ ...STATE, lastSeenAt: newestReading.time });
  });

  it.for([{}, { lat: 0, lon: 0 }, { lat: 17 }, { lat: 91, lon: 1, batteryPct: 255, solarW: -1 }])(
    'survives a newer batch with %j',
    async (state, { station }) => {
      await station.sendBatch({ ...STATE, readings: [station.buildReading(5)] });

      await station.sendBatch({ ...state, readings: [station.buildReading(0)] });

      expect(await station.getDetail()).toMatchObject(STATE);
    },
  );

  it('is updated by a call without readings', async ({ station }) => {
    await station.sendBatch({ batteryPct: 64.6 });

    expect(await station.getDetail()).toMatchObject({ batteryPct: 65, lastSeenAt: null });
  });
});
