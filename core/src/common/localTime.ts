import { DAY_MS, MINUTE_MS } from './time';

export interface LocalTime {
  /** The calendar date as YYYY-MM-DD. */
  date: string;
  year: number;
  /** 0 is January. */
  monthIndex: number;
  day: number;
  /** 0 is Sunday. */
  weekdayIndex: number;
  hour: number;
  minute: number;
}

const formatters = new Map<string, Intl.DateTimeFormat>();
const midnightOffsetsMs = new Map<string, number>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

function readOffsetMs(timeMs: number, timeZone: string): number {
  // Engines differ in punctuation and in `formatToParts`, but not in the order of the en-US fields.
  const fields = getFormatter(timeZone).format(timeMs).match(/\d+/g)?.map(Number) ?? [];
  const [month = NaN, day, year = NaN, hour = NaN, minute] = fields;
  // Some engines format midnight as hour 24 when `hour12` is false.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs - Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
}

function getMidnightOffsetMs(utcDayIndex: number, timeZone: string): number {
  const key = `${timeZone}/${utcDayIndex}`;
  const offsetMs = midnightOffsetsMs.get(key) ?? readOffsetMs(utcDayIndex * DAY_MS, timeZone);
  midnightOffsetsMs.set(key, offsetMs);
  return offsetMs;
}

/** `Intl` is slow on Hermes, so it is called per instant only on a day when the offset changes. */
function getOffsetMs(timeMs: number, timeZone: string): number {
  const utcDayIndex = Math.floor(timeMs / DAY_MS);
  const startOffsetMs = getMidnightOffsetMs(utcDayIndex, timeZone);
  const endOffsetMs = getMidnightOffsetMs(utcDayIndex + 1, timeZone);
  return startOffsetMs === endOffsetMs ? startOffsetMs : readOffsetMs(timeMs, timeZone);
}

/** Returns the wall-clock fields of `time` in the IANA zone `timeZone`. */
export function getLocalTime(time: Date | string, timeZone: string): LocalTime {
  const timeMs = new Date(time).getTime();
  const wallClock = new Date(timeMs + getOffsetMs(timeMs, timeZone));
  return {
    date: wallClock.toISOString().slice(0, 10),
    year: wallClock.getUTCFullYear(),
    monthIndex: wallClock.getUTCMonth(),
    day: wallClock.getUTCDate(),
    weekdayIndex: wallClock.getUTCDay(),
    hour: wallClock.getUTCHours(),
    minute: wallClock.getUTCMinutes(),
  };
}

/** Returns the number of midnights in `timeZone` from `start` to `end`. */
export function countLocalDays(start: Date, end: Date | string, timeZone: string): number {
  const getDateMs = (time: Date | string): number => Date.parse(getLocalTime(time, timeZone).date);
  return (getDateMs(end) - getDateMs(start)) / DAY_MS;
}

/** Formats `time` as HH:MM in `timeZone`. Both languages use the 24-hour clock. */
export function formatClockTime(time: Date | string, timeZone: string): string {
  const { hour, minute } = getLocalTime(time, timeZone);
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}
