import {
  alertDeliverySchema,
  latLonSchema,
  pushTokenSchema,
  type AlertDelivery,
  type LatLon,
  type PushToken,
} from '@dinfa/core';
import { Body, Controller, Get, HttpCode, Put } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { SessionId, UserId } from '../../accounts/auth.decorators';
import { DeliveryService } from './delivery.service';

@Controller('me')
export class DeliveryController {
  constructor(private readonly delivery: DeliveryService) {}

  @Get('alert-delivery')
  @ApiOkResponse({ standardSchema: alertDeliverySchema })
  getDelivery(@UserId() userId: string): Promise<AlertDelivery> {
    return this.delivery.getDelivery(userId);
  }

  @Put('location')
  @HttpCode(204)
  saveLocation(
    @UserId() userId: string,
    @Body({ schema: latLonSchema }) point: LatLon,
  ): Promise<void> {
    return this.delivery.saveLocation(userId, point);
  }

  @Put('push-token')
  @HttpCode(204)
  savePushToken(
    @SessionId() sessionId: string,
    @Body({ schema: pushTokenSchema }) pushToken: PushToken,
  ): Promise<void> {
    return this.delivery.savePushToken(sessionId, pushToken);
  }
}
