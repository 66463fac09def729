import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import type { TestUser } from '../support/test-server';

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

export function buildForm(bytes: Buffer, fieldName = 'file') {
  const form = new FormData();
  form.append(fieldName, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Uploads `image` and returns its path. */
export async function uploadPhoto(uploader: TestUser, image = createImage().jpeg()) {
  return (await uploader.post('/media', buildForm(await image.toBuffer()))).body.path;
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'dinfa-media-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}
