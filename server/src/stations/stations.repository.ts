import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { Database, type Transaction } from '../database/database';
import { filterByCursor, sortNewestFirst } from '../database/keyset';
import type { Cursor } from '../http/paging';
import type { HashedCredentials } from './credentials';
import { externalDevices } from './devices.tables';
import { stationRollups } from './readings.tables';
import { stations, type StationRow } from './stations.tables';

export function matchOwnStation(ownerId: string, id: string): SQL | undefined {
  return and(eq(stations.ownerId, ownerId), eq(stations.id, id));
}

/** Hides the readings and removes all else that the owner left. Returns the number of stations. */
async function unlinkStations(
  transaction: Transaction,
  filter: SQL | undefined,
  now: Date,
): Promise<number> {
  const rows = await transaction
    .update(stations)
    .set({
      ownerId: null,
      name: '',
      // The newest reading is later than `now` when the station's clock is ahead.
      visibleFrom: sql`greatest(${now.toISOString()}, ${stations.visibleFrom},
        ${stations.lastSeenAt} + interval '1 millisecond')`,
      lastSeenAt: null,
      lat: null,
      lon: null,
      batteryPct: null,
      solarW: null,
    })
    .where(filter)
    .returning({ id: stations.id });
  const ids = rows.map(({ id }) => id);
  await transaction.delete(externalDevices).where(inArray(externalDevices.stationId, ids));
  await transaction.delete(stationRollups).where(inArray(stationRollups.stationId, ids));
  return ids.length;
}

@Injectable()
export class StationsRepository {
  constructor(private readonly database: Database) {}

  listStations(ownerId: string, cursor: Cursor | undefined, limit: number): Promise<StationRow[]> {
    return this.database
      .select()
      .from(stations)
      .where(and(eq(stations.ownerId, ownerId), filterByCursor(stations, cursor)))
      .orderBy(...sortNewestFirst(stations))
      .limit(limit);
  }

  async findStation(ownerId: string, id: string): Promise<StationRow | undefined> {
    const [row] = await this.database.select().from(stations).where(matchOwnStation(ownerId, id));
    return row;
  }

  async findPairedStationId(serial: string, pairingCodeHash: string): Promise<string | undefined> {
    const [row] = await this.database
      .select({ id: stations.id })
      .from(stations)
      .where(and(eq(stations.serial, serial), eq(stations.pairingCodeHash, pairingCodeHash)));
    return row?.id;
  }

  async insertStations(credentials: HashedCredentials[], createdAt: Date): Promise<void> {
    await this.database.insert(stations).values(credentials.map((row) => ({ ...row, createdAt })));
  }

  /** Returns whether a station has the serial. */
  async updateCredentials({ serial, ...hashes }: HashedCredentials): Promise<boolean> {
    const result = await this.database
      .update(stations)
      .set(hashes)
      .where(eq(stations.serial, serial));
    return result.rowCount === 1;
  }

  /** Returns undefined when the station already has an owner. */
  async linkStation(ownerId: string, id: string, name: string): Promise<StationRow | undefined> {
    const [row] = await this.database
      .update(stations)
      .set({ ownerId, name })
      .where(and(eq(stations.id, id), isNull(stations.ownerId)))
      .returning();
    return row;
  }

  async renameStation(ownerId: string, id: string, name: string): Promise<StationRow | undefined> {
    const [row] = await this.database
      .update(stations)
      .set({ name })
      .where(matchOwnStation(ownerId, id))
      .returning();
    return row;
  }

  unlinkOwnStation(ownerId: string, id: string, now: Date): Promise<number> {
    return this.database.transaction((transaction) =>
      unlinkStations(transaction, matchOwnStation(ownerId, id), now),
    );
  }

  unlinkStationBySerial(serial: string, now: Date): Promise<number> {
    return this.database.transaction((transaction) =>
      unlinkStations(transaction, eq(stations.serial, serial), now),
    );
  }

  async unlinkAllStations(transaction: Transaction, ownerId: string, now: Date): Promise<void> {
    await unlinkStations(transaction, eq(stations.ownerId, ownerId), now);
  }
}
