import type { PermissionState } from '../../state/dependencies/geolocation';
import type { Notifications } from '../../state/dependencies/notifications';

export class FakeNotifications implements Notifications {
  permission: PermissionState = 'denied';
  /** What the user answers to the permission prompt. */
  promptAnswer: PermissionState = 'granted';
  tapNotification: (() => void) | undefined;

  configureChannel = async () => {};
  getPermission = async () => this.permission;
  requestPermission = async () => (this.permission = this.promptAnswer);
  getPushToken = async () => ({ token: 'phone-token', platform: 'android' as const });
  subscribeToTaps = (listener: () => void) => {
    this.tapNotification = listener;
    return () => (this.tapNotification = undefined);
  };
}
