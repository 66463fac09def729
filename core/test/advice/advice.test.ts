import { describe, expect, it } from 'vitest';
import {
  assessSprayHours,
  calculateDeltaT,
  getDryingAdvice,
  getFertilisingAdvice,
  getSprayAdvice,
  getWateringAdvice,
} from '../../src';
import { buildForecast } from '../builders';

/** 08:00 in Bangkok. */
const NOW = new Date('2027-01-07T01:00:00Z');
const TIME_ZONE = 'Asia/Bangkok';

function buildHours(overrides = {}) {
  return buildForecast(NOW, overrides).hours;
}

function buildUniformHours(values) {
  return buildHours().map((hour) => ({ ...hour, ...values }));
}

describe('spraying', () => {
  it.each([
    [30, 70, 4.4],
    [25, 95, 0.6],
    [36, 35, 11.8],
  ])('at %i °C and %i%% has a Delta T of %d', (tempC, humidity, expected) => {
    expect(calculateDeltaT(tempC, humidity)).toBe(expected);
  });

  it.each([
    [{ 0: { windKmh: 20 } }, 'good', undefined],
    [{ 5: { rainMm: 5 } }, 'good', undefined],
    [{ 0: { windKmh: 3.9 } }, 'caution', 'stillAir'],
    [{ 0: { tempC: 32.1 } }, 'caution', 'heat'],
    [{ 0: { humidity: 95 } }, 'caution', 'humidAir'],
    [{ 0: { humidity: 42 } }, 'caution', 'dryAir'],
    [{ 0: { isDay: false } }, 'caution', 'dark'],
    [{ 0: { windKmh: 20.2 } }, 'stop', 'strongWind'],
    [{ 0: { tempC: 35.1 } }, 'stop', 'heat'],
    [{ 0: { humidity: 25 } }, 'stop', 'dryAir'],
    [{ 0: { weatherCode: 95 } }, 'stop', 'storm'],
    [{ 4: { rainMm: 0.2 } }, 'stop', 'rain'],
    [{ 4: { rainProb: 60 } }, 'stop', 'rain'],
    [{ 0: { windKmh: null } }, 'unknown', 'missingData'],
    [{ 3: { rainMm: null } }, 'unknown', 'missingData'],
  ])('rates %j as %s (%s)', (overrides, level, reasonKind) => {
    const [hour] = assessSprayHours(buildHours(overrides));

    expect([hour.level, hour.reason?.kind]).toEqual([level, reasonKind]);
  });

  it('ends the window four hours before rain and names that rain', () => {
    expect(getSprayAdvice(buildHours({ 7: { rainProb: 80 } }))).toEqual({
      level: 'good',
      window: { startTime: '2027-01-07T01:00:00.000Z', endTime: '2027-01-07T04:00:00.000Z' },
      reason: { kind: 'rain', time: '2027-01-07T08:00:00.000Z' },
    });
  });

  it('offers a caution window when no hour is good', () => {
    expect(getSprayAdvice(buildUniformHours({ windKmh: 2 }))).toMatchObject({
      level: 'caution',
      reason: { kind: 'stillAir' },
    });
  });

  it('names the main obstacle when there is no window', () => {
    expect(getSprayAdvice(buildUniformHours({ windKmh: 30 }))).toMatchObject({
      level: 'stop',
      window: null,
      reason: { kind: 'strongWind' },
    });
  });
});

describe('fertilising', () => {
  it.each([
    [{ 5: { rainMm: 24.9 } }, 'good'],
    [{ 5: { rainMm: 25 } }, 'caution'],
    [{ 22: { rainMm: 20 }, 23: { rainMm: 20 } }, 'caution'],
    [{ 15: { rainMm: 20 }, 22: { rainMm: 15.1 } }, 'stop'],
    [{ 100: { rainMm: 60 } }, 'good'],
  ])('rates %j as %s', (overrides, level) => {
    expect(getFertilisingAdvice(buildHours(overrides), TIME_ZONE).level).toBe(level);
  });
});

describe('drying', () => {
  it('skips a single drying day for a longer run', () => {
    expect(getDryingAdvice(buildHours({ 28: { rainProb: 30 } }), TIME_ZONE)).toEqual({
      level: 'good',
      startTime: '2027-01-09T02:00:00.000Z',
      dayCount: 5,
    });
  });

  it('finds no drying day in humid air', () => {
    expect(getDryingAdvice(buildUniformHours({ humidity: 71 }), TIME_ZONE).level).toBe('stop');
  });
});

it('gives a deficit of 10 mm as 16 m³ per rai', () => {
  expect(getWateringAdvice(buildHours({ 5: { rainMm: 23.6 } }))).toMatchObject({
    level: 'caution',
    evaporationMm: 33.6,
    deficitM3PerRai: expect.closeTo(16),
  });
});

it.each([getSprayAdvice, getFertilisingAdvice, getDryingAdvice, getWateringAdvice])(
  '$name is unknown without rain values',
  (getAdvice) => {
    expect(getAdvice(buildUniformHours({ rainMm: null }), TIME_ZONE).level).toBe('unknown');
  },
);
