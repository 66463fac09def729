import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import { runAdminCommand } from '../support/admin';
import { it } from './fixtures';
import { linkStation } from './requests';

async function runStationsCommand(server, ...args: string[]) {
  return JSON.parse(await runAdminCommand(server, ['stations', ...args, '--json']));
}

describe('stations provision', () => {
  it('prints credentials that link', async ({ server }) => {
    const stations = await runStationsCommand(server, 'provision', '--count', '2');

    expect(stations).toHaveLength(2);
    expect((await linkStation(await server.signIn(), stations[1])).status).toBe(201);
  });

  it('stores neither the secret nor the pairing code', async ({ server }) => {
    const [{ secret, pairingCode }] = await runStationsCommand(server, 'provision', '--count=1');

    const [row] = await server.queryRows('select * from stations');
    expect(Object.values(row)).not.toContain(secret);
    expect(Object.values(row)).not.toContain(pairingCode);
  });

  it('writes a label with the pairing code and no secret', async ({ server, onTestFinished }) => {
    const directory = await mkdtemp(join(tmpdir(), 'dinfa-labels-'));
    onTestFinished(() => rm(directory, { recursive: true }));

    const [station] = await runStationsCommand(
      server,
      'provision',
      '--count=1',
      `--label-directory=${directory}`,
    );

    const label = await readFile(join(directory, `${station.serial}.svg`), 'utf8');
    expect(label).toContain(`>${station.pairingCode}<`);
    expect(label).not.toContain(station.secret);
  });

  it('creates no station when the label directory is a file', async ({ server }) => {
    const args = ['provision', '--count=1', `--label-directory=${import.meta.filename}`];

    await expect(runStationsCommand(server, ...args)).rejects.toThrow('EEXIST');
    expect(await server.queryRows('select from stations')).toEqual([]);
  });
});

describe('stations rotate-credentials', () => {
  it('revokes the old secret', async ({ server, station }) => {
    await runStationsCommand(server, 'rotate-credentials', station.serial.toLowerCase());

    expect((await station.sendBatch()).status).toBe(401);
  });

  it('lets only the new pairing code link after an unlink', async ({ server, station }) => {
    const buyer = await server.signIn();

    await runStationsCommand(server, 'unlink', station.serial);
    const credentials = await runStationsCommand(server, 'rotate-credentials', station.serial);

    expect((await linkStation(buyer, station)).status).toBe(422);
    expect((await linkStation(buyer, credentials)).status).toBe(201);
  });
});

it.for(['rotate-credentials', 'unlink'])('%s names an unknown serial', async (name, { server }) => {
  await expect(runStationsCommand(server, name, 'AAAAAAAAAAAA')).rejects.toThrow(
    'Station AAAAAAAAAAAA was not found',
  );
});
