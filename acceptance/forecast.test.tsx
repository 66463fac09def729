import { HOUR_MS } from '@dinfa/core';
import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';
import {
  killApp,
  launchApp as launchAppOnFakeTimers,
  pressControl,
  setOnline,
} from '../mobile/test/support/app';
import { skipOnboarding } from '../mobile/test/support/phone';
import { launchApp, setUpRealBackend } from './support/realBackend';

const backend = setUpRealBackend();

it('check 1: a fresh install shows 7 days, 168 hourly rows and an update time', async () => {
  await launchApp(backend.createPhone());

  await pressControl('Next');
  await pressControl('Use my location');
  await pressControl('Continue without an account');

  expect(await screen.findByText(/^Updated .* \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(7);
  expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(168);
});

it('check 2: offline, a forecast cached 2 h ago shows with the banner and its age', async () => {
  const phone = backend.createPhone();
  skipOnboarding(phone);
  await launchApp(phone);
  await screen.findByLabelText('Now 28°');
  await killApp();
  await setOnline(phone, false);
  jest.useFakeTimers({ now: Date.now() + 2 * HOUR_MS });

  await launchAppOnFakeTimers(phone);

  expect(screen.getByText('Offline. Updated 2 h ago.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Now 28°')).toBeOnTheScreen();
});
