import { finished } from 'node:stream';
import { MAX_PHOTO_BYTES, MEGABYTE } from '@dinfa/core';
import { Busboy, type BusboyFileStream } from '@fastify/busboy';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../http/api-error';

const FORM_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 };

interface FilePart {
  fieldName: string;
  file: BusboyFileStream;
}

/** Leaves a multipart body unread for `readUpload`. Fastify's plugin adds hooks to every route. */
export function acceptMultipartBodies(fastify: FastifyInstance): void {
  fastify.addContentTypeParser('multipart/form-data', (_request, _body, done) => done(null));
}

function rejectInvalidForm(cause?: unknown): never {
  throw new ApiError(
    'invalid_input',
    'body must be multipart/form-data with one file in the field "file"',
    { cause },
  );
}

/** Resolves when the first file starts. A later failure of the request ends the file's stream. */
function openFirstFile({ raw, headers }: FastifyRequest): Promise<FilePart> {
  return new Promise((resolve, reject) => {
    const parser = new Busboy({
      headers: { 'content-type': headers['content-type'] ?? '' },
      limits: FORM_LIMITS,
    });
    parser.on('file', (fieldName, file) => {
      file.on('error', reject);
      parser.on('error', () => file.destroy());
      resolve({ fieldName, file });
    });
    parser.on('error', reject);
    parser.on('finish', () => reject(new Error('The form has no file')));
    finished(raw, (error) => error && parser.destroy(error));
    raw.pipe(parser);
  });
}

/** Yields the bytes of the multipart field `file` as they arrive. */
export async function* readUpload(request: FastifyRequest): AsyncGenerator<Buffer> {
  const { fieldName, file } = await openFirstFile(request).catch(rejectInvalidForm);
  try {
    yield* file;
  } catch (error) {
    rejectInvalidForm(error);
  }
  if (fieldName !== 'file') rejectInvalidForm();
  if (file.truncated) {
    throw new ApiError('image_too_large', `file must be at most ${MAX_PHOTO_BYTES / MEGABYTE} MB`);
  }
}
