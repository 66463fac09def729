import { getItem, HOURS_PER_DAY } from '../common';
import { blendTemperatures, MODEL_COUNT, type ModelTemperatures } from './blend';
import {
  debiasModels,
  EMPTY_SUMMARY,
  summarizeGap,
  summarizeObservation,
  type HourForecast,
  type HourSummary,
} from './hourSummary';
import { addSample, createRegression, predictTarget, type Regression } from './regression';

export const CORRECTED_HOUR_COUNT = 48;

const FEATURE_COUNT = MODEL_COUNT + 4;
const MIN_OBSERVATION_COUNT = 7 * HOURS_PER_DAY;
const ERROR_MEMORY_H = 14 * HOURS_PER_DAY;
export const MAX_SILENCE_H = 6;
/** Signs of a faulty sensor: an outlier, a value that never changes, and a huge mean error. */
const MAX_OBSERVATION_ERROR_C = 12;
const MAX_UNCHANGED_HOUR_COUNT = 12;
const MAX_BLEND_MAE_C = 5;

/** Each range of lead times has its own regression, trained and scored on one lead time in it. */
const LEAD_BANDS = [
  { firstH: 0, lastH: 1, sampleH: 1 },
  { firstH: 2, lastH: 2, sampleH: 2 },
  { firstH: 3, lastH: 3, sampleH: 3 },
  { firstH: 4, lastH: 6, sampleH: 5 },
  { firstH: 7, lastH: 12, sampleH: 9 },
  { firstH: 13, lastH: 24, sampleH: 18 },
  { firstH: 25, lastH: CORRECTED_HOUR_COUNT, sampleH: 36 },
];

/** Forecasts by lead time: index 0 is the hour that is being added, or was added last. */
export type UpcomingForecasts = readonly (HourForecast | null)[];

interface Prediction {
  features: number[];
  /** The mean of the debiased models. The regression predicts the difference from it. */
  baseC: number;
  blendC: number;
  correctedC: number;
}

export interface MeanErrors {
  blendedMaeC: number;
  correctedMaeC: number;
}

interface BandState extends MeanErrors {
  regression: Regression;
  sampleCount: number;
  /** The predictions that wait for their observation. The first is for the next hour. */
  predictions: (Prediction | null)[];
}

/** Plain JSON, so that it can be stored between hours. */
export interface CorrectionModel {
  /** The last 48 hours, oldest first. */
  summaries: HourSummary[];
  bands: BandState[];
  observationCount: number;
  lastReading: { tempC: number; repeatCount: number };
}

export function createCorrectionModel(): CorrectionModel {
  return {
    summaries: Array<HourSummary>(CORRECTED_HOUR_COUNT).fill(EMPTY_SUMMARY),
    bands: LEAD_BANDS.map(({ sampleH }) => ({
      regression: createRegression(FEATURE_COUNT),
      sampleCount: 0,
      blendedMaeC: 0,
      correctedMaeC: 0,
      predictions: Array<null>(sampleH).fill(null),
    })),
    observationCount: 0,
    lastReading: { tempC: 0, repeatCount: 0 },
  };
}

export function createHourForecasts(hours: readonly ModelTemperatures[]): UpcomingForecasts {
  return blendTemperatures(hours).map((blendC, index) =>
    blendC === null
      ? null
      : { blendC, modelsC: getItem(hours, index).map((tempC) => tempC ?? blendC) },
  );
}

function predictHour(
  model: CorrectionModel,
  forecasts: UpcomingForecasts,
  leadH: number,
): Prediction | null {
  const forecast = forecasts[leadH];
  const latestIndex = model.summaries.length - 1;
  const latest = getItem(model.summaries, latestIndex);
  const sameHourOfDay = getItem(
    model.summaries,
    latestIndex + leadH - HOURS_PER_DAY * Math.ceil(leadH / HOURS_PER_DAY),
  );
  if (!forecast || sameHourOfDay.dayCount === 0) return null;

  const { blendC } = forecast;
  const { modelsC, meanC: baseC } = debiasModels(forecast, sameHourOfDay);
  const deviationsC = [...modelsC, blendC, sameHourOfDay.meanC].map((tempC) => tempC - baseC);
  const features = [...deviationsC, latest.residualC, latest.anomalyC];
  const { regression } = getItem(
    model.bands,
    LEAD_BANDS.findIndex(({ lastH }) => leadH <= lastH),
  );
  return { features, baseC, blendC, correctedC: baseC + predictTarget(regression, features) };
}

