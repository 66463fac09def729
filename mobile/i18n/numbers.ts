import { roundNumber, type LatLon } from '@dinfa/core';

export const MISSING_VALUE = '—';

/** Formats with thousands separators, which are the same in both languages. Null is "—". */
export function formatNumber(value: number | null, decimalCount = 0): string {
  if (value === null) return MISSING_VALUE;
  const [integer = '', fraction] = roundNumber(value, decimalCount)
    .toFixed(decimalCount)
    .split('.');
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${groupedInteger}.${fraction}` : groupedInteger;
}

/** Formats up to three decimals, without trailing zeros. Undefined is "—". */
export function formatDecimal(value: number | undefined): string {
  return formatNumber(value ?? null, 3).replace(/\.?0+$/, '');
}

export function formatTemperature(tempC: number | null): string {
  return tempC === null ? MISSING_VALUE : `${formatNumber(tempC)}°`;
}

export function formatPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE : `${formatNumber(percent)}%`;
}

/** Shows a decimal only where it matters, between 0 and 10 mm. */
export function formatRain(rainMm: number | null): string {
  return formatNumber(rainMm, rainMm && rainMm < 10 ? 1 : 0);
}

export function formatCoordinates({ lat, lon }: LatLon, decimalCount = 5): string {
  return `${lat.toFixed(decimalCount)}, ${lon.toFixed(decimalCount)}`;
}
