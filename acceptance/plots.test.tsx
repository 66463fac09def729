import { screen, waitFor } from '@testing-library/react-native';
import { SQUARE_POINTS } from '../core/test/builders';
import { tapMap } from '../mobile/test/fakes/FakeMap';
import { pressControl, typeText } from '../mobile/test/support/app';
import { skipOnboarding } from '../mobile/test/support/phone';
import { launchApp, setUpRealBackend } from './support/realBackend';

const backend = setUpRealBackend();

it('check 3: a 40 m square saved as "North field" is listed as 1 rai', async () => {
  const phone = await backend.createSignedInPhone();
  await launchApp(phone, '/plots');

  await pressControl('Add a plot');
  await tapMap(...SQUARE_POINTS);
  await pressControl('Next');
  await typeText('Plot name', 'North field');
  await pressControl('Save plot');

  const plotCard = await screen.findByRole('button', { name: /North field/ });
  await waitFor(() => expect(plotCard).not.toHaveTextContent(/Pending/));
  expect(screen.getByLabelText('1,598 m²')).toBeOnTheScreen();
  expect(screen.getByLabelText('1.00 rai')).toBeOnTheScreen();
});

it('signs in with the link that the server mails', async () => {
  const phone = backend.createPhone();
  skipOnboarding(phone);
  await launchApp(phone, '/profile');
  await pressControl('Sign in');
  await typeText('E-mail address', ' Grower@Example.com ');
  await pressControl('Send the link');
  await screen.findByText('Check your e-mail');

  await typeText(
    'Or paste the link here',
    await backend.runCommand('getSignInLink', 'grower@example.com'),
  );
  await pressControl('Sign in with this link');

  expect(await screen.findByText('grower@example.com')).toBeOnTheScreen();
});
