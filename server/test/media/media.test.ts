import { crc32 } from 'node:zlib';
import { DAY_MS, getThumbnailPath, MAX_PHOTO_BYTES } from '@dinfa/core';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { JobsService } from '../../src/jobs/jobs.service';
import { createPost, listIds } from '../community/requests';
import { it } from '../support/fixtures';
import { buildForm, createImage, uploadPhoto } from './requests';

async function fetchMetadata(client, path: string) {
  return sharp((await client.get(path)).body).metadata();
}

/** A small PNG whose header declares `edgePx` × `edgePx` pixels. */
async function createDecompressionBomb(image = createImage().png(), edgePx = 50_000) {
  const bytes = await image.toBuffer();
  bytes.writeUInt32BE(edgePx, 16);
  bytes.writeUInt32BE(edgePx, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

function createInterlacedBomb() {
  return createDecompressionBomb(
    createImage().toColourspace('rgb16').png({ progressive: true }),
    6000,
  );
}

async function createTruncatedJpeg() {
  const bytes = await createImage(800, 600).jpeg().toBuffer();
  return bytes.subarray(0, bytes.length / 2);
}

describe('POST /media', () => {
  it('stores no GPS or other metadata', async ({ server }) => {
    const image = createImage()
      .jpeg()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '16/1 25/1 55/1' } });
    expect((await sharp(await image.toBuffer()).metadata()).exif).toBeDefined();

    await uploadPhoto(await server.signIn(), image);

    const files = [...server.mediaStorage.files.values()];
    const metadata = await Promise.all(files.map((bytes) => sharp(bytes).metadata()));
    expect(metadata.map(({ exif, xmp, iptc }) => exif ?? xmp ?? iptc)).toEqual([
      undefined,
      undefined,
    ]);
  });

  it('applies the EXIF orientation', async ({ server }) => {
    const uploader = await server.signIn();

    const path = await uploadPhoto(
      uploader,
      createImage(40, 30).jpeg().withMetadata({ orientation: 6 }),
    );

    expect(await fetchMetadata(uploader, path)).toMatchObject({ width: 30, height: 40 });
  });

  it.for(['jpeg', 'png', 'webp'])(
    'converts a large %s to a 1,600 px JPEG and a thumbnail',
    async (format, { server }) => {
      const uploader = await server.signIn();

      const path = await uploadPhoto(uploader, createImage(2000, 1000).toFormat(format));

      expect(await fetchMetadata(uploader, path)).toMatchObject({ format: 'jpeg', width: 1600 });
      expect(await fetchMetadata(uploader, getThumbnailPath(path))).toMatchObject({ width: 720 });
    },
  );

  it.for([
    ['an empty file', () => Buffer.alloc(0), 400, 'JPEG, PNG or WebP'],
    [
      'an SVG declared as JPEG',
      () => Buffer.from('<svg width="9" height="9"/>'),
      400,
      'JPEG, PNG or WebP',
    ],
    ['a truncated JPEG', createTruncatedJpeg, 400, 'truncated'],
    ['a file one byte over 10 MB', () => Buffer.alloc(MAX_PHOTO_BYTES + 1), 413, '10 MB'],
    ['a file of 11 MB', () => Buffer.alloc(11e6), 413, '10 MB'],
    ['a decompression bomb', createDecompressionBomb, 413, '40 megapixels'],
    ['a very wide image', () => createImage(20_000, 1).png().toBuffer(), 413, '16384 pixels'],
    ['a large 16-bit interlaced PNG', createInterlacedBomb, 413, '20 megapixels'],
  ])('refuses %s', async ([, createBytes, status, message], { server }) => {
    const uploader = await server.signIn();

    const response = await uploader.post('/media', buildForm(await createBytes()));

    expect(response).toMatchObject({ status, body: { message: expect.stringContaining(message) } });
    expect(server.mediaStorage.files.size).toBe(0);
  });

  it.for([
    ['JSON', {}],
    ['an empty form', new FormData()],
    ['another field name', buildForm(Buffer.alloc(9), 'photo')],
  ])('names the expected field when the body is %s', async ([, body], { server }) => {
    const response = await (await server.signIn()).post('/media', body);

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('"file"') },
    });
  });
});

describe('attachment', () => {
  it('makes an upload public', async ({ server }) => {
    const author = await server.signIn();
    const path = await uploadPhoto(author);
    expect((await server.guest.get(path)).status).toBe(404);

    await createPost(author, { photoPaths: [path] });

    expect((await server.guest.get(path)).headers.get('content-type')).toBe('image/jpeg');
  });

  it("refuses another user's upload and creates no post", async ({ server }) => {
    const photoPaths = [await uploadPhoto(await server.signIn())];

    expect((await createPost(await server.signIn(), { photoPaths })).code).toBe('unknown_photo');
    expect(await listIds(server.guest, '/posts')).toEqual([]);
  });

  it('refuses a photo of another post', async ({ server }) => {
    const author = await server.signIn();
    const { photoPaths } = await createPost(author, { photoPaths: [await uploadPhoto(author)] });

    expect((await createPost(author, { photoPaths })).code).toBe('unknown_photo');
  });
});

