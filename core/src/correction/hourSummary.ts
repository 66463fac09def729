import { getItem } from '../common';
import { MODEL_COUNT } from './blend';

/** The weight of the newest day in each running mean. */
const SMOOTHING_WEIGHT = 0.05;
/** The share of the latest residual that is kept through an hour without an observation. */
const GAP_DECAY = 0.8;

/** One hour's forecast. A model without a value has the blend's. */
export interface HourForecast {
  blendC: number;
  modelsC: number[];
}

/** What was known about the station after one hour's observation. */
export interface HourSummary {
  observedC: number | null;
  /** The number of observations at this hour of the day. The next two fields average over them. */
  dayCount: number;
  biasesC: number[];
  meanC: number;
  /** The observation minus the mean of the debiased models. */
  residualC: number;
  /** The observation minus `meanC`. */
  anomalyC: number;
}

export const EMPTY_SUMMARY: HourSummary = {
  observedC: null,
  dayCount: 0,
  biasesC: Array<number>(MODEL_COUNT).fill(0),
  meanC: 0,
  residualC: 0,
  anomalyC: 0,
};

export function debiasModels(
  { modelsC }: HourForecast,
  { biasesC }: HourSummary,
): { modelsC: number[]; meanC: number } {
  const debiasedC = modelsC.map((tempC, index) => tempC + getItem(biasesC, index));
  return { modelsC: debiasedC, meanC: debiasedC.reduce((sum, tempC) => sum + tempC) / MODEL_COUNT };
}

/** Updates `previousDay`, the summary of 24 hours earlier, with one observation. */
export function summarizeObservation(
  previousDay: HourSummary,
  forecast: HourForecast,
  observedC: number,
): HourSummary {
  const dayCount = previousDay.dayCount + 1;
  const weight = Math.max(SMOOTHING_WEIGHT, 1 / dayCount);
  const debiased = debiasModels(forecast, previousDay);
  return {
    observedC,
    dayCount,
    biasesC: previousDay.biasesC.map(
      (biasC, index) => biasC + weight * (observedC - getItem(debiased.modelsC, index)),
    ),
    meanC: previousDay.meanC + weight * (observedC - previousDay.meanC),
    residualC: dayCount > 1 ? observedC - debiased.meanC : 0,
    anomalyC: dayCount > 1 ? observedC - previousDay.meanC : 0,
  };
}

export function summarizeGap(previousDay: HourSummary, previousHour: HourSummary): HourSummary {
  return {
    ...previousDay,
    observedC: null,
    residualC: previousHour.residualC * GAP_DECAY,
    anomalyC: previousHour.anomalyC * GAP_DECAY,
  };
}
