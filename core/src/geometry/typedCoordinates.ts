import { normalizeDigits } from '../common';
import { latLonSchema, type LatLon } from './coordinates';

export type TypedCoordinatesError = 'unreadable' | 'swapped' | 'outOfRange';
export type TypedCoordinatesResult =
  { points: LatLon[] } | { error: TypedCoordinatesError; lineNumber: number };

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** Captures the sign, degrees, minutes and seconds. */
const ANGLE = `([-+]?)(${NUMBER})(?:° ?(?:(${NUMBER})' ?(?:(${NUMBER})")?)?)?`;
const COORDINATE_PAIR = new RegExp(`^${ANGLE} ?([NS]?)[,; ]+${ANGLE} ?([EW]?)$`);

function normalizeLine(line: string): string {
  return normalizeDigits(line.replace(/º/g, '°'))
    .replace(/[′’]/g, "'")
    .replace(/''|”/g, '"')
    .replace(/[()\s]+/g, ' ')
    .trim()
    .toUpperCase();
}

/** Converts the groups of `ANGLE` and a hemisphere letter. Returns NaN for 60 or more minutes. */
function toDecimalDegrees(groups: (string | undefined)[]): number {
  const [sign, degrees, minutes = '0', seconds = '0', hemisphere] = groups;
  if (Number(minutes) >= 60 || Number(seconds) > 60) return NaN;
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign === '-' || hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
}

function parseLine(line: string): LatLon | TypedCoordinatesError {
  const match = COORDINATE_PAIR.exec(line);
  // "16,5" can be one number with a decimal comma, so it is not read as a pair.
  if (!match || /^-?\d+,\d+$/.test(line)) return 'unreadable';
  const lat = toDecimalDegrees(match.slice(1, 6));
  const lon = toDecimalDegrees(match.slice(6));
  if (latLonSchema.safeParse({ lat, lon }).success) return { lat, lon };
  return latLonSchema.safeParse({ lat: lon, lon: lat }).success ? 'swapped' : 'outOfRange';
}

/** Reads one "latitude, longitude" pair per line, in decimal degrees or degrees-minutes-seconds. */
export function parseTypedCoordinates(text: string): TypedCoordinatesResult {
  const points: LatLon[] = [];
  for (const [index, line] of text.split('\n').map(normalizeLine).entries()) {
    if (line === '') continue;
    const result = parseLine(line);
    if (typeof result === 'string') return { error: result, lineNumber: index + 1 };
    points.push(result);
  }
  return points.length > 0 ? { points } : { error: 'unreadable', lineNumber: 1 };
}
