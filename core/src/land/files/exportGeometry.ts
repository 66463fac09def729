import type { Feature, Geometry } from 'geojson';
import Papa from 'papaparse';
import { getItem } from '../../common';
import type { LatLon } from '../../geometry';
import type { SurveyPoint } from '../schemas';
import { FORMULA_START } from './csvFormula';

export const GEOMETRY_FORMATS = ['kml', 'geojson', 'gpx', 'csv'] as const;
export type GeometryFormat = (typeof GEOMETRY_FORMATS)[number];

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
/** Without it, Excel does not read a CSV file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** A Thai character takes 3 bytes, and a file name can have 255. */
const MAX_BASE_NAME_LENGTH = 60;
/** Holds all 17 significant digits of an angle down to 1e-33°. */
const MAX_DECIMAL_COUNT = 50;

/** One point is exported as a point, two as a line and more as a polygon. */
export interface NamedGeometry {
  name: string;
  points: readonly SurveyPoint[];
}

export interface GeometryFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** Also drops the characters that XML 1.0 cannot represent. */
function escapeXml(text: string): string {
  return text
    .replace(/[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

/** Keeps full precision without the exponent notation that GPX forbids. */
function formatDegrees(angleDeg: number): string {
  const text = String(angleDeg);
  return text.includes('e') ? angleDeg.toFixed(MAX_DECIMAL_COUNT) : text;
}

function closeRing(points: readonly LatLon[]): readonly LatLon[] {
  return points.length < 3 ? points : [...points, getItem(points, 0)];
}

function createKmlGeometry(points: readonly LatLon[]): string {
  const positions = closeRing(points).map(({ lat, lon }) => [lon, lat].map(formatDegrees).join());
  const coordinates = `<coordinates>${positions.join(' ')}</coordinates>`;
  if (points.length === 1) return `<Point>${coordinates}</Point>`;
  if (points.length === 2) return `<LineString>${coordinates}</LineString>`;
  return `<Polygon><outerBoundaryIs><LinearRing>${coordinates}</LinearRing></outerBoundaryIs></Polygon>`;
}

function writeKml({ name, points }: NamedGeometry): string {
  return `${XML_DECLARATION}
<kml xmlns="http://www.opengis.net/kml/2.2">
  <Placemark>
    <name>${escapeXml(name)}</name>
    <Style><PolyStyle><color>40ffffff</color></PolyStyle></Style>
    ${createKmlGeometry(points)}
  </Placemark>
</kml>
`;
}

function writeGpx({ name, points }: NamedGeometry): string {
  const nameElement = `<name>${escapeXml(name)}</name>`;
  const positions = closeRing(points).map(
    ({ lat, lon }) => `lat="${formatDegrees(lat)}" lon="${formatDegrees(lon)}"`,
  );
  const trackPoints = positions.map((position) => `    <trkpt ${position}/>\n`).join('');
  const content =
    points.length === 1
      ? `<wpt ${getItem(positions, 0)}>${nameElement}</wpt>`
      : `<trk>${nameElement}<trkseg>\n${trackPoints}  </trkseg></trk>`;
  return `${XML_DECLARATION}
<gpx version="1.1" creator="Dinfa" xmlns="http://www.topografix.com/GPX/1/1">
  ${content}
</gpx>
`;
}

function createGeoJsonGeometry(points: readonly LatLon[]): Geometry {
  const positions = closeRing(points).map(({ lat, lon }) => [lon, lat]);
  if (points.length === 1) return { type: 'Point', coordinates: getItem(positions, 0) };
  if (points.length === 2) return { type: 'LineString', coordinates: positions };
  return { type: 'Polygon', coordinates: [positions] };
}

function writeGeoJson({ name, points }: NamedGeometry): string {
  const geometry = createGeoJsonGeometry(points);
  const feature: Feature = { type: 'Feature', properties: { name }, geometry };
  return JSON.stringify({ type: 'FeatureCollection', features: [feature] });
}

function writeCsv({ name, points }: NamedGeometry): string {
  const fields = ['name', 'point', 'latitude', 'longitude', 'accuracy_m'];
  const data = points.map(({ lat, lon, accuracyM }, index) => [
    name,
    index + 1,
    lat,
    lon,
    accuracyM,
  ]);
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_START });
}

const WRITERS = {
  kml: { mimeType: 'application/vnd.google-earth.kml+xml', writeText: writeKml },
  geojson: { mimeType: 'application/geo+json', writeText: writeGeoJson },
  gpx: { mimeType: 'application/gpx+xml', writeText: writeGpx },
  csv: { mimeType: 'text/csv', writeText: writeCsv },
};

/** Keeps only Latin and Thai letters and digits, which are safe in any path and file URI. */
function createBaseName(name: string): string {
  const words = name.match(/[a-z0-9\u0e01-\u0e59]+/gi) ?? ['dinfa'];
  return words.join('-').slice(0, MAX_BASE_NAME_LENGTH);
}

/** `geometry.points` is not empty. */
export function exportGeometry(geometry: NamedGeometry, format: GeometryFormat): GeometryFile {
  const { mimeType, writeText } = WRITERS[format];
  const fileName = `${createBaseName(geometry.name)}.${format}`;
  return { fileName, mimeType, text: writeText(geometry) };
}
