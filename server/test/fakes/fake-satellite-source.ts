import { drawTilePng, listRegularFrameTimes } from '../../../dev/server/demo-satellite-source';
import type { SatelliteSource, TimeRange } from '../../src/satellite/satellite-source';
import type { TileAddress } from '../../src/satellite/tile-address';

export class FakeSatelliteSource implements SatelliteSource {
  /** Replaces the default of one frame every 10 minutes. */
  frameTimesMs: number[] | undefined;
  createImage = (): Promise<Buffer | null> => drawTilePng(() => [0, 255, 0]);
  error: Error | undefined;
  listCallCount = 0;
  readonly requestedTiles: TileAddress[] = [];

  async listFrameTimes(_layer: string, range: TimeRange) {
    this.listCallCount += 1;
    if (this.error) throw this.error;
    return this.frameTimesMs ?? listRegularFrameTimes(range);
  }

  async fetchTile(tile: TileAddress) {
    this.requestedTiles.push(tile);
    if (this.error) throw this.error;
    return this.createImage();
  }
}
