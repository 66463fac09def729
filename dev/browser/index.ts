import { createApi } from '@dinfa/mobile/api/createApi';
import { registerApp } from '@dinfa/mobile/registerApp';
import { FakeBilling } from '../fakes/FakeBilling';
import { browserStorage } from './browserStorage';
import { choosePurchaseOutcome } from './choosePurchaseOutcome';
import { previewDocumentPicker } from './previewDocumentPicker';
import { previewGeolocation } from './previewGeolocation';
import { PreviewMap } from './PreviewMap';
import { previewNotifications } from './previewNotifications';
import { previewPhotos } from './previewPhotos';
import { previewQrScanner } from './previewQrScanner';
import { previewSharing } from './previewSharing';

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
  notifications: previewNotifications,
  crashReporter: { recordError: console.error },
  sharing: previewSharing,
  documentPicker: previewDocumentPicker,
  photos: previewPhotos,
  qrScanner: previewQrScanner,
  billing: new FakeBilling(choosePurchaseOutcome),
  MapView: PreviewMap,
  deviceLanguage: navigator.language.startsWith('th') ? 'th' : 'en',
  playHapticTap: async () => {},
  setKeepAwake: async () => {},
  createId: () => crypto.randomUUID(),
  subscribeToConnectivity,
  confirmAction: async ({ title, message }) => confirm(`${title}\n\n${message}`),
});
