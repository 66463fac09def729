/** WMO weather codes by condition, from the mildest condition to the most severe. */
const CONDITIONS = [
  { condition: 'clear', codes: [0, 1] },
  { condition: 'partlyCloudy', codes: [2] },
  { condition: 'overcast', codes: [3] },
  { condition: 'fog', codes: [45, 48] },
  { condition: 'drizzle', codes: [51, 53, 55, 56, 57] },
  { condition: 'rain', codes: [61, 63, 66, 80, 81] },
  { condition: 'heavyRain', codes: [65, 67, 82] },
  { condition: 'snow', codes: [71, 73, 75, 77, 85, 86] },
  { condition: 'thunderstorm', codes: [95, 96, 97, 98, 99] },
] as const;

const MAX_CLOUD_COVER_CODE = 3;

export type WeatherCondition = (typeof CONDITIONS)[number]['condition'];

const CONDITIONS_BY_CODE = new Map<number | null, WeatherCondition>(
  CONDITIONS.flatMap(({ condition, codes }) => codes.map((code) => [code, condition] as const)),
);

export function getWeatherCondition(weatherCode: number | null): WeatherCondition | null {
  return CONDITIONS_BY_CODE.get(weatherCode) ?? null;
}

/** Returns the most severe condition, or the mean cloud cover when the codes hold nothing else. */
export function summarizeConditions(weatherCodes: readonly number[]): WeatherCondition | null {
  if (weatherCodes.length === 0) return null;
  if (weatherCodes.every((code) => code <= MAX_CLOUD_COVER_CODE)) {
    const codeSum = weatherCodes.reduce((sum, code) => sum + code);
    return getWeatherCondition(Math.round(codeSum / weatherCodes.length));
  }
  const presentConditions = new Set(weatherCodes.map(getWeatherCondition));
  return (
    CONDITIONS.findLast(({ condition }) => presentConditions.has(condition))?.condition ?? null
  );
}

/** Returns the nearest of the eight compass points: 0 is north and 2 is east. */
export function getCompassIndex(directionDeg: number): number {
  return Math.round(directionDeg / 45) % 8;
}
