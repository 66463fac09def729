import { getItem, groupHoursByDay, HOURS_PER_DAY, type ForecastHour } from '@dinfa/core';
import { memo, useImperativeHandle, useMemo, useRef, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import { spacing } from '../../../theme';
import { ChartAxes } from './ChartAxes';
import { AXIS_WIDTH, CHART_HEIGHT, createWeekScales } from './chartLayout';
import { DayChart } from './DayChart';

const SCROLL_EVENT_INTERVAL_MS = 100;

interface DaySegment {
  date: string;
  startIndex: number;
  hourCount: number;
}

export interface ChartHandle {
  scrollToDate: (date: string) => void;
}

interface Props {
  ref: Ref<ChartHandle>;
  hours: ForecastHour[];
  timeZone: string;
  selectedTime: string | null;
  onSelectHour: (time: string) => void;
  onVisibleDateChange: (date: string) => void;
}

function createDaySegments(hours: ForecastHour[], timeZone: string): DaySegment[] {
  return groupHoursByDay(hours, timeZone).map((day) => ({
    date: day.date,
    startIndex: hours.indexOf(getItem(day.hours, 0)),
    hourCount: day.hours.length,
  }));
}

/** The 168-hour chart. One day fills the width between the axes. */
export const HourlyForecastChart = memo(function HourlyForecastChart({
  ref,
  hours,
  timeZone,
  selectedTime,
  onSelectHour,
  onVisibleDateChange,
}: Props): ReactNode {
  const listRef = useRef<FlatList<DaySegment>>(null);
  const width = useWindowDimensions().width - 2 * spacing.lg;
  // A whole number, or the seams between the days' SVGs show.
  const hourWidth = Math.ceil((width - 2 * AXIS_WIDTH) / HOURS_PER_DAY);
  const scales = useMemo(() => createWeekScales(hours), [hours]);
  const segments = useMemo(() => createDaySegments(hours, timeZone), [hours, timeZone]);
  const selectedIndex = hours.findIndex((hour) => hour.time === selectedTime);

  useImperativeHandle(ref, () => ({
    scrollToDate: (date): void => {
      const startIndex = segments.find((segment) => segment.date === date)?.startIndex ?? 0;
      listRef.current?.scrollToOffset({ offset: startIndex * hourWidth, animated: false });
    },
  }));

  /** The visible day is the first one that is not more than half scrolled out of view. */
  const reportVisibleDate: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const firstIndex = nativeEvent.contentOffset.x / hourWidth;
    const segment = segments.find(
      ({ startIndex, hourCount }) => startIndex + hourCount / 2 > firstIndex,
    );
    if (segment) onVisibleDateChange(segment.date);
  };

  return (
    <View style={styles.chart}>
      <FlatList
        ref={listRef}
        horizontal
        data={segments}
        keyExtractor={(segment) => segment.date}
        getItemLayout={(_, index) => {
          const { startIndex, hourCount } = getItem(segments, index);
          return { index, offset: startIndex * hourWidth, length: hourCount * hourWidth };
        }}
        renderItem={({ item: { startIndex, hourCount } }) => (
          <DayChart
            weekHours={hours}
            startIndex={startIndex}
            hourCount={hourCount}
            hourWidth={hourWidth}
            scales={scales}
            timeZone={timeZone}
            cursorIndex={
              selectedIndex >= startIndex && selectedIndex < startIndex + hourCount
                ? selectedIndex
                : null
            }
            onSelectHour={onSelectHour}
          />
        )}
        initialNumToRender={2}
        windowSize={3}
        onScroll={reportVisibleDate}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
      />
      <ChartAxes scales={scales} width={width} />
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, marginHorizontal: -spacing.lg },
  list: { marginHorizontal: AXIS_WIDTH },
});
