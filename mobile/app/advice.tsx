import type { ReactNode } from 'react';
import { useSelectedLocation } from '../state/location/useSelectedLocation';
import { AdviceDetails } from '../ui/advice/AdviceDetails';
import { LocationPrompt } from '../ui/location/LocationPrompt';
import { useLocationName } from '../ui/location/useLocationName';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';

export default function AdviceScreen(): ReactNode {
  const { location } = useSelectedLocation();
  return (
    <Screen header={<ScreenHeader title={useLocationName(location)} />}>
      {location ? <AdviceDetails location={location} /> : <LocationPrompt />}
    </Screen>
  );
}
