import { randomUUID } from 'node:crypto';
import {
  addMilliseconds,
  MAX_DEVICE_COUNT,
  ON_COMMAND_LIFETIME_MS,
  READING_RANGES,
  type DeviceCommand,
  type DeviceCommandInput,
  type DeviceInput,
  type DeviceParams,
  type ExternalDevice,
  type ReadingRange,
  type ValueHistory,
} from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { ApiError, createNotFoundError } from '../http/api-error';
import { PurchasesService } from '../purchases/purchases.service';
import { CommandsRepository } from './commands.repository';
import { DevicesRepository, type DeviceStateRow } from './devices.repository';
import type { CommandRow, DeviceRow } from './devices.tables';
import { createHistoryWindow, toHistory } from './history-window';

function getCommandState(row: CommandRow, now: Date): DeviceCommand['state'] {
  if (row.acknowledgedAt) return 'done';
  if (!row.expiresAt || now <= row.expiresAt) return 'pending';
  return row.deliveredAt ? 'unconfirmed' : 'expired';
}

function toCommand(row: CommandRow, now: Date): DeviceCommand {
  return {
    id: row.id,
    action: row.action,
    durationS: row.durationS,
    state: getCommandState(row, now),
    createdAt: row.createdAt.toISOString(),
  };
}

function toDevice({ device, reading, command }: DeviceStateRow, now: Date): ExternalDevice {
  return {
    id: device.id,
    stationId: device.stationId,
    slot: device.slot,
    name: device.name,
    type: device.type,
    direction: device.direction,
    latestReading: reading && {
      time: reading.time.toISOString(),
      value: reading.value,
      unit: reading.unit,
    },
    latestCommand: command && toCommand(command, now),
    runningUntil: device.runningUntil?.toISOString() ?? null,
  };
}

@Injectable()
export class DevicesService {
  constructor(
    private readonly repository: DevicesRepository,
    private readonly commands: CommandsRepository,
    private readonly purchases: PurchasesService,
    private readonly clock: Clock,
  ) {}

  /** The caller has checked who owns the station. */
  async listDevices(stationId: string): Promise<ExternalDevice[]> {
    const rows = await this.repository.listDevices(stationId);
    return rows.map((row) => toDevice(row, this.clock.getNow()));
  }

  async addDevice(ownerId: string, stationId: string, input: DeviceInput): Promise<ExternalDevice> {
    const result = await this.repository.insertDevice(ownerId, stationId, input);
    if (result === 'unknownStation') throw createNotFoundError('Station', stationId);
    if (result === 'limitReached') {
      throw new ApiError('device_limit_reached', `Maximum ${MAX_DEVICE_COUNT} devices`);
    }
    return toDevice({ device: result, reading: null, command: null }, this.clock.getNow());
  }

  async removeDevice(ownerId: string, params: DeviceParams): Promise<void> {
    const isFound = await this.repository.deleteDevice(ownerId, params, this.clock.getNow());
    if (!isFound) throw createNotFoundError('Device', params.deviceId);
  }

  async getHistory(
    ownerId: string,
    params: DeviceParams,
    range: ReadingRange,
  ): Promise<ValueHistory> {
    const device = await this.getDeviceRow(ownerId, params);
    const { productId } = READING_RANGES[range];
    if (productId) await this.purchases.assertProductOwned(ownerId, productId);
    const window = createHistoryWindow(range, this.clock.getNow());
    return toHistory(window, await this.repository.listBuckets(device.id, window));
  }

  async sendCommand(
    ownerId: string,
    params: DeviceParams,
    input: DeviceCommandInput,
  ): Promise<DeviceCommand> {
    const device = await this.getDeviceRow(ownerId, params);
    if (device.direction === 'send') {
      const message = `Device ${device.id} has direction "send" and takes no commands`;
      throw new ApiError('device_not_receiving', message);
    }
    const now = this.clock.getNow();
    const command: CommandRow = {
      deviceId: device.id,
      id: randomUUID(),
      action: input.action,
      durationS: input.action === 'on' ? input.durationS : null,
      createdAt: now,
      expiresAt: input.action === 'on' ? addMilliseconds(now, ON_COMMAND_LIFETIME_MS) : null,
      deliveredAt: null,
      acknowledgedAt: null,
    };
    const isFound = await this.commands.replaceCommand(command);
    if (!isFound) throw createNotFoundError('Device', device.id);
    return toCommand(command, now);
  }

  private async getDeviceRow(ownerId: string, params: DeviceParams): Promise<DeviceRow> {
    const row = await this.repository.findDevice(ownerId, params);
    if (!row) throw createNotFoundError('Device', params.deviceId);
    return row;
  }
}
