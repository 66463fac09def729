import { calculateDistance } from '@dinfa/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getMapProps } from '../mobile/test/fakes/FakeMap';
import { pressControl, typeText } from '../mobile/test/support/app';
import { typePond } from '../mobile/test/support/landTools';
import { skipOnboarding } from '../mobile/test/support/phone';
import { launchApp, setUpRealBackend } from './support/realBackend';

const backend = setUpRealBackend();
const POND = { lengthM: 20, widthM: 10, depthM: 2, slopeRatio: 1 };

async function openTool(name: RegExp, phone = backend.createPhone()) {
  skipOnboarding(phone);
  await launchApp(phone, '/land');
  await pressControl(name);
}

it('check 4: a 20 × 10 × 2 m pond has a 16 × 6 m bottom, 289.7 m³ and 25 loads', async () => {
  await openTool(/Soil volume/);

  await typePond(POND);

  expect(await screen.findByText('Bottom 16 × 6 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('289.7 m³')).toBeOnTheScreen();
  expect(screen.getByLabelText('25 loads')).toBeOnTheScreen();
});

it('check 5: a 4 × 4 × 3 m pond shows an error and no result', async () => {
  await openTool(/Soil volume/);

  await typePond({ lengthM: 4, widthM: 4, depthM: 3, slopeRatio: 1 });

  expect(await screen.findByRole('alert')).toHaveTextContent(/The sides meet at a depth of 2 m/);
  expect(screen.queryByLabelText(/^[\d,.]+ (m³|loads?)$/)).toBeNull();
});

it('check 6: a radius of 100 m gives 31,416 m² and a circle around the pin', async () => {
  await openTool(/Radius/);
  await screen.findByRole('button', { name: 'Pin' });

  await typeText('Radius (m)', '100');

  expect(await screen.findByLabelText('31,416 m²')).toBeOnTheScreen();
  const { markers, shapes } = getMapProps();
  const distancesM = shapes[0].points.map((point) => calculateDistance(markers[0], point));
  expect(distancesM).toEqual(Array(64).fill(expect.closeTo(100)));
});

it('saves a pond to the server', async () => {
  const phone = await backend.createSignedInPhone();
  await openTool(/Soil volume/, phone);
  await typePond(POND);

  await pressControl('Save or share');
  fireEvent.press(await screen.findByRole('button', { name: 'Save measurement' }));

  await waitFor(async () =>
    expect(await phone.api.measurements.listMeasurements()).toMatchObject([{ inputs: POND }]),
  );
});
