import { alertRuleInputSchema, idSchema, type AlertEvent, type AlertRule } from '@dinfa/core';
import { z } from 'zod';
import { updateCachedQuery } from '../queries/queryClient';
import type { AppQueryKey } from '../queries/queryKeys';
import { mapPages, type Pages } from '../queries/usePagedQuery';
import { replaceItem, upsertItem } from '../writes/listUpdates';
import type { WriteContext } from '../writes/writeContext';

export const alertRuleWriteSchema = z.object({
  entity: z.literal('alertRule'),
  operation: z.enum(['create', 'update']),
  entityId: idSchema,
  parentId: z.string(),
  input: alertRuleInputSchema,
});

/** Marks an event as read. */
export const alertEventWriteSchema = z.object({
  entity: z.literal('alertEvent'),
  operation: z.literal('update'),
  entityId: idSchema,
});

export function createAlertRulesKey(scope: string): AppQueryKey {
  return [scope, 'alertRules'];
}

export function createAlertEventsKey(scope: string): AppQueryKey {
  return [scope, 'alertEvents'];
}

export async function sendAlertRuleWrite(
  { operation, entityId: id, input }: z.infer<typeof alertRuleWriteSchema>,
  { api, services, userId }: WriteContext,
): Promise<void> {
  const rule =
    operation === 'create'
      ? await api.alerts.createRule({ ...input, id })
      : await api.alerts.updateRule(id, input);
  await updateCachedQuery<AlertRule[]>(services.queryClient, createAlertRulesKey(userId), (rules) =>
    upsertItem(rules, rule),
  );
}

export async function sendAlertEventWrite(
  { entityId }: z.infer<typeof alertEventWriteSchema>,
  { api, services, userId }: WriteContext,
): Promise<void> {
  const readEvent = await api.alerts.markEventRead(entityId);
  await updateCachedQuery<Pages<AlertEvent>>(
    services.queryClient,
    createAlertEventsKey(userId),
    (data) => mapPages(data, (events) => replaceItem(events, readEvent)),
  );
}
