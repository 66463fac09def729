import type { HttpClient } from './httpClient';

export type SatelliteApi = object;

export const createSatelliteApi: (http: HttpClient) => SatelliteApi = () => ({});
