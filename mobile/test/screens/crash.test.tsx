import { screen } from '@testing-library/react-native';
import { launchApp, pressControl } from '../support/app';
import { createPhone } from '../support/phone';

const RENDER_ERROR = new Error('MapView failed to render');

async function openFailingScreen() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const MapView = () => {
    throw RENDER_ERROR;
  };
  const phone = { ...createPhone(), MapView };
  await launchApp(phone, '/land');
  await pressControl(/Radius/);
  return phone;
}

afterEach(() => jest.restoreAllMocks());

it('reports a render error and shows the retry screen', async () => {
  const phone = await openFailingScreen();

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(phone.crashReporter.recordError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('leaves the failing screen on retry', async () => {
  await openFailingScreen();

  await pressControl('Try again');

  expect(await screen.findByRole('tab', { name: 'Land' })).toBeOnTheScreen();
});
