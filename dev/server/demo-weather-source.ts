import { clampNumber, HOUR_MS, roundNumber, type ForecastHour, type LatLon } from '@dinfa/core';
import type { WeatherSource } from '../../server/src/forecast/weather-source';
import { sampleNoise } from './noise';

const THAI_UTC_OFFSET_HOURS = 7;
/** Storm strength by day, so that every week has both storms and a dry spell. */
const DAILY_STORM_STRENGTHS = [0.1, 0.45, 1, 0.2, 0, 0, 0.7];

function selectWeatherCode(rainMm: number, cloudCover: number): number {
  if (rainMm >= 7) return 95;
  if (rainMm >= 1) return 80;
  if (rainMm > 0) return 51;
  return Math.round(clampNumber(cloudCover, 0, 1) * 3);
}

/** Generates one hour of Thai weather with afternoon storms. The same input gives the same hour. */
export function createDemoHour(point: LatLon, timeMs: number): ForecastHour {
  const localHours = timeMs / HOUR_MS + THAI_UTC_OFFSET_HOURS;
  const hourOfDay = localHours % 24;
  const seed = roundNumber(point.lat + point.lon, 1);
  const stormStrength = DAILY_STORM_STRENGTHS[Math.floor(localHours / 24) % 7] ?? 0;
  const storm = stormStrength * Math.exp(-(((hourOfDay - 16) / 2.4) ** 2));
  const warmth = (1 + Math.cos(((hourOfDay - 14.5) / 12) * Math.PI)) / 2;
  const sunHeight = Math.max(0, Math.sin(((hourOfDay - 6) / 12) * Math.PI));
  const rainMm = roundNumber(Math.max(0, storm - 0.15) * 15, 1);
  const windKmh = 3 + 6 * warmth + 6 * sampleNoise(localHours / 7, seed) + 16 * storm;
  return {
    time: new Date(timeMs).toISOString(),
    tempC: roundNumber(21 + 10 * warmth + 3 * sampleNoise(localHours / 30, seed) - 6 * storm, 1),
    rainMm,
    rainProb: Math.round(clampNumber(12 * stormStrength + 130 * storm, 0, 95)),
    windKmh: roundNumber(windKmh, 1),
    windDirDeg: Math.round(170 + 110 * sampleNoise(localHours / 11, seed + 1)),
    gustKmh: roundNumber(windKmh * 1.7, 1),
    humidity: Math.round(clampNumber(86 - 38 * warmth + 8 * stormStrength + 40 * storm, 0, 99)),
    weatherCode: selectWeatherCode(
      rainMm,
      stormStrength + 0.55 * sampleNoise(localHours / 5, seed),
    ),
    et0Mm: roundNumber(0.6 * sunHeight * (1 - 0.5 * stormStrength), 2),
    isDay: hourOfDay >= 6 && hourOfDay < 18,
  };
}

export const demoWeatherSource: WeatherSource = {
  fetchSeries: async (point) => {
    const startMs = (Math.floor(Date.now() / HOUR_MS) - 24) * HOUR_MS;
    const hours = Array.from({ length: 240 }, (_, index) =>
      createDemoHour(point, startMs + index * HOUR_MS),
    );
    return {
      timeZone: 'Asia/Bangkok',
      source: { name: 'Demo data · ข้อมูลสาธิต', url: null },
      hours,
      modelTemperatures: hours.map((hour) => [hour.tempC, null, null, null]),
    };
  },
};
