import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@dinfa/core';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { advanceTime, launchApp, spendTimeInBackground } from '../support/app';
import { createSignedInPhone } from '../support/phone';

async function rejectTokenAt(path: string) {
  const phone = createSignedInPhone();
  await launchApp(phone, path);
  phone.backend.accounts.userIdsByToken.clear();
  await spendTimeInBackground(2 * HOUR_MS);
}

it.each([
  ['a deleted plot', `/plots/${randomUUID()}`, 'My plots'],
  ['plot details without a shape', '/plots/new/details', 'New plot'],
  ['an unknown alert type', '/sheets/alert-rule?plotId=current&type=hail', 'Alerts'],
  ['a report without a target', '/sheets/report', 'Community'],
  ['an unknown station', `/stations/${randomUUID()}/devices/new`, 'This item no longer exists.'],
])('leads from a link to %s to another screen', async (_, path, expectedHeading) => {
  await launchApp(createSignedInPhone(), path);
  await advanceTime();

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

describe('when the token is rejected', () => {
  it('says that the user is signed out', async () => {
    await rejectTokenAt('/plots');

    expect(screen.getByText(/You have been signed out/)).toBeOnTheScreen();
  });

  it('returns from a private screen to the tabs beneath it', async () => {
    await rejectTokenAt('/members/blocked');

    expect(router.canDismiss()).toBe(false);
  });
});
