import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener as addNetInfoListener } from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { createApi } from '../api/createApi';
import type { AppDependencies } from '../state/dependencies';
import { confirmAction } from './confirmAction';
import { crashReporter } from './crashReporter';
import { geolocation } from './geolocation';
import { GoogleMap } from './map/GoogleMap';
import { secureStorage } from './secureStorage';

export function createNativeDependencies(apiUrl: string): AppDependencies {
  return {
    createApi: (credentials) => createApi(apiUrl, credentials),
    storage: AsyncStorage,
    secureStorage,
    geolocation,
    crashReporter,
    MapView: GoogleMap,
    deviceLanguage: getLocales()[0].languageCode === 'th' ? 'th' : 'en',
    createId: randomUUID,
    // An unknown state counts as online: a request is the better test.
    subscribeToConnectivity: (listener) =>
      addNetInfoListener((state) => listener(state.isConnected !== false)),
    confirmAction,
  };
}
