import { MAX_PHOTO_BYTES, MEGABYTE } from '@dinfa/core';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/api-error';

const FORM_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 };

function rejectInvalidForm(cause?: unknown): never {
  throw new ApiError(
    'invalid_input',
    'body must be multipart/form-data with one file in the field "file"',
    { cause },
  );
}

/** Yields the bytes of the multipart field `file` as they arrive. */
export async function* readUpload(request: FastifyRequest): AsyncGenerator<Buffer> {
  // The plugin would wait for ever for a client that has already disconnected.
  if (request.raw.destroyed) rejectInvalidForm();
  // The plugin's own size error is lost for some chunk boundaries, so `truncated` is checked.
  const part = await request
    .file({ limits: FORM_LIMITS, throwFileSizeLimit: false })
    .catch(rejectInvalidForm);
  if (!part) rejectInvalidForm();
  try {
    yield* part.file;
  } catch (error) {
    rejectInvalidForm(error);
  }
  if (part.fieldname !== 'file') rejectInvalidForm();
  if (part.file.truncated) {
    throw new ApiError('image_too_large', `file must be at most ${MAX_PHOTO_BYTES / MEGABYTE} MB`);
  }
}
