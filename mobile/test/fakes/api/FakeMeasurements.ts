import { randomUUID } from 'node:crypto';
import { calculateMeasurement, measurementInputSchema, type Measurement } from '@dinfa/core';
import type { MeasurementsApi } from '../../../api/measurements';

export class FakeMeasurements {
  readonly rows = new Map<string, Measurement>();

  addMeasurement(ownerId: string, { id = randomUUID(), ...fields }) {
    const input = measurementInputSchema.parse(fields);
    const createdAt = new Date().toISOString();
    this.rows.set(id, { ...input, ...calculateMeasurement(input), id, ownerId, createdAt });
    return this.rows.get(id);
  }

  listMeasurements(ownerId: string) {
    return [...this.rows.values()].filter((row) => row.ownerId === ownerId).reverse();
  }

  createApi(userId: string): MeasurementsApi {
    return {
      listMeasurements: async () => this.listMeasurements(userId),
      createMeasurement: async (measurement) =>
        this.rows.get(measurement.id) ?? this.addMeasurement(userId, measurement),
      deleteMeasurement: async (id) => void this.rows.delete(id),
    };
  }
}
