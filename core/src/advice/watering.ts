import type { ForecastHour } from '../forecast';
import { M2_PER_RAI } from '../geometry';
import { sumCompleteField } from './totals';

export type WateringAdvice =
  | { level: 'unknown' }
  | {
      level: 'good' | 'caution';
      dayCount: number;
      rainMm: number;
      evaporationMm: number;
      deficitM3PerRai: number;
    };

/** Compares the rain of `hours` with their reference evapotranspiration. */
export function getWateringAdvice(hours: readonly ForecastHour[]): WateringAdvice {
  const rainMm = sumCompleteField(hours, 'rainMm');
  const evaporationMm = sumCompleteField(hours, 'et0Mm');
  const dayCount = Math.round(hours.length / 24);
  if (rainMm === null || evaporationMm === null || dayCount === 0) return { level: 'unknown' };

  const deficitM3PerRai = (Math.max(0, evaporationMm - rainMm) / 1000) * M2_PER_RAI;
  return {
    level: deficitM3PerRai > 0 ? 'caution' : 'good',
    dayCount,
    rainMm,
    evaporationMm,
    deficitM3PerRai,
  };
}
