import { Linking } from 'react-native';
import { commonMessages } from '../../i18n/common';
import { locationMessages } from '../../i18n/location';
import { useMessages } from '../../i18n/messages';
import type { Position } from '../../state/dependencies/geolocation';
import { locateDevice } from '../../state/location/locateDevice';
import { useServices } from '../../state/ServicesProvider';
import { showToast } from '../feedback/toast';
import { useAction, type Action } from '../feedback/useAction';

/** Locates the phone on a press. It asks for permission and explains each failure. */
export function useLocateAction(onLocated: (position: Position) => void): Action {
  const services = useServices();
  const common = useMessages(commonMessages);
  const messages = useMessages(locationMessages);

  const offerSettings = async (): Promise<void> => {
    const isConfirmed = await services.confirmAction({
      title: messages.permissionTitle,
      message: messages.failures.blocked,
      confirmLabel: common.openSettings,
      cancelLabel: common.cancel,
    });
    if (isConfirmed) await Linking.openSettings();
  };

  return useAction(async () => {
    const result = await locateDevice(services, { precision: 'precise', shouldPrompt: true });
    if (result.status === 'located') onLocated(result.position);
    else if (result.status === 'blocked') await offerSettings();
    else showToast(messages.failures[result.status]);
  });
}
