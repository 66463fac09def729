import { Unzip, UnzipInflate } from 'fflate';
import { assertBoundaryFileSize, BoundaryFileError } from './boundary';

/** Deflate expands by at most about 1,000 times, so one chunk inflates to at most 16 MB. */
const INPUT_CHUNK_BYTES = 16 * 1024;

function joinChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns the KML entries of `archive`. It counts inflated bytes, as a declared size can be false. */
export function extractKmlEntries(archive: Uint8Array): Uint8Array[] {
  const entries: Uint8Array[][] = [];
  let inflatedByteCount = 0;

  const unzip = new Unzip((entry) => {
    if (!/\.kml$/i.test(entry.name) || entry.name.startsWith('__MACOSX/')) return;
    const chunks: Uint8Array[] = [];
    entries.push(chunks);
    entry.ondata = (error, chunk): void => {
      if (error) throw error;
      inflatedByteCount += chunk.length;
      assertBoundaryFileSize(inflatedByteCount);
      chunks.push(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < archive.length; start += INPUT_CHUNK_BYTES) {
    const end = start + INPUT_CHUNK_BYTES;
    unzip.push(archive.subarray(start, end), end >= archive.length);
  }

  if (entries.length === 0) {
    throw new BoundaryFileError('malformed', 'A KMZ file must be a ZIP archive with a .kml entry');
  }
  return entries.map(joinChunks);
}
