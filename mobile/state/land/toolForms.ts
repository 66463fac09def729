import {
  fillDimensionsSchema,
  haulageInputsSchema,
  M2_PER_RAI,
  measurementInputSchema,
  pondDimensionsSchema,
  radiusSchema,
  validateSurvey,
  type FillDimensions,
  type HaulageInputs,
  type MeasurementInput,
  type MeasurementTool,
  type PondDimensions,
  type SurveyPoint,
} from '@dinfa/core';
import { readNumberInput, readRequiredNumberInput, type NumberInput } from '../numberInput';
import type { FillDraft, HaulageDraft, PondDraft, RadiusDraft, SurveyDraft } from './toolDrafts';

export type HaulageFields = Record<keyof HaulageInputs, NumberInput>;

export interface ToolForm<FieldName extends string = never> {
  fields: Record<FieldName, NumberInput>;
  /** Without its name. Undefined while a field is invalid or a required one is empty. */
  measurement: MeasurementInput | undefined;
}

function createForm<FieldName extends string>(
  tool: MeasurementTool,
  fields: Record<FieldName, NumberInput>,
  points: SurveyPoint[] = [],
): ToolForm<FieldName> {
  const entries = Object.entries<NumberInput>(fields);
  if (entries.some(([, field]) => field.error)) return { fields, measurement: undefined };
  const inputs = Object.fromEntries(entries.map(([name, field]) => [name, field.value]));
  return { fields, measurement: measurementInputSchema.safeParse({ tool, inputs, points }).data };
}

function readHaulageFields(draft: HaulageDraft): HaulageFields {
  const { shape } = haulageInputsSchema;
  return {
    // The schema's default would otherwise apply to an empty field, unseen.
    truckCapacityM3: readRequiredNumberInput(draft.truckCapacityM3, shape.truckCapacityM3.unwrap()),
    allowancePct: readNumberInput(draft.allowancePct, shape.allowancePct.unwrap()),
    pricePerLoad: readNumberInput(draft.pricePerLoad, shape.pricePerLoad.unwrap()),
  };
}

export function readPondForm(draft: PondDraft): ToolForm<keyof (PondDimensions & HaulageInputs)> {
  const { shape } = pondDimensionsSchema;
  return createForm('pond', {
    lengthM: readNumberInput(draft.lengthM, shape.lengthM),
    widthM: readNumberInput(draft.widthM, shape.widthM),
    depthM: readNumberInput(draft.depthM, shape.depthM),
    slopeRatio: readNumberInput(draft.slopeRatio, shape.slopeRatio),
    ...readHaulageFields(draft),
  });
}

export function readFillForm(draft: FillDraft): ToolForm<keyof (FillDimensions & HaulageInputs)> {
  const { shape } = fillDimensionsSchema;
  return createForm('fill', {
    areaM2: readNumberInput(draft.area, shape.areaM2, draft.areaUnit === 'rai' ? M2_PER_RAI : 1),
    currentHeightM: readNumberInput(draft.currentHeightM, shape.currentHeightM),
    targetHeightM: readNumberInput(draft.targetHeightM, shape.targetHeightM),
    ...readHaulageFields(draft),
  });
}

export function readRadiusForm({ radiusM, points }: RadiusDraft): ToolForm<'radiusM'> {
  return createForm('radius', { radiusM: readNumberInput(radiusM, radiusSchema) }, points);
}

export function readSurveyForm({ points }: SurveyDraft): ToolForm {
  if (validateSurvey(points).error) return { fields: {}, measurement: undefined };
  return createForm('survey', {}, points);
}
