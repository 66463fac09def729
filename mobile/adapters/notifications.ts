import { ALERT_CHANNEL_ID, pushTokenSchema } from '@dinfa/core';
import * as ExpoNotifications from 'expo-notifications';
import type { Notifications } from '../state/dependencies/notifications';
import { toPermissionState } from './permissions';

// Without a handler, a notification that arrives in the foreground is not shown.
ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifications: Notifications = {
  configureChannel: async (name) => {
    await ExpoNotifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
      name,
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  },
  getPermission: () => ExpoNotifications.getPermissionsAsync().then(toPermissionState),
  requestPermission: () => ExpoNotifications.requestPermissionsAsync().then(toPermissionState),
  getPushToken: async () => {
    const { type, data } = await ExpoNotifications.getDevicePushTokenAsync();
    return pushTokenSchema.parse({ token: data, platform: type });
  },
  subscribeToTaps: (listener) => {
    const handleTap = (): void => {
      ExpoNotifications.clearLastNotificationResponse();
      listener();
    };
    if (ExpoNotifications.getLastNotificationResponse()) handleTap();
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },
};
