import { randomUUID } from 'node:crypto';
import { FakeGeolocation } from './FakeGeolocation';
import { FakeMap } from './FakeMap';
import { FakeNetwork } from './FakeNetwork';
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
    crashReporter: { recordError: jest.fn() },
    MapView: FakeMap,
    deviceLanguage: 'en',
    createId: randomUUID,
    confirmAction: jest.fn(async () => true),
  };
}
