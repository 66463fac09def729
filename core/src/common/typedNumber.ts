export type TypedNumberError = 'empty' | 'ambiguousComma' | 'notNumeric';
export type TypedNumberResult = { value: number } | { error: TypedNumberError };

const THAI_ZERO_CODE = 0x0e50;
const PLAIN_NUMBER = /^[-+]?(\d+\.?\d*|\.\d+)$/;
const GROUPED_NUMBER = /^[-+]?[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
const NUMBER_WITH_COMMA = /^[-+]?[\d.]*,[\d.,]*$/;

/** Converts Thai and full-width digits, typographic minus signs and spaces to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO_CODE))
    .replace(/[−–]/g, '-')
    .replace(/[\u200b-\u200f]/g, '')
    .trim();
}

/** Reads a number as people type it. A comma is accepted only as a thousands separator. */
export function parseTypedNumber(text: string): TypedNumberResult {
  const normalized = normalizeDigits(text);
  if (normalized === '') return { error: 'empty' };
  if (PLAIN_NUMBER.test(normalized) || GROUPED_NUMBER.test(normalized)) {
    return { value: Number(normalized.replace(/[, ]/g, '')) };
  }
  return { error: NUMBER_WITH_COMMA.test(normalized) ? 'ambiguousComma' : 'notNumeric' };
}
