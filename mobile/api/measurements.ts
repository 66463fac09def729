import {
  measurementPageSchema,
  measurementSchema,
  type Measurement,
  type NewMeasurement,
} from '@dinfa/core';
import type { HttpClient } from './httpClient';

export interface MeasurementsApi {
  listMeasurements: () => Promise<Measurement[]>;
  createMeasurement: (measurement: NewMeasurement) => Promise<Measurement>;
  deleteMeasurement: (id: string) => Promise<void>;
}

export function createMeasurementsApi(http: HttpClient): MeasurementsApi {
  return {
    listMeasurements: () => http.fetchAllPages(measurementPageSchema, '/measurements'),
    createMeasurement: (body) =>
      http.fetchJson(measurementSchema, { method: 'POST', path: '/measurements', body }),
    deleteMeasurement: (id) => http.sendRequest({ method: 'DELETE', path: `/measurements/${id}` }),
  };
}
