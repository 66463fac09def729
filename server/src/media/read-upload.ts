import { MAX_PHOTO_BYTES, MEGABYTE } from '@dinfa/core';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/api-error';

const FORM_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 };
const INVALID_FORM_MESSAGE = 'body must be multipart/form-data with one file in the field "file"';

/** Returns the bytes of the multipart field `file`. */
export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file({ limits: FORM_LIMITS });
    const bytes = await part?.toBuffer();
    if (bytes && part?.fieldname === 'file') return bytes;
  } catch (cause) {
    if (cause instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError(
        'image_too_large',
        `file must be at most ${MAX_PHOTO_BYTES / MEGABYTE} MB`,
      );
    }
    throw new ApiError('invalid_input', INVALID_FORM_MESSAGE, { cause });
  }
  throw new ApiError('invalid_input', INVALID_FORM_MESSAGE);
}
