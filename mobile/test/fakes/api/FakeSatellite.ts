import { HOUR_MS, MINUTE_MS, type SatelliteFrame } from '@dinfa/core';
import type { SatelliteApi } from '../../../api/satellite';

const FRAME_INTERVAL_MS = 10 * MINUTE_MS;

export class FakeSatellite {
  isCovered = true;

  /** Three hours of frames that end about an hour ago. */
  listFrames(): SatelliteFrame[] {
    const firstTimeMs = Date.now() - (Date.now() % FRAME_INTERVAL_MS) - 4 * HOUR_MS;
    return Array.from({ length: 19 }, (_, index) => {
      const time = new Date(firstTimeMs + index * FRAME_INTERVAL_MS).toISOString();
      return { time, tileUrlTemplate: `https://api.dinfa.example/${time}/{z}/{x}/{y}.png` };
    });
  }

  createApi(): SatelliteApi {
    return {
      checkTile: async () => {},
      listSatelliteFrames: async () => ({ frames: this.isCovered ? this.listFrames() : [] }),
    };
  }
}
