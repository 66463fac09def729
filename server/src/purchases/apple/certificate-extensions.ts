import type { X509Certificate } from 'node:crypto';
import { getItem } from '@dinfa/core';

const EXTENSIONS_TAG = 0xa3;
const LONG_LENGTH_FLAG = 0x80;

interface DerElement {
  tag: number;
  content: Buffer;
}

function readElements(bytes: Buffer): DerElement[] {
  const elements: DerElement[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const lengthByte = bytes.readUInt8(offset + 1);
    const lengthByteCount = Math.max(lengthByte - LONG_LENGTH_FLAG, 0);
    const length = lengthByteCount > 0 ? bytes.readUIntBE(offset + 2, lengthByteCount) : lengthByte;
    const start = offset + 2 + lengthByteCount;
    elements.push({ tag: bytes.readUInt8(offset), content: bytes.subarray(start, start + length) });
    offset = start + length;
  }
  return elements;
}

function readFirstContent(bytes: Buffer): Buffer {
  return getItem(readElements(bytes), 0).content;
}

/** Returns the DER-encoded OID of each extension, in hex. `X509Certificate` does not list them. */
export function listExtensionOids(certificate: X509Certificate): string[] {
  const signedFields = readElements(readFirstContent(readFirstContent(certificate.raw)));
  const extensionsField = signedFields.find(({ tag }) => tag === EXTENSIONS_TAG);
  if (!extensionsField) return [];
  const extensions = readElements(readFirstContent(extensionsField.content));
  return extensions.map(({ content }) => readFirstContent(content).toString('hex'));
}
