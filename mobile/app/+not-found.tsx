import { router } from 'expo-router';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { commonMessages } from '../i18n/common';
import { useMessages } from '../i18n/messages';
import { Button } from '../ui/Button';
import { StateMessage } from '../ui/feedback/StateMessage';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';

export default function NotFoundScreen(): ReactNode {
  const messages = useMessages(commonMessages);
  return (
    <Screen header={<ScreenHeader title={messages.appName} />}>
      <StateMessage icon={WarningCircleIcon} title={messages.pageNotFound}>
        <Button label={messages.goHome} onPress={() => router.dismissTo('/')} />
      </StateMessage>
    </Screen>
  );
}
