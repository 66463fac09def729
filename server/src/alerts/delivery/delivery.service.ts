import {
  ALERT_LOCATION_DECIMAL_COUNT,
  roundPoint,
  type AlertDelivery,
  type LatLon,
  type PushToken,
} from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { AlertPushesService } from '../push/alert-pushes.service';
import { DeliveryRepository } from './delivery.repository';

/** What the server knows about a user's phones: their push tokens and their last position. */
@Injectable()
export class DeliveryService {
  constructor(
    private readonly repository: DeliveryRepository,
    private readonly pushes: AlertPushesService,
    private readonly clock: Clock,
  ) {}

  async getDelivery(userId: string): Promise<AlertDelivery> {
    const row = await this.repository.findLocation(userId);
    return {
      isPushAvailable: this.pushes.isPushAvailable(),
      location: row ? { lat: row.lat, lon: row.lon, updatedAt: row.updatedAt.toISOString() } : null,
    };
  }

  saveLocation(userId: string, point: LatLon): Promise<void> {
    const roundedPoint = roundPoint(point, ALERT_LOCATION_DECIMAL_COUNT);
    return this.repository.upsertLocation({
      ...roundedPoint,
      userId,
      updatedAt: this.clock.getNow(),
    });
  }

  savePushToken(sessionId: string, pushToken: PushToken): Promise<void> {
    return this.repository.replaceToken(sessionId, pushToken);
  }
}
