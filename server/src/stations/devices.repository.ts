import {
  findFreeSlot,
  getItem,
  type DeviceInput,
  type DeviceParams,
  type ValueBucket,
} from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, gte, max, min, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../database/database';
import type { SlotReading } from './clean-batch';
import {
  deviceCommands as commands,
  deviceReadings as readings,
  externalDevices as devices,
  type CommandRow,
  type DeviceReadingRow,
  type DeviceRow,
} from './devices.tables';
import type { HistoryWindow } from './history-window';
import { floorTime } from './rollups';
import { matchOwnStation } from './stations.repository';
import { stations, type StationRow } from './stations.tables';

export interface DeviceStateRow {
  device: DeviceRow;
  reading: DeviceReadingRow | null;
  command: CommandRow | null;
}

type BucketRow = Omit<ValueBucket, 'time'> & { time: Date };

/** Serializes the slot changes of one station, and orders them against an unlink. */
async function lockOwnStation(
  transaction: Transaction,
  ownerId: string,
  stationId: string,
): Promise<StationRow | undefined> {
  const [row] = await transaction
    .select()
    .from(stations)
    .where(matchOwnStation(ownerId, stationId))
    .for('no key update');
  return row;
}

@Injectable()
export class DevicesRepository {
  constructor(private readonly database: Database) {}

  listDevices(stationId: string): Promise<DeviceStateRow[]> {
    const latestReading = this.database
      .select()
      .from(readings)
      .where(eq(readings.deviceId, devices.id))
      .orderBy(desc(readings.time))
      .limit(1)
      .as('latest_reading');
    const { deviceId, time, value, unit } = latestReading;
    return this.database
      .select({ device: devices, reading: { deviceId, time, value, unit }, command: commands })
      .from(devices)
      .leftJoinLateral(latestReading, sql`true`)
      .leftJoin(commands, eq(commands.deviceId, devices.id))
      .where(eq(devices.stationId, stationId))
      .orderBy(devices.slot);
  }

  async findDevice(ownerId: string, params: DeviceParams): Promise<DeviceRow | undefined> {
    const [row] = await this.database
      .select(getTableColumns(devices))
      .from(devices)
      .innerJoin(stations, eq(stations.id, devices.stationId))
      .where(and(matchOwnStation(ownerId, params.id), eq(devices.id, params.deviceId)));
    return row;
  }

  insertDevice(
    ownerId: string,
    stationId: string,
    input: DeviceInput,
  ): Promise<DeviceRow | 'unknownStation' | 'limitReached'> {
    return this.database.transaction(async (transaction) => {
      const station = await lockOwnStation(transaction, ownerId, stationId);
      if (!station) return 'unknownStation';

      const slot = findFreeSlot(
        await transaction.select().from(devices).where(eq(devices.stationId, stationId)),
      );
      if (slot === undefined) return 'limitReached';

      const readingsFrom = new Date(
        Math.max(station.visibleFrom.getTime(), station.lastDeviceRemovedAt?.getTime() ?? 0),
      );
      const device = { ...input, stationId, slot, readingsFrom };
      return getItem(await transaction.insert(devices).values(device).returning(), 0);
    });
  }

  /** Returns whether the owner had the device. */
  deleteDevice(ownerId: string, { id, deviceId }: DeviceParams, now: Date): Promise<boolean> {
    return this.database.transaction(async (transaction) => {
      if (!(await lockOwnStation(transaction, ownerId, id))) return false;
      const { rowCount } = await transaction
        .delete(devices)
        .where(and(eq(devices.stationId, id), eq(devices.id, deviceId)));
      if (rowCount === 0) return false;
      await transaction
        .update(stations)
        .set({ lastDeviceRemovedAt: now })
        .where(eq(stations.id, id));
      return true;
    });
  }

  /**
   * Ignores a slot without a sending device. The lock skips a device that is being removed, and
   * the fixed order prevents a deadlock between overlapping batches.
   */
  async insertReadings(stationId: string, slotReadings: SlotReading[]): Promise<void> {
    await this.database
      .insert(readings)
      .select(
        sql`select ${devices.id}, reading.time, reading.value, reading.unit
          from json_to_recordset(${JSON.stringify(slotReadings)})
            as reading(slot int, time timestamptz, value float8, unit text)
          join ${devices} on ${devices.stationId} = ${stationId} and ${devices.slot} = reading.slot
          where ${devices.direction} <> 'receive' and reading.time >= ${devices.readingsFrom}
          order by 1, 2 for key share of ${devices}`,
      )
      .onConflictDoNothing();
  }

  listBuckets(deviceId: string, { from, bucketMs }: HistoryWindow): Promise<BucketRow[]> {
    return this.database
      .select({
        time: floorTime(readings.time, bucketMs).mapWith(readings.time),
        value: sql<number>`round(avg(${readings.value})::numeric, 4)::float8`,
        min: min(readings.value),
        max: max(readings.value),
      })
      .from(readings)
      .where(and(eq(readings.deviceId, deviceId), gte(readings.time, from)))
      .groupBy(sql`1`)
      .orderBy(sql`1`);
  }
}
