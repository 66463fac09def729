import { MINUTE_MS, SECOND_MS } from '@dinfa/core';
import { expect } from 'vitest';
import { it } from '../support/fixtures';
import { runConcurrently } from '../support/http-client';

const PATH = '/satellite/frames';

async function listClockTimes(server) {
  return (await server.guest.get(PATH)).body.frames.map(({ time }) => time.slice(11, 16));
}

it('lists three hours up to the newest frame that is 55 minutes old', async ({ server }) => {
  server.clock.now = new Date('2027-01-07T08:24:00Z');

  const times = await listClockTimes(server);

  expect([times.length, times[0], times.at(-1)]).toEqual([19, '04:20', '07:20']);
});

it('lists only the frames that the source has', async ({ server }) => {
  server.satelliteSource.frameTimesMs = ['00:10', '01:30'].map((time) =>
    Date.parse(`2027-01-07T${time}Z`),
  );

  expect(await listClockTimes(server)).toEqual(['00:10', '01:30']);
});

it.for([
  ['', 'himawari'],
  ['?lat=-17&lon=180', 'himawari'],
  ['?lat=21&lon=-158', 'goes-west'],
  ['?lat=-23&lon=-46', 'goes-east'],
])('serves the query "%s" from %s', async ([query, layer], { server }) => {
  const { body } = await server.guest.get(PATH + query);

  expect(body.frames[0].tileUrlTemplate).toBe(
    `https://api.dinfa.example/satellite/tiles/${layer}/${Date.parse(body.frames[0].time)}/{z}/{x}/{y}.png`,
  );
});

it.for([
  ['Nairobi', '?lat=-1.3&lon=36.8'],
  ['the Arctic', '?lat=85&lon=140'],
])('returns no frames for %s', async ([, query], { server }) => {
  expect(await server.guest.get(PATH + query)).toMatchObject({ status: 200, body: { frames: [] } });
});

it('refuses lat without lon', async ({ server }) => {
  expect((await server.guest.get(`${PATH}?lat=16`)).status).toBe(400);
});

it('calls the source once for concurrent requests', async ({ server }) => {
  await runConcurrently(20, () => server.guest.get(PATH));

  expect(server.satelliteSource.listCallCount).toBe(1);
});

it('returns 503 when the source lists nothing', async ({ server }) => {
  server.satelliteSource.frameTimesMs = [];

  expect((await server.guest.get(PATH)).status).toBe(503);
});

it('recovers 5 s after a source failure', async ({ server }) => {
  server.satelliteSource.error = new Error('The source is down');
  const failedResponse = await server.guest.get(PATH);

  server.satelliteSource.error = undefined;
  server.clock.advanceTime(5 * SECOND_MS);

  expect([failedResponse.status, (await server.guest.get(PATH)).status]).toEqual([503, 200]);
});

it('keeps the last list while the source fails', async ({ server }) => {
  const times = await listClockTimes(server);

  server.satelliteSource.error = new Error('The source is down');
  server.clock.advanceTime(3 * MINUTE_MS);

  expect(await listClockTimes(server)).toEqual(times);
});
