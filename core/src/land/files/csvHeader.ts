import Papa from 'papaparse';
import { BoundaryFileError } from './boundary';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;

/** Words of the latitude and longitude headers, in order of preference. */
const COORDINATE_HEADERS: [lat: RegExp, lon: RegExp][] = [
  [/\b(lat|latitude)\b|ละติจูด/, /\b(lon|lng|long|longitude)\b|ลอง[จต]ิจูด/],
  [/\b(y|northing)\b/, /\b(x|easting)\b/],
];
const NAME_HEADERS = [/^((plot|field|boundary)( ?(name|id))?|(ชื่อ)?แปลง)$/, /^(name|ชื่อ)$/];

export interface CsvColumns {
  latIndex: number;
  lonIndex: number;
  nameIndex: number | undefined;
}

export interface CsvHeader extends CsvColumns {
  delimiter: string;
  rowIndex: number;
}

/** Converts "GPS_Latitude (°)" and "gpsLatitude" to "gps latitude". */
function normalizeHeader(cell: string): string {
  return cell
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z\u0e00-\u0e7f]+/g, ' ')
    .trim();
}

/** Returns the column indexes if `row` is a header row. */
export function findColumns(row: string[]): CsvColumns | undefined {
  const headers = row.map(normalizeHeader);
  const findIndex = (pattern: RegExp): number => headers.findIndex((text) => pattern.test(text));
  const nameIndex = NAME_HEADERS.map(findIndex).find((index) => index >= 0);
  return COORDINATE_HEADERS.map(([lat, lon]) => ({
    latIndex: findIndex(lat),
    lonIndex: findIndex(lon),
    nameIndex,
  })).find(({ latIndex, lonIndex }) => latIndex >= 0 && lonIndex >= 0 && latIndex !== lonIndex);
}

/** The header selects the delimiter, because title rows and decimal commas mislead Papa's guess. */
export function findCsvHeader(text: string): CsvHeader {
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER }).data;
    for (const [rowIndex, row] of rows.entries()) {
      const columns = findColumns(row);
      if (columns) return { ...columns, delimiter, rowIndex };
    }
  }
  throw new BoundaryFileError(
    'missingColumns',
    `No header with "latitude" and "longitude" columns is in the first ${MAX_HEADER_ROW_NUMBER} rows`,
  );
}
