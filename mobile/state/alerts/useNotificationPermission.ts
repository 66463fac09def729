import { useQuery } from '@tanstack/react-query';
import { alertMessages } from '../../i18n/alerts';
import { useMessages } from '../../i18n/messages';
import type { PermissionState } from '../dependencies/geolocation';
import { useServices } from '../ServicesProvider';
import { DEVICE_SCOPE } from '../storage/keys';

const PERMISSION_KEY = [DEVICE_SCOPE, 'notificationPermission'] as const;

interface NotificationPermission {
  permission: PermissionState | undefined;
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications, queryClient } = useServices();
  const { channelName } = useMessages(alertMessages);
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: notifications.getPermission,
    // The user may return from the system settings.
    refetchOnWindowFocus: 'always',
  });
  const requestPermission = async (): Promise<void> => {
    await notifications.configureChannel(channelName);
    queryClient.setQueryData(PERMISSION_KEY, await notifications.requestPermission());
  };
  return { permission, requestPermission };
}
