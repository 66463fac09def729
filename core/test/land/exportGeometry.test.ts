import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { exportGeometry, GEOMETRY_FORMATS, parseBoundaryFile } from '../../src';
import { SQUARE_POINTS } from '../builders';
import { fieldArbitrary, PROPERTY_OPTIONS } from './arbitraries';

describe.each(GEOMETRY_FORMATS)('%s', (format) => {
  function exportAndImport(name, points) {
    const { fileName, text } = exportGeometry({ name, points }, format);
    return parseBoundaryFile(fileName, Buffer.from(text));
  }

  it('returns the same points after export and import', () => {
    const property = fc.property(fieldArbitrary, (points) => {
      expect(exportAndImport('Field', points)).toEqual([{ name: 'Field', points, holeCount: 0 }]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('exports two points as a line', () => {
    const line = SQUARE_POINTS.slice(0, 2);

    expect(exportAndImport('Fence', line)[0].points).toEqual(line);
  });

  it.each(['=1+1', "'=1", '<b>&', ']]>', 'a,"b";c', 'นาหลังบ้าน 🌾', 'Total'])(
    'keeps the name %s as text',
    (name) => {
      expect(exportAndImport(name, SQUARE_POINTS)).toMatchObject([{ name, points: SQUARE_POINTS }]);
    },
  );
});

it('escapes a formula in CSV, and leaves a negative coordinate a number', () => {
  const { text } = exportGeometry({ name: '=1+1', points: [{ lat: -16.5, lon: 103 }] }, 'csv');

  expect(text.split('\r\n')[1]).toBe(`"'=1+1",1,-16.5,103,`);
});

it('drops control characters that XML cannot hold', () => {
  expect(exportGeometry({ name: 'a\x01b', points: SQUARE_POINTS }, 'kml').text).toContain(
    '<name>ab</name>',
  );
});

it('writes a tiny GPX coordinate without an exponent', () => {
  expect(exportGeometry({ name: 'Well', points: [{ lat: 5e-7, lon: 9 }] }, 'gpx').text).toMatch(
    /<wpt lat="0\.000000\d+" lon="9">/,
  );
});

it.each([
  ['../../นา 1', 'นา-1.kml'],
  ['/?', 'dinfa.kml'],
])('names the file for "%s" %s', (name, expected) => {
  expect(exportGeometry({ name, points: SQUARE_POINTS }, 'kml').fileName).toBe(expected);
});
