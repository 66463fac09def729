import { STATION_ONLINE_MAX_AGE_MS } from '@dinfa/core';
import { memo, type ReactNode } from 'react';
import { DEVICE_TIME_ZONE } from '../../../i18n/dates';
import {
  AxisLabel,
  BandSeries,
  BarSeries,
  GridLines,
  LineSeries,
  ValueAxis,
} from '../../charts/ChartParts';
import { createTimeTicks, insertGaps } from './chartData';
import { AXIS_LABEL_GAP, READING_CHART_HEIGHT, type ChartLayout } from './chartLayout';

const TIME_LABEL_Y = READING_CHART_HEIGHT - 9;

/** The axes and the series. It is memoized, because the cursor re-renders its parent on a drag. */
export const ChartContent = memo(function ChartContent({
  layout,
}: {
  layout: ChartLayout;
}): ReactNode {
  const { history, bucketMs, quantity, scale, left, right } = layout;
  const { color, chartKind } = quantity;
  // Directions are separate dots: a line from 359° to 1° would cross the whole chart.
  const maxStepMs = chartKind === 'directions' ? 0 : Math.max(bucketMs, STATION_ONLINE_MAX_AGE_MS);
  const buckets = insertGaps(history.items, maxStepMs);
  const selectValues = (field: 'value' | 'min' | 'max'): (number | null)[] =>
    buckets.map((bucket) => bucket && bucket[field]);
  const toX = (index: number): number => {
    const bucket = buckets[index];
    return bucket ? layout.getBucketX(bucket) : left;
  };
  const series = { values: selectValues('value'), scale, toX, color };
  const timeTicks = createTimeTicks(
    Date.parse(history.from),
    Date.parse(history.to),
    DEVICE_TIME_ZONE,
  );

  return (
    <>
      <GridLines scales={[scale]} left={left} right={right} />
      <ValueAxis scale={scale} x={left - AXIS_LABEL_GAP} anchor="end" />
      {timeTicks.map(({ timeMs, text }) => (
        <AxisLabel
          key={timeMs}
          x={layout.toX(timeMs)}
          y={TIME_LABEL_Y}
          anchor="middle"
          text={text}
        />
      ))}
      {chartKind === 'bars' ? (
        <>
          {/* The baseline tells a dry period from one without readings. */}
          <LineSeries {...series} values={buckets.map((bucket) => bucket && 0)} color="rainBar" />
          <BarSeries {...series} color="rainBar" barWidth={layout.bucketWidth} />
        </>
      ) : (
        <>
          <BandSeries {...series} lows={selectValues('min')} highs={selectValues('max')} />
          <LineSeries {...series} />
        </>
      )}
    </>
  );
});
