import type { PermissionState } from './geolocation';

export type PhotoSource = 'camera' | 'gallery';

export interface PhotoLimits {
  maxCount: number;
  maxEdgePx: number;
}

export interface PhotoRequest extends PhotoLimits {
  source: PhotoSource;
}

/**
 * Picks photos and keeps them, per user, until they are uploaded. Callers store file names,
 * because the absolute path of the iOS document directory changes with an app update.
 */
export interface Photos {
  requestCameraPermission: () => Promise<PermissionState>;
  /** Stores compressed copies and returns their file names. A cancelled picker returns none. */
  pickPhotos: (userId: string, request: PhotoRequest) => Promise<string[]>;
  /** Like `pickPhotos`, for a picker that finished after Android had ended the app to free memory. */
  recoverPhotos: (userId: string, limits: PhotoLimits) => Promise<string[]>;
  getPhotoUri: (userId: string, fileName: string) => string;
  /** Returns a part for `FormData`, or null when the file no longer exists. */
  readPhoto: (userId: string, fileName: string) => Promise<Blob | null>;
  deletePhotos: (userId: string, fileNames: readonly string[]) => void;
  deleteAllPhotos: (userId: string) => void;
}
