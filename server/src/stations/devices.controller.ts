import {
  deviceCommandInputSchema,
  deviceCommandSchema,
  deviceInputSchema,
  deviceParamsSchema,
  externalDeviceSchema,
  idParamsSchema,
  readingRangeQuerySchema,
  valueHistorySchema,
  type DeviceCommand,
  type DeviceCommandInput,
  type DeviceInput,
  type DeviceParams,
  type ExternalDevice,
  type IdParams,
  type ReadingRangeQuery,
  type ValueHistory,
} from '@dinfa/core';
import { Body, Controller, Delete, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../accounts/auth.decorators';
import { DevicesService } from './devices.service';

@Controller('stations/:id/devices')
export class DevicesController {
  constructor(private readonly devices: DevicesService) {}

  @Post()
  @ApiCreatedResponse({ standardSchema: externalDeviceSchema })
  addDevice(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: deviceInputSchema }) input: DeviceInput,
  ): Promise<ExternalDevice> {
    return this.devices.addDevice(userId, id, input);
  }

  @Delete(':deviceId')
  @HttpCode(204)
  removeDevice(
    @UserId() userId: string,
    @Param({ schema: deviceParamsSchema }) params: DeviceParams,
  ): Promise<void> {
    return this.devices.removeDevice(userId, params);
  }

  @Get(':deviceId/readings')
  @ApiOkResponse({ standardSchema: valueHistorySchema })
  getHistory(
    @UserId() userId: string,
    @Param({ schema: deviceParamsSchema }) params: DeviceParams,
    @Query({ schema: readingRangeQuerySchema }) { range }: ReadingRangeQuery,
  ): Promise<ValueHistory> {
    return this.devices.getHistory(userId, params, range);
  }

  @Post(':deviceId/commands')
  @ApiCreatedResponse({ standardSchema: deviceCommandSchema })
  sendCommand(
    @UserId() userId: string,
    @Param({ schema: deviceParamsSchema }) params: DeviceParams,
    @Body({ schema: deviceCommandInputSchema }) input: DeviceCommandInput,
  ): Promise<DeviceCommand> {
    return this.devices.sendCommand(userId, params, input);
  }
}
