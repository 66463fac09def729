export const M2_PER_HECTARE = 10_000;
export const M2_PER_RAI = 1600;
const M2_PER_SQUARE_WA = 4;
const TENTHS_PER_NGAN = 1000;
const TENTHS_PER_RAI = 4000;

export interface ThaiArea {
  rai: number;
  ngan: number;
  squareWa: number;
}

/** Rounds to a tenth of a square wa before splitting, so a carry reaches ngan and rai. */
export function toThaiArea(areaM2: number): ThaiArea {
  const squareWaTenths = Math.round((areaM2 / M2_PER_SQUARE_WA) * 10);
  return {
    rai: Math.floor(squareWaTenths / TENTHS_PER_RAI),
    ngan: Math.floor((squareWaTenths % TENTHS_PER_RAI) / TENTHS_PER_NGAN),
    squareWa: (squareWaTenths % TENTHS_PER_NGAN) / 10,
  };
}
