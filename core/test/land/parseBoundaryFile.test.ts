import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { MAX_BOUNDARY_FILE_BYTES, parseBoundaryFile } from '../../src';

const TRIANGLE = [
  { lat: 16.5, lon: 102.5 },
  { lat: 16.5, lon: 102.75 },
  { lat: 16.75, lon: 102.5 },
];
const POSITIONS = TRIANGLE.map(({ lat, lon }) => [lon, lat]);
const CSV_ROWS = '16.5,102.5\n16.5,102.75\n16.75,102.5';
const KML_RING = `<LinearRing><coordinates>${POSITIONS.join(' ')}</coordinates></LinearRing>`;
const KML_POLYGON = `<Polygon><outerBoundaryIs>${KML_RING}</outerBoundaryIs></Polygon>`;

function parseFile(fileName: string, content: string | Uint8Array) {
  return parseBoundaryFile(fileName, Buffer.from(content));
}

function buildKml(geometry: string) {
  return `<kml><Placemark><name>Field</name>${geometry}</Placemark></kml>`;
}

function buildLine(pointCount: number) {
  return Array.from({ length: pointCount }, (_, index) => [102, index / 1000]);
}

function addNameColumn(...names: string[]) {
  const rows = CSV_ROWS.split('\n');
  return ['name,lat,lon', ...names.map((name, index) => `${name},${rows[index % 3]}`)].join('\n');
}

describe('KML and KMZ', () => {
  it('counts the holes that it leaves out', () => {
    const polygon = KML_POLYGON.replace(
      '</Polygon>',
      `<innerBoundaryIs>${KML_RING}</innerBoundaryIs></Polygon>`,
    );

    expect(parseFile('a.kml', buildKml(polygon))).toEqual([
      { name: 'Field', points: TRIANGLE, holeCount: 1 },
    ]);
  });

  it('returns each polygon of a placemark, and not its lines', () => {
    const line = '<LineString><coordinates>1,1 2,2</coordinates></LineString>';
    const kml = buildKml(`<MultiGeometry>${KML_POLYGON}${line}${KML_POLYGON}</MultiGeometry>`);

    expect(parseFile('a.kml', kml).map(({ points }) => points)).toEqual([TRIANGLE, TRIANGLE]);
  });

  it('reads positions with a space after the comma', () => {
    expect(parseFile('a.kml', buildKml(KML_POLYGON.replaceAll(',', ', ')))[0].points).toEqual(
      TRIANGLE,
    );
  });

  it('reads the KML inside a KMZ archive', () => {
    const archive = zipSync({
      'icon.png': new Uint8Array(99),
      'doc.kml': Buffer.from(buildKml(KML_POLYGON)),
    });

    expect(parseFile('A.KMZ', archive)[0].points).toEqual(TRIANGLE);
  });
});

it('joins the segments of a GPX track', () => {
  const buildSegment = (lat) =>
    `<trkseg><trkpt lat="${lat}" lon="1"/><trkpt lat="${lat}" lon="2"/></trkseg>`;

  const boundaries = parseFile(
    'a.gpx',
    `<gpx><trk>${buildSegment(1)}${buildSegment(2)}</trk></gpx>`,
  );

  expect(boundaries.map(({ points }) => points.length)).toEqual([4]);
});

describe('GeoJSON', () => {
  it('takes the name from a key that ends in "name"', () => {
    const feature = {
      type: 'Feature',
      properties: { id: 7, FIELD_NAME: 'นา\u00a01\0' },
      geometry: { type: 'Polygon', coordinates: [POSITIONS] },
    };

    expect(parseFile('a.geojson', JSON.stringify(feature))[0].name).toBe('นา 1');
  });

  it('returns an oversized line when another is within the limit', () => {
    const geometry = { type: 'MultiLineString', coordinates: [buildLine(2001), buildLine(2000)] };

    expect(parseFile('a.json', JSON.stringify(geometry))).toHaveLength(2);
  });
});

