import {
  alertEventPageSchema,
  alertEventSchema,
  alertEventUpdateSchema,
  idParamsSchema,
  type AlertEvent,
  type AlertEventUpdate,
  type IdParams,
  type Page,
} from '@dinfa/core';
import { Body, Controller, Get, Param, Patch, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../../accounts/auth.decorators';
import { pageQuerySchema, type PageQuery } from '../../http/paging';
import { AlertEventsService } from './alert-events.service';

@Controller('alert-events')
export class AlertEventsController {
  constructor(private readonly events: AlertEventsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: alertEventPageSchema })
  listEvents(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<AlertEvent>> {
    return this.events.listEvents(userId, cursor);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: alertEventSchema })
  updateEvent(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: alertEventUpdateSchema }) { read }: AlertEventUpdate,
  ): Promise<AlertEvent> {
    return this.events.updateEvent(userId, id, read);
  }
}
