import {
  addMilliseconds,
  derivePlotFields,
  getPlotCenter,
  MAX_PLOT_COUNT,
  type Forecast,
  type NewPlot,
  type Page,
  type Plot,
  type PlotInput,
} from '@dinfa/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { CorrectionService } from '../correction/correction.service';
import { TOMBSTONE_RETENTION_MS } from '../database/retention';
import { ForecastService } from '../forecast/forecast.service';
import { ApiError, createNotFoundError } from '../http/api-error';
import { createPage, type Cursor } from '../http/paging';
import { JobsService } from '../jobs/jobs.service';
import { PlotsRepository } from './plots.repository';
import type { PlotRow } from './plots.tables';
import { assertValidPolygon } from './polygon-check';

const PAGE_SIZE = 100;

function toPlot(row: PlotRow): Plot {
  return {
    id: row.id,
    ownerId: row.ownerId,
    name: row.name,
    kind: row.kind,
    points: row.points,
    centerLat: row.centerLat,
    centerLon: row.centerLon,
    radiusM: row.radiusM,
    areaM2: row.areaM2,
    cropNote: row.cropNote,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

@Injectable()
export class PlotsService implements OnModuleInit {
  constructor(
    private readonly repository: PlotsRepository,
    private readonly forecasts: ForecastService,
    private readonly corrections: CorrectionService,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.scheduleJob('delete_plot_tombstones', '10 20 * * *', (scheduledAt) =>
      this.repository.deleteTombstonesBefore(addMilliseconds(scheduledAt, -TOMBSTONE_RETENTION_MS)),
    );
  }

  async listPlots(ownerId: string, cursor: Cursor | undefined): Promise<Page<Plot>> {
    const rows = await this.repository.listPlots(ownerId, cursor, PAGE_SIZE + 1);
    return createPage(rows, PAGE_SIZE, toPlot);
  }

  async getPlot(ownerId: string, id: string): Promise<Plot> {
    const row = await this.repository.findPlot(ownerId, id);
    if (!row) throw createNotFoundError('Plot', id);
    return toPlot(row);
  }

  async getPlotForecast(ownerId: string, id: string, clientIp: string): Promise<Forecast> {
    const center = getPlotCenter(await this.getPlot(ownerId, id));
    const forecast = await this.forecasts.getForecast(center, clientIp);
    return this.corrections.correctForecast(forecast, ownerId, center);
  }

  async createPlot(ownerId: string, plot: NewPlot): Promise<Plot> {
    if (plot.kind === 'polygon') assertValidPolygon(plot.points);
    const now = this.clock.getNow();
    const result = await this.repository.insertPlot({
      ...derivePlotFields(plot),
      id: plot.id,
      ownerId,
      createdAt: now,
      updatedAt: now,
    });
    if (result === 'foreignId') throw createNotFoundError('Plot', plot.id);
    if (result === 'limitReached') {
      throw new ApiError('plot_limit_reached', `The limit is ${MAX_PLOT_COUNT} plots per user`);
    }
    return toPlot(result);
  }

  async updatePlot(ownerId: string, id: string, input: PlotInput): Promise<Plot> {
    if (input.kind === 'polygon') assertValidPolygon(input.points);
    const changes = { ...derivePlotFields(input), updatedAt: this.clock.getNow() };
    const row = await this.repository.updatePlot(ownerId, id, changes);
    if (!row) throw createNotFoundError('Plot', id);
    return toPlot(row);
  }

  async deletePlot(ownerId: string, id: string): Promise<void> {
    const isFound = await this.repository.deletePlot(ownerId, id, this.clock.getNow());
    if (!isFound) throw createNotFoundError('Plot', id);
  }
}
