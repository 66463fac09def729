import { DAY_MS, MINUTE_MS } from '@dinfa/core';
import { describe, expect } from 'vitest';
import { countStatuses, runConcurrently } from '../support/http-client';
import { it } from './fixtures';
import { createLinkedStation, provisionStation, PUMP } from './requests';

async function getFirstDevice(station) {
  return (await station.getDetail()).devices[0];
}

describe('slots', () => {
  it('holds 8 devices after 20 concurrent additions', async ({ station }) => {
    const responses = await runConcurrently(20, () =>
      station.owner.post(`${station.path}/devices`, PUMP),
    );

    const { devices } = await station.getDetail();
    expect(countStatuses(responses)).toEqual({ 201: 8, 422: 12 });
    expect(devices.map(({ slot }) => slot)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  it('refuses a ninth device with "Maximum 8 devices"', async ({ station }) => {
    await runConcurrently(8, () => station.addDevice());

    const { body } = await station.owner.post(`${station.path}/devices`, PUMP);

    expect(body).toEqual({ code: 'device_limit_reached', message: 'Maximum 8 devices' });
  });

  it('reuses the slot of a removed device', async ({ station }) => {
    const firstPath = await station.addDevice();
    await station.addDevice();
    await station.owner.delete(firstPath);

    await station.addDevice({ name: 'Valve' });

    expect(await getFirstDevice(station)).toMatchObject({ slot: 1, name: 'Valve' });
  });

  it("does not find a device under another owner's station", async ({ server, station }) => {
    const other = await createLinkedStation(await server.signIn(), server);
    const path = (await station.addDevice()).replace(station.path, other.path);

    const responses = [
      await other.owner.get(`${path}/readings`),
      await other.owner.post(`${path}/commands`, { action: 'off' }),
      await other.owner.delete(path),
    ];

    expect(countStatuses(responses)).toEqual({ 404: 3 });
  });
});

describe('device readings', () => {
  function sendValue(station, ageMinutes: number, value: number) {
    const reading = station.buildReading(ageMinutes, { slot: 1, value, unit: '%' });
    return station.sendBatch({ deviceReadings: [reading] });
  }

  it('returns the newest value after a late one', async ({ station }) => {
    await station.addDevice({ direction: 'send' });

    await sendValue(station, 1, 31.5);
    await sendValue(station, 9, 40);

    expect((await getFirstDevice(station)).latestReading).toMatchObject({ value: 31.5, unit: '%' });
  });

  it('counts a replayed value once in the history', async ({ station }) => {
    const devicePath = await station.addDevice();
    await sendValue(station, 1, 30);
    await sendValue(station, 2, 40);

    await sendValue(station, 2, 40);

    expect((await station.owner.get(`${devicePath}/readings?range=7d`)).body.items).toEqual([
      { time: '2027-01-07T03:00:00.000Z', value: 35, min: 30, max: 40 },
    ]);
  });

  it('ignores a value for a device that only receives', async ({ station }) => {
    await station.addDevice({ direction: 'receive' });

    await sendValue(station, 0, 30);

    expect((await getFirstDevice(station)).latestReading).toBeNull();
  });

  it("ignores a late value from the slot's previous device", async ({ station }) => {
    await station.owner.delete(await station.addDevice());
    await station.addDevice();

    await sendValue(station, 5, 30);

    expect((await getFirstDevice(station)).latestReading).toBeNull();
  });
});

describe('commands', () => {
  const ON_COMMAND = { action: 'on', durationS: 900 };

  async function startPump(station) {
    const path = `${await station.addDevice()}/commands`;
    const { body } = await station.owner.post(path, ON_COMMAND);
    const stopPump = async () => (await station.owner.post(path, { action: 'off' })).body;
    return { id: body.id, stopPump };
  }

  async function collectCommands(station, acknowledgedCommandIds = []) {
    return (await station.sendBatch({ acknowledgedCommandIds })).body.commands;
  }

  async function getCommandState(station) {
    return (await getFirstDevice(station)).latestCommand.state;
  }

  it('repeats a command until it is acknowledged', async ({ station }) => {
    const { id } = await startPump(station);
    await collectCommands(station);

    expect(await collectCommands(station)).toEqual([{ id, slot: 1, ...ON_COMMAND }]);
    expect(await collectCommands(station, [id])).toEqual([]);
  });

  it('is done only after the acknowledgement', async ({ station }) => {
    const { id } = await startPump(station);

    await collectCommands(station);
    expect(await getCommandState(station)).toBe('pending');

    await collectCommands(station, [id]);
    expect(await getCommandState(station)).toBe('done');
  });

  it('counts the duration from delivery, not from a late acknowledgement', async ({
    server,
    station,
  }) => {
    const { id } = await startPump(station);
    await collectCommands(station);
    server.clock.advanceTime(12 * MINUTE_MS);

    await collectCommands(station, [id]);

    expect((await getFirstDevice(station)).runningUntil).toBe('2027-01-07T03:35:00.000Z');
  });

  it('expires an "on" command after 10 minutes', async ({ server, station }) => {
    await startPump(station);

    server.clock.advanceTime(10 * MINUTE_MS + 1);

    expect(await collectCommands(station)).toEqual([]);
    expect(await getCommandState(station)).toBe('expired');
  });

  it('is unconfirmed when it was delivered and never acknowledged', async ({ server, station }) => {
    await startPump(station);
    await collectCommands(station);

    server.clock.advanceTime(11 * MINUTE_MS);

    expect(await getCommandState(station)).toBe('unconfirmed');
  });

  it('stays unconfirmed when a second "on" is never collected', async ({ server, station }) => {
    const path = `${await station.addDevice()}/commands`;
    await station.owner.post(path, ON_COMMAND);
    await collectCommands(station);
    await station.owner.post(path, ON_COMMAND);

    server.clock.advanceTime(11 * MINUTE_MS);

    expect(await getCommandState(station)).toBe('unconfirmed');
  });

  it('replaces an uncollected "on" with "off"', async ({ station }) => {
    const { stopPump } = await startPump(station);

    const { id } = await stopPump();

    expect(await collectCommands(station)).toEqual([{ id, slot: 1, action: 'off' }]);
  });

  it('never expires an "off" command', async ({ server, station }) => {
    await (await startPump(station)).stopPump();

    server.clock.advanceTime(DAY_MS);

    expect(await collectCommands(station)).toMatchObject([{ action: 'off' }]);
  });

  it('keeps a device running until "off" is acknowledged', async ({ station }) => {
    const { id, stopPump } = await startPump(station);
    await collectCommands(station, [id]);

    const offCommand = await stopPump();
    expect((await getFirstDevice(station)).runningUntil).not.toBeNull();

    await collectCommands(station, [offCommand.id]);
    expect((await getFirstDevice(station)).runningUntil).toBeNull();
  });

  it('keeps a command from another station', async ({ server, station }) => {
    const { id } = await startPump(station);

    expect(await collectCommands(await provisionStation(server), [id])).toEqual([]);
    expect(await getCommandState(station)).toBe('pending');
  });

  it.for([undefined, 0, 1.5, 86_401])(
    'refuses "on" with durationS %s',
    async (durationS, { station }) => {
      const path = `${await station.addDevice()}/commands`;

      expect((await station.owner.post(path, { action: 'on', durationS })).status).toBe(400);
    },
  );

  it('refuses a command for a device that only sends', async ({ station }) => {
    const path = `${await station.addDevice({ direction: 'send' })}/commands`;

    expect((await station.owner.post(path, ON_COMMAND)).body.code).toBe('device_not_receiving');
  });
});
