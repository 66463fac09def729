import type { ReactNode } from 'react';
import { useSelectedLocation } from '../../state/location/useSelectedLocation';
import { Skeleton } from '../../ui/feedback/Skeleton';
import { ForecastHeader } from '../../ui/forecast/ForecastHeader';
import { FORECAST_SKELETON_HEIGHTS, ForecastPage } from '../../ui/forecast/ForecastPage';
import { LocationPrompt } from '../../ui/location/LocationPrompt';
import { Screen } from '../../ui/screen/Screen';

export default function ForecastScreen(): ReactNode {
  const { location, isResolving } = useSelectedLocation();
  if (location) return <ForecastPage location={location} />;
  return (
    <Screen header={<ForecastHeader location={null} />}>
      {isResolving ? <Skeleton cardHeights={FORECAST_SKELETON_HEIGHTS} /> : <LocationPrompt />}
    </Screen>
  );
}
