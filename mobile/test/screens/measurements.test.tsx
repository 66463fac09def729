import { isInRegion, parseBoundaryFile } from '@dinfa/core';
import { screen } from '@testing-library/react-native';
import { SQUARE_POINTS } from '../../../core/test/builders';
import { getMapProps, tapMap } from '../fakes/FakeMap';
import {
  advanceTime,
  launchApp,
  pressControl,
  restartApp,
  setOnline,
  typeText,
} from '../support/app';
import { createPhone, createSignedInPhone } from '../support/phone';

async function openSurveyResult(phone) {
  await launchApp(phone, '/land');
  await pressControl(/^Survey/);
  await tapMap(...SQUARE_POINTS);
  await pressControl('Save or share');
  await typeText('Name (optional)', 'Back paddy');
}

async function pressAndSettle(name) {
  await pressControl(name);
  await advanceTime();
}

describe('a survey result', () => {
  it('is pending offline and saved after a reconnect', async () => {
    const phone = createSignedInPhone();
    await openSurveyResult(phone);
    await setOnline(phone, false);

    await pressAndSettle('Save measurement');
    expect(screen.getByRole('button', { name: /Back paddy/ })).toHaveTextContent(
      /1,598 m².*Pending/,
    );
    await setOnline(phone, true);
    await advanceTime();

    expect(screen.getByRole('button', { name: /Back paddy/ })).not.toHaveTextContent(/Pending/);
    expect(phone.backend.measurements.rows.size).toBe(1);
  });

  it("survives a guest's sign-in", async () => {
    const phone = createPhone();
    await openSurveyResult(phone);
    await pressControl('Sign in to save');
    await typeText('E-mail address', 'grower@example.com');
    await pressControl('Send the link');

    await restartApp(phone, `/auth/link?code=${phone.backend.accounts.mails[0].code}`);
    await pressAndSettle('Save measurement');

    expect([...phone.backend.measurements.rows.values()]).toMatchObject([
      { name: 'Back paddy', points: SQUARE_POINTS },
    ]);
  });

  it('can be saved as a plot', async () => {
    const phone = createSignedInPhone();
    await openSurveyResult(phone);

    await pressControl('Save as a plot');
    await pressAndSettle('Save plot');

    expect(phone.backend.plots.listPlots(phone.userId)).toMatchObject([
      { name: 'Back paddy', kind: 'polygon', points: SQUARE_POINTS },
    ]);
  });

  it('is shared as a file with its points', async () => {
    const phone = createPhone();
    await openSurveyResult(phone);

    await pressAndSettle('GPX');

    const [{ fileName, text }] = phone.sharing.shareFile.mock.lastCall;
    expect(parseBoundaryFile(fileName, Uint8Array.from(Buffer.from(text)))).toMatchObject([
      { name: 'Back paddy', points: SQUARE_POINTS },
    ]);
  });
});

describe('a saved pond', () => {
  let phone;

  beforeEach(async () => {
    phone = createSignedInPhone();
    const inputs = { lengthM: 20, widthM: 10, depthM: 2, slopeRatio: 1, pricePerLoad: 300 };
    phone.backend.measurements.addMeasurement(phone.userId, {
      tool: 'pond',
      name: 'Fish pond',
      inputs,
    });
    await launchApp(phone, '/land');
    await pressControl(/Fish pond/);
  });

  it('is shared as readable text', async () => {
    await pressAndSettle('Share as text');

    expect(phone.sharing.shareText.mock.lastCall[0].split('\n\n')).toEqual([
      'Pond dig: Fish pond',
      'Soil volume: 289.7 m³\nTruck loads: 25\nTotal price: 7,500',
      'Top: 20 × 10 m\nBottom: 16 × 6 m\nDepth: 2 m\nSide slope: 1\nTruck capacity: 12 m³\nPrice per load: 300',
      'Estimated with Dinfa. Not an official survey.',
    ]);
  });

  it('reopens in its tool', async () => {
    await pressAndSettle('Edit a copy');

    expect(screen.getByLabelText('Top length (m)')).toHaveDisplayValue('20');
    expect(screen.getByLabelText('Total price: 7,500')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await pressAndSettle('Delete measurement');

    expect(screen.getByText('No saved measurements yet')).toBeOnTheScreen();
    expect(phone.backend.measurements.rows.size).toBe(0);
  });

  it('is listed after an offline restart', async () => {
    phone.network.isOnline = false;

    await restartApp(phone, '/land');

    expect(screen.getByRole('button', { name: /Fish pond/ })).toHaveTextContent(/289.7 m³/);
  });
});

describe('radius', () => {
  const [center] = SQUARE_POINTS;
  let phone;

  beforeEach(async () => {
    phone = createSignedInPhone();
    await launchApp(phone, '/land/radius');
    await tapMap(center);
  });

  it('fits a 50 km circle in view', async () => {
    await typeText('Radius (m)', '50,000');

    const { shapes, focusRegion } = getMapProps();
    expect(shapes[0].points.filter((point) => isInRegion(point, focusRegion))).toHaveLength(64);
  });

  it.each(['9', '50001'])('refuses %s m', async (text) => {
    await typeText('Radius (m)', text);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 10 to 50,000.');
  });

  it('can be saved as a circular plot', async () => {
    await typeText('Radius (m)', '100');
    await pressControl('Save or share');

    await pressControl('Save as a plot');
    await typeText('Plot name', 'Well');
    await pressAndSettle('Save plot');

    expect(phone.backend.plots.listPlots(phone.userId)).toMatchObject([
      { kind: 'circle', points: [center], radiusM: 100 },
    ]);
  });
});
