import { DAY_MS, HOUR_MS } from '@dinfa/core';
import { createTimeTicks, insertGaps } from '../../ui/stations/chart/chartData';

function listTickTexts(dayCount: number) {
  const toMs = Date.parse('2027-01-07T03:20:00Z');
  return createTimeTicks(toMs - dayCount * DAY_MS, toMs, 'Asia/Bangkok').map(({ text }) => text);
}

it('leaves a gap where a bucket is missing', () => {
  const [first, second, fourth] = [1, 2, 4].map((hour) => ({ time: `2027-01-07T0${hour}:00:00Z` }));

  expect(insertGaps([first, second, fourth], HOUR_MS)).toEqual([first, second, null, fourth]);
});

it('labels one day at round local hours', () => {
  expect(listTickTexts(1)).toEqual(['12:00', '18:00', '00:00', '06:00']);
});

it('labels a week with local dates', () => {
  expect(listTickTexts(7)).toEqual(['1/1', '3/1', '5/1', '7/1']);
});
