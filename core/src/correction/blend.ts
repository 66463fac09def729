import { getItem, removeNulls, roundNumber } from '../common';

/** The source's default model, ECMWF AIFS, ICON and GFS. */
export const MODEL_COUNT = 4;
/** The blend was measured on sites within this latitude. */
export const MAX_BLEND_LATITUDE_DEG = 30;

const FADE_OUT_HOUR_COUNT = 12;

/** One hour's temperature from each of the `MODEL_COUNT` models. */
export type ModelTemperatures = (number | null)[];

function calculateMedian(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middleIndex = (sorted.length - 1) / 2;
  return (getItem(sorted, Math.floor(middleIndex)) + getItem(sorted, Math.ceil(middleIndex))) / 2;
}

/**
 * Returns the median of the models for each of the consecutive `hours`. A model whose horizon ends
 * fades towards the others over 12 hours, because dropping it at once would make the median jump.
 */
export function blendTemperatures(hours: readonly ModelTemperatures[]): (number | null)[] {
  const lastValues = new Map<number, { hourIndex: number; deviationC: number }>();
  return hours.map((temperatures, hourIndex) => {
    const knownTemperatures = removeNulls(temperatures);
    if (knownTemperatures.length === 0) return null;

    const filledTemperatures = temperatures.map((tempC, modelIndex) => {
      const others = removeNulls(temperatures.filter((_, index) => index !== modelIndex));
      const othersMedianC = calculateMedian(others.length > 0 ? others : knownTemperatures);
      if (tempC !== null) {
        lastValues.set(modelIndex, { hourIndex, deviationC: tempC - othersMedianC });
        return tempC;
      }
      const lastValue = lastValues.get(modelIndex);
      if (!lastValue) return othersMedianC;
      const weight = Math.max(0, 1 - (hourIndex - lastValue.hourIndex) / FADE_OUT_HOUR_COUNT);
      return othersMedianC + weight * lastValue.deviationC;
    });
    return roundNumber(calculateMedian(filledTemperatures), 1);
  });
}
