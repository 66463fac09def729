import type { ComponentType } from 'react';
import type { PermissionState } from './geolocation';

export interface QrCameraProps {
  /** Called repeatedly while a QR code is in view. */
  onScan: (text: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface QrScanner {
  /** Shows the system prompt unless the permission is already granted or blocked. */
  requestPermission: () => Promise<PermissionState>;
  /** The camera's picture. It fills its parent and needs the permission. */
  QrCamera: ComponentType<QrCameraProps>;
}
