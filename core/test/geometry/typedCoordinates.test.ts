import { expect, it } from 'vitest';
import { parseTypedCoordinates } from '../../src';

it.each([
  '16.5, 102.75',
  '16.5,102.75',
  '(16.5 102.75)',
  '16.5\t102.75\r\n',
  '๑๖.๕, ๑๐๒.๗๕',
  '16.5° N, 102.75° E',
  `16°30'00.0"N 102°45'00.0"E`,
  '16° 30′ 0″ n; 102° 45′ 0″ e',
])('reads %j', (text) => {
  expect(parseTypedCoordinates(text)).toEqual({ points: [{ lat: 16.5, lon: 102.75 }] });
});

it('reads the southern and western hemispheres as negative', () => {
  expect(parseTypedCoordinates('23.5S 46.5W')).toEqual({ points: [{ lat: -23.5, lon: -46.5 }] });
});

it('names the line that cannot be read', () => {
  expect(parseTypedCoordinates('16, 103\n\nnorth')).toEqual({ error: 'unreadable', lineNumber: 3 });
});

it.each([
  ['102.75, 16.5', 'swapped'],
  ['267000, 1818000', 'outOfRange'],
  [`16°75'N 102°45'E`, 'outOfRange'],
  ['16,5 102,75', 'unreadable'],
  ['16,5', 'unreadable'],
])('reports "%s" as %s', (text, error) => {
  expect(parseTypedCoordinates(text)).toEqual({ error, lineNumber: 1 });
});
