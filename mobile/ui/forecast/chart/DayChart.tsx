import { clampNumber, getItem, getLocalTime, type ForecastHour } from '@dinfa/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useDateFormatter } from '../../../i18n/dates';
import { forecastMessages } from '../../../i18n/forecast';
import { useMessages } from '../../../i18n/messages';
import { useColors } from '../../../theme';
import { AxisLabel, BarSeries, GridLines, LineSeries } from '../../charts/ChartParts';
import type { Series } from '../../charts/paths';
import { CHART_HEIGHT, HOUR_LABEL_YS, WIND_ARROW_Y, type WeekScales } from './chartLayout';

const LABEL_INTERVAL_HOURS = 3;
const DOWN_ARROW_PATH = 'M0 -5V5M-3.5 1.5L0 5L3.5 1.5';

interface Props {
  /** The whole week. The lines continue into the hours on both sides of the day. */
  weekHours: readonly ForecastHour[];
  startIndex: number;
  hourCount: number;
  hourWidth: number;
  scales: WeekScales;
  timeZone: string;
  /** The index in `weekHours` of the selected hour, if it is in this day. */
  cursorIndex: number | null;
  onSelectHour: (time: string) => void;
}

/** One SVG per day, because one SVG for the week exceeds Android's bitmap size limit. */
export const DayChart = memo(function DayChart(props: Props): ReactNode {
  const { weekHours, startIndex, hourCount, hourWidth, scales, timeZone, cursorIndex } = props;
  const colors = useColors();
  const messages = useMessages(forecastMessages);
  const { formatDay } = useDateFormatter(timeZone);

  const width = hourCount * hourWidth;
  const hours = weekHours.slice(startIndex, startIndex + hourCount);
  const toX = (index: number): number => (index + 0.5) * hourWidth;
  const createColumnPath = (index: number): string =>
    `M${toX(index)} ${scales.temperature.top}V${scales.humidity.bottom}`;
  const nightPath = hours.map((hour, index) =>
    hour.isDay === false ? createColumnPath(index) : '',
  );

  const firstLineIndex = Math.max(0, startIndex - 1);
  const lineHours = weekHours.slice(firstLineIndex, startIndex + hourCount + 1);
  const createSeries = (
    getValue: (hour: ForecastHour) => number | null,
  ): Omit<Series, 'scale'> => ({
    values: lineHours.map(getValue),
    toX: (index) => toX(firstLineIndex + index - startIndex),
  });

  const selectHour = ({ nativeEvent }: GestureResponderEvent): void => {
    const index = clampNumber(Math.floor(nativeEvent.locationX / hourWidth), 0, hourCount - 1);
    props.onSelectHour(getItem(hours, index).time);
  };

  const renderHourMarks = ({ time, windDirDeg }: ForecastHour, index: number): ReactNode => {
    const { hour } = getLocalTime(time, timeZone);
    if (hour % LABEL_INTERVAL_HOURS !== 0) return null;
    return (
      <G key={time}>
        {HOUR_LABEL_YS.map((y) => (
          <AxisLabel
            key={y}
            x={index === 0 ? 1 : toX(index)}
            y={y}
            anchor={index === 0 ? 'start' : 'middle'}
            text={String(hour)}
          />
        ))}
        {windDirDeg !== null && (
          <Path
            d={DOWN_ARROW_PATH}
            transform={`translate(${toX(index)} ${WIND_ARROW_Y}) rotate(${windDirDeg})`}
            fill="none"
            stroke={colors.heading}
            strokeWidth={1.5}
          />
        )}
      </G>
    );
  };

  return (
    <View
      accessible
      role="img"
      aria-label={messages.chartSummary(formatDay(getItem(hours, 0).time))}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectHour}
      style={styles.day}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <Path d={nightPath.join('')} stroke={colors.nightShade} strokeWidth={hourWidth} />
        <GridLines scales={Object.values(scales)} left={0} right={width} />
        {hours.map(renderHourMarks)}
        <LineSeries
          {...createSeries((hour) => hour.tempC)}
          scale={scales.temperature}
          color="temperatureLine"
        />
        <LineSeries
          {...createSeries((hour) => (hour.isCorrected ? hour.tempC : null))}
          scale={scales.temperature}
          color="good"
        />
        <BarSeries
          {...createSeries((hour) => hour.rainMm)}
          scale={scales.rain}
          color="rainBar"
          barWidth={hourWidth - 3}
        />
        <LineSeries
          {...createSeries((hour) => hour.rainProb)}
          scale={scales.rainChance}
          color="rain"
          isDashed
        />
        <LineSeries {...createSeries((hour) => hour.windKmh)} scale={scales.wind} color="heading" />
        <LineSeries
          {...createSeries((hour) => hour.humidity)}
          scale={scales.humidity}
          color="humidity"
        />
        {cursorIndex !== null && (
          <Path
            d={createColumnPath(cursorIndex - startIndex)}
            stroke={colors.link}
            strokeOpacity={0.2}
            strokeWidth={hourWidth}
          />
        )}
      </Svg>
    </View>
  );
});

// `locationX` is relative to the touched view, so the children must not be touch targets.
const styles = StyleSheet.create({ day: { pointerEvents: 'box-only' } });
