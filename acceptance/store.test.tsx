import { screen } from '@testing-library/react-native';
import { pressControl } from '../mobile/test/support/app';
import { launchApp, setUpRealBackend } from './support/realBackend';

const backend = setUpRealBackend();

it.each([
  ['active', 'Active'],
  ['failed', 'Failed'],
  ['refunded', 'Refunded'],
])('shows the purchase state %s that the server records', async (state, label) => {
  const phone = await backend.createSignedInPhone();
  phone.billing.chooseOutcome = async () => state;
  await launchApp(phone, '/store');

  await pressControl('Buy for ฿99.00');

  expect(await screen.findByText(label)).toBeOnTheScreen();
});
