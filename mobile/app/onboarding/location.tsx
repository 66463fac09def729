import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/messages';
import { onboardingMessages } from '../../i18n/onboarding';
import { useServices } from '../../state/ServicesProvider';
import { Button } from '../../ui/Button';
import { useAction } from '../../ui/feedback/useAction';
import { OnboardingStep } from '../../ui/onboarding/OnboardingStep';

function openAccountStep(): void {
  router.push('/onboarding/account');
}

export default function LocationStepScreen(): ReactNode {
  const { geolocation } = useServices();
  const messages = useMessages(onboardingMessages);
  const request = useAction(() => geolocation.requestPermission().then(openAccountStep));
  return (
    <OnboardingStep
      step={2}
      icon={MapPinIcon}
      title={messages.locationTitle}
      message={messages.locationReason}
    >
      <Button
        label={messages.allowLocation}
        isBusy={request.isRunning}
        onPress={request.startAction}
      />
      <Button label={messages.skipLocation} variant="plain" onPress={openAccountStep} />
    </OnboardingStep>
  );
}
