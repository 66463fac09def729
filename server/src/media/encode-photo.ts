import { MAX_PHOTO_EDGE_PX, MAX_PHOTO_MEGAPIXELS, PHOTO_JPEG_QUALITY } from '@dinfa/core';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../http/api-error';

const THUMBNAIL_EDGE_PX = 720;
const THUMBNAIL_JPEG_QUALITY = 0.7;
const ENCODING_TIMEOUT_S = 20;

/** JPEG, PNG and WebP, as the hexadecimal digits of the first `SIGNATURE_BYTE_COUNT` bytes. */
const FILE_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;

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

/** sharp writes no metadata unless it is asked to, so this also removes the GPS position. */
function encodeJpeg(bytes: Buffer, maxEdgePx: number, quality: number): Promise<Buffer> {
  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: quality * 100 })
    .timeout({ seconds: ENCODING_TIMEOUT_S })
    .toBuffer()
    .catch(rejectUndecodableFile);
}

/** Validates an upload and converts it to upright JPEG files without metadata. */
export async function encodePhoto(bytes: Buffer): Promise<EncodedPhoto> {
  // sharp also decodes SVG, TIFF and other formats, whatever type the request declares.
  if (!FILE_SIGNATURE.test(bytes.toString('hex', 0, SIGNATURE_BYTE_COUNT))) {
    throw new ApiError('invalid_image', 'file must be a JPEG, PNG or WebP image');
  }
  // `metadata` reads only the header, so a decompression bomb is refused before it is decoded.
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectUndecodableFile);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new ApiError(
      'image_too_large',
      `file must have at most ${MAX_PHOTO_MEGAPIXELS} megapixels, received ${width}×${height} pixels`,
    );
  }
  return limitEncoding(async () => {
    const photo = await encodeJpeg(bytes, MAX_PHOTO_EDGE_PX, PHOTO_JPEG_QUALITY);
    return { photo, thumbnail: await encodeJpeg(photo, THUMBNAIL_EDGE_PX, THUMBNAIL_JPEG_QUALITY) };
  });
}
