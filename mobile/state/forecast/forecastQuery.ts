import {
  calculateDistance,
  clampNumber,
  FORECAST_MAX_AGE_MS,
  latLonSchema,
  MINUTE_MS,
  snapToGrid,
  type Forecast,
  type LatLon,
} from '@dinfa/core';
import type { FetchQueryOptions, QueryClient, QueryState } from '@tanstack/react-query';
import type { Api } from '../../api/createApi';
import type { ForecastLocation } from '../location/useSelectedLocation';
import { DEVICE_SCOPE } from '../storage/keys';

/** About half a cell of the weather model. */
const MAX_NEARBY_DISTANCE_M = 5000;

export interface NearbyForecast {
  forecast: Forecast;
  distanceM: number;
}

/** The 30 minutes count from the server's fetch, not from the phone's. */
function getStaleTimeMs({ data, dataUpdatedAt }: QueryState<Forecast>): number {
  if (!data) return 0;
  const remainingMs = Date.parse(data.fetchedAt) + FORECAST_MAX_AGE_MS - dataUpdatedAt;
  return clampNumber(remainingMs, MINUTE_MS, FORECAST_MAX_AGE_MS);
}

export function createForecastQuery(
  api: Api,
  location: ForecastLocation,
): FetchQueryOptions<Forecast> {
  const gridPoint = snapToGrid(location.point);
  // The server does not know the position of a pending plot yet.
  const plot = location.kind === 'plot' && !location.plot.isPending ? location.plot : null;
  return {
    queryKey: plot
      ? [plot.ownerId, 'forecast', gridPoint, plot.id]
      : [DEVICE_SCOPE, 'forecast', gridPoint],
    queryFn: () =>
      plot ? api.forecast.getPlotForecast(plot.id) : api.forecast.getForecast(gridPoint),
    staleTime: (query) => getStaleTimeMs(query.state),
  };
}

/** Returns the newest cached forecast within 5 km, for a point that has none of its own. */
export function findNearbyForecast(
  queryClient: QueryClient,
  point: LatLon,
): NearbyForecast | undefined {
  return queryClient
    .getQueriesData<Forecast>({ predicate: ({ queryKey }) => queryKey[1] === 'forecast' })
    .flatMap(([queryKey, forecast]) => {
      const distanceM = calculateDistance(point, latLonSchema.parse(queryKey[2]));
      return forecast && distanceM <= MAX_NEARBY_DISTANCE_M ? [{ forecast, distanceM }] : [];
    })
    .sort((a, b) => Date.parse(b.forecast.fetchedAt) - Date.parse(a.forecast.fetchedAt))[0];
}
