import { groupAlertEvents, type AlertHistoryItem } from '@dinfa/core';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi, useQueryScope, useUserId } from '../accounts/useSession';
import { useEnqueueWrite, usePendingEntries } from '../writes/useWrites';

interface AlertHistory {
  items: AlertHistoryItem[];
  unreadItems: AlertHistoryItem[];
  markItemsRead: (items: AlertHistoryItem[]) => Promise<void>;
  query: UseInfiniteQueryResult;
}

export function useAlertHistory(): AlertHistory {
  const api = useApi();
  const enqueueWrite = useEnqueueWrite();
  const entries = usePendingEntries('alertEvent');
  const query = useInfiniteQuery({
    queryKey: [useQueryScope(), 'alertEvents'],
    queryFn: ({ pageParam }) => api.alerts.listEvents(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: useUserId() !== null,
  });

  const items = useMemo(() => {
    const readIds = new Set(entries.map(({ write }) => write.entityId));
    const events = query.data?.pages.flatMap((page) => page.items) ?? [];
    return groupAlertEvents(
      events.map((event) => (readIds.has(event.id) ? { ...event, read: true } : event)),
    );
  }, [query.data, entries]);

  const markItemsRead = async (markedItems: AlertHistoryItem[]): Promise<void> => {
    for (const { id } of markedItems.filter((item) => !item.read)) {
      await enqueueWrite({ entity: 'alertEvent', operation: 'update', entityId: id });
    }
  };
  return { items, unreadItems: items.filter((item) => !item.read), markItemsRead, query };
}
