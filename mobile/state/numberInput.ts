import { parseTypedNumber, type TypedNumberError } from '@dinfa/core';
import type { z } from 'zod';

interface NumberRange {
  min: number;
  max: number;
  isMinAllowed: boolean;
  isInteger: boolean;
}

/** A text field that holds a number. An empty field has neither `value` nor `error`. */
export interface NumberInput {
  text: string;
  value?: number;
  /** A `NumberRange` is the range, in the typed unit, that the number is outside of. */
  error?: TypedNumberError | NumberRange;
}

/** Validates `text` with the API's `schema`. `unitFactor` converts the typed unit to the schema's. */
export function readNumberInput(text: string, schema: z.ZodNumber, unitFactor = 1): NumberInput {
  const result = parseTypedNumber(text);
  if ('error' in result) return result.error === 'empty' ? { text } : { text, error: result.error };

  const value = result.value * unitFactor;
  if (schema.safeParse(value).success) return { text, value };
  const min = schema.minValue ?? -Infinity;
  const max = schema.maxValue ?? Infinity;
  const isMinAllowed = schema.safeParse(min).success;
  const isInteger = schema.format === 'safeint';
  return { text, error: { min: min / unitFactor, max: max / unitFactor, isMinAllowed, isInteger } };
}

/** Like `readNumberInput`, but an empty field is an error. */
export function readRequiredNumberInput(text: string, schema: z.ZodNumber): NumberInput {
  const input = readNumberInput(text, schema);
  return input.value === undefined ? { error: 'empty', ...input } : input;
}
