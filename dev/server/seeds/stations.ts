import { getItem, type DeviceInput } from '@dinfa/core';
import { hashCredentials } from '../../../server/src/stations/credentials';
import { DevicesService } from '../../../server/src/stations/devices.service';
import { IngestService } from '../../../server/src/stations/ingest.service';
import { StationsRepository } from '../../../server/src/stations/stations.repository';
import { StationsService } from '../../../server/src/stations/stations.service';
import { createBatches, DEMO_HISTORY_MS, FARM_STATION, PRACTICE_STATION } from '../demo-stations';
import type { SeedContext } from '.';

const DEMO_DEVICES: DeviceInput[] = [
  { name: 'ความชื้นในดิน', type: 'soilSensor', direction: 'send' },
  { name: 'ปั๊มริมบ่อ', type: 'pump', direction: 'receive' },
];

export async function seedStations({ app, userIds }: SeedContext): Promise<void> {
  const now = new Date();
  const credentials = await Promise.all([FARM_STATION, PRACTICE_STATION].map(hashCredentials));
  await app.get(StationsRepository).insertStations(credentials, now);

  const ownerId = getItem(userIds, 0);
  const link = { ...FARM_STATION, name: 'สถานีนาหลังบ้าน' };
  const { id } = await app.get(StationsService).linkStation(ownerId, link);
  for (const device of DEMO_DEVICES) await app.get(DevicesService).addDevice(ownerId, id, device);

  for (const batch of createBatches(FARM_STATION, now.getTime() - DEMO_HISTORY_MS, now.getTime())) {
    await app.get(IngestService).ingestBatch(FARM_STATION.secret, batch);
  }
}
