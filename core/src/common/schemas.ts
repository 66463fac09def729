import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();
export const timeSchema = z.iso.datetime();

/** PostgreSQL cannot store a NUL character or an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Trimmed user text with `minLength` to `maxLength` characters. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      'must not contain a NUL character or an unpaired surrogate',
    );
}

/** A number in a query string. `z.coerce.number()` would read an empty value as 0. */
export const queryNumberSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?(e-?\d+)?$/, 'must be a decimal number')
  .transform(Number);

export const idParamsSchema = z.object({ id: idSchema });
export type IdParams = z.infer<typeof idParamsSchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
