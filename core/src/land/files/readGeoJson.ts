import { z } from 'zod';
import type { LatLon } from '../../geometry';
import { BoundaryFileError, type Boundary } from './boundary';
import { assertDegrees, normalizeName } from './values';

/** WGS 84, and ETRS89 and NAD83, which agree with it to about 2 m. */
const SUPPORTED_CRS = /(CRS:?84h?|\b(4326|4979|4258|4269))$/i;
/** Property keys that can hold a feature's name, in order of preference. */
const NAME_KEY_PATTERNS = [/^name$/i, /^(title$|label$|ชื่อ)/i, /name$/i];

const lineSchema = z.array(z.tuple([z.number(), z.number()], z.unknown()));
const linesSchema = z.array(lineSchema);
const childrenSchema = z.array(z.unknown());
const propertiesSchema = z.record(z.string(), z.unknown());
type Properties = z.infer<typeof propertiesSchema>;

const nodeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('FeatureCollection'), features: childrenSchema }),
  z.object({ type: z.literal('GeometryCollection'), geometries: childrenSchema }),
  z.object({
    type: z.literal('Feature'),
    geometry: z.unknown(),
    properties: propertiesSchema.catch({}),
  }),
  z.object({ type: z.literal('Polygon'), coordinates: linesSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(linesSchema) }),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: linesSchema }),
  z.object({ type: z.literal(['Point', 'MultiPoint']) }),
]);
const crsSchema = z.object({ crs: z.object({ properties: z.object({ name: z.string() }) }) });

type Line = z.infer<typeof lineSchema>;

interface Shape {
  isPolygon: boolean;
  /** A polygon's outer ring and then its holes, or a single line. */
  lines: Line[];
  properties: Properties;
}

function parseNode(value: unknown): z.infer<typeof nodeSchema> {
  const { data, error } = nodeSchema.safeParse(value);
  if (data) return data;
  if (error.issues[0]?.path[0] !== 'coordinates') throw error;
  throw new BoundaryFileError(
    'invalidCoordinates',
    'Each position in "coordinates" must be an array of numbers, longitude first',
    { cause: error },
  );
}

function collectShapes(value: unknown, properties: Properties = {}): Shape[] {
  const node = parseNode(value);
  const createPolygon = (lines: Line[]): Shape => ({ isPolygon: true, lines, properties });
  const createLine = (line: Line): Shape => ({ isPolygon: false, lines: [line], properties });
  switch (node.type) {
    case 'FeatureCollection':
      return node.features.flatMap((feature) => collectShapes(feature));
    case 'GeometryCollection':
      return node.geometries.flatMap((geometry) => collectShapes(geometry, properties));
    case 'Feature':
      // togeojson reports the extent of a KML overlay or network link as a polygon with this key.
      if (!node.geometry || '@geometry-type' in node.properties) return [];
      return collectShapes(node.geometry, node.properties);
    case 'Polygon':
      return [createPolygon(node.coordinates)];
    case 'MultiPolygon':
      return node.coordinates.map(createPolygon);
    case 'LineString':
      return [createLine(node.coordinates)];
    case 'MultiLineString':
      return node.coordinates.map(createLine);
    case 'Point':
    case 'MultiPoint':
      return [];
  }
}

function findName(properties: Properties): string | null {
  for (const pattern of NAME_KEY_PATTERNS) {
    for (const [key, value] of Object.entries(properties)) {
      if (!pattern.test(key) || (typeof value !== 'string' && typeof value !== 'number')) continue;
      const name = normalizeName(String(value));
      if (name !== '') return name;
    }
  }
  return null;
}

function toPoint([lon, lat]: Line[number]): LatLon {
  const point = { lat, lon };
  assertDegrees(point);
  return point;
}

/** Returns the outer rings in `geoJson` or, if it has no polygon, its lines. */
export function readGeoJson(geoJson: unknown): Boundary[] {
  const crsName = crsSchema.safeParse(geoJson).data?.crs.properties.name;
  if (crsName && !SUPPORTED_CRS.test(crsName.trim())) {
    throw new BoundaryFileError(
      'projectedCoordinates',
      `Coordinates must be WGS 84 degrees, received the projected or local system ${crsName}`,
    );
  }
  const shapes = collectShapes(geoJson).filter((shape) => shape.lines.length > 0);
  const polygons = shapes.filter((shape) => shape.isPolygon);
  return (polygons.length > 0 ? polygons : shapes).map(
    ({ lines: [outline = [], ...holes], properties }) => ({
      name: findName(properties),
      points: outline.map(toPoint),
      holeCount: holes.length,
    }),
  );
}
