import { satelliteFramesSchema, type LatLon, type SatelliteFrames } from '@dinfa/core';
import type { HttpClient } from './httpClient';

export interface SatelliteApi {
  /** Without `point`, the server uses Thailand. */
  listSatelliteFrames: (point?: LatLon) => Promise<SatelliteFrames>;
}

export function createSatelliteApi(http: HttpClient): SatelliteApi {
  return {
    listSatelliteFrames: (query) =>
      http.fetchJson(satelliteFramesSchema, { path: '/satellite/frames', query }),
  };
}
