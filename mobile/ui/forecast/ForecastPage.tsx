import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useState, type ReactNode } from 'react';
import { forecastMessages } from '../../i18n/forecast';
import { useMessages } from '../../i18n/messages';
import { formatNumber } from '../../i18n/numbers';
import { useForecast } from '../../state/forecast/useForecast';
import { useForecastPeriods } from '../../state/forecast/useForecastPeriods';
import { useCurrentPosition } from '../../state/location/useCurrentPosition';
import type { ForecastLocation } from '../../state/location/useSelectedLocation';
import { useIsOffline } from '../../state/queries/useIsOffline';
import { useNow } from '../../state/useNow';
import { WorkAdviceCard } from '../advice/WorkAdviceCard';
import { AlertBanner } from '../alerts/AlertBanner';
import { Notice } from '../feedback/Notice';
import { CacheNotice, QueryFallback } from '../feedback/QueryStates';
import { SatelliteCard } from '../satellite/SatelliteCard';
import { Screen } from '../screen/Screen';
import { CurrentWeatherCard } from './CurrentWeatherCard';
import { ForecastAttribution } from './ForecastAttribution';
import { ForecastHeader } from './ForecastHeader';
import { HourlyForecastList } from './HourlyForecastList';
import { WeekCard } from './WeekCard';

export const FORECAST_SKELETON_HEIGHTS = [180, 270, 240];

export function ForecastPage({ location }: { location: ForecastLocation }): ReactNode {
  const messages = useMessages(forecastMessages);
  const now = useNow();
  const { refreshPosition } = useCurrentPosition();
  const { forecast, nearbyDistanceM = 0, query } = useForecast(location);
  const isOffline = useIsOffline(query.error);
  const { hours, days } = useForecastPeriods(forecast, now);
  const [currentHour] = hours;
  const [hasReachedEnd, setHasReachedEnd] = useState(false);

  const refreshForecast = (): Promise<unknown> => {
    void refreshPosition();
    return query.refetch();
  };

  return (
    <Screen
      header={<ForecastHeader location={location} />}
      onRefresh={refreshForecast}
      onEndReached={() => setHasReachedEnd(true)}
    >
      {forecast && currentHour ? (
        <>
          <CacheNotice query={query} updatedAt={forecast.fetchedAt} />
          {query.isError && nearbyDistanceM > 0 && (
            <Notice
              icon={MapPinIcon}
              message={messages.nearbyNotice(formatNumber(nearbyDistanceM / 1000, 1))}
            />
          )}
          <AlertBanner location={location} forecast={forecast} now={now} />
          <CurrentWeatherCard hour={currentHour} today={days[0]} correction={forecast.correction} />
          <WorkAdviceCard hours={hours} timeZone={forecast.timeZone} now={now} />
          <HourlyForecastList hours={hours} timeZone={forecast.timeZone} />
          <WeekCard days={days} hours={hours} timeZone={forecast.timeZone} />
          <SatelliteCard location={location} shouldLoadMap={hasReachedEnd} />
          <ForecastAttribution forecast={forecast} />
        </>
      ) : (
        <QueryFallback
          query={query}
          skeletonHeights={FORECAST_SKELETON_HEIGHTS}
          failure={
            isOffline
              ? { title: messages.noForecastOffline, message: messages.noForecastHint }
              : undefined
          }
        />
      )}
    </Screen>
  );
}
