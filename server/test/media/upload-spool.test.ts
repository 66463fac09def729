import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { expect, onTestFinished, vi } from 'vitest';
import { MAX_CONCURRENT_UPLOAD_COUNT, UploadSpool } from '../../src/media/upload-spool';
import { RateLimitsService } from '../../src/rate-limits/rate-limits.service';
import { it } from '../support/fixtures';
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

function startPartialUpload(server, token: string) {
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
  });
  upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nphoto');
  return { abortUpload: () => once(upload.destroy(), 'error') };
}

function spyOnSpool() {
  const runWithFile = vi.spyOn(UploadSpool.prototype, 'runWithFile');
  onTestFinished(() => runWithFile.mockRestore());
  return runWithFile.mock;
}

it('releases an upload whose client disconnects during the file', async ({ server }) => {
  const spool = spyOnSpool();
  const { abortUpload } = startPartialUpload(server, (await server.signIn()).token);
  await expect.poll(() => spool.calls).toHaveLength(1);

  await abortUpload();

  await expect.poll(() => spool.settledResults).toMatchObject([{ type: 'rejected' }]);
});

it('releases an upload whose client disconnects before the file is read', async ({ server }) => {
  const spool = spyOnSpool();
  const { abortUpload } = startPartialUpload(server, (await server.signIn()).token);

  vi.spyOn(server.app.get(RateLimitsService), 'consumeQuota').mockImplementation(async () => {
    await abortUpload();
    await server.guest.get('/health');
  });

  await expect.poll(() => spool.settledResults).toMatchObject([{ type: 'rejected' }]);
});
