import { HOUR_MS, type Forecast, type ForecastHour, type PlotInput } from '../src';

export const KHON_KAEN = { lat: 16.432, lon: 102.823 };

/** A square with 40 m sides. */
export const SQUARE_POINTS = [
  { lat: 16, lon: 103 },
  { lat: 16, lon: 103.0003737 },
  { lat: 16.0003615, lon: 103.0003737 },
  { lat: 16.0003615, lon: 103 },
];

/** Overrides by the offset in hours from the current hour. */
export type HourOverrides = Record<number, Partial<ForecastHour>>;

function buildHour(overrides: Partial<ForecastHour> = {}): ForecastHour {
  return {
    time: '2027-01-07T03:00:00.000Z',
    tempC: 28,
    rainMm: 0,
    rainProb: 5,
    windKmh: 9,
    windDirDeg: 45,
    gustKmh: 14,
    humidity: 65,
    weatherCode: 1,
    et0Mm: 0.2,
    isDay: true,
    ...overrides,
  };
}

/** Builds 24 past and 216 upcoming hours of calm, dry weather. */
export function buildSeries(now: Date, overrides: HourOverrides = {}): ForecastHour[] {
  const currentHourMs = Math.floor(now.getTime() / HOUR_MS) * HOUR_MS;
  return Array.from({ length: 240 }, (_, index) => {
    const offset = index - 24;
    const time = new Date(currentHourMs + offset * HOUR_MS).toISOString();
    return buildHour({ time, ...overrides[offset] });
  });
}

export function buildForecast(now: Date, overrides: HourOverrides = {}): Forecast {
  const series = buildSeries(now, overrides);
  return {
    placeKey: '16.432,102.823',
    fetchedAt: now.toISOString(),
    timeZone: 'Asia/Bangkok',
    source: { name: 'Test weather', url: 'https://weather.example' },
    pastHours: series.slice(0, 24),
    hours: series.slice(24, 192),
  };
}

export function buildPlotInput(overrides: Partial<PlotInput> = {}): PlotInput {
  return { name: 'North field', kind: 'polygon', points: SQUARE_POINTS, ...overrides };
}
