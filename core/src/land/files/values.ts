import type { LatLon } from '../../geometry';
import { BoundaryFileError } from './boundary';

const DECIMAL_NUMBER = /^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i;
const MAX_ANGLE_DEG = 360;

/** Puts a name on one line, without control characters or no-break spaces. */
export function normalizeName(text: string): string {
  return text.replace(/[\s\0-\x1f]+/g, ' ').trim();
}

export function isDecimalNumber(text: string): boolean {
  return DECIMAL_NUMBER.test(text.trim());
}

/** Throws unless `lat` and `lon` are in the range of degrees. */
export function assertDegrees({ lat, lon }: LatLon, rowNumber?: number): void {
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return;
  if (Math.max(Math.abs(lat), Math.abs(lon)) > MAX_ANGLE_DEG) {
    throw new BoundaryFileError(
      'projectedCoordinates',
      `Coordinates must be WGS 84 degrees, received the projected coordinates x ${lon}, y ${lat}`,
      { rowNumber },
    );
  }
  throw new BoundaryFileError(
    'invalidCoordinates',
    `Latitude must be within ±90 and longitude within ±180, received ${lat} and ${lon}`,
    { rowNumber },
  );
}

export function assertPosition(values: string[]): void {
  if (values.length < 2 || values.length > 3 || !values.slice(0, 2).every(isDecimalNumber)) {
    throw new BoundaryFileError(
      'invalidCoordinates',
      `A position must hold 2 or 3 decimal numbers, received "${values.slice(0, 4).join(',')}"`,
    );
  }
}
