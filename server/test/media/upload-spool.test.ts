import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { MAX_CONCURRENT_UPLOAD_COUNT, UploadSpool } from '../../src/media/upload-spool';
import { runConcurrently } from '../support/http-client';

const BYTES = Buffer.from('photo');

it('deletes the temporary file after a failure', async () => {
  const failure = await new UploadSpool()
    .runWithFile(BYTES, (filePath) => Promise.reject({ filePath, existed: existsSync(filePath) }))
    .catch((reason) => reason);

  expect([failure.existed, existsSync(failure.filePath)]).toEqual([true, false]);
});

it('refuses uploads only while the limit is reached', async () => {
  const spool = new UploadSpool();
  const readUpload = () => spool.runWithFile(BYTES, (filePath) => readFile(filePath));
  const uploads = runConcurrently(MAX_CONCURRENT_UPLOAD_COUNT, readUpload);

  await expect(readUpload()).rejects.toMatchObject({ code: 'service_unavailable' });
  await uploads;
  expect(await readUpload()).toEqual(BYTES);
});
