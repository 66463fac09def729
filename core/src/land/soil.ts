import { roundNumber } from '../common';
import type { FillDimensions, HaulageInputs, PondDimensions } from './schemas';

const MIN_PRISMOIDAL_RATIO = 1.01;
const VOLUME_DECIMAL_COUNT = 3;
/** Removes binary rounding error, such as 1.8 - 2 × 0.3 × 3 = 2e-16 or 2.1 / 0.7 > 3. */
const EXACT_DECIMAL_COUNT = 9;

export interface PondResult {
  bottomLengthM: number;
  bottomWidthM: number;
  /** The frustum formula, which is exact only when the top and bottom are similar rectangles. */
  volumeM3: number;
  /** Null unless it exceeds `volumeM3` by more than 1%. */
  prismoidalVolumeM3: number | null;
}

export interface Haulage {
  /** The volume with the allowance added. */
  hauledVolumeM3: number;
  loadCount: number;
  totalPrice: number | null;
}

/** Returns null when the sides meet at or above `depthM`. */
export function calculatePond(dimensions: PondDimensions): PondResult | null {
  const { lengthM, widthM, depthM, slopeRatio } = dimensions;
  const insetM = slopeRatio * depthM;
  const bottomLengthM = roundNumber(lengthM - 2 * insetM, EXACT_DECIMAL_COUNT);
  const bottomWidthM = roundNumber(widthM - 2 * insetM, EXACT_DECIMAL_COUNT);
  if (bottomLengthM <= 0 || bottomWidthM <= 0) return null;

  const topM2 = lengthM * widthM;
  const middleM2 = (lengthM - insetM) * (widthM - insetM);
  const bottomM2 = bottomLengthM * bottomWidthM;
  const volumeM3 = (depthM / 3) * (topM2 + bottomM2 + Math.sqrt(topM2 * bottomM2));
  const prismoidalM3 = (depthM / 6) * (topM2 + 4 * middleM2 + bottomM2);
  return {
    bottomLengthM,
    bottomWidthM,
    volumeM3,
    prismoidalVolumeM3: prismoidalM3 > volumeM3 * MIN_PRISMOIDAL_RATIO ? prismoidalM3 : null,
  };
}

/** Returns the depth at which two opposite sides of a pond meet. */
export function calculateMaxPondDepth({ lengthM, widthM, slopeRatio }: PondDimensions): number {
  return Math.min(lengthM, widthM) / (2 * slopeRatio);
}

/** Returns null when `targetHeightM` is not above `currentHeightM`. */
export function calculateFillVolume(dimensions: FillDimensions): number | null {
  const { areaM2, currentHeightM, targetHeightM } = dimensions;
  return targetHeightM > currentHeightM ? areaM2 * (targetHeightM - currentHeightM) : null;
}

export function calculateHaulage(volumeM3: number, inputs: HaulageInputs): Haulage {
  const { truckCapacityM3, allowancePct, pricePerLoad } = inputs;
  const hauledVolumeM3 = roundNumber(volumeM3 * (1 + allowancePct / 100), VOLUME_DECIMAL_COUNT);
  const loadCount = Math.ceil(roundNumber(hauledVolumeM3 / truckCapacityM3, EXACT_DECIMAL_COUNT));
  const totalPrice = pricePerLoad === undefined ? null : loadCount * pricePerLoad;
  return { hauledVolumeM3, loadCount, totalPrice };
}
