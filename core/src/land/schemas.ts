import { z } from 'zod';
import { createPageSchema, createTextSchema, idSchema, timeSchema } from '../common';
import { latLonSchema, MAX_POLYGON_POINT_COUNT, radiusSchema } from '../geometry';

export const MAX_MEASUREMENT_NAME_LENGTH = 60;
export const DEFAULT_TRUCK_CAPACITY_M3 = 12;
const MAX_SOIL_DIMENSION = 10_000;
const MAX_FILL_AREA_M2 = 16_000_000;

export const measurementToolSchema = z.enum(['survey', 'pond', 'fill', 'radius']);
export type MeasurementTool = z.infer<typeof measurementToolSchema>;

export const measurementNameSchema = createTextSchema(0, MAX_MEASUREMENT_NAME_LENGTH);

/** `accuracyM` is present on a point from GPS. */
const surveyPointSchema = latLonSchema.extend({ accuracyM: z.number().nonnegative().nullish() });
export type SurveyPoint = z.infer<typeof surveyPointSchema>;
export const surveyPointsSchema = z.array(surveyPointSchema).max(MAX_POLYGON_POINT_COUNT);

export const haulageInputsSchema = z.object({
  truckCapacityM3: z.number().min(0.01).max(MAX_SOIL_DIMENSION).default(DEFAULT_TRUCK_CAPACITY_M3),
  /** Swell of dug soil, or extra fill for compaction. */
  allowancePct: z.number().min(0).max(100).default(0),
  pricePerLoad: z.number().min(0).max(10_000_000).optional(),
});
export type HaulageInputs = z.infer<typeof haulageInputsSchema>;

const pondDimensionSchema = z.number().positive().max(MAX_SOIL_DIMENSION);
export const pondDimensionsSchema = z.object({
  lengthM: pondDimensionSchema,
  widthM: pondDimensionSchema,
  depthM: pondDimensionSchema,
  /** Horizontal metres for each metre of depth. */
  slopeRatio: pondDimensionSchema,
});
export type PondDimensions = z.infer<typeof pondDimensionsSchema>;

const fillHeightSchema = z.number().min(-MAX_SOIL_DIMENSION).max(MAX_SOIL_DIMENSION);
export const fillDimensionsSchema = z.object({
  areaM2: z.number().positive().max(MAX_FILL_AREA_M2),
  currentHeightM: fillHeightSchema,
  targetHeightM: fillHeightSchema,
});
export type FillDimensions = z.infer<typeof fillDimensionsSchema>;

const baseSchema = z.object({
  name: measurementNameSchema.nullish(),
  points: surveyPointsSchema.default([]),
});

export const measurementInputSchema = z.discriminatedUnion('tool', [
  baseSchema.extend({
    tool: z.literal('survey'),
    inputs: z.object({}).default({}),
    points: surveyPointsSchema.min(1),
  }),
  baseSchema.extend({
    tool: z.literal('pond'),
    inputs: pondDimensionsSchema.extend(haulageInputsSchema.shape),
  }),
  baseSchema.extend({
    tool: z.literal('fill'),
    inputs: fillDimensionsSchema.extend(haulageInputsSchema.shape),
  }),
  baseSchema.extend({
    tool: z.literal('radius'),
    inputs: z.object({ radiusM: radiusSchema }),
    points: surveyPointsSchema.length(1),
  }),
]);
export type MeasurementInput = z.infer<typeof measurementInputSchema>;

export const newMeasurementSchema = measurementInputSchema.and(z.object({ id: idSchema }));
export type NewMeasurement = z.infer<typeof newMeasurementSchema>;

export const measurementSchema = measurementInputSchema.and(
  z.object({
    id: idSchema,
    ownerId: idSchema,
    lengthM: z.number().nullable(),
    areaM2: z.number().nullable(),
    volumeM3: z.number().nullable(),
    createdAt: timeSchema,
  }),
);
export type Measurement = z.infer<typeof measurementSchema>;

export const measurementPageSchema = createPageSchema(measurementSchema);
