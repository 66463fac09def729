import { ERROR_STATUSES, removeNulls } from '@dinfa/core';
import { z } from 'zod';
import { ApiError, hasErrorCode } from '../../api/errors';
import type { WriteContext } from './writeContext';

/** `path` is null until the server has the photo. */
export const queuedPhotoSchema = z.object({ fileName: z.string(), path: z.string().nullable() });
export type QueuedPhoto = z.infer<typeof queuedPhotoSchema>;

export function createQueuedPhoto(fileName: string): QueuedPhoto {
  return { fileName, path: null };
}

interface PhotoWrite<Result> {
  photos: QueuedPhoto[];
  savePhotos: (photos: QueuedPhoto[]) => Promise<void>;
  attachPhotos: (paths: string[]) => Promise<Result>;
}

async function uploadPhoto(
  { api, services, userId }: WriteContext,
  fileName: string,
): Promise<QueuedPhoto> {
  const file = await services.photos.readPhoto(userId, fileName);
  // No retry can bring the file back, so this counts as a rejection.
  if (!file)
    throw new ApiError(ERROR_STATUSES.unknown_photo, 'unknown_photo', `${fileName} does not exist`);
  const { path } = await api.community.uploadPhoto(file);
  return { fileName, path };
}

async function uploadAndAttach<Result>(
  context: WriteContext,
  write: PhotoWrite<Result>,
): Promise<Result> {
  const photos = [...write.photos];
  for (const [index, photo] of write.photos.entries()) {
    if (photo.path) continue;
    photos[index] = await uploadPhoto(context, photo.fileName);
    await write.savePhotos([...photos]);
  }
  return write.attachPhotos(removeNulls(photos.map((photo) => photo.path)));
}

/** Uploads the photos that have no path yet and attaches all. Expired uploads are repeated once. */
export async function sendWithPhotos<Result>(
  context: WriteContext,
  write: PhotoWrite<Result>,
): Promise<Result> {
  try {
    return await uploadAndAttach(context, write);
  } catch (error) {
    const hasEarlierUploads = write.photos.some((photo) => photo.path);
    if (!hasEarlierUploads || !hasErrorCode(error, 'unknown_photo')) throw error;
    const photos = write.photos.map((photo) => createQueuedPhoto(photo.fileName));
    return uploadAndAttach(context, { ...write, photos });
  }
}
