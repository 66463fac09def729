import type { ErrorBoundaryProps } from 'expo-router';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect, type ReactNode } from 'react';
import { commonMessages } from '../../i18n/common';
import { crashMessages } from '../../i18n/crash';
import { useMessages } from '../../i18n/messages';
import { useServices } from '../../state/ServicesProvider';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Screen } from '../screen/Screen';
import { StateMessage } from './StateMessage';

/** Replaces the app after a render error, and reports that error. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const common = useMessages(commonMessages);
  const { title, message } = useMessages(crashMessages);
  const { crashReporter } = useServices();

  useEffect(() => {
    crashReporter.recordError(error);
  }, [crashReporter, error]);

  return (
    <Screen>
      <Column isFlexible justify="center">
        <StateMessage icon={WarningCircleIcon} title={title} message={message}>
          <Button label={common.retry} onPress={() => void retry()} />
        </StateMessage>
      </Column>
    </Screen>
  );
}
