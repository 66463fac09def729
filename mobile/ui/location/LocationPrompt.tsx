import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { locationMessages } from '../../i18n/location';
import { useMessages } from '../../i18n/messages';
import { useSelectLocation } from '../../state/location/useSelectedLocation';
import { Button } from '../Button';
import { StateMessage } from '../feedback/StateMessage';
import { useLocateAction } from './useLocateAction';

/** Shown when there is neither a position nor a plot. */
export function LocationPrompt(): ReactNode {
  const messages = useMessages(locationMessages);
  const selectLocation = useSelectLocation();
  const locate = useLocateAction(() => selectLocation({ kind: 'current' }));
  return (
    <StateMessage icon={MapPinIcon} title={messages.noLocation} message={messages.noLocationHint}>
      <Button label={messages.pickOnMap} onPress={() => router.push('/pick-location')} />
      <Button
        label={messages.useMyLocation}
        variant="secondary"
        isBusy={locate.isRunning}
        onPress={locate.startAction}
      />
    </StateMessage>
  );
}
