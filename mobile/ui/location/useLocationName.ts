import { locationMessages } from '../../i18n/location';
import { useMessages } from '../../i18n/messages';
import type { ForecastLocation } from '../../state/location/useSelectedLocation';

export function useLocationName(location: ForecastLocation | null): string {
  const messages = useMessages(locationMessages);
  if (!location) return messages.chooseLocation;
  return location.kind === 'plot' ? location.plot.name : messages[location.kind];
}
