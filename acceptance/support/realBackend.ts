import { fork } from 'node:child_process';
import { once } from 'node:events';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { createApi } from '../../mobile/api/createApi';
import { createFakeDevice } from '../../mobile/test/fakes/createFakeDevice';
import { renderApp } from '../../mobile/test/support/app';
import { skipOnboarding, storeSession, type Device } from '../../mobile/test/support/phone';
import type { commands } from '../server/commands';
import { installPhoneFetch } from './phoneFetch';

configure({ asyncUtilTimeout: 60_000 });

/** Runs the real server on a temporary PostgreSQL database for the tests of one file. */
export function setUpRealBackend() {
  let child;
  let url: string;

  beforeAll(async () => {
    child = fork('server/.build/acceptance/main.js', { execArgv: [] });
    // `once` rejects on an `error` event, so a crash fails the test instead of timing it out.
    child.on(
      'exit',
      (code) => code && child.emit('error', new Error(`The server exited with ${code}`)),
    );
    [{ url }] = await once(child, 'message');
  });
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });

  async function runCommand(name: keyof typeof commands, argument?: unknown) {
    child.send({ name, argument });
    const [{ result }] = await once(child, 'message');
    return result;
  }

  /** A fresh install with the real API client. */
  function createPhone() {
    const device = createFakeDevice();
    installPhoneFetch(device.network);
    return { ...device, createApi: (credentials) => createApi(url, credentials) };
  }

  /** A new user, with an API client for arranging and checking their data. */
  async function createUser() {
    const session = await runCommand('createSession');
    return { ...session, api: createApi(url, { token: session.token, onRejected: jest.fn() }) };
  }

  async function createSignedInPhone() {
    const phone = createPhone();
    const { api, ...session } = await createUser();
    skipOnboarding(phone);
    storeSession(phone, session);
    return { ...phone, api, userId: session.user.id };
  }

  return { getUrl: () => url, runCommand, createPhone, createUser, createSignedInPhone };
}

/** Starts the app on real timers, which real HTTP requests need. */
export async function launchApp(phone: Device, initialUrl?: string) {
  renderApp(phone, initialUrl);
  jest.useRealTimers();
  // Responses and animation frames arrive at any time, so `act` cannot enclose their updates.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  notifyManager.setNotifyFunction((notify) => notify());
  await act(async () => {});
}
