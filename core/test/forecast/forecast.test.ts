import { describe, expect, it } from 'vitest';
import {
  addMilliseconds,
  createPlaceKey,
  HOUR_MS,
  selectForecastWindow,
  summarizeConditions,
  summarizeDays,
} from '../../src';
import { buildForecast, buildSeries } from '../builders';

/** 10:20 in Bangkok. */
const NOW = new Date('2027-01-07T03:20:00Z');

describe('createPlaceKey', () => {
  it('rounds to three decimals', () => {
    expect(createPlaceKey({ lat: 13.75634, lon: 100.5 })).toBe('13.756,100.500');
  });

  it('gives one key on both sides of zero', () => {
    expect(createPlaceKey({ lat: -0.0001, lon: 0.0001 })).toBe('0.000,0.000');
  });

  it('snaps to a coarser grid', () => {
    expect(createPlaceKey({ lat: 13.776, lon: 100.52 }, 0.05)).toBe('13.800,100.500');
  });
});

describe('selectForecastWindow', () => {
  it('starts at the hour that contains now', () => {
    expect(selectForecastWindow(buildSeries(NOW), NOW).hours[0].time).toBe(
      '2027-01-07T03:00:00.000Z',
    );
  });

  it('fills hours past the end of the series with nulls', () => {
    const { hours } = selectForecastWindow(buildSeries(NOW), addMilliseconds(NOW, 72 * HOUR_MS));

    expect(hours[167]).toMatchObject({ time: '2027-01-17T02:00:00.000Z', rainMm: null });
  });

  it('returns null for a series that has ended', () => {
    expect(selectForecastWindow(buildSeries(NOW), addMilliseconds(NOW, 216 * HOUR_MS))).toBeNull();
  });
});

describe('summarizeDays', () => {
  it('returns seven days from the local date', () => {
    const now = new Date('2027-01-07T18:30:00Z');

    const dates = summarizeDays(buildForecast(now), now).map((day) => day.date.slice(8));

    expect(dates).toEqual(['08', '09', '10', '11', '12', '13', '14']);
  });

  it("counts today's past hours but not yesterday's", () => {
    const forecast = buildForecast(NOW, { [-11]: { rainMm: 9 }, [-10]: { rainMm: 2 } });

    expect(summarizeDays(forecast, NOW)[0].rainMm).toBe(2);
  });

  it('gives null, not 0, for a day without rain values', () => {
    const forecast = buildForecast(NOW);
    forecast.hours.forEach((hour) => (hour.rainMm = null));

    expect(summarizeDays(forecast, NOW)[1].rainMm).toBeNull();
  });

  it('leaves out the partly covered last day of an old forecast', () => {
    const days = summarizeDays(buildForecast(NOW), addMilliseconds(NOW, 30 * HOUR_MS));

    expect(days.at(-1).date).toBe('2027-01-13');
  });
});

describe('summarizeConditions', () => {
  it('ranks heavy rain above showers, whose code is higher', () => {
    expect(summarizeConditions([1, 80, 65])).toBe('heavyRain');
  });

  it('does not call a day overcast for one cloudy hour', () => {
    expect(summarizeConditions([0, 0, 0, 3])).toBe('clear');
  });
});
