import { HOUR_MS, MINUTE_MS, READING_RANGE_NAMES } from '@dinfa/core';
import { describe, expect } from 'vitest';
import { buyProduct } from '../purchases/requests';
import { countStatuses, runConcurrently } from '../support/http-client';
import { it } from './fixtures';
import { linkStation, provisionStation } from './requests';

function guessPairingCode(user, { serial, pairingCode }) {
  return linkStation(user, { serial, pairingCode: pairingCode === '000000' ? '000001' : '000000' });
}

describe('POST /stations/link', () => {
  it('shows the first owner the readings from before the link', async ({ server }) => {
    const [grower, station] = [await server.signIn(), await provisionStation(server)];
    await station.sendReadings(station.buildReading(5, { tempC: 28.4 }));

    const { body } = await linkStation(grower, station);

    expect((await grower.get(`/stations/${body.id}`)).body).toMatchObject({
      status: 'online',
      latestReading: { tempC: 28.4 },
    });
  });

  it('answers "Already linked" to the correct code', async ({ server, station }) => {
    expect(await linkStation(await server.signIn(), station)).toMatchObject({
      status: 409,
      body: { code: 'already_linked', message: 'Already linked' },
    });
  });

  it('gives a wrong code and an unknown serial the same answer', async ({ server, station }) => {
    const grower = await server.signIn();

    const wrongCode = await guessPairingCode(grower, station);
    const unknownSerial = await linkStation(grower, { ...station, serial: 'AAAAAAAAAAAA' });

    expect(wrongCode).toMatchObject({ status: 422, body: { code: 'invalid_pairing_code' } });
    expect(unknownSerial.body).toEqual(wrongCode.body);
  });

  it('leaves one owner after two concurrent links', async ({ server }) => {
    const growers = [await server.signIn(), await server.signIn()];
    const station = await provisionStation(server);

    const responses = await Promise.all(growers.map((grower) => linkStation(grower, station)));

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 1 });
  });

  it('allows an account 5 failures an hour', async ({ station }) => {
    const responses = await runConcurrently(8, () => guessPairingCode(station.owner, station));

    expect(countStatuses(responses)).toEqual({ 422: 5, 429: 3 });
  });

  it('refuses the correct code after 20 failures on its serial', async ({ server }) => {
    const [guesser, station] = [await server.signIn(), await provisionStation(server)];
    for (let hourIndex = 0; hourIndex < 4; hourIndex++) {
      await runConcurrently(5, () => guessPairingCode(guesser, station));
      server.clock.advanceTime(HOUR_MS);
    }

    expect((await linkStation(await server.signIn(), station)).status).toBe(429);
  });
});

it('renames a station', async ({ station }) => {
  await station.owner.patch(station.path, { name: ' สวนลำไย ' });

  expect((await station.getDetail()).name).toBe('สวนลำไย');
});

describe('change of owner', () => {
  function buildFirstOwnerBatch(station) {
    // The second reading is from a station clock that is 2 minutes ahead.
    const readings = [5, -2].map((age) => station.buildReading(age, { rainMm: 7, pm2_5: 30 }));
    return { readings, lat: 16.5, lon: 102.7, batteryPct: 80, solarW: 3 };
  }

  async function transferStation(server, station) {
    const buyer = await server.signIn();
    await station.owner.delete(station.path);
    await linkStation(buyer, station);
    return buyer;
  }

  it('shows nothing from the previous owner, also after a replay', async ({ server, station }) => {
    const batch = buildFirstOwnerBatch(station);
    await station.addDevice();
    await station.sendBatch(batch);

    const buyer = await transferStation(server, station);
    await station.sendBatch(batch);

    expect((await buyer.get(station.path)).body).toMatchObject({
      lat: null,
      lon: null,
      batteryPct: null,
      solarW: null,
      lastSeenAt: null,
      latestReading: null,
      last24Hours: { rainMm: null, pm2_5: null },
      devices: [],
    });
  });

  it.for(READING_RANGE_NAMES)(
    'starts the %s history at the unlink',
    async (range, { server, station }) => {
      await station.sendBatch(buildFirstOwnerBatch(station));
      const buyer = await transferStation(server, station);
      await buyProduct(buyer, 'station_year_history');
      server.clock.advanceTime(5 * MINUTE_MS);

      await station.sendReadings(
        station.buildReading(15, { rainMm: 9 }),
        station.buildReading(0, { rainMm: 1 }),
      );

      const { body } = await buyer.get(`${station.path}/readings?range=${range}`);
      expect(body.items).toMatchObject([{ rainMm: 1 }]);
    },
  );

  it("cancels the previous owner's commands", async ({ server, station }) => {
    const devicePath = await station.addDevice();
    await station.owner.post(`${devicePath}/commands`, { action: 'on', durationS: 60 });

    await transferStation(server, station);

    expect((await station.sendBatch()).body.commands).toEqual([]);
  });

  it('keeps the hidden readings', async ({ server, station }) => {
    await station.sendBatch(buildFirstOwnerBatch(station));

    await station.owner.delete(station.path);

    expect(await server.queryRows('select from station_readings')).toHaveLength(2);
  });

  it('unlinks the station of a deleted account', async ({ server, station }) => {
    await station.sendBatch(buildFirstOwnerBatch(station));

    await station.owner.delete('/me');

    expect(await linkStation(await server.signIn(), station)).toMatchObject({
      status: 201,
      body: { lat: null, lastSeenAt: null },
    });
  });
});
