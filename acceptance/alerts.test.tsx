import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { buildPlotInput } from '../core/test/builders';
import { killApp, pressControl } from '../mobile/test/support/app';
import { launchApp, setUpRealBackend } from './support/realBackend';

const backend = setUpRealBackend();
const RAIN_IN_FIVE_HOURS = { 5: { rainMm: 15 } };

it('check 7: 15 mm at +5 h gives one event and one push, also after a second run', async () => {
  const phone = await backend.createSignedInPhone();
  await phone.api.plots.createPlot({ ...buildPlotInput(), id: randomUUID() });
  await backend.runCommand('setForecastHours', RAIN_IN_FIVE_HOURS);
  await launchApp(phone, '/alerts');
  await pressControl('Rain alert for North field');
  await waitFor(async () => expect(await phone.api.alerts.listRules()).toHaveLength(1));
  await killApp();

  await backend.runCommand('runEvaluator');
  const pushes = await backend.runCommand('runEvaluator');
  await launchApp(phone, '/alerts?view=history');
  phone.notifications.tapNotification();

  expect(await screen.findByText('Rain 15 mm/h')).toBeOnTheScreen();
  expect((await phone.api.alerts.listEvents(null)).items).toHaveLength(1);
  expect(pushes).toMatchObject([{ userId: phone.userId, title: 'Rain 15 mm/h' }]);
});
