import { DEVICE_SLOTS, MINUTE_MS, SECOND_MS } from '@dinfa/core';
import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, pressControl, setOnline, typeText } from '../support/app';
import { createSignedInPhone } from '../support/phone';

async function openDevices(deviceOverrides: object[] = []) {
  const phone = createSignedInPhone();
  const station = phone.backend.stations.addStation(phone.userId);
  for (const overrides of deviceOverrides) phone.backend.stations.addDevice(station.id, overrides);
  await launchApp(phone, `/stations/${station.id}/devices`);
  return { phone, station };
}

async function openDevice(overrides = {}) {
  const { phone, station } = await openDevices([overrides]);
  await pressControl(/Slot 1/);
  await advanceTime();
  return { phone, device: station.devices[0] };
}

describe('slots', () => {
  it("adds a device with its type's usual direction", async () => {
    await openDevices();

    await pressControl('Add a device');
    await typeText('Device name', 'East gate');
    await pressControl('Valve');
    await pressControl('Save device');

    expect(await screen.findByText('Slot 1 · Valve · Receive')).toBeOnTheScreen();
  });

  it('refuses a ninth device before the form opens', async () => {
    await openDevices(DEVICE_SLOTS.map((slot) => ({ slot })));

    await pressControl('Add a device');

    expect(screen.getByText('Maximum 8 devices')).toBeOnTheScreen();
  });

  it('removes a device', async () => {
    await openDevice();

    await pressControl('Remove device');

    expect(await screen.findByText('No devices yet')).toBeOnTheScreen();
  });
});

it("shows a sensor's latest value and history", async () => {
  const time = '2027-01-07T03:10:00.000Z';
  const { phone } = await openDevices([
    { direction: 'send', latestReading: { time, value: 31.5, unit: '%' } },
  ]);
  phone.backend.stations.deviceBuckets = [{ time, value: 30, min: 28, max: 31.5 }];

  await pressControl(/Slot 1/);

  expect(await screen.findByText('Low 28.0, high 31.5 %')).toBeOnTheScreen();
  expect(screen.getByLabelText('31.5 %')).toBeOnTheScreen();
});

describe('commands', () => {
  it('sends the typed duration in seconds', async () => {
    const { device } = await openDevice();

    await typeText('Run for (min)', '๔๕');
    await pressControl('Turn on');

    expect(device.latestCommand).toMatchObject({ action: 'on', durationS: 2700 });
  });

  it.each([
    ['', 'Enter a number.'],
    ['0', 'Enter a number from 1 to 1,440.'],
    ['1441', 'Enter a number from 1 to 1,440.'],
    ['1,5', 'Use a point for decimals, such as 1.5.'],
  ])('refuses the duration "%s"', async (text, message) => {
    const { device } = await openDevice();

    await typeText('Run for (min)', text);
    await pressControl('Turn on');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(device.latestCommand).toBeNull();
  });

  it('shows a device as on only after the acknowledgement', async () => {
    const { device } = await openDevice();

    await pressControl('Turn on');
    await advanceTime(5 * SECOND_MS);
    expect(screen.getByText('Waiting to turn on')).toBeOnTheScreen();

    device.latestCommand.state = 'done';
    device.runningUntil = '2027-01-07T03:35:00.000Z';
    await advanceTime(5 * SECOND_MS);
    expect(screen.getByText('On until 03:35')).toBeOnTheScreen();
  });

  it.each([
    ['done', '2027-01-07T03:00:00Z', 'Off'],
    ['done', '2027-01-08T03:00:00Z', 'On until Fri 03:00'],
    ['expired', null, 'Did not start'],
    ['expired', '2027-01-07T04:00:00Z', 'On until 04:00'],
    ['unconfirmed', null, 'Not confirmed'],
  ])('shows state %s with end time %s as "%s"', async (state, runningUntil, label) => {
    await openDevice({ latestCommand: { action: 'on', state }, runningUntil });

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('does not send an offline command when the signal returns', async () => {
    const { phone, device } = await openDevice();
    await setOnline(phone, false);
    await pressControl('Turn on');
    await screen.findByText(/Cannot reach Dinfa/);

    await setOnline(phone, true);
    await advanceTime(MINUTE_MS);

    expect(device.latestCommand).toBeNull();
  });
});
