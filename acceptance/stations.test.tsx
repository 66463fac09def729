import { screen } from '@testing-library/react-native';
import { FULL_READING_VALUES } from '../core/test/stations/builders';
import { pressControl, typeText } from '../mobile/test/support/app';
import { launchApp, setUpRealBackend } from './support/realBackend';

const backend = setUpRealBackend();

function pushReading({ serial, secret }, values: object) {
  return fetch(`${backend.getUrl()}/station/ingest`, {
    method: 'POST',
    headers: { authorization: `Bearer ${secret}`, 'content-type': 'application/json' },
    body: JSON.stringify({ serial, readings: [{ time: new Date().toISOString(), ...values }] }),
  });
}

it('check 9: a linked station that pushes one reading is online with 17 values', async () => {
  const [credentials] = await backend.runCommand('provisionStations', 1);
  await launchApp(await backend.createSignedInPhone(), '/stations');
  await pressControl('Link a station');
  await typeText('Serial', credentials.serial.toLowerCase());
  await typeText('Pairing code', credentials.pairingCode);
  await pressControl('Link station');
  await screen.findByText('Waiting for the first reading');

  await pushReading(credentials, { ...FULL_READING_VALUES, co2Ppm: null });

  expect(await screen.findByText('Online')).toBeOnTheScreen();
  expect(screen.getAllByHintText('Shows its chart below')).toHaveLength(17);
  expect(screen.getByLabelText('Temperature: 31.2 °C')).toBeOnTheScreen();
  expect(screen.getByLabelText('Carbon dioxide: — ppm')).toBeOnTheScreen();
});

it('check 10: a ninth device is refused with "Maximum 8 devices"', async () => {
  const [credentials] = await backend.runCommand('provisionStations', 1);
  const phone = await backend.createSignedInPhone();
  const { id } = await phone.api.stations.linkStation({ ...credentials, name: 'Farm station' });
  await launchApp(phone, `/stations/${id}/devices/new`);
  await typeText('Device name', 'Ninth device');
  for (let slot = 1; slot <= 8; slot++) {
    await phone.api.stations.addDevice(id, { name: 'Pump', type: 'pump', direction: 'receive' });
  }

  await pressControl('Save device');

  expect(await screen.findByText('Maximum 8 devices')).toBeOnTheScreen();
  expect((await phone.api.stations.getStation(id)).devices).toHaveLength(8);
});
