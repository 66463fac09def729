import { getItem } from '../common';
import { calculateCircleArea, createCircleBoundary } from '../geometry';
import type { Measurement, MeasurementInput, SurveyPoint } from './schemas';
import { calculateFillVolume, calculatePond } from './soil';
import { calculateSurvey } from './survey';

export type MeasurementResult = Pick<Measurement, 'lengthM' | 'areaM2' | 'volumeM3'>;

/** `volumeM3` is null for a pond without a bottom and for a fill with nothing to fill. */
export function calculateMeasurement({
  tool,
  inputs,
  points,
}: MeasurementInput): MeasurementResult {
  switch (tool) {
    case 'survey':
      return { ...calculateSurvey(points), volumeM3: null };
    case 'radius':
      return {
        lengthM: 2 * Math.PI * inputs.radiusM,
        areaM2: calculateCircleArea(inputs.radiusM),
        volumeM3: null,
      };
    case 'pond':
      return {
        lengthM: null,
        areaM2: inputs.lengthM * inputs.widthM,
        volumeM3: calculatePond(inputs)?.volumeM3 ?? null,
      };
    case 'fill':
      return { lengthM: null, areaM2: inputs.areaM2, volumeM3: calculateFillVolume(inputs) };
  }
}

/** Returns the points to draw and export: a circle's boundary, or else the measured points. */
export function getMeasurementOutline({ tool, inputs, points }: MeasurementInput): SurveyPoint[] {
  return tool === 'radius' ? createCircleBoundary(getItem(points, 0), inputs.radiusM) : points;
}
