import {
  alertRuleInputSchema,
  idSchema,
  type AlertEvent,
  type AlertRule,
  type Page,
} from '@dinfa/core';
import type { InfiniteData } from '@tanstack/react-query';
import { z } from 'zod';
import { updateCachedQuery } from '../queries/queryClient';
import { upsertItem } from '../writes/listUpdates';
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

export async function sendAlertRuleWrite(
  { operation, entityId: id, input }: z.infer<typeof alertRuleWriteSchema>,
  { api, services, userId }: WriteContext,
): Promise<void> {
  const rule =
    operation === 'create'
      ? await api.alerts.createRule({ ...input, id })
      : await api.alerts.updateRule(id, input);
  await updateCachedQuery<AlertRule[]>(services.queryClient, [userId, 'alertRules'], (rules) =>
    upsertItem(rules, rule),
  );
}

export async function sendAlertEventWrite(
  { entityId }: z.infer<typeof alertEventWriteSchema>,
  { api, services, userId }: WriteContext,
): Promise<void> {
  const readEvent = await api.alerts.markEventRead(entityId);
  const updatePage = (page: Page<AlertEvent>): Page<AlertEvent> => ({
    ...page,
    items: page.items.map((event) => (event.id === entityId ? readEvent : event)),
  });
  await updateCachedQuery<InfiniteData<Page<AlertEvent>>>(
    services.queryClient,
    [userId, 'alertEvents'],
    (data) => ({ ...data, pages: data.pages.map(updatePage) }),
  );
}
