import {
  countLocalDays,
  describeAlert,
  formatClockTime,
  getItem,
  groupItems,
  type AlertType,
  type Language,
} from '@dinfa/core';

/** Apple and Google refuse a payload over 4 KB, and a Thai character takes three bytes. */
const MAX_NAMED_LOCATION_COUNT = 3;

export interface PushedAlert {
  type: AlertType;
  value: number;
  forecastTime: Date;
  timeZone: string;
  /** Null for the current location. */
  plotName: string | null;
}

interface PushTexts {
  currentLocation: string;
  /** By the number of days from today. */
  days: string[];
  formatMore: (count: number) => string;
}

const PUSH_TEXTS: Record<Language, PushTexts> = {
  en: {
    currentLocation: 'Your location',
    days: ['today', 'tomorrow', 'the day after tomorrow'],
    formatMore: (count) => `and ${count} more`,
  },
  th: {
    currentLocation: 'ตำแหน่งของคุณ',
    days: ['วันนี้', 'พรุ่งนี้', 'มะรืนนี้'],
    formatMore: (count) => `และอีก ${count} แห่ง`,
  },
};

function formatForecastTime(
  { forecastTime, timeZone }: PushedAlert,
  texts: PushTexts,
  now: Date,
): string {
  const dayName = getItem(texts.days, countLocalDays(now, forecastTime, timeZone));
  return `${dayName} ${formatClockTime(forecastTime, timeZone)}`;
}

function formatLocations(alerts: PushedAlert[], texts: PushTexts): string {
  const names = [...new Set(alerts.map((alert) => alert.plotName ?? texts.currentLocation))];
  const namedLocations = names.slice(0, MAX_NAMED_LOCATION_COUNT).join(', ');
  const otherCount = names.length - MAX_NAMED_LOCATION_COUNT;
  return otherCount > 0 ? `${namedLocations} ${texts.formatMore(otherCount)}` : namedLocations;
}

/** Writes one notification with a line per alert type: its earliest match and its locations. */
export function createPushMessage(
  alerts: PushedAlert[],
  language: Language,
  now: Date,
): { title: string; body: string } {
  const texts = PUSH_TEXTS[language];
  const earliestFirst = alerts.toSorted(
    (a, b) => a.forecastTime.getTime() - b.forecastTime.getTime(),
  );
  const lines = Array.from(groupItems(earliestFirst, (alert) => alert.type).values(), (group) => {
    const earliest = getItem(group, 0);
    const time = formatForecastTime(earliest, texts, now);
    return `${describeAlert(earliest, language)} ${time}: ${formatLocations(group, texts)}`;
  });
  return { title: describeAlert(getItem(earliestFirst, 0), language), body: lines.join('\n') };
}
