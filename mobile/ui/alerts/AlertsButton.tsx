import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactNode } from 'react';
import { alertMessages } from '../../i18n/alerts';
import { useMessages } from '../../i18n/messages';
import { useAlertHistory } from '../../state/alerts/useAlertHistory';
import { IconButton } from '../IconButton';

export function AlertsButton(): ReactNode {
  const messages = useMessages(alertMessages);
  const unreadCount = useAlertHistory().unreadItems.length;
  return (
    <IconButton
      icon={BellIcon}
      label={unreadCount > 0 ? messages.unreadAlerts(unreadCount) : messages.alerts}
      badgeCount={unreadCount}
      onPress={() => router.push('/alerts')}
    />
  );
}
