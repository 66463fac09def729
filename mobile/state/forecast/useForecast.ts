import { HOUR_MS, type Forecast } from '@dinfa/core';
import { useQueries, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../accounts/useSession';
import { toPlotLocation, type ForecastLocation } from '../location/useSelectedLocation';
import { usePlots } from '../plots/usePlots';
import { createForecastQuery, findNearbyForecast } from './forecastQuery';

/** Fits the forecast storage budget, with room for other locations. */
const MAX_PREFETCHED_PLOT_COUNT = 20;
/** Longer than the 30 minutes of a forecast that is on a screen, to save data. */
const PREFETCH_STALE_TIME_MS = 3 * HOUR_MS;

export interface ForecastState {
  forecast: Forecast | undefined;
  /** Set when `forecast` is a cached one for another point at this distance. */
  nearbyDistanceM: number | undefined;
  query: UseQueryResult<Forecast>;
}

/** While `isEnabled` is false, only the cache is read. */
export function useForecast(location: ForecastLocation, isEnabled = true): ForecastState {
  const queryClient = useQueryClient();
  const query = useQuery({ ...createForecastQuery(useApi(), location), enabled: isEnabled });
  const nearby = query.data ? undefined : findNearbyForecast(queryClient, location.point);
  return { forecast: query.data ?? nearby?.forecast, nearbyDistanceM: nearby?.distanceM, query };
}

/** Keeps the forecasts of the newest plots cached, so that they open offline. */
export function usePlotForecastPrefetch(): void {
  const api = useApi();
  const { plots } = usePlots();
  useQueries({
    queries: plots
      .filter((plot) => !plot.isPending)
      .slice(0, MAX_PREFETCHED_PLOT_COUNT)
      .map((plot) => ({
        ...createForecastQuery(api, toPlotLocation(plot)),
        staleTime: PREFETCH_STALE_TIME_MS,
        notifyOnChangeProps: [],
      })),
  });
}
