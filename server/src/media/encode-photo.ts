import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MAX_PHOTO_EDGE_PX, MAX_PHOTO_MEGAPIXELS, PHOTO_JPEG_QUALITY } from '@dinfa/core';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { ApiError } from '../http/api-error';

const THUMBNAIL_EDGE_PX = 720;
const THUMBNAIL_JPEG_QUALITY = 0.7;
const ENCODING_TIMEOUT_S = 20;

/** JPEG, PNG and WebP, as the hexadecimal digits of the first `SIGNATURE_BYTE_COUNT` bytes. */
const FILE_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;

/** The memory for an image that is decoded whole: the pixel limit at 8-bit RGB. */
const MAX_DECODED_BYTES = MAX_PHOTO_MEGAPIXELS * 1e6 * 3;
/** Resizing buffers whole rows, so its memory grows with the width. */
const MAX_INPUT_EDGE_PX = 16_384;

/** A progressive 40-megapixel file is decoded whole, so concurrency determines peak memory. */
const limitEncoding = pLimit(1);

// An upload is decoded only once, so the cache would only keep its pixels in memory.
sharp.cache(false);

export interface EncodedPhoto {
  photo: Buffer;
  thumbnail: Buffer;
}

function rejectUndecodableFile(cause: unknown): never {
  throw new ApiError('invalid_image', 'file is truncated or corrupt', { cause });
}

/** Returns the memory per pixel that the decoder needs for an interlaced or progressive image. */
function getDecodedPixelBytes({ format, depth, channels, chromaSubsampling }: Metadata): number {
  const sampleCount = chromaSubsampling === '4:2:0' ? Math.min(channels, 1.5) : channels;
  // JPEG coefficients have 16 bits.
  return sampleCount * (format === 'jpeg' || depth === 'ushort' ? 2 : 1);
}

function getMaxMegapixels(metadata: Metadata): number {
  if (!metadata.isProgressive) return MAX_PHOTO_MEGAPIXELS;
  const megapixels = Math.floor(MAX_DECODED_BYTES / getDecodedPixelBytes(metadata) / 1e6);
  return Math.min(megapixels, MAX_PHOTO_MEGAPIXELS);
}

function assertDecodableSize(metadata: Metadata): void {
  const { width, height } = metadata;
  const maxMegapixels = getMaxMegapixels(metadata);
  if (width * height > maxMegapixels * 1e6) {
    throw new ApiError(
      'image_too_large',
      `file must have at most ${maxMegapixels} megapixels, received ${width}×${height} pixels`,
    );
  }
  if (Math.max(width, height) > MAX_INPUT_EDGE_PX) {
    throw new ApiError(
      'image_too_large',
      `file must have at most ${MAX_INPUT_EDGE_PX} pixels per side, received ${width}×${height} pixels`,
    );
  }
}

/** sharp writes no metadata unless it is asked to, so this also removes the GPS position. */
function encodeJpeg(input: string | Buffer, maxEdgePx: number, quality: number): Promise<Buffer> {
  return sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: quality * 100 })
    .timeout({ seconds: ENCODING_TIMEOUT_S })
    .toBuffer()
    .catch(rejectUndecodableFile);
}

/** Validates an upload and converts it to upright JPEG files without metadata. */
export async function encodePhoto(filePath: string): Promise<EncodedPhoto> {
  const signature = await buffer(createReadStream(filePath, { end: SIGNATURE_BYTE_COUNT - 1 }));
  // sharp also decodes SVG, TIFF and other formats, whatever type the request declares.
  if (!FILE_SIGNATURE.test(signature.toString('hex'))) {
    throw new ApiError('invalid_image', 'file must be a JPEG, PNG or WebP image');
  }
  // `metadata` reads only the header, so a decompression bomb is refused before it is decoded.
  const metadata = await sharp(filePath, { limitInputPixels: false })
    .metadata()
    .catch(rejectUndecodableFile);
  assertDecodableSize(metadata);
  return limitEncoding(async () => {
    const photo = await encodeJpeg(filePath, MAX_PHOTO_EDGE_PX, PHOTO_JPEG_QUALITY);
    return { photo, thumbnail: await encodeJpeg(photo, THUMBNAIL_EDGE_PX, THUMBNAIL_JPEG_QUALITY) };
  });
}
