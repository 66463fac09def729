import { createStorageKey, DEVICE_SCOPE } from '../../state/storage/keys';
import { FakeBackend } from '../fakes/api/FakeBackend';
import { createFakeDevice } from '../fakes/createFakeDevice';
import type { FakeStorage } from '../fakes/FakeStorage';

/** 10:20 in Bangkok. */
const DEFAULT_TIME = '2027-01-07T03:20:00Z';

export type Device = ReturnType<typeof createFakeDevice>;
export type Phone = ReturnType<typeof createPhone>;

function writeStore(storage: FakeStorage, name: string, state: object) {
  storage.values.set(createStorageKey(DEVICE_SCOPE, 'store', name), JSON.stringify(state));
}

export function skipOnboarding(device: Device, language = 'en') {
  writeStore(device.storage, 'preferences', { language, theme: 'system', isOnboarded: true });
}

export function storeSession(device: Device, { token, user }) {
  writeStore(device.secureStorage, 'session', {
    session: { token, userId: user.id },
    endedTokens: [],
  });
}

/** Creates the app's dependencies for a guest, with a fake backend, and starts fake timers. */
export function createPhone({ isOnboarded = true, language = 'en', time = DEFAULT_TIME } = {}) {
  jest.useFakeTimers({ now: new Date(time) });
  const device = createFakeDevice();
  const backend = new FakeBackend(device.network);
  if (isOnboarded) skipOnboarding(device, language);
  return { ...device, backend, createApi: backend.createApi };
}

export function createSignedInPhone(options = {}) {
  const phone = createPhone(options);
  const session = phone.backend.accounts.createSession('grower@example.com');
  storeSession(phone, session);
  return { ...phone, userId: session.user.id };
}
