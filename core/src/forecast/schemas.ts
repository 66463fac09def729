import { z } from 'zod';
import { timeSchema } from '../common';

const valueSchema = z.number().nullable();

/** Describes the hour that starts at `time`. A value that the source lacks is null. */
export const forecastHourSchema = z.object({
  time: timeSchema,
  tempC: valueSchema,
  rainMm: valueSchema,
  rainProb: valueSchema,
  windKmh: valueSchema,
  /** The direction that the wind comes from, clockwise from north. */
  windDirDeg: valueSchema,
  gustKmh: valueSchema,
  humidity: valueSchema,
  weatherCode: valueSchema,
  et0Mm: valueSchema,
  isDay: z.boolean().nullable(),
  /** Present when the plot owner's station has corrected `tempC`. */
  isCorrected: z.literal(true).optional(),
});
export type ForecastHour = z.infer<typeof forecastHourSchema>;

const forecastSourceSchema = z.object({ name: z.string(), url: z.string().nullable() });
export type ForecastSource = z.infer<typeof forecastSourceSchema>;

/** The station behind a correction, and the mean absolute errors without it and with it. */
const forecastCorrectionSchema = z.object({
  stationName: z.string(),
  blendedMaeC: z.number(),
  correctedMaeC: z.number(),
});
export type ForecastCorrection = z.infer<typeof forecastCorrectionSchema>;

export const forecastSchema = z.object({
  placeKey: z.string(),
  fetchedAt: timeSchema,
  timeZone: z.string(),
  source: forecastSourceSchema,
  hours: z.array(forecastHourSchema),
  pastHours: z.array(forecastHourSchema),
  correction: forecastCorrectionSchema.optional(),
});
export type Forecast = z.infer<typeof forecastSchema>;
