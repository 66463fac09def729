import type { SatelliteLayer } from './layers';
import type { TileAddress } from './tile-address';

/** Both bounds are inclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Infrared imagery in the palette that `cloud-mask.ts` describes. */
export abstract class SatelliteSource {
  /** Returns the epoch milliseconds of the frames in `range`, oldest first. */
  abstract listFrameTimes(layer: SatelliteLayer, range: TimeRange): Promise<number[]>;
  /** Returns an encoded 256-pixel image for zoom 0 to 6, or null when the source has none. */
  abstract fetchTile(tile: TileAddress): Promise<Buffer | null>;
}
