import Papa from 'papaparse';
import { getItem, groupItems, normalizeDigits } from '../../common';
import { parseTypedCoordinates, type LatLon } from '../../geometry';
import { BoundaryFileError, type Boundary } from './boundary';
import { unescapeFormula } from './csvFormula';
import { findColumns, findCsvHeader } from './csvHeader';
import { assertDegrees, isDecimalNumber, normalizeName } from './values';

const UNIT_CELL = /^[([]?(-|°[ne]?|deg[a-z_ ]*|องศา)[)\]]?$/i;
const TOTAL_CELL = /^(total|sum|รวม)$/i;

interface PointRow {
  name: string | null;
  point: LatLon;
  rowNumber: number;
}

/** Degrees have no thousands separator, so a comma is a decimal comma. */
function normalizeCell(cell = ''): string {
  return normalizeDigits(cell.replace('º', '°')).replace(',', '.');
}

function parsePoint(latText: string, lonText: string): LatLon | undefined {
  if (isDecimalNumber(latText) && isDecimalNumber(lonText)) {
    return { lat: Number(latText), lon: Number(lonText) };
  }
  // Typed coordinates can be in parentheses, but a spreadsheet uses them for a negative number.
  if (`${latText}${lonText}`.includes('(')) return undefined;
  const result = parseTypedCoordinates(`${latText};${lonText}`);
  return 'points' in result ? result.points[0] : undefined;
}

function countCells(row: string[]): number {
  return row.findLastIndex((cell) => cell.trim() !== '') + 1;
}

function isTotalRow([firstCell = '']: string[], boundaryName: string | null): boolean {
  const label = normalizeName(firstCell);
  return TOTAL_CELL.test(label) && label !== boundaryName;
}

function readPointRows(text: string): PointRow[] {
  const { delimiter, rowIndex: headerIndex, latIndex, lonIndex, nameIndex } = findCsvHeader(text);
  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter });
  const [error] = errors;
  if (error) {
    throw new BoundaryFileError('malformed', error.message, { rowNumber: (error.row ?? 0) + 1 });
  }

  const columnCount = getItem(rows, headerIndex).length;
  const lastRowIndex = rows.findLastIndex((row) => countCells(row) > 0);
  const pointRows: PointRow[] = [];
  let name: string | null = null;
  for (const [rowIndex, row] of rows.entries()) {
    if (rowIndex <= headerIndex) continue;
    const rowNumber = rowIndex + 1;
    const [latText, lonText] = [normalizeCell(row[latIndex]), normalizeCell(row[lonIndex])];
    if (latText === '' && lonText === '') continue;
    if (UNIT_CELL.test(latText) && UNIT_CELL.test(lonText)) continue;
    if (rowIndex === lastRowIndex && isTotalRow(row, name)) continue;
    const point = parsePoint(latText, lonText);
    if (!point && findColumns(row)) continue;
    // Unquoted decimal commas add cells and shift the columns.
    if (!point || countCells(row) > columnCount) {
      throw new BoundaryFileError(
        'invalidCoordinates',
        `Expected latitude and longitude in degrees among ${columnCount} cells, received "${row.join(delimiter)}"`,
        { rowNumber },
      );
    }
    assertDegrees(point, rowNumber);
    // An empty name continues the one above it, as with merged spreadsheet cells.
    const nameCell = nameIndex === undefined ? '' : normalizeName(row[nameIndex] ?? '');
    if (nameCell) name = unescapeFormula(nameCell);
    pointRows.push({ name, point, rowNumber });
  }
  return pointRows;
}

function toBoundary(name: string | null, rows: PointRow[]): Boundary {
  return { name, points: rows.map((row) => row.point), holeCount: 0 };
}

/** Reads one point per row. Rows with the same name form one boundary. */
export function readCsv(text: string): Boundary[] {
  // Papa splits on a single kind of line ending per file.
  const rows = readPointRows(text.replace(/\r\n?/g, '\n'));
  const groups = Array.from(groupItems(rows, (row) => row.name).values());
  const [singleRow] = groups.find((group) => group.length === 1) ?? [];
  if (!singleRow) return groups.map((group) => toBoundary(getItem(group, 0).name, group));

  const areNamesPointLabels = groups.every((group) => group.length < 3);
  if (areNamesPointLabels) return [toBoundary(null, rows)];
  throw new BoundaryFileError(
    'singlePointName',
    `No other row has the name "${singleRow.name ?? ''}", so the point belongs to no boundary`,
    { rowNumber: singleRow.rowNumber },
  );
}
