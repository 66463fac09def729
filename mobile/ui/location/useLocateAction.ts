import { locationMessages } from '../../i18n/location';
import { useMessages } from '../../i18n/messages';
import type { Position } from '../../state/dependencies/geolocation';
import { locateDevice } from '../../state/location/locateDevice';
import { useServices } from '../../state/ServicesProvider';
import { showToast } from '../feedback/toast';
import { useAction, type Action } from '../feedback/useAction';
import { useOfferSettings } from '../feedback/useOfferSettings';

/** Locates the phone on a press. It asks for permission and explains each failure. */
export function useLocateAction(onLocated: (position: Position) => void): Action {
  const services = useServices();
  const messages = useMessages(locationMessages);
  const offerSettings = useOfferSettings('location');

  return useAction(async () => {
    const result = await locateDevice(services, { precision: 'precise', shouldPrompt: true });
    if (result.status === 'located') onLocated(result.position);
    else if (result.status === 'blocked') offerSettings();
    else showToast(messages.failures[result.status]);
  });
}
