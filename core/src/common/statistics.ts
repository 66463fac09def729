type NullableValues = readonly (number | null)[];

export function removeNulls<Value>(values: readonly (Value | null)[]): Value[] {
  return values.filter((value) => value !== null);
}

/** Ignores nulls, and returns null when no value is left. */
function reduceValues(
  values: NullableValues,
  combineValues: (first: number, second: number) => number,
): number | null {
  const knownValues = removeNulls(values);
  if (knownValues.length === 0) return null;
  return knownValues.reduce((result, value) => combineValues(result, value));
}

export function findMinimum(values: NullableValues): number | null {
  return reduceValues(values, Math.min);
}

export function findMaximum(values: NullableValues): number | null {
  return reduceValues(values, Math.max);
}

export function calculateSum(values: NullableValues): number | null {
  return reduceValues(values, (sum, value) => sum + value);
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Rounds `value` to `decimalCount` decimals. Adding 0 turns -0 into 0. */
export function roundNumber(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor + 0;
}
