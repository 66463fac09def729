import { expect, it } from 'vitest';
import { parseTypedNumber } from '../../src';

it.each(['1600', '1,600', '๑๖๐๐', ' 1600.0 ', '1 600', '１６００'])(
  'reads "%s" as 1600',
  (text) => {
    expect(parseTypedNumber(text)).toEqual({ value: 1600 });
  },
);

it('reads a typographic minus sign', () => {
  expect(parseTypedNumber('−0.5')).toEqual({ value: -0.5 });
});

it.each(['1,5', '0,500', '1.600,5', '12,34'])('reports the comma in "%s"', (text) => {
  expect(parseTypedNumber(text)).toEqual({ error: 'ambiguousComma' });
});

it.each(['abc', '1e3', '0x10', '1.2.3', '-'])('rejects "%s"', (text) => {
  expect(parseTypedNumber(text)).toEqual({ error: 'notNumeric' });
});

it('does not read blank text as 0', () => {
  expect(parseTypedNumber('  ')).toEqual({ error: 'empty' });
});
