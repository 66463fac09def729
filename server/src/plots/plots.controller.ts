import {
  forecastSchema,
  idParamsSchema,
  newPlotSchema,
  plotInputSchema,
  plotPageSchema,
  plotSchema,
  type Forecast,
  type IdParams,
  type NewPlot,
  type Page,
  type Plot,
  type PlotInput,
} from '@dinfa/core';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Ip,
  Param,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../accounts/auth.decorators';
import { pageQuerySchema, type PageQuery } from '../http/paging';
import { PlotsService } from './plots.service';

@Controller('plots')
export class PlotsController {
  constructor(private readonly plots: PlotsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: plotPageSchema })
  listPlots(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<Plot>> {
    return this.plots.listPlots(userId, cursor);
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: plotSchema })
  createPlot(
    @UserId() userId: string,
    @Body({ schema: newPlotSchema }) plot: NewPlot,
  ): Promise<Plot> {
    return this.plots.createPlot(userId, plot);
  }

  @Put(':id')
  @ApiOkResponse({ standardSchema: plotSchema })
  updatePlot(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: plotInputSchema }) input: PlotInput,
  ): Promise<Plot> {
    return this.plots.updatePlot(userId, id, input);
  }

  @Delete(':id')
  @HttpCode(204)
  deletePlot(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.plots.deletePlot(userId, id);
  }

  @Get(':id/forecast')
  @ApiOkResponse({ standardSchema: forecastSchema })
  getPlotForecast(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Ip() clientIp: string,
  ): Promise<Forecast> {
    return this.plots.getPlotForecast(userId, id, clientIp);
  }
}
