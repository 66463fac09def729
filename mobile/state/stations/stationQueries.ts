import {
  MINUTE_MS,
  SECOND_MS,
  type ExternalDevice,
  type ReadingRange,
  type Station,
  type StationDetail,
  type StationHistory,
  type ValueHistory,
} from '@dinfa/core';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { hasErrorCode } from '../../api/errors';
import { useApi, useQueryScope, useUserId } from '../accounts/useSession';

const REFRESH_INTERVAL_MS = MINUTE_MS;
const WAITING_REFRESH_INTERVAL_MS = 5 * SECOND_MS;
const HISTORY_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

interface StationState {
  /** Undefined before the first response, and after the station was unlinked elsewhere. */
  station: StationDetail | undefined;
  query: UseQueryResult<StationDetail>;
  /** Refetches the station and its visible charts. */
  refreshStation: () => Promise<unknown>;
}

/** The interval is short while the user waits for a first reading or an acknowledgement. */
function getRefreshIntervalMs(station: StationDetail | undefined): number {
  const isWaiting =
    station?.latestReading === null ||
    station?.devices.some((device) => device.latestCommand?.state === 'pending');
  return isWaiting ? WAITING_REFRESH_INTERVAL_MS : REFRESH_INTERVAL_MS;
}

// Each query is subscribed only while its screen is focused, so a covered screen uses no data.

export function useStations(): UseQueryResult<Station[]> {
  return useQuery({
    queryKey: [useQueryScope(), 'stations'],
    queryFn: useApi().stations.listStations,
    enabled: useUserId() !== null,
    subscribed: useIsFocused(),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useStation(id: string): StationState {
  const api = useApi();
  const scope = useQueryScope();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: [scope, 'stations', id],
    queryFn: () => api.stations.getStation(id),
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => getRefreshIntervalMs(state.data),
  });
  return {
    station: hasErrorCode(query.error, 'not_found') ? undefined : query.data,
    query,
    refreshStation: () =>
      Promise.all([
        query.refetch(),
        queryClient.invalidateQueries({ queryKey: [scope, 'readings', id] }),
      ]),
  };
}

export function useStationHistory(id: string, range: ReadingRange): UseQueryResult<StationHistory> {
  const api = useApi();
  return useQuery({
    queryKey: [useQueryScope(), 'readings', id, range],
    queryFn: () => api.stations.getStationHistory(id, range),
    subscribed: useIsFocused(),
    refetchInterval: HISTORY_REFRESH_INTERVAL_MS,
  });
}

export function useDeviceHistory(
  device: ExternalDevice,
  range: ReadingRange,
): UseQueryResult<ValueHistory> {
  const api = useApi();
  return useQuery({
    queryKey: [useQueryScope(), 'readings', device.stationId, device.id, range],
    queryFn: () => api.stations.getDeviceHistory(device, range),
    subscribed: useIsFocused(),
    refetchInterval: HISTORY_REFRESH_INTERVAL_MS,
  });
}
