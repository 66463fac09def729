import { describe, expect, it } from 'vitest';
import { findAlertMatch, findNotableAlertMatch, groupAlertEvents } from '../../src';
import { buildForecast } from '../builders';

const NOW = new Date('2027-01-07T00:00:00Z');
const STORM = { type: 'storm', threshold: 0 };
const RAIN = { type: 'rain', threshold: 10 };
const WIND = { type: 'wind', threshold: 40 };
const TEMPERATURE = { type: 'tempChange', threshold: 5, windowH: 3 };

function findMatch(condition, overrides) {
  return findAlertMatch(condition, buildForecast(NOW, overrides).hours);
}

function buildTemperatureHours(...temperatures: number[]) {
  return temperatures.map((tempC, index) => ({ ...buildForecast(NOW).hours[index], tempC }));
}

describe('findAlertMatch', () => {
  it.each([
    [RAIN, { rainMm: 10 }],
    [WIND, { windKmh: 40 }],
    [STORM, { weatherCode: 95, rainProb: null }],
    [STORM, { weatherCode: 99 }],
    [
      { ...STORM, threshold: 70 },
      { weatherCode: 95, rainProb: 70 },
    ],
  ])('matches %j with %j', (condition, hour) => {
    expect(findMatch(condition, { 5: hour }).time).toBe('2027-01-07T05:00:00.000Z');
  });

  it.each([
    [RAIN, { rainMm: 9.9 }],
    [RAIN, { rainMm: null }],
    [WIND, { windKmh: 39.9, gustKmh: 70 }],
    [STORM, { weatherCode: 94 }],
    [STORM, { weatherCode: null }],
    [
      { ...STORM, threshold: 70 },
      { weatherCode: 95, rainProb: 69 },
    ],
    [TEMPERATURE, { tempC: 23.1 }],
    [TEMPERATURE, { tempC: null }],
  ])('does not match %j with %j', (condition, hour) => {
    expect(findMatch(condition, { 5: hour })).toBeNull();
  });

  it('returns the earliest hour, not the worst', () => {
    expect(findMatch(RAIN, { 5: { rainMm: 11 }, 9: { rainMm: 40 } }).value).toBe(11);
  });

  it.each([
    [47, true],
    [48, false],
  ])('for rain at +%i h finds a match: %s', (offset, isMatch) => {
    expect(findMatch(RAIN, { [offset]: { rainMm: 15 } }) !== null).toBe(isMatch);
  });

  it('matches a drop of exactly 5 °C over exactly 3 hours', () => {
    expect(findAlertMatch(TEMPERATURE, buildTemperatureHours(32.3, 31, 29, 27.3)).value).toBe(-5);
  });

  it('does not match a change that takes 4 hours', () => {
    expect(findAlertMatch(TEMPERATURE, buildTemperatureHours(20, 21, 22.5, 24, 25))).toBeNull();
  });

  it('matches a change that reverses inside the window', () => {
    expect(findAlertMatch(TEMPERATURE, buildTemperatureHours(30, 24, 30, 30)).value).toBe(-6);
  });
});

describe('findNotableAlertMatch', () => {
  const dailyPeaks = { [-19]: { tempC: 34 }, 5: { tempC: 34 }, 29: { tempC: 34 } };

  it('ignores a change that repeats every day', () => {
    expect(findNotableAlertMatch(TEMPERATURE, buildForecast(NOW, dailyPeaks))).toBeNull();
  });

  it('finds an unusual change after an ordinary one', () => {
    const forecast = buildForecast(NOW, { ...dailyPeaks, 40: { tempC: 21 } });

    expect(findNotableAlertMatch(TEMPERATURE, forecast)).toMatchObject({
      time: '2027-01-08T16:00:00.000Z',
      value: -7,
    });
  });
});

describe('groupAlertEvents', () => {
  const event = { ruleId: 'rule', timeZone: 'Asia/Bangkok', read: false };

  it('groups by the local forecast day', () => {
    const times = ['2027-01-07T17:00:00Z', '2027-01-07T16:00:00Z', '2027-01-07T02:00:00Z'];

    const items = groupAlertEvents(times.map((forecastTime) => ({ ...event, forecastTime })));

    expect(items.map((item) => item.repeatCount)).toEqual([1, 2]);
  });

  it('keeps a group read when a repeat arrives', () => {
    const repeat = { ...event, forecastTime: '2027-01-07T08:00:00Z' };

    expect(groupAlertEvents([repeat, { ...repeat, read: true }])[0].read).toBe(true);
  });
});
