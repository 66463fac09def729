import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/messages';
import { onboardingMessages } from '../../i18n/onboarding';
import { LanguageControl } from '../../ui/accounts/PreferencesCard';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { OnboardingStep } from '../../ui/onboarding/OnboardingStep';

export default function LanguageStepScreen(): ReactNode {
  const common = useMessages(commonMessages);
  const messages = useMessages(onboardingMessages);
  return (
    <OnboardingStep step={1} title={common.appName} message={messages.tagline}>
      <Card>
        <LanguageControl />
      </Card>
      <Button label={common.next} onPress={() => router.push('/onboarding/location')} />
    </OnboardingStep>
  );
}
