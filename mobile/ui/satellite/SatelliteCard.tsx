import type { ReactNode } from 'react';
import type { ForecastLocation } from '../../state/location/useSelectedLocation';

export const SatelliteCard: (props: { location: ForecastLocation }) => ReactNode = () => null;
