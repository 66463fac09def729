import { randomInt } from 'node:crypto';
import { accountMessages } from '../../../mobile/i18n/accounts';
import { commonMessages } from '../../../mobile/i18n/common';
import { onboardingMessages } from '../../../mobile/i18n/onboarding';
import type { Scenes } from '../scene';

export default {
  onboarding: {
    path: '/',
    user: 'freshInstall',
    runSteps: async ({ page, language, captureScreen, pressControl }) => {
      const messages = accountMessages[language];
      await captureScreen('onboarding-language');
      await pressControl(commonMessages[language].next);
      await captureScreen('onboarding-location');
      await pressControl(onboardingMessages[language].allowLocation);
      await captureScreen('onboarding-account');
      await pressControl(messages.signIn);
      await pressControl(messages.sendLink);
      await captureScreen('sign-in-invalid-address');
      // A new address for each variant stays within the limit on sign-in mails.
      await page.getByRole('textbox').fill(`grower${randomInt(100, 1000)}@example.com`);
      await pressControl(messages.sendLink);
      await captureScreen('sign-in-link-sent');
    },
  },
  'sign-in-expired': {
    path: '/auth/link?code=expired',
    user: 'guest',
    runSteps: ({ captureScreen }) => captureScreen('sign-in-expired'),
  },
  'profile-guest': {
    path: '/profile',
    user: 'guest',
    runSteps: ({ captureFullHeight }) => captureFullHeight('profile-guest'),
  },
  profile: {
    path: '/profile',
    user: 'grower',
    runSteps: async ({ language, captureScreen, captureFullHeight, pressControl }) => {
      await captureFullHeight('profile');
      await pressControl(accountMessages[language].editProfile);
      await captureScreen('profile-edit');
    },
  },
} satisfies Scenes;
