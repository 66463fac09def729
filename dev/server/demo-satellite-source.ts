import { getItem, MINUTE_MS } from '@dinfa/core';
import sharp from 'sharp';
import { GibsSource } from '../../server/src/satellite/gibs-source';
import type { SatelliteSource, TimeRange } from '../../server/src/satellite/satellite-source';
import { TILE_SIZE, type TileAddress } from '../../server/src/satellite/tile-address';
import { sampleNoise } from './noise';

const FRAME_INTERVAL_MS = 10 * MINUTE_MS;
/** Cloud systems are about 150 km wide. */
const CELLS_PER_WORLD_WIDTH = 260;
/** About 45 km/h. */
const DRIFT_CELLS_PER_FRAME = 0.05;
const OCTAVES = [
  { frequency: 1, weight: 0.58 },
  { frequency: 2.7, weight: 0.3 },
  { frequency: 8.3, weight: 0.12 },
];

type Rgb = [red: number, green: number, blue: number];

const MIN_COLD_DENSITY = 0.6;
const DENSITY_PER_COLOR = 0.03;
/** From thin high cloud to a grey storm core. */
const COLD_COLORS: Rgb[] = [
  [0, 220, 235],
  [0, 100, 170],
  [0, 170, 40],
  [130, 255, 0],
  [255, 230, 0],
  [255, 130, 0],
  [230, 0, 0],
  [110, 0, 0],
  [80, 80, 80],
];

function sampleDensity(x: number, y: number): number {
  return OCTAVES.reduce((sum, { frequency, weight }) => {
    const rowIndex = Math.floor(y * frequency);
    const blend = (1 - Math.cos((y * frequency - rowIndex) * Math.PI)) / 2;
    const upper = sampleNoise(x * frequency, rowIndex);
    const lower = sampleNoise(x * frequency, rowIndex + 1);
    return sum + weight * (upper + (lower - upper) * blend);
  }, 0);
}

function getCloudColor(density: number): Rgb {
  const colorIndex = Math.floor((density - MIN_COLD_DENSITY) / DENSITY_PER_COLOR);
  if (colorIndex >= 0) return getItem(COLD_COLORS, Math.min(colorIndex, COLD_COLORS.length - 1));
  const greyLevel = Math.max(80, 197 - 800 * (MIN_COLD_DENSITY - density));
  return [greyLevel, greyLevel, greyLevel];
}

/** Encodes an opaque source tile. */
export function drawTilePng(getColor: (column: number, row: number) => Rgb): Promise<Buffer> {
  const raw = { width: TILE_SIZE, height: TILE_SIZE, channels: 3 } as const;
  const pixels = Buffer.alloc(TILE_SIZE * TILE_SIZE * raw.channels);
  for (let index = 0; index < TILE_SIZE * TILE_SIZE; index++) {
    pixels.set(getColor(index % TILE_SIZE, Math.floor(index / TILE_SIZE)), index * raw.channels);
  }
  return sharp(pixels, { raw }).png().toBuffer();
}

/** Draws a cloud field that drifts to the north-east. */
export function drawDemoTile({ timeMs, z, x, y }: Omit<TileAddress, 'layer'>): Promise<Buffer> {
  const driftCells = (timeMs / FRAME_INTERVAL_MS) * DRIFT_CELLS_PER_FRAME;
  const cellsPerTile = CELLS_PER_WORLD_WIDTH / 2 ** z;
  return drawTilePng((column, row) => {
    const eastCells = (x + column / TILE_SIZE) * cellsPerTile;
    const southCells = (y + row / TILE_SIZE) * cellsPerTile;
    // The rotation turns the noise grid, and the drift along it, away from the map's axes.
    return getCloudColor(
      sampleDensity(
        0.8 * eastCells - 0.6 * southCells - driftCells,
        0.6 * eastCells + 0.8 * southCells,
      ),
    );
  });
}

/** Returns every multiple of 10 minutes in the range. */
export function listRegularFrameTimes({ startMs, endMs }: TimeRange): number[] {
  const firstIndex = Math.ceil(startMs / FRAME_INTERVAL_MS);
  const frameCount = Math.floor(endMs / FRAME_INTERVAL_MS) - firstIndex + 1;
  return Array.from({ length: frameCount }, (_, index) => (firstIndex + index) * FRAME_INTERVAL_MS);
}

export function createDevSatelliteSource(): SatelliteSource {
  const { GIBS_URL } = process.env;
  if (GIBS_URL) return new GibsSource({ origin: GIBS_URL });
  return {
    listFrameTimes: async (_, range) => listRegularFrameTimes(range),
    fetchTile: drawDemoTile,
  };
}
