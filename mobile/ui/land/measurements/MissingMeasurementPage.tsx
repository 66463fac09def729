import { router } from 'expo-router';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import type { ReactNode } from 'react';
import { landMessages } from '../../../i18n/land';
import { useMessages } from '../../../i18n/messages';
import { Button } from '../../Button';
import { Skeleton } from '../../feedback/Skeleton';
import { StateMessage } from '../../feedback/StateMessage';
import { Screen } from '../../screen/Screen';
import { ScreenHeader } from '../../screen/ScreenHeader';

const SKELETON_HEIGHTS = [320, 160];

/** For a link to a measurement that is still loading, was deleted or is unfinished. */
export function MissingMeasurementPage({ isLoading }: { isLoading?: boolean }): ReactNode {
  const messages = useMessages(landMessages);
  return (
    <Screen header={<ScreenHeader title={messages.landTools} />}>
      {isLoading ? (
        <Skeleton cardHeights={SKELETON_HEIGHTS} />
      ) : (
        <StateMessage icon={RulerIcon} title={messages.notFound}>
          <Button label={messages.landTools} onPress={() => router.dismissTo('/land')} />
        </StateMessage>
      )}
    </Screen>
  );
}
