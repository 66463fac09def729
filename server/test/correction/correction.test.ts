import { HOUR_MS } from '@dinfa/core';
import { expect } from 'vitest';
import { JobsService } from '../../src/jobs/jobs.service';
import { createPlot } from '../plots/requests';
import { createLinkedStation, linkStation } from '../stations/requests';
import { it } from '../support/fixtures';

/** The corner of the default test plot. The fake forecast there is always 28 °C. */
const STATION_POSITION = { lat: 16, lon: 103 };

async function runLearningJob(server) {
  await server.runScheduledJob('enqueue_station_corrections');
  await server.app.get(JobsService).runDueJobs();
}

/** Creates a station that reads about 30 °C and sends each day's readings in one batch. */
async function createWarmStation(server, dayCount = 8) {
  const station = await createLinkedStation(await server.signIn(), server);
  for (let dayIndex = 0; dayIndex <= dayCount; dayIndex++) {
    server.clock.advanceTime(24 * HOUR_MS);
    const readings = Array.from({ length: 24 }, (_, ageH) =>
      station.buildReading(20 + ageH * 60, { tempC: 30 + (ageH % 2) / 100 }),
    );
    await station.sendBatch({ ...STATION_POSITION, readings });
    await runLearningJob(server);
  }
  return station;
}

async function getPlotForecast(user, point = STATION_POSITION) {
  const { id } = await createPlot(user, { kind: 'point', points: [point] });
  return (await user.get(`/plots/${id}/forecast`)).body;
}

async function getNextHourC(user, point?) {
  return (await getPlotForecast(user, point)).hours[1].tempC;
}

it("corrects the owner's plot and reports the measured errors", async ({ server }) => {
  const { owner } = await createWarmStation(server);

  const { hours, correction } = await getPlotForecast(owner);

  expect(hours[1]).toMatchObject({ tempC: 30, isCorrected: true });
  expect(correction).toEqual({
    stationName: 'Farm station',
    blendedMaeC: expect.closeTo(2, 1),
    correctedMaeC: 0,
  });
});

it('fades the correction out after 48 hours', async ({ server }) => {
  const { hours } = await getPlotForecast((await createWarmStation(server)).owner);

  expect([48, 51, 54].map((index) => hours[index].tempC)).toEqual([30, 29, 28]);
});

it('waits for 7 days of readings', async ({ server }) => {
  expect(await getNextHourC((await createWarmStation(server, 6)).owner)).toBe(28);
});

it('reaches a plot at 4.9 km but not one at 5.1 km', async ({ server }) => {
  const { owner } = await createWarmStation(server);

  expect(await getNextHourC(owner, { lat: 16.044, lon: 103 })).toBe(30);
  expect(await getNextHourC(owner, { lat: 16.046, lon: 103 })).toBe(28);
});

it("reaches neither a neighbour's plot nor the public forecast", async ({ server }) => {
  await getPlotForecast((await createWarmStation(server)).owner);

  expect(await getNextHourC(await server.signIn())).toBe(28);
  expect((await server.guest.get('/forecast?lat=16&lon=103')).body.hours[1].tempC).toBe(28);
});

it("does not pass to the station's next owner", async ({ server }) => {
  const station = await createWarmStation(server);
  const nextOwner = await server.signIn();
  await station.owner.delete(station.path);
  await linkStation(nextOwner, station);
  server.clock.advanceTime(HOUR_MS);

  await station.sendBatch({
    ...STATION_POSITION,
    readings: [station.buildReading(20, { tempC: 30 })],
  });
  await runLearningJob(server);

  expect(await getNextHourC(nextOwner)).toBe(28);
});

it('falls back when the station has been silent for 6 hours', async ({ server }) => {
  const { owner } = await createWarmStation(server);

  server.clock.advanceTime(6 * HOUR_MS);

  expect(await getNextHourC(owner)).toBe(28);
});

it('falls back as soon as the station has moved', async ({ server }) => {
  const station = await createWarmStation(server);

  await station.sendBatch({
    lat: 16.01,
    lon: 103,
    readings: [station.buildReading(0, { tempC: 30 })],
  });

  expect(await getNextHourC(station.owner)).toBe(28);
});
