import type { Forecast } from '@dinfa/core';
import { useQueries, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../accounts/useSession';
import { toPlotLocation, type ForecastLocation } from '../location/useSelectedLocation';
import { usePlots } from '../plots/usePlots';
import { createForecastQuery, findNearbyForecast } from './forecastQuery';

/** Fits the forecast storage budget, with room for other locations. */
const MAX_PREFETCHED_PLOT_COUNT = 20;

export interface ForecastState {
  forecast: Forecast | undefined;
  /** Set when `forecast` is a cached one for another point at this distance. */
  nearbyDistanceM: number | undefined;
  query: UseQueryResult<Forecast>;
}

export function useForecast(location: ForecastLocation): ForecastState {
  const queryClient = useQueryClient();
  const query = useQuery(createForecastQuery(useApi(), location));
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
        notifyOnChangeProps: [],
      })),
  });
}
