import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ApiError } from '../http/api-error';

/** Bounds the temporary files of one instance to 1 GB. */
export const MAX_CONCURRENT_UPLOAD_COUNT = 100;
const RETRY_AFTER_S = 10;

export type UploadBytes = Buffer | AsyncIterable<Buffer>;

/** Keeps uploads on disk while they arrive and wait for the encoder, so they take no memory. */
export class UploadSpool {
  private uploadCount = 0;

  async runWithFile<Result>(
    bytes: UploadBytes,
    processFile: (filePath: string) => Promise<Result>,
  ): Promise<Result> {
    if (this.uploadCount >= MAX_CONCURRENT_UPLOAD_COUNT) {
      const message = `The limit is ${MAX_CONCURRENT_UPLOAD_COUNT} concurrent uploads per instance`;
      throw new ApiError('service_unavailable', message, { retryAfterS: RETRY_AFTER_S });
    }
    const filePath = join(tmpdir(), `dinfa-upload-${randomUUID()}`);
    this.uploadCount++;
    try {
      await writeFile(filePath, bytes, { flag: 'wx', mode: 0o600 });
      return await processFile(filePath);
    } finally {
      this.uploadCount--;
      await rm(filePath, { force: true });
    }
  }
}
