import { router } from 'expo-router';
import { FarmIcon } from 'phosphor-react-native/src/icons/Farm';
import type { ReactNode } from 'react';
import { accountMessages } from '../../i18n/accounts';
import { useMessages } from '../../i18n/messages';
import { onboardingMessages } from '../../i18n/onboarding';
import { useOpenSignIn } from '../../state/accounts/useSignIn';
import { useUpdatePreferences } from '../../state/preferences/usePreferences';
import { Button } from '../../ui/Button';
import { OnboardingStep } from '../../ui/onboarding/OnboardingStep';

export default function AccountStepScreen(): ReactNode {
  const messages = useMessages(onboardingMessages);
  const signInLabel = useMessages(accountMessages).signIn;
  const updatePreferences = useUpdatePreferences();
  const openSignIn = useOpenSignIn();

  const finishOnboarding = (): void => {
    updatePreferences({ isOnboarded: true });
    router.replace('/');
  };
  const finishWithSignIn = (): void => {
    finishOnboarding();
    openSignIn('/');
  };

  return (
    <OnboardingStep
      step={3}
      icon={FarmIcon}
      title={messages.accountTitle}
      message={messages.accountReason}
    >
      <Button label={signInLabel} onPress={finishWithSignIn} />
      <Button label={messages.continueAsGuest} variant="plain" onPress={finishOnboarding} />
    </OnboardingStep>
  );
}
