import { randomUUID } from 'node:crypto';
import type { PermissionState } from '../../state/dependencies/geolocation';
import type { PhotoRequest, Photos } from '../../state/dependencies/photos';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWNgaGAAAAEEAIEl6+oTAAAAAElFTkSuQmCC',
  'base64',
);

export class FakePhotos implements Photos {
  cameraPermission: PermissionState = 'granted';
  /** How many photos the user tries to select in the picker. */
  selectedCount = 1;
  recoverableCount = 0;
  readonly requests: PhotoRequest[] = [];
  readonly storedUris = new Set<string>();

  requestCameraPermission = async () => this.cameraPermission;

  pickPhotos = async (userId: string, request: PhotoRequest) => {
    this.requests.push(request);
    return this.storePhotos(userId, Math.min(this.selectedCount, request.maxCount));
  };

  recoverPhotos = async (userId: string) => this.storePhotos(userId, this.recoverableCount);

  getPhotoUri = (userId: string, fileName: string) => `file:///photos/${userId}/${fileName}`;

  /** Like expo-file-system's `File`, the result has `bytes` and is not an instance of `Blob`. */
  readPhoto = async (userId: string, name: string) =>
    this.storedUris.has(this.getPhotoUri(userId, name))
      ? { name, type: 'image/png', bytes: async () => ONE_PIXEL_PNG }
      : null;

  deletePhotos = (userId: string, fileNames: readonly string[]) =>
    fileNames.forEach((fileName) => this.storedUris.delete(this.getPhotoUri(userId, fileName)));

  deleteAllPhotos = (userId: string) =>
    this.storedUris.forEach((uri) => uri.includes(userId) && this.storedUris.delete(uri));

  private storePhotos(userId: string, count: number) {
    const fileNames = Array.from({ length: count }, () => `${randomUUID()}.png`);
    fileNames.forEach((fileName) => this.storedUris.add(this.getPhotoUri(userId, fileName)));
    return fileNames;
  }
}
