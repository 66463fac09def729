import { groupAlertEvents, type AlertHistoryItem } from '@dinfa/core';
import { useMemo } from 'react';
import { useApi, useQueryScope, useUserId } from '../accounts/useSession';
import { usePagedQuery, type PagedList } from '../queries/usePagedQuery';
import { useEnqueueWrite, usePendingEntries } from '../writes/useWrites';
import { createAlertEventsKey } from './alertWrites';

interface AlertHistory extends PagedList<AlertHistoryItem> {
  unreadItems: AlertHistoryItem[];
  markItemsRead: (items: AlertHistoryItem[]) => Promise<void>;
}

export function useAlertHistory(): AlertHistory {
  const api = useApi();
  const enqueueWrite = useEnqueueWrite();
  const entries = usePendingEntries('alertEvent');
  const list = usePagedQuery({
    queryKey: createAlertEventsKey(useQueryScope()),
    fetchPage: api.alerts.listEvents,
    isEnabled: useUserId() !== null,
  });

  const items = useMemo(() => {
    const readIds = new Set(entries.map(({ write }) => write.entityId));
    return groupAlertEvents(
      list.items.map((event) => (readIds.has(event.id) ? { ...event, read: true } : event)),
    );
  }, [list.items, entries]);

  const markItemsRead = async (markedItems: AlertHistoryItem[]): Promise<void> => {
    for (const { id } of markedItems.filter((item) => !item.read)) {
      await enqueueWrite({ entity: 'alertEvent', operation: 'update', entityId: id });
    }
  };
  return { ...list, items, unreadItems: items.filter((item) => !item.read), markItemsRead };
}
