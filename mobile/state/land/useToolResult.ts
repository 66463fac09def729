import {
  roundNumber,
  type HaulageInputs,
  type MeasurementInput,
  type MeasurementTool,
} from '@dinfa/core';
import { useMemo } from 'react';
import type { Draft } from '../drafts/useDraft';
import {
  useFillDraft,
  usePondDraft,
  useRadiusDraft,
  useSoilToolDraft,
  useSurveyDraft,
  type HaulageDraft,
} from './toolDrafts';
import {
  readFillForm,
  readPondForm,
  readRadiusForm,
  readSurveyForm,
  type ToolForm,
} from './toolForms';

const MAX_TYPED_DECIMAL_COUNT = 6;

interface ToolResult {
  measurement: MeasurementInput | undefined;
  draft: Draft<{ name: string }>;
}

function useDraftResult<Value>(
  draft: Draft<{ name: string }> & { value: Value },
  readForm: (value: Value) => ToolForm,
): ToolResult {
  const { measurement } = useMemo(() => readForm(draft.value), [readForm, draft.value]);
  return { measurement, draft };
}

/** Returns the unsaved measurement of `tool`, and the draft that holds its name. */
export function useToolResult(tool: MeasurementTool): ToolResult {
  const results = {
    survey: useDraftResult(useSurveyDraft(), readSurveyForm),
    pond: useDraftResult(usePondDraft(), readPondForm),
    fill: useDraftResult(useFillDraft(), readFillForm),
    radius: useDraftResult(useRadiusDraft(), readRadiusForm),
  };
  return results[tool];
}

function toText(value: number | undefined): string {
  return value === undefined ? '' : String(roundNumber(value, MAX_TYPED_DECIMAL_COUNT));
}

function toHaulageDraft(name: string, inputs: HaulageInputs): HaulageDraft {
  return {
    name,
    truckCapacityM3: toText(inputs.truckCapacityM3),
    allowancePct: toText(inputs.allowancePct),
    pricePerLoad: toText(inputs.pricePerLoad),
  };
}

/** Returns a function that replaces a tool's draft with a copy of a saved measurement. */
export function useCopyToDraft(): (measurement: MeasurementInput) => void {
  const survey = useSurveyDraft();
  const pond = usePondDraft();
  const fill = useFillDraft();
  const radius = useRadiusDraft();
  const soilTool = useSoilToolDraft();

  return ({ tool, inputs, points, name: savedName }) => {
    const name = savedName ?? '';
    switch (tool) {
      case 'survey':
        return survey.updateDraft({ name, points });
      case 'radius':
        return radius.updateDraft({ name, points, radiusM: toText(inputs.radiusM) });
      case 'pond':
        soilTool.updateDraft({ tool });
        return pond.updateDraft({
          ...toHaulageDraft(name, inputs),
          lengthM: toText(inputs.lengthM),
          widthM: toText(inputs.widthM),
          depthM: toText(inputs.depthM),
          slopeRatio: toText(inputs.slopeRatio),
        });
      case 'fill':
        soilTool.updateDraft({ tool });
        return fill.updateDraft({
          ...toHaulageDraft(name, inputs),
          area: toText(inputs.areaM2),
          areaUnit: 'm2',
          currentHeightM: toText(inputs.currentHeightM),
          targetHeightM: toText(inputs.targetHeightM),
        });
    }
  };
}
