import {
  isSamePoint,
  MAX_POLYGON_POINT_COUNT,
  removeRepeatedPoints,
  type LatLon,
} from '../../geometry';
import { assertBoundaryFileSize, BoundaryFileError, type Boundary } from './boundary';
import { readCsv } from './readCsv';
import { readGeoJson } from './readGeoJson';
import { readGpx } from './readGpx';
import { readKmlFeatures } from './readKml';
import { extractKmlEntries } from './readKmz';

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new BoundaryFileError('notUtf8', 'The file must be UTF-8 text', { cause });
  }
}

function readFeatures(features: unknown[]): Boundary[] {
  return readGeoJson({ type: 'FeatureCollection', features });
}

function readByExtension(fileName: string, bytes: Uint8Array): Boundary[] {
  switch (fileName.slice(fileName.lastIndexOf('.')).toLowerCase()) {
    case '.kml':
      return readFeatures(readKmlFeatures(decodeText(bytes)));
    case '.kmz':
      return readFeatures(extractKmlEntries(bytes).map(decodeText).flatMap(readKmlFeatures));
    case '.gpx':
      return readGpx(decodeText(bytes));
    case '.geojson':
    case '.json':
      return readGeoJson(JSON.parse(decodeText(bytes)));
    case '.csv':
    case '.tsv':
    case '.txt':
      return readCsv(decodeText(bytes));
    default:
      throw new BoundaryFileError(
        'unsupportedFormat',
        `fileName must end in .kml, .kmz, .geojson, .gpx or .csv, received "${fileName}"`,
      );
  }
}

function readBoundaries(fileName: string, bytes: Uint8Array): Boundary[] {
  try {
    return readByExtension(fileName, bytes);
  } catch (cause) {
    if (cause instanceof BoundaryFileError) throw cause;
    throw new BoundaryFileError(
      'malformed',
      `"${fileName}" is truncated or is not valid in the format of its extension`,
      { cause },
    );
  }
}

function removeClosingPoint(points: LatLon[]): LatLon[] {
  const [first, last] = [points[0], points.at(-1)];
  return first && last && isSamePoint(first, last) ? points.slice(0, -1) : points;
}

export function exceedsPointLimit({ points }: Boundary): boolean {
  return points.length > MAX_POLYGON_POINT_COUNT;
}

/**
 * Returns one boundary per outer ring or, in a file with no polygon, one per line or track. At
 * least one is within the point limit. Every failure is a `BoundaryFileError`.
 */
export function parseBoundaryFile(fileName: string, bytes: Uint8Array): Boundary[] {
  assertBoundaryFileSize(bytes.length);
  const boundaries = readBoundaries(fileName, bytes)
    .map((boundary) => ({ ...boundary, points: removeClosingPoint(boundary.points) }))
    .filter((boundary) => removeRepeatedPoints(boundary.points).length >= 2);
  if (boundaries.length === 0) {
    throw new BoundaryFileError(
      'noBoundary',
      'The file has no boundary: no polygon, line or track',
    );
  }
  if (boundaries.every(exceedsPointLimit)) {
    throw new BoundaryFileError(
      'tooManyPoints',
      `Every boundary in the file has too many points: the limit is ${MAX_POLYGON_POINT_COUNT}`,
    );
  }
  return boundaries;
}
