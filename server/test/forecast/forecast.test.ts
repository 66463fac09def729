import { DAY_MS, forecastSchema, MINUTE_MS } from '@dinfa/core';
import { describe, expect } from 'vitest';
import { it } from '../support/fixtures';
import { countStatuses, runConcurrently } from '../support/http-client';

const PATH = '/forecast?lat=13.75634&lon=100.50177';

it('returns 168 hours from the current one and 24 past hours', async ({ server }) => {
  const { hours, pastHours } = forecastSchema.parse((await server.guest.get(PATH)).body);

  expect([hours[0].time, hours.length, pastHours.length]).toEqual([
    '2027-01-07T03:00:00.000Z',
    168,
    24,
  ]);
});

it('sends the source only the rounded position', async ({ server }) => {
  await server.guest.get(PATH);

  expect(server.weatherSource.requestedPoints).toEqual([{ lat: 13.756, lon: 100.502 }]);
});

it.for([
  ['lat=&lon=100', 'lat'],
  ['lat=north&lon=100', 'lat'],
  ['lat=90.1&lon=100', 'lat'],
  ['lat=13&lon=-181', 'lon'],
  ['lat=13', 'lon'],
])('refuses "%s" and names %s', async ([query, parameter], { server }) => {
  expect(await server.guest.get(`/forecast?${query}`)).toMatchObject({
    status: 400,
    body: { code: 'invalid_input', message: expect.stringMatching(`^${parameter}: `) },
  });
});

it('returns 304 for a matching ETag', async ({ server }) => {
  const etag = (await server.guest.get(PATH)).headers.get('etag');

  expect((await server.guest.withHeaders({ 'if-none-match': etag }).get(PATH)).status).toBe(304);
});

it('sends plain JSON to a client without gzip', async ({ server }) => {
  const response = await server.guest.withHeaders({ 'accept-encoding': 'identity' }).get(PATH);

  expect([response.headers.get('content-encoding'), response.body.hours.length]).toEqual([
    null,
    168,
  ]);
});

describe('cache', () => {
  it('fetches once for 50 concurrent misses', async ({ server }) => {
    const responses = await runConcurrently(50, () => server.guest.get(PATH));

    expect(countStatuses(responses)).toEqual({ 200: 50 });
    expect(server.weatherSource.requestedPoints).toHaveLength(1);
  });

  it.for([
    [29, 1],
    [30, 2],
  ])('after %i minutes has fetched %i times', async ([ageMinutes, fetchCount], { server }) => {
    await server.guest.get(PATH);
    server.clock.advanceTime(ageMinutes * MINUTE_MS);

    await server.guest.get(PATH);

    expect(server.weatherSource.requestedPoints).toHaveLength(fetchCount);
  });

  it('moves to the next hour without a new fetch', async ({ server }) => {
    server.clock.now = new Date('2027-01-07T03:55:00Z');
    await server.guest.get(PATH);
    server.clock.advanceTime(5 * MINUTE_MS);

    const { body } = await server.guest.get(PATH);

    expect([body.hours[0].time, body.fetchedAt]).toEqual([
      '2027-01-07T04:00:00.000Z',
      '2027-01-07T03:55:00.000Z',
    ]);
  });

  it('limits misses, but not hits, to 120 a minute', async ({ server }) => {
    await runConcurrently(120, (index) => server.guest.get(`/forecast?lat=13&lon=${index}`));

    expect((await server.guest.get('/forecast?lat=14&lon=0')).status).toBe(429);
    expect((await server.guest.get('/forecast?lat=13&lon=0')).status).toBe(200);
  });
});

describe('when the source fails', () => {
  it('serves the last good forecast with its fetch time', async ({ server }) => {
    await server.guest.get(PATH);
    server.clock.advanceTime(DAY_MS);
    server.weatherSource.isFailing = true;

    const { body } = await server.guest.get(PATH);

    expect([body.fetchedAt, body.hours[0].time]).toEqual([
      '2027-01-07T03:20:00.000Z',
      '2027-01-08T03:00:00.000Z',
    ]);
  });

  it('returns 503 without a stored forecast', async ({ server }) => {
    server.weatherSource.isFailing = true;

    expect((await server.guest.get(PATH)).status).toBe(503);
  });

  it('recovers on the next request', async ({ server }) => {
    server.weatherSource.isFailing = true;
    await server.guest.get(PATH);
    server.weatherSource.isFailing = false;

    expect((await server.guest.get(PATH)).status).toBe(200);
  });
});
