import { roundNumber } from '../common';

export type Pm25Band = 'veryGood' | 'good' | 'moderate' | 'unhealthy' | 'veryUnhealthy';

/** Returns Thailand's 2023 band for a 24-hour mean. The limits are defined to one decimal. */
export function getPm25Band(meanUgM3: number): Pm25Band {
  const roundedUgM3 = roundNumber(meanUgM3, 1);
  if (roundedUgM3 <= 15) return 'veryGood';
  if (roundedUgM3 <= 25) return 'good';
  if (roundedUgM3 <= 37.5) return 'moderate';
  if (roundedUgM3 <= 75) return 'unhealthy';
  return 'veryUnhealthy';
}
