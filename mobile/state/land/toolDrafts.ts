import { DEFAULT_TRUCK_CAPACITY_M3, surveyPointsSchema } from '@dinfa/core';
import { z } from 'zod';
import { useDraft, type Draft } from '../drafts/useDraft';

/** Numbers are stored as typed, so that an unfinished or invalid entry survives too. */
const textSchema = z.string().default('');
const pointsSchema = surveyPointsSchema.default([]);

const haulageDraftSchema = z.object({
  name: textSchema,
  truckCapacityM3: z.string().default(String(DEFAULT_TRUCK_CAPACITY_M3)),
  allowancePct: z.string().default('0'),
  pricePerLoad: textSchema,
});
const pondDraftSchema = haulageDraftSchema.extend({
  lengthM: textSchema,
  widthM: textSchema,
  depthM: textSchema,
  slopeRatio: textSchema,
});
const fillDraftSchema = haulageDraftSchema.extend({
  area: textSchema,
  areaUnit: z.enum(['m2', 'rai']).default('m2'),
  currentHeightM: z.string().default('0'),
  targetHeightM: textSchema,
});
const soilToolDraftSchema = z.object({ tool: z.enum(['pond', 'fill']).default('pond') });
const surveyDraftSchema = z.object({
  name: textSchema,
  points: pointsSchema,
  /** Changes with each imported boundary. */
  importId: textSchema,
  /** The inner rings that the import left out. */
  holeCount: z.number().default(0),
});
const radiusDraftSchema = z.object({ name: textSchema, points: pointsSchema, radiusM: textSchema });

export type HaulageDraft = z.infer<typeof haulageDraftSchema>;
export type PondDraft = z.infer<typeof pondDraftSchema>;
export type FillDraft = z.infer<typeof fillDraftSchema>;
export type SurveyDraft = z.infer<typeof surveyDraftSchema>;
export type RadiusDraft = z.infer<typeof radiusDraftSchema>;

/** The defaults of `schema` are the draft's initial value. */
function createDraftHook<Value extends object>(
  name: string,
  schema: z.ZodType<Value>,
): () => Draft<Value> {
  const initialValue = schema.parse({});
  return function useToolDraft() {
    return useDraft(name, schema, initialValue);
  };
}

export const usePondDraft = createDraftHook('pond', pondDraftSchema);
export const useFillDraft = createDraftHook('fill', fillDraftSchema);
export const useSoilToolDraft = createDraftHook('soil-tool', soilToolDraftSchema);
export const useSurveyDraft = createDraftHook('survey', surveyDraftSchema);
export const useRadiusDraft = createDraftHook('radius', radiusDraftSchema);
