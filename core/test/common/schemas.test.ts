import { expect, it } from 'vitest';
import { createTextSchema } from '../../src';

const textSchema = createTextSchema(1, 20);

it('keeps Thai text and emoji', () => {
  expect(textSchema.parse(' นาข้าว 🌾 ')).toBe('นาข้าว 🌾');
});

it.each([
  ['a NUL character', 'a\0b'],
  ['an unpaired surrogate', 'a\ud83c'],
  ['only spaces', '   '],
])('rejects text with %s', (_, text) => {
  expect(textSchema.safeParse(text).success).toBe(false);
});
