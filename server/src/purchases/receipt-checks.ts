import type { z } from 'zod';
import { ApiError } from '../http/api-error';

export function assertReceipt(condition: unknown, message: string): asserts condition {
  if (!condition) throw new ApiError('invalid_receipt', message);
}

/** Parses one JSON part of a receipt. `partName` names it in the error. */
export function parseReceiptJson<Part>(
  json: string,
  schema: z.ZodType<Part>,
  partName: string,
): Part {
  try {
    return schema.parse(JSON.parse(json));
  } catch (cause) {
    throw new ApiError('invalid_receipt', `${partName} does not have the expected fields`, {
      cause,
    });
  }
}
