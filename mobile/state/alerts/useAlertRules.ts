import {
  ALERT_THRESHOLDS,
  DEFAULT_TEMPERATURE_WINDOW_H,
  type AlertRule,
  type AlertRuleInput,
  type AlertType,
  type NewAlertRule,
} from '@dinfa/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi, useQueryScope, useUserId } from '../accounts/useSession';
import { OWN_DATA_STALE_TIME_MS } from '../queries/queryClient';
import { useServices } from '../ServicesProvider';
import { upsertItem } from '../writes/listUpdates';
import { useEnqueueWrite, usePendingEntries } from '../writes/useWrites';
import { createAlertRulesKey } from './alertWrites';
import { useNotificationPermission } from './useNotificationPermission';

type ListedRule = NewAlertRule & { isPending?: boolean };

/** A saved rule, or the disabled default for a location and type that has none. */
export type RuleSetting = AlertRuleInput & { id?: string; isPending?: boolean };

interface AlertRulesState {
  /** The server's rules with the queued changes applied. */
  rules: ListedRule[];
  query: UseQueryResult<AlertRule[]>;
}

export function useAlertRules(): AlertRulesState {
  const api = useApi();
  const query = useQuery({
    queryKey: createAlertRulesKey(useQueryScope()),
    queryFn: api.alerts.listRules,
    enabled: useUserId() !== null,
    staleTime: OWN_DATA_STALE_TIME_MS,
  });
  const entries = usePendingEntries('alertRule');
  const rules = useMemo(
    () =>
      entries.reduce<ListedRule[]>(
        (result, { write }) =>
          upsertItem(result, { ...write.input, id: write.entityId, isPending: true }),
        query.data ?? [],
      ),
    [entries, query.data],
  );
  return { rules, query };
}

export function getRuleSetting(rules: ListedRule[], plotId: string, type: AlertType): RuleSetting {
  const windowH = type === 'tempChange' ? DEFAULT_TEMPERATURE_WINDOW_H : null;
  const defaultRule = {
    plotId,
    type,
    enabled: false,
    threshold: ALERT_THRESHOLDS[type].default,
    windowH,
  };
  return rules.find((rule) => rule.plotId === plotId && rule.type === type) ?? defaultRule;
}

/** Returns a function that queues a rule, and asks for permission when it is the first enabled one. */
export function useSaveRule(): (rule: RuleSetting) => Promise<void> {
  const { createId } = useServices();
  const enqueueWrite = useEnqueueWrite();
  const { requestPermission } = useNotificationPermission();
  const hasEnabledRule = useAlertRules().rules.some((rule) => rule.enabled);
  return async (rule) => {
    await enqueueWrite({
      entity: 'alertRule',
      operation: rule.id ? 'update' : 'create',
      entityId: rule.id ?? createId(),
      parentId: rule.plotId,
      input: rule,
    });
    if (rule.enabled && !hasEnabledRule) await requestPermission();
  };
}
