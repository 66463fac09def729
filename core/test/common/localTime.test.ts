import { expect, it } from 'vitest';
import { formatClockTime, getLocalTime } from '../../src';

it('returns the next date in Bangkok at 18:30 UTC', () => {
  expect(getLocalTime('2027-01-07T18:30:00Z', 'Asia/Bangkok').date).toBe('2027-01-08');
});

it('applies an offset that is not a whole hour', () => {
  expect(formatClockTime('2027-01-07T17:30:00Z', 'Asia/Yangon')).toBe('00:00');
});

it('formats midnight in UTC as hour 0 of the same date', () => {
  expect(getLocalTime('2027-01-07T00:00:00Z', 'UTC')).toMatchObject({ day: 7, hour: 0 });
});

it.each([
  ['2027-03-14T06:59:30Z', '01:59'],
  ['2027-03-14T07:00:00Z', '03:00'],
])('follows the daylight-saving change in Toronto at %s', (time, expected) => {
  expect(formatClockTime(time, 'America/Toronto')).toBe(expected);
});
