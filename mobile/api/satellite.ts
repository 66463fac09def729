import { satelliteFramesSchema, type LatLon, type SatelliteFrames } from '@dinfa/core';
import type { HttpClient } from './httpClient';

export interface SatelliteApi {
  /** Without `point`, the server uses Thailand. */
  listSatelliteFrames: (point?: LatLon) => Promise<SatelliteFrames>;
  /** Resolves when the server can serve the tile. It does not download the image. */
  checkTile: (tileUrl: string) => Promise<void>;
}

export function createSatelliteApi(http: HttpClient): SatelliteApi {
  return {
    listSatelliteFrames: (query) =>
      http.fetchJson(satelliteFramesSchema, { path: '/satellite/frames', query }),
    checkTile: (tileUrl) => http.sendRequest({ method: 'HEAD', path: new URL(tileUrl).pathname }),
  };
}
