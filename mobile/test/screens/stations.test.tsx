import { HOUR_MS, MINUTE_MS } from '@dinfa/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildBucket, FULL_READING_VALUES } from '../../../core/test/stations/builders';
import { NetworkError } from '../../api/errors';
import { getMapProps } from '../fakes/FakeMap';
import {
  advanceTime,
  launchApp,
  pressControl,
  restartApp,
  setOnline,
  typeText,
} from '../support/app';
import { createPhone, createSignedInPhone } from '../support/phone';

const BUCKETS = [
  buildBucket('2026-12-20T00:00:00.000Z', { rainMm: 30 }),
  buildBucket('2027-01-06T09:00:00.000Z', {
    rainMm: 2,
    tempC: 33,
    min: { tempC: 32 },
    max: { tempC: 35 },
  }),
  buildBucket('2027-01-07T03:00:00.000Z', {
    rainMm: 1.5,
    tempC: 24,
    min: { tempC: 23 },
    max: { tempC: 26 },
  }),
];

async function openStation(overrides = {}, phoneOptions = {}) {
  const phone = createSignedInPhone(phoneOptions);
  const station = phone.backend.stations.addStation(phone.userId, overrides);
  phone.backend.stations.buckets = BUCKETS;
  await launchApp(phone, '/stations');
  await pressControl(/Farm station/);
  await advanceTime();
  return { phone, station };
}

describe('list', () => {
  it('asks a guest to sign in', async () => {
    await launchApp(createPhone(), '/stations');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('shows the status, the last reading time and the battery', async () => {
    const phone = createSignedInPhone();
    const state = { status: 'stale', lastSeenAt: '2027-01-07T01:20:00Z', batteryPct: 12 };
    phone.backend.stations.addStation(phone.userId, state);

    await launchApp(phone, '/stations');

    expect(screen.getByRole('button', { name: /Farm station/ })).toHaveTextContent(
      /Stale.*Last reading 2 h ago.*12%.*Battery low/,
    );
  });
});

describe('latest values', () => {
  it('takes the PM2.5 band from the 24-hour mean, not from the latest value', async () => {
    await openStation();

    expect(screen.getByText('Starting to affect health')).toBeOnTheScreen();
  });

  it('shows Thai names and units', async () => {
    await openStation({}, { language: 'th' });

    expect(screen.getByLabelText('ปริมาณฝน: 0.4 มม., 12.4 มม. ใน 24 ชม.')).toBeOnTheScreen();
  });

  it('pins the GPS position', async () => {
    await openStation();

    expect(getMapProps().markers).toMatchObject([{ lat: 16.5, lon: 102.7 }]);
  });

  it("warns that an offline station's values are not current", async () => {
    await openStation({ status: 'offline' });

    expect(screen.getByText(/These values are not current/)).toBeOnTheScreen();
  });

  it('refreshes while it is visible', async () => {
    const { station } = await openStation();
    station.latestReading.tempC = 33.3;

    await advanceTime(MINUTE_MS);

    expect(screen.getByLabelText('Temperature: 33.3 °C')).toBeOnTheScreen();
  });

  it('does not refresh while another screen covers it', async () => {
    const { phone } = await openStation();

    await act(async () => router.push('/edit-profile'));
    await advanceTime(3 * MINUTE_MS);

    expect(phone.backend.countCalls('getStation')).toBe(1);
  });

  it('hides a station that was unlinked elsewhere', async () => {
    const { phone } = await openStation();
    phone.backend.stations.rows.clear();

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('This item no longer exists.')).toBeOnTheScreen();
  });
});

describe('charts', () => {
  it("shows the period's extremes, not those of the means", async () => {
    await openStation();

    expect(screen.getByText('Low 23.0, high 35.0 °C')).toBeOnTheScreen();
  });

  it('totals the rain of the selected range', async () => {
    await openStation();

    await pressControl(/^Rain:/);
    fireEvent.press(screen.getAllByRole('radio', { name: '30 days' })[0]);

    expect(await screen.findByText('Total 33.5 mm')).toBeOnTheScreen();
  });

  it('reads out the touched bucket', async () => {
    await openStation();

    fireEvent(screen.getByLabelText('Chart: Temperature'), 'responderMove', {
      nativeEvent: { locationX: 0 },
    });

    expect(screen.getByText('33.0 °C (32.0 – 35.0)')).toBeOnTheScreen();
    expect(screen.getByText('Wed 6 Jan 09:00–09:10')).toBeOnTheScreen();
  });

  it('offers a retry for a range that fails to load', async () => {
    const { phone } = await openStation();
    phone.backend.failures.getStationHistory = new NetworkError();

    fireEvent.press(screen.getAllByRole('radio', { name: '7 days' })[0]);

    expect(await screen.findAllByText('Try again')).toHaveLength(3);
  });

  it('shares the selected range as CSV', async () => {
    const { phone } = await openStation();

    await pressControl(/Export readings/);

    const [{ fileName, text }] = phone.sharing.shareFile.mock.lastCall;
    expect(fileName).toBe('AB23CD45EF67-2027-01-07-24h.csv');
    expect(text).toContain('2027-01-07T03:00:00.000Z,2027-01-07 03:00,1.5,24,');
  });
});

describe('settings', () => {
  it('renames the station', async () => {
    await openStation();

    await pressControl('Station settings');
    await typeText('Station name', 'Orchard');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Orchard' })).toBeOnTheScreen();
  });

  it('returns to an empty list and keeps nothing stored after an unlink', async () => {
    const { phone, station } = await openStation();

    await pressControl('Station settings');
    await pressControl('Unlink station');
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Link a station' })).toBeOnTheScreen();
    expect([...phone.storage.values.values()].join()).not.toContain(station.id);
  });
});

it('keeps the forecast and a queued write after 30-day readings and a restart', async () => {
  const { phone } = await openStation();
  const values = { ...FULL_READING_VALUES, min: FULL_READING_VALUES, max: FULL_READING_VALUES };
  phone.backend.stations.buckets = Array.from({ length: 120 }, (_, index) =>
    buildBucket(new Date(Date.now() - (119 - index) * 6 * HOUR_MS).toISOString(), values),
  );
  fireEvent.press(screen.getAllByRole('radio', { name: '30 days' })[0]);
  await advanceTime();
  await restartApp(phone, '/');
  await pressControl('Profile');
  await advanceTime();
  await setOnline(phone, false);
  await act(async () => router.push('/edit-profile'));
  await typeText('Display name', 'Queued name');
  await pressControl('Save');

  await restartApp(phone, '/');
  expect(await screen.findByText('Hour by hour')).toBeOnTheScreen();

  await setOnline(phone, true);
  await advanceTime();
  expect(phone.backend.countCalls('updateUser')).toBe(1);
});
