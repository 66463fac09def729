import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener as addNetInfoListener } from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { createApi } from '../api/createApi';
import type { AppDependencies } from '../state/dependencies';
import { createBilling } from './billing';
import { confirmAction } from './confirmAction';
import { startCrashReporter } from './crashReporter';
import { documentPicker } from './documentPicker';
import { geolocation } from './geolocation';
import { GoogleMap } from './map/GoogleMap';
import { notifications } from './notifications';
import { photos } from './photos';
import { qrScanner } from './qrScanner';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export function createNativeDependencies(apiUrl: string): AppDependencies {
  return {
    createApi: (credentials) => createApi(apiUrl, credentials),
    storage: AsyncStorage,
    secureStorage,
    geolocation,
    notifications,
    crashReporter: startCrashReporter(),
    sharing,
    documentPicker,
    photos,
    qrScanner,
    billing: createBilling(),
    MapView: GoogleMap,
    deviceLanguage: getLocales()[0].languageCode === 'th' ? 'th' : 'en',
    playHapticTap: () => impactAsync(ImpactFeedbackStyle.Light),
    setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
    createId: randomUUID,
    // An unknown state counts as online: a request is the better test.
    subscribeToConnectivity: (listener) =>
      addNetInfoListener((state) => listener(state.isConnected !== false)),
    confirmAction,
  };
}
