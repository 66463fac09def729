import { screen } from '@testing-library/react-native';
import { palettes } from '../../theme';
import { launchApp, pressControl, restartApp, setOnline } from '../support/app';
import { createSignedInPhone } from '../support/phone';

const SPRAY_ADVICE = 'Good. Spray today 10:00–13:00. After that: Rain likely from 17:00';

let phone;

beforeEach(() => {
  phone = createSignedInPhone();
  phone.backend.forecast.hourOverrides = { 7: { rainMm: 3 } };
});

it('gives the spraying window offline', async () => {
  await launchApp(phone);
  await setOnline(phone, false);

  await restartApp(phone);

  expect(screen.getByLabelText(SPRAY_ADVICE)).toBeOnTheScreen();
});

it("gives the spraying window on a plot's row", async () => {
  phone.backend.plots.addPlot(phone.userId);

  await launchApp(phone, '/plots');

  expect(screen.getByLabelText(SPRAY_ADVICE)).toBeOnTheScreen();
});

it('gives the reason for each hour on the detail screen', async () => {
  await launchApp(phone);

  await pressControl('Field work: By the hour');

  expect(await screen.findByLabelText('Stop. 13:00. Rain likely from 17:00')).toBeOnTheScreen();
});

it('lists the drying days on the detail screen', async () => {
  await launchApp(phone, '/advice');

  await pressControl('Drying the harvest');

  expect(screen.getByLabelText('Good. Fri 8 Jan. Dry from 9:00 to 16:00')).toBeOnTheScreen();
});

it('marks a corrected temperature in green, with the error before and after', async () => {
  phone.backend.forecast.hourOverrides = { 0: { isCorrected: true } };
  phone.backend.forecast.overrides = {
    correction: { stationName: 'Barn', blendedMaeC: 1.42, correctedMaeC: 0.81 },
  };

  await launchApp(phone);

  expect(screen.getByLabelText('Now 28°')).toHaveStyle({ color: palettes.light.good });
  expect(screen.getByText('Average error 1.4 °C before, 0.8 °C after')).toBeOnTheScreen();
});
