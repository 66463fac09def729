import type { HttpClient } from './httpClient';

export type MeasurementsApi = object;

export const createMeasurementsApi: (http: HttpClient) => MeasurementsApi = () => ({});
