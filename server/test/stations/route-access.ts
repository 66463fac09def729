import type { RouteAccess, RouteAccessTable } from '../support/route-access';
import { createLinkedStation, provisionStation, PUMP } from './requests';

function defineStationRoute(pathSuffix = '', body?: unknown): RouteAccess {
  return {
    kind: 'ownRow',
    createRequest: async (owner, server) => {
      const station = await createLinkedStation(owner, server);
      return { path: station.path + pathSuffix, body };
    },
  };
}

function defineDeviceRoute(pathSuffix = '', body?: unknown): RouteAccess {
  return {
    kind: 'ownRow',
    createRequest: async (owner, server) => {
      const station = await createLinkedStation(owner, server);
      return { path: (await station.addDevice()) + pathSuffix, body };
    },
  };
}

export default {
  'POST /station/ingest': {
    kind: 'public',
    createRequest: async (owner, server) => {
      const { serial, secret, buildReading, addDevice } = await createLinkedStation(owner, server);
      await addDevice();
      const body = {
        serial,
        lat: 16,
        lon: 103,
        readings: [buildReading(1, { tempC: 30, windMs: 2, windDirDeg: 90 })],
        deviceReadings: [buildReading(1, { slot: 1, value: 1, unit: '%' })],
      };
      return { path: '/station/ingest', body, token: secret };
    },
  },
  'POST /stations/link': {
    kind: 'anyUser',
    createRequest: async (_, server) => {
      const { serial, pairingCode } = await provisionStation(server);
      return { path: '/stations/link', body: { serial, pairingCode, name: 'Farm station' } };
    },
  },
  'GET /stations': {
    kind: 'ownList',
    createRequest: async (owner, server) => {
      await createLinkedStation(owner, server);
      return { path: '/stations' };
    },
  },
  'GET /stations/{id}': defineStationRoute(),
  'PATCH /stations/{id}': defineStationRoute('', { name: 'Orchard' }),
  'DELETE /stations/{id}': defineStationRoute(),
  'GET /stations/{id}/readings': defineStationRoute('/readings'),
  'POST /stations/{id}/devices': defineStationRoute('/devices', PUMP),
  'DELETE /stations/{id}/devices/{deviceId}': defineDeviceRoute(),
  'GET /stations/{id}/devices/{deviceId}/readings': defineDeviceRoute('/readings'),
  'POST /stations/{id}/devices/{deviceId}/commands': defineDeviceRoute('/commands', {
    action: 'off',
  }),
} satisfies RouteAccessTable;
