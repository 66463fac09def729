import { clampNumber } from '@dinfa/core';
import { TILE_SIZE } from './tile-address';

// From warm to cold, the source palette runs from black to light grey at -19 °C, then through
// blue, green, yellow and red to -70 °C, a second grey ramp to -80 °C, and pink and purple.

export const CHANNEL_COUNT = 4;
const ALPHA_OFFSET = 3;
const PIXEL_COUNT = TILE_SIZE * TILE_SIZE;

const MAX_GREY_CHANNEL_SPREAD = 12;
/** Separates red, at -58 °C and below, from orange. */
const MAX_RED_GREEN_LEVEL = 64;
/** About +15 °C. A darker grey is ground or sea. */
const TRANSPARENT_GREY_LEVEL = 110;
const OPAQUE_GREY_LEVEL = 200;

type PixelKind = 'noData' | 'grey' | 'cold' | 'coldest';

interface GreyRegion {
  pixelIndexes: number[];
  isStormCore: boolean;
}

function classifyPixel(pixels: Buffer, pixelIndex: number): PixelKind {
  const offset = pixelIndex * CHANNEL_COUNT;
  if (pixels.readUInt8(offset + ALPHA_OFFSET) === 0) return 'noData';
  const red = pixels.readUInt8(offset);
  const green = pixels.readUInt8(offset + 1);
  const blue = pixels.readUInt8(offset + 2);
  const spread = Math.max(red, green, blue) - Math.min(red, green, blue);
  if (spread <= MAX_GREY_CHANNEL_SPREAD) return 'grey';
  const isRedOrPink = red > green && (green < MAX_RED_GREEN_LEVEL || blue > green);
  return isRedOrPink ? 'coldest' : 'cold';
}

/** Flood-fills the grey region at `startIndex`, and marks its pixels in `visitedFlags`. */
function findGreyRegion(
  kinds: PixelKind[],
  startIndex: number,
  visitedFlags: Uint8Array,
): GreyRegion {
  const pixelIndexes: number[] = [];
  const borderCounts = { noData: 0, cold: 0, coldest: 0 };
  const touchedEdges = { left: false, right: false, top: false, bottom: false };

  const visitPixel = (index: number): void => {
    const kind = kinds[index] ?? 'noData';
    if (kind !== 'grey') borderCounts[kind] += 1;
    else if (!visitedFlags[index]) {
      visitedFlags[index] = 1;
      pixelIndexes.push(index);
    }
  };

  visitPixel(startIndex);
  // `pixelIndexes` is also the queue: the loop reaches the items that `visitPixel` appends.
  for (const index of pixelIndexes) {
    const column = index % TILE_SIZE;
    if (column > 0) visitPixel(index - 1);
    else touchedEdges.left = true;
    if (column < TILE_SIZE - 1) visitPixel(index + 1);
    else touchedEdges.right = true;
    if (index >= TILE_SIZE) visitPixel(index - TILE_SIZE);
    else touchedEdges.top = true;
    if (index < PIXEL_COUNT - TILE_SIZE) visitPixel(index + TILE_SIZE);
    else touchedEdges.bottom = true;
  }

  // A region that spans the tile surrounds the colours on its border instead of lying inside them.
  const { left, right, top, bottom } = touchedEdges;
  const spansTile = (left && right) || (top && bottom);
  return { pixelIndexes, isStormCore: !spansTile && borderCounts.coldest > borderCounts.cold };
}

function fadeByBrightness(pixels: Buffer, pixelIndex: number): void {
  const offset = pixelIndex * CHANNEL_COUNT;
  const opacity =
    (pixels.readUInt8(offset) - TRANSPARENT_GREY_LEVEL) /
    (OPAQUE_GREY_LEVEL - TRANSPARENT_GREY_LEVEL);
  pixels.writeUInt8(Math.round(255 * clampNumber(opacity, 0, 1)), offset + ALPHA_OFFSET);
}

/** Makes the warm greys of one RGBA tile transparent, in place. Grey storm cores stay opaque. */
export function maskClearSky(pixels: Buffer): void {
  const kinds = Array.from({ length: PIXEL_COUNT }, (_, index) => classifyPixel(pixels, index));
  const visitedFlags = new Uint8Array(PIXEL_COUNT);
  for (let index = 0; index < PIXEL_COUNT; index++) {
    if (kinds[index] !== 'grey' || visitedFlags[index]) continue;
    const { pixelIndexes, isStormCore } = findGreyRegion(kinds, index, visitedFlags);
    if (!isStormCore) pixelIndexes.forEach((pixelIndex) => fadeByBrightness(pixels, pixelIndex));
  }
}
