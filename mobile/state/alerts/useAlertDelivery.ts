import {
  ALERT_LOCATION_DECIMAL_COUNT,
  CURRENT_LOCATION_ID,
  DAY_MS,
  MINUTE_MS,
  roundPoint,
  type AlertDelivery,
  type LatLon,
} from '@dinfa/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { alertMessages } from '../../i18n/alerts';
import { useMessages } from '../../i18n/messages';
import { useApi, useQueryScope, useUserId } from '../accounts/useSession';
import { useCurrentPosition } from '../location/useCurrentPosition';
import { useServices } from '../ServicesProvider';
import { createAlertEventsKey } from './alertWrites';
import { useAlertRules } from './useAlertRules';
import { useNotificationPermission } from './useNotificationPermission';

const LOCATION_REPORT_INTERVAL_MS = 15 * MINUTE_MS;

export function useAlertDelivery(): AlertDelivery | undefined {
  const api = useApi();
  return useQuery({ queryKey: [useQueryScope(), 'alertDelivery'], queryFn: api.alerts.getDelivery })
    .data;
}

// The two reports below are queries, not queued writes: only their latest value matters, and a
// query is repeated on foreground and on reconnect until it succeeds.

function usePushTokenReport(): void {
  const { notifications } = useServices();
  const api = useApi();
  const { channelName } = useMessages(alertMessages);
  const { permission } = useNotificationPermission();
  useQuery({
    queryKey: [useQueryScope(), 'deviceReport', channelName],
    queryFn: async () => {
      await notifications.configureChannel(channelName);
      await api.alerts.savePushToken(await notifications.getPushToken());
      return null;
    },
    enabled: useUserId() !== null && permission === 'granted',
    staleTime: DAY_MS,
    gcTime: 0,
  });
}

function useLocationReport(): void {
  const { queryClient } = useServices();
  const api = useApi();
  const scope = useQueryScope();
  const { point } = useCurrentPosition();
  const isNeeded = useAlertRules().rules.some(
    (rule) => rule.enabled && rule.plotId === CURRENT_LOCATION_ID,
  );
  const reportedPoint = isNeeded && point && roundPoint(point, ALERT_LOCATION_DECIMAL_COUNT);

  const reportLocation = async (location: LatLon): Promise<null> => {
    await api.alerts.saveLocation(location);
    await queryClient.invalidateQueries({ queryKey: [scope, 'alertDelivery'] });
    return null;
  };
  useQuery({
    queryKey: [scope, 'deviceReport', reportedPoint],
    queryFn: reportedPoint ? (): Promise<null> => reportLocation(reportedPoint) : skipToken,
    staleTime: LOCATION_REPORT_INTERVAL_MS,
    gcTime: 0,
  });
}

/** Keeps the server's push token and position current, and opens the history on a notification tap. */
export function useAlertSync(): void {
  const { notifications, queryClient } = useServices();
  const scope = useQueryScope();
  usePushTokenReport();
  useLocationReport();
  useEffect(
    () =>
      notifications.subscribeToTaps(() => {
        void queryClient.invalidateQueries({ queryKey: createAlertEventsKey(scope) });
        router.navigate('/alerts?view=history');
      }),
    [notifications, queryClient, scope],
  );
}
