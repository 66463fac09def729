import { PHOTO_JPEG_QUALITY } from '@dinfa/core';
import type { Photos } from '@dinfa/mobile/state/dependencies/photos';

function createPhotoKey(userId: string, fileName: string): string {
  return `preview.photo.${userId}.${fileName}`;
}

function chooseImageFiles(): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: true,
  });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function compressToDataUrl(file: File, maxEdgePx: number): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width * scale;
  canvas.height = bitmap.height * scale;
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY);
}

/** Uses the browser's file chooser for both sources, and keeps photos in `localStorage`. */
export const previewPhotos: Photos = {
  requestCameraPermission: async () => 'granted',
  pickPhotos: async (userId, { maxCount, maxEdgePx }) => {
    const storePhoto = async (file: File): Promise<string> => {
      const fileName = `${crypto.randomUUID()}.jpg`;
      localStorage.setItem(
        createPhotoKey(userId, fileName),
        await compressToDataUrl(file, maxEdgePx),
      );
      return fileName;
    };
    return Promise.all((await chooseImageFiles()).slice(0, maxCount).map(storePhoto));
  },
  recoverPhotos: async () => [],
  getPhotoUri: (userId, fileName) => localStorage.getItem(createPhotoKey(userId, fileName)) ?? '',
  readPhoto: async (userId, fileName) => {
    const dataUrl = localStorage.getItem(createPhotoKey(userId, fileName));
    return dataUrl ? (await fetch(dataUrl)).blob() : null;
  },
  deletePhotos: (userId, fileNames) => {
    for (const fileName of fileNames) localStorage.removeItem(createPhotoKey(userId, fileName));
  },
  deleteAllPhotos: (userId) => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(createPhotoKey(userId, ''))) localStorage.removeItem(key);
    }
  },
};
