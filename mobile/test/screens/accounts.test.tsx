import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  advanceTime,
  launchApp,
  pressControl,
  restartApp,
  setOnline,
  typeText,
} from '../support/app';
import { createPhone, createSignedInPhone } from '../support/phone';

const GUEST_TITLE = 'You are using Dinfa as a guest';

async function requestLink(email = 'grower@example.com') {
  await pressControl('Sign in');
  await typeText('E-mail address', email);
  await pressControl('Send the link');
  await advanceTime();
}

function getLinkPath(phone, mailIndex = 0) {
  return `/auth/link?code=${phone.backend.accounts.mails[mailIndex].code}`;
}

async function openLink(phone) {
  await act(async () => router.navigate(getLinkPath(phone)));
  await advanceTime();
}

describe('onboarding', () => {
  it('leads to a forecast in the chosen language', async () => {
    const phone = createPhone({ isOnboarded: false });
    phone.geolocation.permission = 'denied';
    await launchApp(phone);

    await pressControl('ไทย');
    await pressControl('ถัดไป');
    await pressControl('ใช้ตำแหน่งของฉัน');
    await pressControl('ใช้ต่อโดยไม่มีบัญชี');

    expect(await screen.findByLabelText('ตอนนี้ 28°')).toBeOnTheScreen();
  });

  it('leaves no step in the history after the optional sign-in', async () => {
    const phone = createPhone({ isOnboarded: false });
    await launchApp(phone);
    await pressControl('Next');
    await pressControl('Not now');
    await requestLink();

    await openLink(phone);

    expect(screen.getByLabelText('Now 28°')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });
});

describe('sign-in', () => {
  let phone;

  beforeEach(async () => {
    phone = createPhone();
    await launchApp(phone, '/profile');
  });

  it('completes from the link on a warm start', async () => {
    await requestLink();

    await openLink(phone);

    expect(screen.getByText('Test grower 1')).toBeOnTheScreen();
  });

  it('accepts the earlier of two mails on a cold start', async () => {
    await requestLink();
    await pressControl('Send again');

    await restartApp(phone, getLinkPath(phone, 0));

    expect(await screen.findByText('Test grower 1')).toBeOnTheScreen();
  });

  it('completes from a pasted link', async () => {
    await requestLink();

    await typeText('Or paste the link here', `https://api.example${getLinkPath(phone)}`);
    await pressControl('Sign in with this link');

    expect(await screen.findByText('Test grower 1')).toBeOnTheScreen();
  });

  it('keeps the token in secure storage only', async () => {
    await requestLink();

    await openLink(phone);

    const [token] = phone.backend.accounts.userIdsByToken.keys();
    expect([...phone.secureStorage.values].join()).toContain(token);
    expect([...phone.storage.values].join()).not.toContain(token);
  });

  it('explains a link that another phone requested', async () => {
    await restartApp(phone, `/auth/link?code=${'a'.repeat(43)}`);

    expect(screen.getByText(/requested on another phone/)).toBeOnTheScreen();
  });

  it('marks an invalid address', async () => {
    await requestLink('grower');

    expect(screen.getByText('Enter an address such as name@example.com.')).toBeOnTheScreen();
  });

  it('asks for a retry when the server is unreachable', async () => {
    await setOnline(phone, false);

    await requestLink();

    expect(screen.getByText(/Check your signal and try again/)).toBeOnTheScreen();
  });
});

describe('profile', () => {
  let phone;

  beforeEach(async () => {
    phone = createSignedInPhone();
    phone.backend.plots.addPlot(phone.userId);
    await launchApp(phone, '/profile');
  });

  async function renameUser(displayName: string) {
    await pressControl('Edit profile');
    await typeText('Display name', displayName);
    await pressControl('Save');
    await advanceTime();
  }

  it('shows an offline name change as pending', async () => {
    await setOnline(phone, false);

    await renameUser('Rice grower');

    expect(screen.getByText('Rice grower')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('refuses a name of 41 characters', async () => {
    await renameUser('a'.repeat(41));

    expect(screen.getByText('Enter a name of 1 to 40 characters.')).toBeOnTheScreen();
  });

  it('sends a language change to the server', async () => {
    await pressControl('ไทย');
    await advanceTime();

    expect(phone.backend.accounts.users.get(phone.userId).language).toBe('th');
  });

  it('signs out when the token is rejected', async () => {
    phone.backend.accounts.userIdsByToken.clear();

    await renameUser('Rice grower');

    expect(screen.getByText(GUEST_TITLE)).toBeOnTheScreen();
  });

  it('revokes the session of an offline sign-out after a restart and reconnect', async () => {
    await setOnline(phone, false);
    await pressControl('Sign out');
    await restartApp(phone);

    await setOnline(phone, true);

    expect(phone.backend.accounts.userIdsByToken.size).toBe(0);
  });

  it("does not show one user's plots to the next user", async () => {
    await pressControl('Sign out');
    await requestLink('other@example.com');
    await openLink(phone);

    await restartApp(phone, '/plots');

    expect(screen.getByText('Add your first plot')).toBeOnTheScreen();
  });

  it('keeps the account when the deletion is not confirmed', async () => {
    phone.confirmAction.mockResolvedValue(false);

    await pressControl('Delete account');

    expect(phone.backend.accounts.users.size).toBe(1);
  });

  it("clears the user's queue and caches when the account is deleted", async () => {
    phone.backend.failures.updateUser = new Error('The write stays queued');
    await renameUser('Rice grower');

    await pressControl('Delete account');

    await screen.findByText(GUEST_TITLE);
    expect([...phone.storage.values, ...phone.secureStorage.values].join()).not.toContain(
      phone.userId,
    );
  });
});
