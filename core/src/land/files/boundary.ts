import { MEGABYTE } from '../../common';
import type { LatLon } from '../../geometry';

/** Applies to the file, and again to the KML inside a KMZ archive. */
export const MAX_BOUNDARY_FILE_BYTES = 10 * MEGABYTE;

export interface Boundary {
  name: string | null;
  /** Without a closing copy of the first point. */
  points: LatLon[];
  /** The number of inner rings that were left out. */
  holeCount: number;
}

export type BoundaryFileErrorCode =
  | 'unsupportedFormat'
  | 'tooLarge'
  | 'tooManyPoints'
  | 'notUtf8'
  | 'malformed'
  | 'noBoundary'
  | 'missingColumns'
  | 'singlePointName'
  | 'projectedCoordinates'
  | 'invalidCoordinates';

export class BoundaryFileError extends Error {
  /** The CSV row that caused the error, counted from 1. */
  readonly rowNumber: number | undefined;

  constructor(
    readonly code: BoundaryFileErrorCode,
    message: string,
    options: ErrorOptions & { rowNumber?: number } = {},
  ) {
    super(options.rowNumber ? `Row ${options.rowNumber}: ${message}` : message, options);
    this.rowNumber = options.rowNumber;
  }
}

export function assertBoundaryFileSize(byteCount: number): void {
  if (byteCount > MAX_BOUNDARY_FILE_BYTES) {
    throw new BoundaryFileError(
      'tooLarge',
      `The file is too large: the limit is ${MAX_BOUNDARY_FILE_BYTES / MEGABYTE} MB, also after decompression`,
    );
  }
}
