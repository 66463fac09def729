import {
  addMilliseconds,
  CURRENT_LOCATION_ID,
  DAY_MS,
  type AlertEvent,
  type Page,
} from '@dinfa/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { createNotFoundError } from '../../http/api-error';
import { createPage, type Cursor } from '../../http/paging';
import { JobsService } from '../../jobs/jobs.service';
import { AlertEventsRepository, type AlertEventRow } from './alert-events.repository';

const PAGE_SIZE = 100;
const RETENTION_MS = 90 * DAY_MS;
/** A push record prevents repeats only until its forecast day has ended. */
const PUSH_RETENTION_MS = 2 * DAY_MS;

function toAlertEvent(row: AlertEventRow): AlertEvent {
  return {
    id: row.id,
    ruleId: row.ruleId,
    ownerId: row.ownerId,
    plotId: row.plotId ?? CURRENT_LOCATION_ID,
    plotName: row.plotName,
    type: row.type,
    firedAt: row.createdAt.toISOString(),
    forecastTime: row.forecastTime.toISOString(),
    timeZone: row.timeZone,
    value: row.value,
    read: row.read,
  };
}

@Injectable()
export class AlertEventsService implements OnModuleInit {
  constructor(
    private readonly repository: AlertEventsRepository,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.scheduleJob('delete_old_alert_history', '40 19 * * *', async (scheduledAt) => {
      await this.repository.deleteHistoryBefore(addMilliseconds(scheduledAt, -RETENTION_MS));
      await this.repository.deletePushesBefore(addMilliseconds(scheduledAt, -PUSH_RETENTION_MS));
    });
  }

  async listEvents(ownerId: string, cursor: Cursor | undefined): Promise<Page<AlertEvent>> {
    const rows = await this.repository.listEvents(ownerId, cursor, PAGE_SIZE + 1);
    return createPage(rows, PAGE_SIZE, toAlertEvent);
  }

  async updateEvent(ownerId: string, id: string, read: boolean): Promise<AlertEvent> {
    const row = await this.repository.updateEvent(ownerId, id, read);
    if (!row) throw createNotFoundError('Alert event', id);
    return toAlertEvent(row);
  }
}
