import {
  deviceCommandSchema,
  externalDeviceSchema,
  stationDetailSchema,
  stationHistorySchema,
  stationPageSchema,
  stationSchema,
  valueHistorySchema,
  type DeviceCommand,
  type DeviceCommandInput,
  type DeviceInput,
  type ExternalDevice,
  type ReadingRange,
  type Station,
  type StationDetail,
  type StationHistory,
  type StationLink,
  type StationUpdate,
  type ValueHistory,
} from '@dinfa/core';
import type { HttpClient } from './httpClient';

export interface StationsApi {
  listStations: () => Promise<Station[]>;
  getStation: (id: string) => Promise<StationDetail>;
  getStationHistory: (id: string, range: ReadingRange) => Promise<StationHistory>;
  linkStation: (link: StationLink) => Promise<Station>;
  updateStation: (id: string, update: StationUpdate) => Promise<Station>;
  unlinkStation: (id: string) => Promise<void>;
  addDevice: (stationId: string, input: DeviceInput) => Promise<ExternalDevice>;
  removeDevice: (device: ExternalDevice) => Promise<void>;
  getDeviceHistory: (device: ExternalDevice, range: ReadingRange) => Promise<ValueHistory>;
  sendCommand: (device: ExternalDevice, input: DeviceCommandInput) => Promise<DeviceCommand>;
}

/** `id` can come from a deep link, so it is encoded. */
function getStationPath(id: string): string {
  return `/stations/${encodeURIComponent(id)}`;
}

function getDevicePath({ stationId, id }: ExternalDevice): string {
  return `${getStationPath(stationId)}/devices/${id}`;
}

export function createStationsApi(http: HttpClient): StationsApi {
  return {
    listStations: () => http.fetchAllPages(stationPageSchema, '/stations'),
    getStation: (id) => http.fetchJson(stationDetailSchema, { path: getStationPath(id) }),
    getStationHistory: (id, range) =>
      http.fetchJson(stationHistorySchema, {
        path: `${getStationPath(id)}/readings`,
        query: { range },
      }),
    linkStation: (body) =>
      http.fetchJson(stationSchema, { method: 'POST', path: '/stations/link', body }),
    updateStation: (id, body) =>
      http.fetchJson(stationSchema, { method: 'PATCH', path: getStationPath(id), body }),
    unlinkStation: (id) => http.sendRequest({ method: 'DELETE', path: getStationPath(id) }),
    addDevice: (stationId, body) =>
      http.fetchJson(externalDeviceSchema, {
        method: 'POST',
        path: `${getStationPath(stationId)}/devices`,
        body,
      }),
    removeDevice: (device) => http.sendRequest({ method: 'DELETE', path: getDevicePath(device) }),
    getDeviceHistory: (device, range) =>
      http.fetchJson(valueHistorySchema, {
        path: `${getDevicePath(device)}/readings`,
        query: { range },
      }),
    sendCommand: (device, body) =>
      http.fetchJson(deviceCommandSchema, {
        method: 'POST',
        path: `${getDevicePath(device)}/commands`,
        body,
      }),
  };
}
