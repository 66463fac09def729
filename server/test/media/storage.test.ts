import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { describe, expect, it } from 'vitest';
import { DirectoryMediaStorage } from '../../src/media/directory-media-storage';
import { S3MediaStorage } from '../../src/media/s3-media-storage';
import { startLoopbackServer } from '../support/loopback-server';
import { createTemporaryDirectory } from './requests';

const BYTES = Buffer.from([0xff, 0xd8, 0xff, 0]);

async function createS3Storage(handleRequest, timeoutMs?: number) {
  const { origin } = await startLoopbackServer(handleRequest);
  return new S3MediaStorage({
    endpoint: origin,
    bucket: 'photos',
    region: 'test-region',
    accessKeyId: 'test-key',
    secretAccessKey: 'test-secret',
    timeoutMs,
  });
}

function sendS3Error(response, status: number, code: string) {
  response.writeHead(status).end(`<Error><Code>${code}</Code></Error>`);
}

function createInMemoryS3Storage() {
  const objects = new Map();
  return createS3Storage(async (request, response) => {
    const { method, url } = request;
    if (method === 'PUT') objects.set(url, await buffer(request));
    if (method === 'DELETE') objects.delete(url);
    if (method !== 'GET') response.end();
    else if (objects.has(url)) response.end(objects.get(url));
    else sendS3Error(response, 404, 'NoSuchKey');
  });
}

async function createDirectoryStorage() {
  return new DirectoryMediaStorage(join(await createTemporaryDirectory(), 'media'));
}

describe.each([
  ['DirectoryMediaStorage', createDirectoryStorage],
  ['S3MediaStorage', createInMemoryS3Storage],
])('%s', (_, createStorage) => {
  it('reads the bytes that it wrote', async () => {
    const storage = await createStorage();

    await storage.writeFile('a.jpg', BYTES);

    expect(await storage.readFile('a.jpg')).toEqual(BYTES);
  });

  it('returns null for a file that was deleted twice', async () => {
    const storage = await createStorage();
    await storage.writeFile('a.jpg', BYTES);

    await storage.deleteFile('a.jpg');
    await storage.deleteFile('a.jpg');

    expect(await storage.readFile('a.jpg')).toBeNull();
  });
});

describe('S3 requests', () => {
  it('are signed and path-style', async () => {
    const storage = await createS3Storage(({ url, headers }, response) =>
      response.end(`${url} ${headers.authorization}`),
    );

    expect(String(await storage.readFile('a.jpg'))).toMatch(
      /^\/photos\/a.jpg AWS4-HMAC-SHA256 Credential=test-key\/\d{8}\/test-region\/s3\//,
    );
  });

  it.each([
    [404, 'NoSuchBucket'],
    [403, 'SignatureDoesNotMatch'],
    [500, 'InternalError'],
  ])('fail on status %i with %s', async (status, code) => {
    const storage = await createS3Storage((_, response) => sendS3Error(response, status, code));

    await expect(storage.readFile('a.jpg')).rejects.toThrow(code);
  });

  it.each([
    ['headers', () => {}],
    ['body', (_, response) => response.write('partial')],
  ])('time out while waiting for the %s', async (_, handleRequest) => {
    const storage = await createS3Storage(handleRequest, 100);

    await expect(storage.readFile('a.jpg')).rejects.toThrow(/abort/);
  });

  it('time out after a garbage collection', async () => {
    setFlagsFromString('--expose-gc');
    const storage = await createS3Storage(() => runInNewContext('gc()'), 500);

    await expect(storage.writeFile('a.jpg', BYTES)).rejects.toThrow(/abort/);
  });
});
