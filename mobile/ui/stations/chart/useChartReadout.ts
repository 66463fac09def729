import { calculateSum, DAY_MS, findMaximum, findMinimum, type ValueBucket } from '@dinfa/core';
import { useDateFormatter } from '../../../i18n/dates';
import { useMessages } from '../../../i18n/messages';
import { formatNumber } from '../../../i18n/numbers';
import { readingMessages } from '../../../i18n/readings';
import { useDescribeDirection } from '../useDescribeDirection';
import type { ChartLayout } from './chartLayout';

interface ChartReadout {
  headline: string;
  caption: string;
}

/** Describes `selectedBucket`, or the whole period when no bucket is selected. */
export function useChartReadout(
  { history, bucketMs, quantity }: ChartLayout,
  selectedBucket: ValueBucket | undefined,
): ChartReadout {
  const messages = useMessages(readingMessages);
  const { formatDate, formatDay, formatTime } = useDateFormatter();
  const describeDirection = useDescribeDirection();
  const { chartKind, unit, decimalCount } = quantity;
  const formatDigits = (value: number | null): string => formatNumber(value, decimalCount);
  const formatValue = (value: number | null): string => `${formatDigits(value)} ${unit}`;

  const describeBucket = ({ value, min, max }: ValueBucket): string => {
    if (chartKind === 'directions') return `${formatValue(value)} ${describeDirection(value)}`;
    if (min === max) return formatValue(value);
    return `${formatValue(value)} (${formatDigits(min)} – ${formatDigits(max)})`;
  };
  const describePeriod = (buckets: ValueBucket[]): string => {
    if (chartKind === 'directions') return messages.directionLegend;
    if (chartKind === 'bars') {
      return messages.total(formatValue(calculateSum(buckets.map(({ value }) => value))));
    }
    return messages.extremes(
      formatDigits(findMinimum(buckets.map(({ min }) => min))),
      formatValue(findMaximum(buckets.map(({ max }) => max))),
    );
  };

  if (!selectedBucket)
    return { headline: describePeriod(history.items), caption: messages.chartHint };
  const { time } = selectedBucket;
  const endTime = new Date(Date.parse(time) + bucketMs);
  const caption =
    bucketMs < DAY_MS
      ? `${formatDay(time)} ${formatTime(time)}–${formatTime(endTime)}`
      : `${formatDate(time)} ${formatTime(time)} – ${formatDate(endTime)} ${formatTime(endTime)}`;
  return { headline: describeBucket(selectedBucket), caption };
}