describe('avatar', () => {
  it('stays public after a replayed update', async ({ server }) => {
    const member = await server.signIn();
    const avatarUrl = await uploadPhoto(member);
    await member.patch('/me', { avatarUrl });

    expect((await member.patch('/me', { avatarUrl })).body.avatarUrl).toBe(avatarUrl);
    expect((await server.guest.get(avatarUrl)).status).toBe(200);
  });

  it('is no longer served after its removal', async ({ server }) => {
    const member = await server.signIn();
    const avatarUrl = await uploadPhoto(member);
    await member.patch('/me', { avatarUrl });

    await member.patch('/me', { avatarUrl: null });

    expect((await server.guest.get(avatarUrl)).status).toBe(404);
  });

  it("cannot be another user's upload", async ({ server }) => {
    const avatarUrl = await uploadPhoto(await server.signIn());

    expect((await (await server.signIn()).patch('/me', { avatarUrl })).body.code).toBe(
      'unknown_photo',
    );
  });
});

describe('deletion', () => {
  it('stops serving the photos of a deleted post', async ({ server }) => {
    const author = await server.signIn();
    const path = await uploadPhoto(author);

    await author.delete(`/posts/${(await createPost(author, { photoPaths: [path] })).id}`);

    expect((await author.get(path)).status).toBe(404);
    expect((await author.get(getThumbnailPath(path))).status).toBe(404);
  });

  it('removes only the unattached uploads that are a day old', async ({ server }) => {
    const author = await server.signIn();
    const [, postPath, avatarUrl] = [
      await uploadPhoto(author),
      await uploadPhoto(author),
      await uploadPhoto(author),
    ];
    await createPost(author, { photoPaths: [postPath] });
    await author.patch('/me', { avatarUrl });
    server.clock.advanceTime(DAY_MS);
    const recentPath = await uploadPhoto(author);

    await server.runScheduledJob('delete_unattached_uploads');

    expect([...server.mediaStorage.files.keys()].map((fileName) => `/media/${fileName}`)).toEqual(
      [postPath, avatarUrl, recentPath].flatMap((path) => [path, getThumbnailPath(path)]),
    );
  });

  it('removes every file of a deleted account', async ({ server }) => {
    const author = await server.signIn();
    await createPost(author, { photoPaths: [await uploadPhoto(author)] });
    await author.patch('/me', { avatarUrl: await uploadPhoto(author) });
    await uploadPhoto(author);

    await author.delete('/me');
    await server.app.get(JobsService).runDueJobs();

    expect(server.mediaStorage.files.size).toBe(0);
  });
});

describe('a storage failure', () => {
  it('gives 503 for an upload', async ({ server }) => {
    server.mediaStorage.isFailing = true;
    const form = buildForm(await createImage().jpeg().toBuffer());

    expect((await (await server.signIn()).post('/media', form)).status).toBe(503);
  });

  it('gives an uncached 503 for a download', async ({ server }) => {
    const uploader = await server.signIn();
    const path = await uploadPhoto(uploader);
    server.mediaStorage.isFailing = true;

    const { status, headers } = await uploader.get(path);

    expect([status, headers.get('cache-control')]).toEqual([503, 'no-store']);
  });

  it('postpones the deletion of files', async ({ server }) => {
    const uploader = await server.signIn();
    await uploadPhoto(uploader);
    server.mediaStorage.isFailing = true;
    await uploader.delete('/me');
    await server.app.get(JobsService).runDueJobs();
    server.mediaStorage.isFailing = false;

    await server.runScheduledJob('delete_unattached_uploads');

    expect(server.mediaStorage.files.size).toBe(0);
  });
});

const FILE_PART_HEAD = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

it.for([
  ['no boundary', 'multipart/form-data', '--x--'],
  ['no part', 'multipart/form-data; boundary=x', '--x--'],
  ['no delimiter', 'multipart/form-data; boundary=x', 'text'],
  ['an unfinished file', 'multipart/form-data; boundary=x', `${FILE_PART_HEAD}bytes`],
])('refuses a form with %s', async ([, contentType, body], { server }) => {
  const { token } = await server.signIn();
  const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };

  expect((await fetch(`${server.url}/media`, { method: 'POST', headers, body })).status).toBe(400);
});
