import { fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '../../api/errors';
import { scanQrCode } from '../fakes/FakeQrScanner';
import {
  advanceTime,
  launchApp,
  pressControl,
  restartApp,
  setOnline,
  typeText,
} from '../support/app';
import { createPhone, createSignedInPhone } from '../support/phone';

const LABEL_PATH = 'stations/link?serial=AB23CD45EF67&pairingCode=012345';

async function openLinkScreen() {
  const phone = createSignedInPhone();
  await launchApp(phone, '/stations');
  await pressControl('Link station');
  return phone;
}

async function submitTypedPairing(serial = 'ab23 cd45 ef67') {
  await typeText('Serial', serial);
  await typeText('Pairing code', '012345');
  await pressControl('Link station');
  await advanceTime();
}

it('links a scanned station and lists it', async () => {
  await openLinkScreen();

  await pressControl('Scan the QR code');
  await scanQrCode(`dinfa://${LABEL_PATH}`);
  await typeText('Station name', 'Orchard');
  await pressControl('Link station');
  await screen.findByText('External devices');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: /Orchard/ })).toBeOnTheScreen();
});

it('normalizes a typed serial', async () => {
  const phone = await openLinkScreen();

  await submitTypedPairing();

  expect([...phone.backend.stations.rows.values()]).toMatchObject([{ serial: 'AB23CD45EF67' }]);
});

it('names the rule for a short serial and sends nothing', async () => {
  const phone = await openLinkScreen();

  await submitTypedPairing('AB23');

  expect(screen.getByText('Enter the 12 letters and digits on the label.')).toBeOnTheScreen();
  expect(phone.backend.countCalls('linkStation')).toBe(0);
});

it('shows "Already linked"', async () => {
  const phone = await openLinkScreen();
  phone.backend.failures.linkStation = new ApiError(409, 'already_linked', '');

  await submitTypedPairing();

  expect(screen.getByText('Already linked')).toBeOnTheScreen();
});

it('keeps the typed values after an offline attempt and a restart', async () => {
  const phone = await openLinkScreen();
  await setOnline(phone, false);
  await submitTypedPairing();

  await restartApp(phone, '/stations/link');

  expect(screen.getByLabelText('Serial')).toHaveDisplayValue('ab23 cd45 ef67');
});

it("fills the form from a label's link, also for a guest", async () => {
  await launchApp(createPhone(), `/${LABEL_PATH}`);

  expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue('012345');
  expect(screen.getByText('Sign in to link')).toBeOnTheScreen();
});

describe('scanner', () => {
  it('names a foreign QR code and keeps scanning', async () => {
    await openLinkScreen();
    await pressControl('Scan the QR code');

    await scanQrCode('https://example.com/menu');

    expect(screen.getByText('This QR code is not from a Dinfa station.')).toBeOnTheScreen();
    expect(screen.getByTestId('qr-camera')).toBeOnTheScreen();
  });

  it.each([
    ['denied', /needs the camera/],
    ['blocked', /camera is turned off/],
  ])('explains a %s camera permission', async (promptAnswer, expectedText) => {
    const phone = await openLinkScreen();
    phone.qrScanner.promptAnswer = promptAnswer;

    await pressControl('Scan the QR code');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByTestId('qr-camera')).toBeNull();
  });

  it('offers the settings for a blocked camera', async () => {
    const phone = await openLinkScreen();
    phone.qrScanner.promptAnswer = 'blocked';

    await pressControl('Scan the QR code');
    await advanceTime();

    expect(phone.confirmAction.mock.lastCall[0].confirmLabel).toBe('Open settings');
  });

  it('explains a camera that does not start', async () => {
    await openLinkScreen();
    await pressControl('Scan the QR code');

    fireEvent(await screen.findByTestId('qr-camera'), 'error');

    expect(screen.getByText(/The camera did not start/)).toBeOnTheScreen();
  });
});
