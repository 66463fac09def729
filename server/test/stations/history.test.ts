import { calculateSum, MINUTE_MS, READING_RANGE_NAMES, READING_RANGES } from '@dinfa/core';
import { describe, expect } from 'vitest';
import { buyProduct } from '../purchases/requests';
import { it } from './fixtures';

/** Sends each set of values in its own request, all within one 10-minute bucket. */
async function sendSeparately(station, valueSets: object[]) {
  for (const [index, values] of valueSets.entries()) {
    await station.sendReadings(station.buildReading(index + 1, values));
  }
}

describe.for(READING_RANGE_NAMES)('%s buckets', (range) => {
  it.beforeEach(async ({ station }) => {
    await buyProduct(station.owner, 'station_year_history');
  });

  it('sums rain', async ({ station }) => {
    await sendSeparately(station, [{}, { rainMm: 0.2 }, { rainMm: 1.4 }, {}]);

    expect(await station.getBuckets(range)).toMatchObject([{ rainMm: 1.6 }]);
  });

  it('averages the known values and keeps their extremes', async ({ station }) => {
    await sendSeparately(station, [{ tempC: 20.1 }, {}, { tempC: 33.3 }, { tempC: 21.6 }]);

    expect(await station.getBuckets(range)).toMatchObject([
      { tempC: 25, min: { tempC: 20.1 }, max: { tempC: 33.3 } },
    ]);
  });

  it('returns null for a variable without values', async ({ station }) => {
    await sendSeparately(station, [{ tempC: 20 }]);

    expect(await station.getBuckets(range)).toMatchObject([
      { rainMm: null, windDirDeg: null, co2Ppm: null },
    ]);
  });

  it('averages wind from 355°, 5° and 15° to 5°', async ({ station }) => {
    await sendSeparately(
      station,
      [355, 5, 15].map((windDirDeg) => ({ windDirDeg, windMs: 2 })),
    );

    expect(await station.getBuckets(range)).toMatchObject([{ windDirDeg: 5 }]);
  });

  it('covers exactly the range and omits empty buckets', async ({ station }) => {
    const rangeMinutes = READING_RANGES[range].durationMs / MINUTE_MS;

    await station.sendReadings(
      station.buildReading(rangeMinutes + 1, { rainMm: 50 }),
      station.buildReading(rangeMinutes - 1, { rainMm: 1 }),
      station.buildReading(0, { rainMm: 2 }),
    );

    expect(await station.getBuckets(range)).toMatchObject([{ rainMm: 1 }, { rainMm: 2 }]);
  });
});

describe('the 1y range', () => {
  const REFUSAL = { status: 403, body: { code: 'purchase_required' } };

  it('is refused to the owner of another product', async ({ station }) => {
    await buyProduct(station.owner, 'supporter_badge');

    expect(await station.owner.get(`${station.path}/readings?range=1y`)).toMatchObject(REFUSAL);
  });

  it('is refused for a device without the purchase', async ({ station }) => {
    const devicePath = await station.addDevice();

    expect(await station.owner.get(`${devicePath}/readings?range=1y`)).toMatchObject(REFUSAL);
  });

  it('is refused after a refund', async ({ station }) => {
    await buyProduct(station.owner, 'station_year_history');

    await buyProduct(station.owner, 'station_year_history', { isRefunded: true });

    expect(await station.owner.get(`${station.path}/readings?range=1y`)).toMatchObject(REFUSAL);
  });
});

it.for([
  {
    name: 'weights by speed',
    winds: [
      [90, 3],
      [0, 4],
    ],
    expected: 37,
  },
  { name: 'works without speeds', winds: [[260], [280]], expected: 270 },
  { name: 'is null in calm air', winds: [[90, 0]], expected: null },
  {
    name: 'is null for opposite winds',
    winds: [
      [90, 2],
      [270, 2],
    ],
    expected: null,
  },
])('the mean wind direction $name', async ({ winds, expected }, { station }) => {
  await sendSeparately(
    station,
    winds.map(([windDirDeg, windMs]) => ({ windDirDeg, windMs })),
  );

  expect(await station.getBuckets('7d')).toMatchObject([{ windDirDeg: expected }]);
});

it('totals 30 days of rain from unordered and repeated batches', async ({ station }) => {
  const readings = Array.from({ length: 3000 }, (_, index) =>
    station.buildReading(index * 14, { rainMm: 0.2 }),
  );

  for (const remainder of [2, 0, 2, 1, 0]) {
    await station.sendBatch({ readings: readings.filter((_, index) => index % 3 === remainder) });
  }

  const buckets = await station.getBuckets('30d');
  expect(calculateSum(buckets.map((bucket) => bucket.rainMm))).toBeCloseTo(600, 6);
});

it('summarizes rain and PM2.5 over the last 24 hours', async ({ station }) => {
  await station.sendReadings(
    station.buildReading(25 * 60, { rainMm: 50, pm2_5: 200 }),
    station.buildReading(23 * 60, { rainMm: 1.2, pm2_5: 10 }),
    station.buildReading(0, { rainMm: 0.4, pm2_5: 31 }),
  );

  expect((await station.getDetail()).last24Hours).toEqual({ rainMm: 1.6, pm2_5: 20.5 });
});

it('refuses an unknown range', async ({ station }) => {
  expect((await station.owner.get(`${station.path}/readings?range=2d`)).status).toBe(400);
});
