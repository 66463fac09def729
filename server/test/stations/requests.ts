import { addMilliseconds, MINUTE_MS } from '@dinfa/core';
import { ProvisioningService } from '../../src/stations/provisioning.service';
import type { TestServer, TestUser } from '../support/test-server';

export const PUMP = { name: 'Pump', type: 'pump', direction: 'both' };

/** Provisions a station, and returns its credentials with a client for the ingest route. */
export async function provisionStation(server: TestServer) {
  const [credentials] = await server.app.get(ProvisioningService).provisionStations(1);
  const { serial, secret } = credentials;
  const client = server.guest.withHeaders({ authorization: `Bearer ${secret}` });
  const sendBatch = (body = {}) =>
    client.post('/station/ingest', { serial, readings: [], ...body });
  return {
    ...credentials,
    sendBatch,
    sendReadings: (...readings: object[]) => sendBatch({ readings }),
    /** Builds a reading that is `ageMinutes` old on the server's clock. */
    buildReading: (ageMinutes: number, values = {}) => ({
      time: addMilliseconds(server.clock.getNow(), -ageMinutes * MINUTE_MS).toISOString(),
      ...values,
    }),
  };
}

export function linkStation(user: TestUser, { serial, pairingCode }) {
  return user.post('/stations/link', { serial, pairingCode, name: 'Farm station' });
}

export async function createLinkedStation(owner: TestUser, server: TestServer) {
  const station = await provisionStation(server);
  const path = `/stations/${(await linkStation(owner, station)).body.id}`;
  return {
    ...station,
    owner,
    path,
    getDetail: async () => (await owner.get(path)).body,
    getBuckets: async (range: string) =>
      (await owner.get(`${path}/readings?range=${range}`)).body.items,
    /** Returns the path of the new device. */
    addDevice: async (overrides = {}) => {
      const { body } = await owner.post(`${path}/devices`, { ...PUMP, ...overrides });
      return `${path}/devices/${body.id}`;
    },
  };
}
