import type { HttpClient } from './httpClient';

export type StationsApi = object;

export const createStationsApi: (http: HttpClient) => StationsApi = () => ({});
