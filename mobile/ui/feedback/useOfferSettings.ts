import { Linking } from 'react-native';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/messages';
import { permissionMessages } from '../../i18n/permissions';
import { useAction } from './useAction';

/** Returns a function that explains a blocked permission and offers the system settings. */
export function useOfferSettings(permissionName: keyof typeof permissionMessages.en): () => void {
  return useAction(() => Linking.openSettings(), {
    ...useMessages(permissionMessages)[permissionName],
    confirmLabel: useMessages(commonMessages).openSettings,
    isDestructive: false,
  }).startAction;
}
