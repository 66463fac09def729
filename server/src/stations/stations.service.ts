import {
  addMilliseconds,
  DAY_MS,
  getStationStatus,
  LINK_ACCOUNT_RATE_LIMIT,
  LINK_SERIAL_RATE_LIMIT,
  mapStationVariables,
  READING_RANGES,
  type Page,
  type ReadingRange,
  type Station,
  type StationDetail,
  type StationHistory,
  type StationLink,
  type StationPairing,
  type StationReading,
} from '@dinfa/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service';
import { Clock } from '../common/clock';
import { ApiError, createNotFoundError } from '../http/api-error';
import { createPage, type Cursor } from '../http/paging';
import { PurchasesService } from '../purchases/purchases.service';
import { RateLimitsService } from '../rate-limits/rate-limits.service';
import { hashPairingCode } from './credentials';
import { DevicesService } from './devices.service';
import { createHistoryWindow, toHistory } from './history-window';
import { ReadingsRepository } from './readings.repository';
import type { ReadingRow } from './readings.tables';
import { StationsRepository } from './stations.repository';
import type { StationRow } from './stations.tables';

const PAGE_SIZE = 100;

function toStation(row: StationRow, ownerId: string, now: Date): Station {
  return {
    id: row.id,
    serial: row.serial,
    ownerId,
    name: row.name,
    lat: row.lat,
    lon: row.lon,
    lastSeenAt: row.lastSeenAt?.toISOString() ?? null,
    batteryPct: row.batteryPct,
    solarW: row.solarW,
    status: getStationStatus(row.lastSeenAt, now),
  };
}

function toReading(row: ReadingRow): StationReading {
  return { time: row.time.toISOString(), ...mapStationVariables((variable) => row[variable]) };
}

@Injectable()
export class StationsService implements OnModuleInit {
  constructor(
    private readonly repository: StationsRepository,
    private readonly readings: ReadingsRepository,
    private readonly devices: DevicesService,
    private readonly accounts: AccountsService,
    private readonly rateLimits: RateLimitsService,
    private readonly purchases: PurchasesService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.accounts.registerDeletionStep((transaction, userId) =>
      this.repository.unlinkAllStations(transaction, userId, this.clock.getNow()),
    );
  }

  async listStations(ownerId: string, cursor: Cursor | undefined): Promise<Page<Station>> {
    const rows = await this.repository.listStations(ownerId, cursor, PAGE_SIZE + 1);
    const now = this.clock.getNow();
    return createPage(rows, PAGE_SIZE, (row) => toStation(row, ownerId, now));
  }

  async getStation(ownerId: string, id: string): Promise<StationDetail> {
    const row = await this.getStationRow(ownerId, id);
    const now = this.clock.getNow();
    const [readingRow, last24Hours, devices] = await Promise.all([
      this.readings.findLatestReading(row),
      this.readings.summarizeReadings(row, addMilliseconds(now, -DAY_MS)),
      this.devices.listDevices(row.id),
    ]);
    const latestReading = readingRow ? toReading(readingRow) : null;
    return { ...toStation(row, ownerId, now), latestReading, last24Hours, devices };
  }

  async getHistory(ownerId: string, id: string, range: ReadingRange): Promise<StationHistory> {
    const row = await this.getStationRow(ownerId, id);
    const { productId } = READING_RANGES[range];
    if (productId) await this.purchases.assertProductOwned(ownerId, productId);
    const window = createHistoryWindow(range, this.clock.getNow());
    return toHistory(window, await this.readings.listBuckets(row, window));
  }

  async linkStation(ownerId: string, link: StationLink): Promise<Station> {
    const id = await this.verifyPairing(ownerId, link);
    const row = await this.repository.linkStation(ownerId, id, link.name);
    if (!row) throw new ApiError('already_linked', 'Already linked');
    return toStation(row, ownerId, this.clock.getNow());
  }

  async renameStation(ownerId: string, id: string, name: string): Promise<Station> {
    const row = await this.repository.renameStation(ownerId, id, name);
    if (!row) throw createNotFoundError('Station', id);
    return toStation(row, ownerId, this.clock.getNow());
  }

  async unlinkStation(ownerId: string, id: string): Promise<void> {
    const stationCount = await this.repository.unlinkOwnStation(ownerId, id, this.clock.getNow());
    if (stationCount === 0) throw createNotFoundError('Station', id);
  }

  private async getStationRow(ownerId: string, id: string): Promise<StationRow> {
    const row = await this.repository.findStation(ownerId, id);
    if (!row) throw createNotFoundError('Station', id);
    return row;
  }

  /** Returns the station's id. The attempt is counted first, so concurrent guesses are limited. */
  private async verifyPairing(userId: string, pairing: StationPairing): Promise<string> {
    const { serial } = pairing;
    await this.rateLimits.consumeQuota(LINK_ACCOUNT_RATE_LIMIT, userId);
    await this.rateLimits.consumeQuota(LINK_SERIAL_RATE_LIMIT, serial);
    const id = await this.repository.findPairedStationId(serial, await hashPairingCode(pairing));
    if (!id) throw new ApiError('invalid_pairing_code', 'serial and pairingCode match no station');
    await this.rateLimits.refundQuota(LINK_ACCOUNT_RATE_LIMIT, userId);
    await this.rateLimits.refundQuota(LINK_SERIAL_RATE_LIMIT, serial);
    return id;
  }
}
