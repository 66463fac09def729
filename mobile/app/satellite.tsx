import type { ReactNode } from 'react';
import { useForecast } from '../state/forecast/useForecast';
import { useSelectedLocation, type ForecastLocation } from '../state/location/useSelectedLocation';
import { SatellitePage } from '../ui/satellite/SatellitePage';

function LocalSatellitePage({ location }: { location: ForecastLocation }): ReactNode {
  const { forecast } = useForecast(location);
  return <SatellitePage center={location.point} timeZone={forecast?.timeZone} />;
}

export default function SatelliteScreen(): ReactNode {
  const { location } = useSelectedLocation();
  return location ? <LocalSatellitePage location={location} /> : <SatellitePage />;
}
