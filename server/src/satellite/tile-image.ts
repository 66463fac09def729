import sharp from 'sharp';
import { CHANNEL_COUNT, maskClearSky } from './cloud-mask';
import { findSourceTile, TILE_SIZE, type TileAddress } from './tile-address';

const RAW_TILE_FORMAT = { width: TILE_SIZE, height: TILE_SIZE, channels: CHANNEL_COUNT } as const;
/** A palette keeps tiles small for a weak signal. */
const PNG_OPTIONS = { palette: true, dither: 0, effort: 1 };

/** Returns the RGBA pixels of a source image, with cloud-free pixels transparent. */
export async function decodeSourceTile(image: Buffer): Promise<Buffer> {
  const pixels = await sharp(image)
    .resize(TILE_SIZE, TILE_SIZE)
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  maskClearSky(pixels);
  return pixels;
}

interface AxisCrop {
  sourceStart: number;
  sourceLength: number;
  /** Where the tile starts in the upscaled crop. */
  tileOffset: number;
}

/** Includes one more source pixel on each side, so that interpolation leaves no seam between tiles. */
function createAxisCrop(tileIndex: number, scale: number): AxisCrop {
  const length = TILE_SIZE / scale;
  const start = (tileIndex % scale) * length;
  const sourceStart = Math.max(start - 1, 0);
  const sourceEnd = Math.min(start + length + 1, TILE_SIZE);
  return {
    sourceStart,
    sourceLength: sourceEnd - sourceStart,
    tileOffset: (start - sourceStart) * scale,
  };
}

/** Encodes `tile` as PNG from the decoded pixels of its source tile. */
export function encodeTile(sourcePixels: Buffer, tile: TileAddress): Promise<Buffer> {
  const scale = 2 ** (tile.z - findSourceTile(tile).z);
  const x = createAxisCrop(tile.x, scale);
  const y = createAxisCrop(tile.y, scale);
  return sharp(sourcePixels, { raw: RAW_TILE_FORMAT })
    .extract({
      left: x.sourceStart,
      top: y.sourceStart,
      width: x.sourceLength,
      height: y.sourceLength,
    })
    .resize(x.sourceLength * scale, y.sourceLength * scale, { fit: 'fill', kernel: 'linear' })
    .extract({ left: x.tileOffset, top: y.tileOffset, width: TILE_SIZE, height: TILE_SIZE })
    .png(PNG_OPTIONS)
    .toBuffer();
}
