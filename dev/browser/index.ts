import { createApi } from '@dinfa/mobile/api/createApi';
import { registerApp } from '@dinfa/mobile/registerApp';
import { browserStorage } from './browserStorage';
import { previewGeolocation } from './previewGeolocation';
import { PreviewMap } from './PreviewMap';

const apiUrl = `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;

function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  const abortController = new AbortController();
  const reportState = (): void => listener(navigator.onLine);
  addEventListener('online', reportState, { signal: abortController.signal });
  addEventListener('offline', reportState, { signal: abortController.signal });
  reportState();
  return () => abortController.abort();
}

registerApp({
  createApi: (credentials) => createApi(apiUrl, credentials),
  storage: browserStorage,
  secureStorage: browserStorage,
  geolocation: previewGeolocation,
  crashReporter: { recordError: console.error },
  MapView: PreviewMap,
  deviceLanguage: navigator.language.startsWith('th') ? 'th' : 'en',
  createId: () => crypto.randomUUID(),
  subscribeToConnectivity,
  confirmAction: async ({ title, message }) => confirm(`${title}\n\n${message}`),
});
