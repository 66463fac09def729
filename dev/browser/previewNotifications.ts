import type { Notifications } from '@dinfa/mobile/state/dependencies/notifications';

/** The dev server prints each push instead of sending it. */
export const previewNotifications: Notifications = {
  configureChannel: async () => {},
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  getPushToken: async () => ({ token: 'preview', platform: 'android' }),
  subscribeToTaps: () => () => {},
};
