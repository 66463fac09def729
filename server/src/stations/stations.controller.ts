import {
  idParamsSchema,
  readingRangeQuerySchema,
  stationDetailSchema,
  stationHistorySchema,
  stationLinkSchema,
  stationPageSchema,
  stationSchema,
  stationUpdateSchema,
  type IdParams,
  type Page,
  type ReadingRangeQuery,
  type Station,
  type StationDetail,
  type StationHistory,
  type StationLink,
  type StationUpdate,
} from '@dinfa/core';
import { Body, Controller, Delete, Get, HttpCode, Param, Patch, Post, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../accounts/auth.decorators';
import { pageQuerySchema, type PageQuery } from '../http/paging';
import { StationsService } from './stations.service';

@Controller('stations')
export class StationsController {
  constructor(private readonly stations: StationsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: stationPageSchema })
  listStations(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<Station>> {
    return this.stations.listStations(userId, cursor);
  }

  @Post('link')
  @ApiCreatedResponse({ standardSchema: stationSchema })
  linkStation(
    @UserId() userId: string,
    @Body({ schema: stationLinkSchema }) link: StationLink,
  ): Promise<Station> {
    return this.stations.linkStation(userId, link);
  }

  @Get(':id')
  @ApiOkResponse({ standardSchema: stationDetailSchema })
  getStation(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<StationDetail> {
    return this.stations.getStation(userId, id);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: stationSchema })
  renameStation(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: stationUpdateSchema }) { name }: StationUpdate,
  ): Promise<Station> {
    return this.stations.renameStation(userId, id, name);
  }

  @Delete(':id')
  @HttpCode(204)
  unlinkStation(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.stations.unlinkStation(userId, id);
  }

  @Get(':id/readings')
  @ApiOkResponse({ standardSchema: stationHistorySchema })
  getHistory(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: readingRangeQuerySchema }) { range }: ReadingRangeQuery,
  ): Promise<StationHistory> {
    return this.stations.getHistory(userId, id, range);
  }
}
