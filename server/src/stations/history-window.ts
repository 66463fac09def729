import { addMilliseconds, READING_RANGES, type ReadingRange } from '@dinfa/core';

export interface HistoryWindow {
  from: Date;
  to: Date;
  bucketMs: number;
}

export function createHistoryWindow(range: ReadingRange, now: Date): HistoryWindow {
  const { durationMs, bucketMs } = READING_RANGES[range];
  return { from: addMilliseconds(now, -durationMs), to: now, bucketMs };
}

export function toHistory<Row extends { time: Date }>(
  { from, to }: HistoryWindow,
  rows: Row[],
): { from: string; to: string; items: (Omit<Row, 'time'> & { time: string })[] } {
  return {
    from: from.toISOString(),
    to: to.toISOString(),
    items: rows.map((row) => ({ ...row, time: row.time.toISOString() })),
  };
}
