import { randomUUID } from 'node:crypto';
import { FakeBilling } from '../../../dev/fakes/FakeBilling';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeGeolocation } from './FakeGeolocation';
import { FakeMap } from './FakeMap';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifications } from './FakeNotifications';
import { FakePhotos } from './FakePhotos';
import { FakeQrScanner } from './FakeQrScanner';
import { FakeStorage } from './FakeStorage';

/** Every app dependency except the API client. */
export function createFakeDevice() {
  const network = new FakeNetwork();
  return {
    network,
    subscribeToConnectivity: network.subscribe,
    storage: new FakeStorage(),
    secureStorage: new FakeStorage(),
    geolocation: new FakeGeolocation(),
    notifications: new FakeNotifications(),
    crashReporter: { recordError: jest.fn() },
    documentPicker: new FakeDocumentPicker(),
    photos: new FakePhotos(),
    qrScanner: new FakeQrScanner(),
    billing: new FakeBilling(async () => 'active'),
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    playHapticTap: jest.fn(async () => {}),
    setKeepAwake: jest.fn(async () => {}),
    MapView: FakeMap,
    deviceLanguage: 'en',
    createId: randomUUID,
    confirmAction: jest.fn(async () => true),
  };
}
