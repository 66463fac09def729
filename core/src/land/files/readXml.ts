import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing, type Document } from '@xmldom/xmldom';
import { BoundaryFileError, MAX_XML_ELEMENT_COUNT } from './boundary';
import { isDecimalNumber } from './values';

function assertElementCount(text: string): void {
  const startTagPattern = /<[^/!?]/g;
  for (let elementCount = 1; startTagPattern.test(text); elementCount++) {
    if (elementCount > MAX_XML_ELEMENT_COUNT) {
      throw new BoundaryFileError(
        'tooManyElements',
        `The file has too many XML elements: the limit is ${MAX_XML_ELEMENT_COUNT}`,
      );
    }
  }
}

function parseXml(text: string): Document {
  assertElementCount(text);
  return new DOMParser({ onError: onErrorStopParsing, locator: false }).parseFromString(
    text.trim(),
    'text/xml',
  );
}

/** togeojson drops or truncates a position that it cannot read, which would change the area. */
function assertPosition(values: string[]): void {
  if (values.length < 2 || values.length > 3 || !values.slice(0, 2).every(isDecimalNumber)) {
    throw new BoundaryFileError(
      'invalidCoordinates',
      `A position must hold 2 or 3 decimal numbers, received "${values.slice(0, 4).join(',')}"`,
    );
  }
}

export function readKmlFeatures(text: string): unknown[] {
  const document = parseXml(text);
  // A live list would search the whole document again after each change to it.
  for (const element of Array.from(document.getElementsByTagName('coordinates'))) {
    // Google Earth accepts spaces around the commas of a position, and togeojson does not.
    const values = (element.textContent ?? '').split(',').map((value) => value.trim());
    const coordinates = values.join(',');
    for (const position of coordinates.match(/\S+/g) ?? []) assertPosition(position.split(','));
    element.textContent = coordinates;
  }
  return kml(document).features;
}

export function readGpxFeatures(text: string): unknown[] {
  const document = parseXml(text);
  for (const tagName of ['trkpt', 'rtept']) {
    for (const element of document.getElementsByTagName(tagName)) {
      assertPosition([element.getAttribute('lon') ?? '', element.getAttribute('lat') ?? '']);
    }
  }
  return gpx(document).features;
}
