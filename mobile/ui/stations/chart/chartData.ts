import {
  DAY_MS,
  formatClockTime,
  getLocalTime,
  HOUR_MS,
  MINUTE_MS,
  type StationHistory,
  type StationVariable,
  type ValueBucket,
  type ValueHistory,
} from '@dinfa/core';

const TIME_TICK_COUNT = 4;

interface TimeTick {
  timeMs: number;
  text: string;
}

export function selectVariableHistory(
  history: StationHistory,
  variable: StationVariable,
): ValueHistory {
  const items = history.items.flatMap((bucket) => {
    const value = bucket[variable];
    if (value === null) return [];
    return { time: bucket.time, value, min: bucket.min[variable], max: bucket.max[variable] };
  });
  return { ...history, items };
}

/** Inserts a null, which breaks a line, between buckets that are over `maxStepMs` apart. */
export function insertGaps(
  buckets: readonly ValueBucket[],
  maxStepMs: number,
): (ValueBucket | null)[] {
  return buckets.flatMap((bucket, index) => {
    const previous = buckets[index - 1];
    const hasGap = previous && Date.parse(bucket.time) - Date.parse(previous.time) > maxStepMs;
    return hasGap ? [null, bucket] : [bucket];
  });
}

/** Returns the index of the bucket that starts nearest to `timeMs`. */
export function findNearestIndex(buckets: readonly ValueBucket[], timeMs: number): number {
  const distancesMs = buckets.map((bucket) => Math.abs(Date.parse(bucket.time) - timeMs));
  return distancesMs.indexOf(Math.min(...distancesMs));
}

/** Returns ticks at round local hours for one day, and at local midnights for a longer period. */
export function createTimeTicks(fromMs: number, toMs: number, timeZone: string): TimeTick[] {
  const dayCount = (toMs - fromMs) / DAY_MS;
  const isOneDay = dayCount <= 1;
  const stepMs = DAY_MS * (isOneDay ? 1 / TIME_TICK_COUNT : Math.ceil(dayCount / TIME_TICK_COUNT));
  const { hour, minute } = getLocalTime(new Date(fromMs), timeZone);
  const midnightMs = fromMs - hour * HOUR_MS - minute * MINUTE_MS;

  const ticks: TimeTick[] = [];
  for (let timeMs = isOneDay ? midnightMs : midnightMs + DAY_MS; timeMs <= toMs; timeMs += stepMs) {
    // Noon is on the intended date even after a daylight-saving change.
    const { day, monthIndex } = getLocalTime(new Date(timeMs + DAY_MS / 2), timeZone);
    const text = isOneDay
      ? formatClockTime(new Date(timeMs), timeZone)
      : `${day}/${monthIndex + 1}`;
    if (timeMs >= fromMs) ticks.push({ timeMs, text });
  }
  return ticks;
}
