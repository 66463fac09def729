import { randomUUID } from 'node:crypto';
import {
  findFreeSlot,
  READING_RANGES,
  type ExternalDevice,
  type ReadingBucket,
  type ReadingRange,
  type StationDetail,
  type ValueBucket,
} from '@dinfa/core';
import { FULL_READING_VALUES } from '../../../../core/test/stations/builders';
import { ApiError } from '../../../api/errors';
import type { StationsApi } from '../../../api/stations';
import type { FakePurchases } from './FakePurchases';

function createHistory<Bucket extends { time: string }>(buckets: Bucket[], range: ReadingRange) {
  const from = new Date(Date.now() - READING_RANGES[range].durationMs).toISOString();
  return { from, to: new Date().toISOString(), items: buckets.filter(({ time }) => time >= from) };
}

export class FakeStations {
  readonly rows = new Map<string, StationDetail>();
  buckets: ReadingBucket[] = [];
  deviceBuckets: ValueBucket[] = [];

  constructor(private readonly purchases: FakePurchases) {}

  addStation(ownerId: string, overrides: Partial<StationDetail> = {}) {
    const time = new Date().toISOString();
    const station: StationDetail = {
      id: randomUUID(),
      serial: 'AB23CD45EF67',
      ownerId,
      name: 'Farm station',
      lat: 16.5,
      lon: 102.7,
      lastSeenAt: time,
      batteryPct: 87,
      solarW: 3.2,
      status: 'online',
      latestReading: { time, ...FULL_READING_VALUES },
      last24Hours: { rainMm: 12.4, pm2_5: 40 },
      devices: [],
      ...overrides,
    };
    this.rows.set(station.id, station);
    return station;
  }

  addDevice(stationId: string, overrides: Partial<ExternalDevice> = {}) {
    const { devices } = this.getStation(stationId);
    const device: ExternalDevice = {
      id: randomUUID(),
      stationId,
      slot: findFreeSlot(devices),
      name: 'Pond pump',
      type: 'pump',
      direction: 'receive',
      latestReading: null,
      latestCommand: null,
      runningUntil: null,
      ...overrides,
    };
    devices.push(device);
    return device;
  }

  createApi(userId: string): StationsApi {
    return {
      listStations: async () => [...this.rows.values()].filter((row) => row.ownerId === userId),
      getStation: async (id) => this.getStation(id),
      getStationHistory: async (_, range) => {
        const { productId } = READING_RANGES[range];
        if (productId && !this.purchases.isProductOwned(userId, productId)) {
          throw new ApiError(403, 'purchase_required', `${productId} is required`);
        }
        return createHistory(this.buckets, range);
      },
      linkStation: async ({ serial, name }) => this.addStation(userId, { serial, name }),
      updateStation: async (id, update) => Object.assign(this.getStation(id), update),
      unlinkStation: async (id) => void this.rows.delete(id),
      addDevice: async (stationId, input) => this.addDevice(stationId, input),
      removeDevice: async ({ stationId, id }) => {
        const station = this.getStation(stationId);
        station.devices = station.devices.filter((device) => device.id !== id);
      },
      getDeviceHistory: async (_, range) => createHistory(this.deviceBuckets, range),
      sendCommand: async ({ stationId, id }, input) => {
        const device = this.getStation(stationId).devices.find((row) => row.id === id);
        const createdAt = new Date().toISOString();
        device.latestCommand = {
          id: randomUUID(),
          durationS: null,
          state: 'pending',
          createdAt,
          ...input,
        };
        return device.latestCommand;
      },
    };
  }

  private getStation(id: string) {
    const station = this.rows.get(id);
    if (!station) throw new ApiError(404, 'not_found', `Station ${id} was not found`);
    return station;
  }
}
