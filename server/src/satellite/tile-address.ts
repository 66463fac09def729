import { MAX_SATELLITE_TILE_ZOOM } from '@dinfa/core';
import { z } from 'zod';
import { SATELLITE_LAYERS } from './layers';

export const TILE_SIZE = 256;
const MAX_SOURCE_ZOOM = 6;

const integerSchema = z
  .string()
  .regex(/^(0|[1-9]\d{0,12})$/, 'must be a non-negative integer')
  .transform(Number);

/** One Web Mercator tile of the frame at `timeMs`. `y` counts from the north. */
export const tileAddressSchema = z
  .object({
    layer: z.enum(SATELLITE_LAYERS),
    timeMs: integerSchema,
    z: integerSchema.pipe(z.number().max(MAX_SATELLITE_TILE_ZOOM)),
    x: integerSchema,
    y: integerSchema,
  })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, {
    path: ['z'],
    message: 'x and y must be less than 2^z',
  });
export type TileAddress = z.infer<typeof tileAddressSchema>;

/** A tile's address as the unvalidated text of the path. */
export type TileParams = Record<keyof TileAddress, string>;

export function createTileKey(tile: TileAddress | TileParams): string {
  return `${tile.layer}/${tile.timeMs}/${tile.z}/${tile.x}/${tile.y}`;
}

/** Returns `tile` itself up to the source's maximum zoom, and above it the tile that contains it. */
export function findSourceTile(tile: TileAddress): TileAddress {
  const sourceZoom = Math.min(tile.z, MAX_SOURCE_ZOOM);
  const scale = 2 ** (tile.z - sourceZoom);
  return { ...tile, z: sourceZoom, x: Math.floor(tile.x / scale), y: Math.floor(tile.y / scale) };
}
