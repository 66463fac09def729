import sax from 'sax';
import type { LatLon } from '../../geometry';
import type { Boundary } from './boundary';
import { assertDegrees, assertPosition, normalizeName } from './values';

const PATH_ELEMENTS = ['trk', 'rte'];
const POINT_ELEMENTS = ['trkpt', 'rtept'];

function readPoint({ lat = '', lon = '' }: Record<string, unknown>): LatLon {
  assertPosition([String(lon), String(lat)]);
  const point = { lat: Number(lat), lon: Number(lon) };
  assertDegrees(point);
  return point;
}

/**
 * Returns each route, and each track with its segments joined. GPX has several elements per point,
 * and a DOM of them takes about 45 times the file's size, so the file is read as a stream of tags.
 */
export function readGpx(text: string): Boundary[] {
  const boundaries: Boundary[] = [];
  const openElements: string[] = [];
  const parser = sax.parser(true);

  parser.onerror = (error): never => {
    throw error;
  };
  parser.onopentag = ({ name, attributes }): void => {
    const localName = name.slice(name.indexOf(':') + 1);
    openElements.push(localName);
    if (PATH_ELEMENTS.includes(localName))
      boundaries.push({ name: null, points: [], holeCount: 0 });
    if (POINT_ELEMENTS.includes(localName)) boundaries.at(-1)?.points.push(readPoint(attributes));
  };
  parser.onclosetag = (): void => void openElements.pop();
  parser.ontext = parser.oncdata = (content): void => {
    const [parent = '', element] = openElements.slice(-2);
    const boundary = boundaries.at(-1);
    if (boundary && element === 'name' && PATH_ELEMENTS.includes(parent)) {
      boundary.name = (boundary.name ?? '') + content;
    }
  };
  parser.write(text.trim()).close();

  return boundaries.map((boundary) => ({
    ...boundary,
    name: normalizeName(boundary.name ?? '') || null,
  }));
}
