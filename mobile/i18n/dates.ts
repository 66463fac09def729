import { DAY_MS, formatClockTime, getItem, getLocalTime, HOUR_MS, MINUTE_MS } from '@dinfa/core';
import { defineMessages, useMessages } from './messages';

const dateMessages = defineMessages({
  en: {
    yearOffset: 0,
    months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
    weekdays: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
    justNow: 'just now',
    minutesAgo: (count: number): string => `${count} min ago`,
    hoursAgo: (count: number): string => `${count} h ago`,
    daysAgo: (count: number): string => `${count} days ago`,
  },
  th: {
    // Thai dates use the Buddhist era.
    yearOffset: 543,
    months: 'ม.ค. ก.พ. มี.ค. เม.ย. พ.ค. มิ.ย. ก.ค. ส.ค. ก.ย. ต.ค. พ.ย. ธ.ค.'.split(' '),
    weekdays: 'อา. จ. อ. พ. พฤ. ศ. ส.'.split(' '),
    justNow: 'เมื่อสักครู่',
    minutesAgo: (count) => `${count} นาทีที่แล้ว`,
    hoursAgo: (count) => `${count} ชม.ที่แล้ว`,
    daysAgo: (count) => `${count} วันที่แล้ว`,
  },
});

export const DEVICE_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

type Time = Date | string;

export interface DateFormatter {
  /** "14:00" */
  formatTime: (time: Time) => string;
  /** "Fri" */
  formatWeekday: (time: Time) => string;
  /** "Fri 8 Jan" */
  formatDay: (time: Time) => string;
  /** "8 Jan 2027" */
  formatDate: (time: Time) => string;
  /** "2 h ago" */
  formatAge: (time: Time, now: Date) => string;
}

/** Formats in the app's language. Month and weekday names are tables, as Hermes has few locales. */
export function useDateFormatter(timeZone = DEVICE_TIME_ZONE): DateFormatter {
  const messages = useMessages(dateMessages);

  const formatWeekday = (time: Time): string =>
    getItem(messages.weekdays, getLocalTime(time, timeZone).weekdayIndex);
  const formatDayOfMonth = (time: Time): string => {
    const { day, monthIndex } = getLocalTime(time, timeZone);
    return `${day} ${getItem(messages.months, monthIndex)}`;
  };
  const formatAge = (time: Time, now: Date): string => {
    const ageMs = now.getTime() - new Date(time).getTime();
    if (ageMs < MINUTE_MS) return messages.justNow;
    if (ageMs < HOUR_MS) return messages.minutesAgo(Math.floor(ageMs / MINUTE_MS));
    if (ageMs < 2 * DAY_MS) return messages.hoursAgo(Math.floor(ageMs / HOUR_MS));
    return messages.daysAgo(Math.floor(ageMs / DAY_MS));
  };

  return {
    formatTime: (time) => formatClockTime(time, timeZone),
    formatWeekday,
    formatDay: (time) => `${formatWeekday(time)} ${formatDayOfMonth(time)}`,
    formatDate: (time) =>
      `${formatDayOfMonth(time)} ${getLocalTime(time, timeZone).year + messages.yearOffset}`,
    formatAge,
  };
}
