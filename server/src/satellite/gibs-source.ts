import { SECOND_MS } from '@dinfa/core';
import pLimit from 'p-limit';
import { parseDomainTimes } from './gibs-domains';
import type { SatelliteLayer } from './layers';
import type { SatelliteSource, TimeRange } from './satellite-source';
import type { TileAddress } from './tile-address';

const LAYER_IDS: Record<SatelliteLayer, string> = {
  himawari: 'Himawari_AHI_Band13_Clean_Infrared',
  'goes-west': 'GOES-West_ABI_Band13_Clean_Infrared',
  'goes-east': 'GOES-East_ABI_Band13_Clean_Infrared',
};
const TILE_MATRIX_SET = 'GoogleMapsCompatible_Level6';
const MAX_CONCURRENT_TILE_COUNT = 8;
const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

interface GibsOptions {
  origin: string;
  /** Includes the time that a tile request waits in the queue. */
  timeoutMs?: number;
}

/** GIBS requires seconds and rejects milliseconds. */
function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString().replace(/\.\d+Z$/, 'Z');
}

/** NASA's Global Imagery Browse Services. */
export class GibsSource implements SatelliteSource {
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_TILE_COUNT);

  constructor(private readonly options: GibsOptions) {}

  async listFrameTimes(layer: SatelliteLayer, range: TimeRange): Promise<number[]> {
    const times = `${formatTime(range.startMs)}--${formatTime(range.endMs)}`;
    const path = `1.0.0/${LAYER_IDS[layer]}/default/${TILE_MATRIX_SET}/all/${times}.xml`;
    const body = await this.fetchBody(path, this.createTimeoutSignal());
    if (!body) throw new Error(`GIBS returned status 404 for ${path}`);
    return parseDomainTimes(body.toString(), range);
  }

  fetchTile({ layer, timeMs, z, x, y }: TileAddress): Promise<Buffer | null> {
    // WMTS puts the row before the column.
    const path = `${LAYER_IDS[layer]}/default/${formatTime(timeMs)}/${TILE_MATRIX_SET}/${z}/${y}/${x}.png`;
    const signal = this.createTimeoutSignal();
    return this.limitConcurrency(() => this.fetchBody(path, signal));
  }

  private createTimeoutSignal(): AbortSignal {
    return AbortSignal.timeout(this.options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  }

  /** Returns null for status 404. */
  private async fetchBody(path: string, signal: AbortSignal): Promise<Buffer | null> {
    const response = await fetch(`${this.options.origin}/wmts/epsg3857/best/${path}`, { signal });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.status === 404) return null;
    if (!response.ok) throw new Error(`GIBS returned status ${response.status} for ${path}`);
    return body;
  }
}