describe('CSV', () => {
  it.each([
    [
      'semicolons and decimal commas',
      `lat;lon\n${CSV_ROWS.replaceAll(',', ';').replaceAll('.', ',')}`,
    ],
    ['a title row', `Corners, north field\n\nlat,lon\n${CSV_ROWS}`],
    ['other header case and units', `LATITUDE (°),GpsLongitude\n${CSV_ROWS}`],
    ['a BOM', `\ufefflat,lon\n${CSV_ROWS}`],
    ['Thai headers and digits', `ละติจูด,ลองจิจูด\n${CSV_ROWS.replace('16', '๑๖')}`],
    ['longitude first', `X,Y\n${POSITIONS.join('\n')}`],
    ['mixed line endings and blank rows', `lat,lon\r\n,\r\n${CSV_ROWS}\n\n`],
    ['a units row', `lat,lon\ndeg,deg\n${CSV_ROWS}`],
    ['a total row', `${addNameColumn('a', 'a', 'a')}\nTotal,49.75,307.75\n`],
    ['degrees and minutes', `lat,lon\n${CSV_ROWS.replace('16.5', "16°30'N")}`],
    ['a closing point', `lat,lon\n${CSV_ROWS}\n16.5,102.5`],
    ['a name for each point', addNameColumn('P1', 'P2', 'P3')],
  ])('reads %s', (_, text) => {
    expect(parseFile('a.csv', text).map(({ points }) => points)).toEqual([TRIANGLE]);
  });

  it('groups rows by name, continuing it through empty cells', () => {
    expect(
      parseFile('a.csv', addNameColumn('North', '', '', 'South', 'South', 'South')),
    ).toMatchObject([
      { name: 'North', points: TRIANGLE },
      { name: 'South', points: TRIANGLE },
    ]);
  });

  it.each([
    ['an empty latitude', ',102.5'],
    ['swapped values', '102.5,16.5'],
    ['unquoted decimal commas', '16,5,102,5'],
    ['an accounting negative', '(16.5),102.5'],
  ])('names the row with %s', (_, row) => {
    expect(() => parseFile('a.csv', `lat,lon\n${CSV_ROWS}\n${row}`)).toThrow(
      expect.objectContaining({ code: 'invalidCoordinates', rowNumber: 5 }),
    );
  });
});

it.each([
  ['another format', 'a.shp', '', 'unsupportedFormat'],
  ['a file over 10 MB', 'a.csv', new Uint8Array(MAX_BOUNDARY_FILE_BYTES + 1), 'tooLarge'],
  [
    'a KMZ that inflates past 10 MB',
    'a.kmz',
    zipSync({ 'a.kml': new Uint8Array(MAX_BOUNDARY_FILE_BYTES + 1) }),
    'tooLarge',
  ],
  [
    'a 2,001-point line',
    'a.json',
    JSON.stringify({ type: 'LineString', coordinates: buildLine(2001) }),
    'tooManyPoints',
  ],
  ['Windows-874 text', 'a.csv', Uint8Array.of(0xb9, 0xd2), 'notUtf8'],
  ['truncated KML', 'a.kml', buildKml(KML_POLYGON).slice(0, -20), 'malformed'],
  ['a KMZ that is not an archive', 'a.kmz', 'text', 'malformed'],
  ['an unclosed CSV quote', 'a.csv', `lat,lon,note\n1,1,"a\n${CSV_ROWS}`, 'malformed'],
  [
    'only a point',
    'a.kml',
    buildKml('<Point><coordinates>1,1</coordinates></Point>'),
    'noBoundary',
  ],
  [
    'only an overlay',
    'a.kml',
    '<kml><GroundOverlay><LatLonBox><north>2</north><south>1</south><east>2</east><west>1</west></LatLonBox></GroundOverlay></kml>',
    'noBoundary',
  ],
  ['CSV without a header', 'a.csv', CSV_ROWS, 'missingColumns'],
  ['a name on one CSV row only', 'a.csv', addNameColumn('a', 'a', 'a', 'b'), 'singlePointName'],
  ['UTM metres', 'a.csv', 'Easting,Northing\n254700,1828100', 'projectedCoordinates'],
  [
    'the Indian 1975 datum',
    'a.json',
    JSON.stringify({
      type: 'Polygon',
      coordinates: [POSITIONS],
      crs: { properties: { name: 'EPSG:4240' } },
    }),
    'projectedCoordinates',
  ],
  [
    'an unreadable KML position',
    'a.kml',
    buildKml(KML_POLYGON.replace('102.75', 'x')),
    'invalidCoordinates',
  ],
  [
    'a decimal comma in GPX',
    'a.gpx',
    '<gpx><rte><rtept lat="16,5" lon="102,5"/></rte></gpx>',
    'invalidCoordinates',
  ],
  [
    'a null GeoJSON coordinate',
    'a.json',
    '{"type":"LineString","coordinates":[[1,null]]}',
    'invalidCoordinates',
  ],
])('refuses %s', (...[, fileName, content, code]) => {
  expect(() => parseFile(fileName, content)).toThrow(expect.objectContaining({ code }));
});

it("names a GPX route by its own name, not by its points' names", () => {
  const points = '<rtept lat="16" lon="103"><name>Gate</name></rtept><rtept lat="16.1" lon="103"/>';
  const text = `<gpx><rte><name><![CDATA[Rice]]> &amp; cane</name>${points}</rte></gpx>`;

  expect(parseBoundaryFile('a.gpx', new TextEncoder().encode(text))[0].name).toBe('Rice & cane');
});

it('refuses a GPX file that ends early', () => {
  const text = '<gpx><rte><rtept lat="16" lon="103"/><rtept lat="16.1" lon="103"/>';

  expect(() => parseBoundaryFile('a.gpx', new TextEncoder().encode(text))).toThrow('truncated');
});
