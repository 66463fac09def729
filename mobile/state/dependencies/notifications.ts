import type { PushToken } from '@dinfa/core';
import type { PermissionState } from './geolocation';

export interface Notifications {
  /** Creates or renames the Android channel. It must exist before a prompt or a token request. */
  configureChannel: (name: string) => Promise<void>;
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  getPushToken: () => Promise<PushToken>;
  /** Also reports the tap that started the app. Returns the unsubscriber. */
  subscribeToTaps: (listener: () => void) => () => void;
}
