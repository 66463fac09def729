import { kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing, type Document } from '@xmldom/xmldom';
import { assertPosition } from './values';

function parseXml(text: string): Document {
  return new DOMParser({ onError: onErrorStopParsing, locator: false }).parseFromString(
    text.trim(),
    'text/xml',
  );
}

export function readKmlFeatures(text: string): unknown[] {
  const document = parseXml(text);
  // A live list would search the whole document again after each change to it.
  for (const element of Array.from(document.getElementsByTagName('coordinates'))) {
    // Google Earth accepts spaces around the commas of a position, and togeojson does not.
    const values = (element.textContent ?? '').split(',').map((value) => value.trim());
    const coordinates = values.join(',');
    // togeojson drops or truncates a position that it cannot read, which would change the area.
    for (const position of coordinates.match(/\S+/g) ?? []) assertPosition(position.split(','));
    element.textContent = coordinates;
  }
  return kml(document).features;
}
