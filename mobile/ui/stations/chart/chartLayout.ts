import { clampNumber, type ValueBucket, type ValueHistory } from '@dinfa/core';
import { formatDecimal } from '../../../i18n/numbers';
import { createTicks, createValueScale, type ValueScale } from '../../charts/scale';
import type { QuantityStyle } from '../quantityStyles';

export const READING_CHART_HEIGHT = 190;
export const AXIS_LABEL_GAP = 6;

const TOP_MARGIN = 10;
const RIGHT_MARGIN = 16;
const BOTTOM_MARGIN = 26;
const AXIS_DIGIT_WIDTH = 8;
const VALUE_TICK_COUNT = 4;
const DIRECTION_TICKS = [0, 90, 180, 270, 360];

interface LayoutInput {
  history: ValueHistory;
  bucketMs: number;
  quantity: QuantityStyle;
  width: number;
}

export interface ChartLayout extends LayoutInput {
  scale: ValueScale;
  left: number;
  right: number;
  bucketWidth: number;
  toX: (timeMs: number) => number;
  toTimeMs: (x: number) => number;
  /** Returns the bucket's centre, kept inside the chart for the partial buckets at both ends. */
  getBucketX: (bucket: ValueBucket) => number;
}

function createValueTicks(buckets: readonly ValueBucket[], quantity: QuantityStyle): number[] {
  if (quantity.chartKind === 'directions') return DIRECTION_TICKS;
  const values = buckets.flatMap(({ value, min, max }) => [value, min, max]);
  if (quantity.chartKind === 'bars') return createTicks([0, ...values], VALUE_TICK_COUNT);
  return createTicks(values, VALUE_TICK_COUNT, 10 ** -quantity.decimalCount);
}

export function createChartLayout(input: LayoutInput): ChartLayout {
  const { history, bucketMs, quantity, width } = input;
  const ticks = createValueTicks(history.items, quantity);
  const digitCount = Math.max(...ticks.map((tick) => formatDecimal(tick).length), 2);
  const left = digitCount * AXIS_DIGIT_WIDTH + AXIS_LABEL_GAP;
  const right = width - RIGHT_MARGIN;
  const fromMs = Date.parse(history.from);
  const widthPerMs = (right - left) / (Date.parse(history.to) - fromMs);
  const toX = (timeMs: number): number => left + (timeMs - fromMs) * widthPerMs;
  return {
    ...input,
    scale: createValueScale(ticks, TOP_MARGIN, READING_CHART_HEIGHT - BOTTOM_MARGIN),
    left,
    right,
    bucketWidth: bucketMs * widthPerMs,
    toX,
    toTimeMs: (x) => fromMs + (x - left) / widthPerMs,
    getBucketX: ({ time }) => clampNumber(toX(Date.parse(time) + bucketMs / 2), left, right),
  };
}
