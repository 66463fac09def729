import {
  idParamsSchema,
  measurementPageSchema,
  measurementSchema,
  newMeasurementSchema,
  type IdParams,
  type Measurement,
  type NewMeasurement,
  type Page,
} from '@dinfa/core';
import { Body, Controller, Delete, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../accounts/auth.decorators';
import { pageQuerySchema, type PageQuery } from '../http/paging';
import { MeasurementsService } from './measurements.service';

@Controller('measurements')
export class MeasurementsController {
  constructor(private readonly measurements: MeasurementsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: measurementPageSchema })
  listMeasurements(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<Measurement>> {
    return this.measurements.listMeasurements(userId, cursor);
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: measurementSchema })
  createMeasurement(
    @UserId() userId: string,
    @Body({ schema: newMeasurementSchema }) measurement: NewMeasurement,
  ): Promise<Measurement> {
    return this.measurements.createMeasurement(userId, measurement);
  }

  @Delete(':id')
  @HttpCode(204)
  deleteMeasurement(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.measurements.deleteMeasurement(userId, id);
  }
}
