import { expect, it } from 'vitest';
import { getNameInitial, truncateText } from '../../src';

it.each([
  [1, 'น้ำ…'],
  [2, 'น้ำท่…'],
  [5, 'น้ำท่วมที่…'],
  [6, 'น้ำท่วมที่นา…'],
  [7, 'น้ำท่วมที่นาแล้…'],
])(
  'keeps Thai vowels and tone marks with their consonant at %i clusters',
  (maxClusterCount, expected) => {
    expect(truncateText('น้ำท่วมที่นาแล้ว', { maxClusterCount, maxLineCount: 1 })).toBe(expected);
  },
);

it('returns a text within the bounds unchanged', () => {
  expect(truncateText('ab\nc', { maxClusterCount: 4, maxLineCount: 2 })).toBe('ab\nc');
});

it('truncates after maxLineCount lines', () => {
  expect(truncateText('a\nb\nc', { maxClusterCount: 100, maxLineCount: 2 })).toBe('a\nb…');
});

it.each([
  ['น้ำท่วมที่นา', 'น้ำ'],
  ['เกษตรกร', 'เก'],
  ['grower', 'G'],
  ['👩🏽‍🌾 farm', '👩🏽‍🌾'],
  ['🇹🇭🇱🇦', '🇹🇭'],
  ['', ''],
])('takes the initial of "%s" as "%s"', (displayName, expected) => {
  expect(getNameInitial(displayName)).toBe(expected);
});