/** Scores a prediction that was made before `observedC` was known, then learns from it. */
function learnFromPrediction(band: BandState, prediction: Prediction, observedC: number): void {
  const weight = 1 / Math.min(++band.sampleCount, ERROR_MEMORY_H);
  band.blendedMaeC += weight * (Math.abs(observedC - prediction.blendC) - band.blendedMaeC);
  band.correctedMaeC += weight * (Math.abs(observedC - prediction.correctedC) - band.correctedMaeC);
  band.regression = addSample(band.regression, prediction.features, observedC - prediction.baseC);
}

function isPlausibleReading(
  model: CorrectionModel,
  tempC: number,
  { blendC }: HourForecast,
): boolean {
  return (
    model.lastReading.repeatCount <= MAX_UNCHANGED_HOUR_COUNT &&
    Math.abs(tempC - blendC) <= MAX_OBSERVATION_ERROR_C
  );
}

/** Advances `model`, in place, by one hour. Call it for every hour, with null for a gap. */
export function addHour(
  model: CorrectionModel,
  forecasts: UpcomingForecasts,
  readingC: number | null,
): void {
  if (readingC !== null) {
    const { tempC, repeatCount } = model.lastReading;
    model.lastReading = { tempC: readingC, repeatCount: readingC === tempC ? repeatCount + 1 : 0 };
  }
  const [forecast] = forecasts;
  const previousDay = getItem(model.summaries, CORRECTED_HOUR_COUNT - HOURS_PER_DAY);
  const summary =
    forecast && readingC !== null && isPlausibleReading(model, readingC, forecast)
      ? summarizeObservation(previousDay, forecast, readingC)
      : summarizeGap(previousDay, getItem(model.summaries, CORRECTED_HOUR_COUNT - 1));
  model.summaries = [...model.summaries.slice(1), summary];
  if (summary.observedC !== null) model.observationCount++;

  model.bands.forEach((band, index) => {
    const prediction = band.predictions.shift();
    if (prediction && summary.observedC !== null)
      learnFromPrediction(band, prediction, summary.observedC);
    band.predictions.push(predictHour(model, forecasts, getItem(LEAD_BANDS, index).sampleH));
  });
}

/** Returns the recent errors over all lead times, on predictions made before their observations. */
export function getMeanErrors({ bands }: CorrectionModel): MeanErrors {
  const averageBands = (field: keyof MeanErrors): number =>
    LEAD_BANDS.reduce(
      (sum, { firstH, lastH }, index) => sum + getItem(bands, index)[field] * (lastH - firstH + 1),
      0,
    ) /
    (CORRECTED_HOUR_COUNT + 1);
  return { blendedMaeC: averageBands('blendedMaeC'), correctedMaeC: averageBands('correctedMaeC') };
}

function isTrusted(model: CorrectionModel): boolean {
  const { blendedMaeC, correctedMaeC } = getMeanErrors(model);
  return (
    model.observationCount >= MIN_OBSERVATION_COUNT &&
    model.summaries.slice(-MAX_SILENCE_H).some((summary) => summary.observedC !== null) &&
    correctedMaeC < blendedMaeC &&
    blendedMaeC <= MAX_BLEND_MAE_C
  );
}

/** Returns what to add to the blend at lead times 0 to 48 h, or null while the blend is better. */
export function predictOffsets(
  model: CorrectionModel,
  forecasts: UpcomingForecasts,
): number[] | null {
  if (!isTrusted(model)) return null;
  return Array.from({ length: CORRECTED_HOUR_COUNT + 1 }, (_, leadH) => {
    const prediction = predictHour(model, forecasts, leadH);
    return prediction ? prediction.correctedC - prediction.blendC : 0;
  });
}
