import { calculateSum, roundNumber } from '../common';
import type { ForecastHour } from '../forecast';

/** Returns the total of `field`, or null unless every hour has a value. */
export function sumCompleteField(
  hours: readonly ForecastHour[],
  field: 'rainMm' | 'et0Mm',
): number | null {
  const values = hours.map((hour) => hour[field]);
  const total = calculateSum(values);
  return total === null || values.includes(null) ? null : roundNumber(total, 1);
}
