import { PHOTO_JPEG_QUALITY } from '@dinfa/core';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PhotoLimits, PhotoRequest, Photos } from '../state/dependencies/photos';
import { toPermissionState } from './permissions';

/** In the document directory, because the system may empty the cache while a post is queued. */
function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'photos', userId);
}

function getPhotoFile(userId: string, fileName: string): File {
  return new File(getUserDirectory(userId), fileName);
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The system's gallery picker needs no permission. */
function launchPicker({ source, maxCount }: PhotoRequest): Promise<ImagePickerResult> {
  if (source === 'camera') return launchCameraAsync({ mediaTypes: 'images' });
  return launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
}

async function compressPhoto(uri: string, maxEdgePx: number): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a size of 0, so the decoded, upright image is measured.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > maxEdgePx) {
    context.resize(original.width > original.height ? { width: maxEdgePx } : { height: maxEdgePx });
  }
  const resized = await context.renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  // Frees the bitmaps before the next photo is decoded, without waiting for garbage collection.
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return new File(result.uri);
}

async function storePhotos(
  userId: string,
  { assets }: ImagePickerResult,
  { maxCount, maxEdgePx }: PhotoLimits,
): Promise<string[]> {
  const directory = getUserDirectory(userId);
  directory.create({ intermediates: true, idempotent: true });
  const fileNames: string[] = [];
  // Older Android pickers ignore `selectionLimit`.
  for (const { uri } of assets?.slice(0, maxCount) ?? []) {
    const file = await compressPhoto(uri, maxEdgePx);
    await file.move(directory);
    fileNames.push(file.name);
  }
  return fileNames;
}

export const photos: Photos = {
  requestCameraPermission: async () => toPermissionState(await requestCameraPermissionsAsync()),
  pickPhotos: async (userId, request) => storePhotos(userId, await launchPicker(request), request),
  recoverPhotos: async (userId, limits) => {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? storePhotos(userId, result, limits) : [];
  },
  getPhotoUri: (userId, fileName) => getPhotoFile(userId, fileName).uri,
  readPhoto: async (userId, fileName) => {
    const file = getPhotoFile(userId, fileName);
    return file.exists ? file : null;
  },
  deletePhotos: (userId, fileNames) => {
    for (const fileName of fileNames) deleteEntry(getPhotoFile(userId, fileName));
  },
  deleteAllPhotos: (userId) => deleteEntry(getUserDirectory(userId)),
};
