import { getItem, getLocalTime, groupItems } from '../common';
import type { AlertEvent } from './schemas';

export interface AlertHistoryItem extends AlertEvent {
  repeatCount: number;
}

/**
 * Merges the events of one rule and forecast day into the newest one. `events` is newest first.
 * The result is read if any of them is, so that a repeat does not become news again.
 */
export function groupAlertEvents(events: readonly AlertEvent[]): AlertHistoryItem[] {
  const groups = groupItems(
    events,
    (event) => `${event.ruleId}/${getLocalTime(event.forecastTime, event.timeZone).date}`,
  );
  return Array.from(groups.values(), (group) => ({
    ...getItem(group, 0),
    read: group.some((event) => event.read),
    repeatCount: group.length,
  }));
}
