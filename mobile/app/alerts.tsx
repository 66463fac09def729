import { useLocalSearchParams } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { useState, type ReactNode } from 'react';
import { alertMessages } from '../i18n/alerts';
import { useMessages } from '../i18n/messages';
import { useUserId } from '../state/accounts/useSession';
import { useAlertHistory } from '../state/alerts/useAlertHistory';
import { SignInPrompt } from '../ui/accounts/SignInPrompt';
import { AlertHistoryPage } from '../ui/alerts/AlertHistoryPage';
import { AlertRulesPage } from '../ui/alerts/AlertRulesPage';
import type { AlertsView } from '../ui/alerts/AlertsViewControl';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';

export default function AlertsScreen(): ReactNode {
  const messages = useMessages(alertMessages);
  const isSignedIn = useUserId() !== null;
  const hasHistory = useAlertHistory().items.length > 0;
  const [initialView] = useState<AlertsView>(hasHistory ? 'history' : 'rules');
  const { view = initialView } = useLocalSearchParams<{ view?: AlertsView }>();

  if (!isSignedIn) {
    return (
      <Screen header={<ScreenHeader title={messages.alerts} />}>
        <SignInPrompt
          icon={BellIcon}
          title={messages.signInTitle}
          message={messages.signInReason}
        />
      </Screen>
    );
  }
  return view === 'history' ? <AlertHistoryPage /> : <AlertRulesPage />;
}
