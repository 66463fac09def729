import {
  addMilliseconds,
  calculateFillVolume,
  calculateMeasurement,
  calculatePond,
  measurementSchema,
  type Measurement,
  type MeasurementInput,
  type NewMeasurement,
  type Page,
} from '@dinfa/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { TOMBSTONE_RETENTION_MS } from '../database/retention';
import { ApiError, createNotFoundError } from '../http/api-error';
import { createPage, type Cursor } from '../http/paging';
import { JobsService } from '../jobs/jobs.service';
import { assertValidPolygon } from '../plots/polygon-check';
import { MeasurementsRepository } from './measurements.repository';
import type { MeasurementRow } from './measurements.tables';

const PAGE_SIZE = 50;

/** The schema pairs `tool` with the type of `inputs`, and drops the other columns. */
function toMeasurement(row: MeasurementRow): Measurement {
  return measurementSchema.parse({ ...row, createdAt: row.createdAt.toISOString() });
}

function assertMeasurable({ tool, inputs, points }: MeasurementInput): void {
  if (tool === 'survey' && points.length >= 3) assertValidPolygon(points);
  if (tool === 'pond' && calculatePond(inputs) === null) {
    throw new ApiError(
      'invalid_measurement',
      'lengthM and widthM must each be greater than 2 × slopeRatio × depthM',
    );
  }
  if (tool === 'fill' && calculateFillVolume(inputs) === null) {
    throw new ApiError('invalid_measurement', 'targetHeightM must be greater than currentHeightM');
  }
}

@Injectable()
export class MeasurementsService implements OnModuleInit {
  constructor(
    private readonly repository: MeasurementsRepository,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.scheduleJob('delete_measurement_tombstones', '20 20 * * *', (scheduledAt) =>
      this.repository.deleteTombstonesBefore(addMilliseconds(scheduledAt, -TOMBSTONE_RETENTION_MS)),
    );
  }

  async listMeasurements(ownerId: string, cursor: Cursor | undefined): Promise<Page<Measurement>> {
    const rows = await this.repository.listMeasurements(ownerId, cursor, PAGE_SIZE + 1);
    return createPage(rows, PAGE_SIZE, toMeasurement);
  }

  async createMeasurement(ownerId: string, measurement: NewMeasurement): Promise<Measurement> {
    assertMeasurable(measurement);
    const row = await this.repository.insertMeasurement({
      ...measurement,
      ...calculateMeasurement(measurement),
      name: measurement.name || null,
      ownerId,
      createdAt: this.clock.getNow(),
    });
    if (!row) throw createNotFoundError('Measurement', measurement.id);
    return toMeasurement(row);
  }

  async deleteMeasurement(ownerId: string, id: string): Promise<void> {
    const isFound = await this.repository.deleteMeasurement(ownerId, id, this.clock.getNow());
    if (!isFound) throw createNotFoundError('Measurement', id);
  }
}
