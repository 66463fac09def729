import type { LatLon } from '@dinfa/core';
import { buildSeries, type HourOverrides } from '../../../core/test/builders';
import type { Clock } from '../../src/common/clock';
import type { WeatherSource } from '../../src/forecast/weather-source';

export class FakeWeatherSource implements WeatherSource {
  readonly requestedPoints: LatLon[] = [];
  /** Offsets count from the hour of each fetch. */
  hourOverrides: HourOverrides = {};
  isFailing = false;

  constructor(private readonly clock: Clock) {}

  async fetchSeries(point: LatLon) {
    this.requestedPoints.push(point);
    if (this.isFailing) throw new Error('FakeWeatherSource.isFailing is true');
    const hours = buildSeries(this.clock.getNow(), this.hourOverrides);
    return {
      timeZone: 'Asia/Bangkok',
      source: { name: 'Test weather', url: 'https://weather.example' },
      hours,
      modelTemperatures: hours.map((hour) => [hour.tempC, null, null, null]),
    };
  }
}
