import { findMaximum, findMinimum, getItem, type ForecastDay } from '@dinfa/core';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDateFormatter } from '../../i18n/dates';
import { forecastMessages } from '../../i18n/forecast';
import { useMessages } from '../../i18n/messages';
import { formatRain, formatTemperature } from '../../i18n/numbers';
import { unitMessages } from '../../i18n/units';
import { createThemedStyles, radii, spacing, useColors } from '../../theme';
import { createValueScale } from '../charts/scale';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { WeatherIcon } from './WeatherIcon';

const RANGE_BAR_HEIGHT = 36;

interface RangeBarProps {
  day: ForecastDay;
  weekLowC: number;
  weekHighC: number;
}

function RangeBar({ day: { highC, lowC }, weekLowC, weekHighC }: RangeBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { toY } = createValueScale([weekLowC - 0.5, weekHighC + 0.5], 0, RANGE_BAR_HEIGHT);
  return (
    <View style={styles.rangeTrack}>
      {highC !== null && lowC !== null && (
        <LinearGradient
          colors={[colors.highBar, colors.lowBar]}
          style={[styles.rangeBar, { top: toY(highC), height: toY(lowC) - toY(highC) }]}
        />
      )}
    </View>
  );
}

interface DayColumnProps extends RangeBarProps {
  timeZone: string;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: string) => void;
}

const DayColumn = memo(function DayColumn({
  timeZone,
  isToday,
  isSelected,
  onSelect,
  ...rangeProps
}: DayColumnProps): ReactNode {
  const styles = useStyles();
  const messages = useMessages(forecastMessages);
  const units = useMessages(unitMessages);
  const { formatDay, formatWeekday } = useDateFormatter(timeZone);
  const { day } = rangeProps;
  const { time } = getItem(day.hours, 0);
  const descriptions = [
    formatDay(time),
    day.condition && messages.conditions[day.condition],
    `${messages.high} ${formatTemperature(day.highC)}`,
    `${messages.low} ${formatTemperature(day.lowC)}`,
    `${messages.rain} ${formatRain(day.rainMm)} ${units.mm}`,
  ];
  return (
    <Touchable
      role="radio"
      aria-label={descriptions.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onSelect(day.date)}
      style={[styles.column, isSelected && styles.selectedColumn]}
    >
      <Text variant="smallLabel" color={isSelected ? 'link' : 'secondary'} isCompact>
        {isToday ? messages.today : formatWeekday(time)}
      </Text>
      <WeatherIcon condition={day.condition} size={26} />
      <Text variant="smallValue" color="heading" isCompact>
        {formatTemperature(day.highC)}
      </Text>
      <RangeBar {...rangeProps} />
      <Text variant="smallValue" color="secondary" isCompact>
        {formatTemperature(day.lowC)}
      </Text>
      <Column align="center">
        <Text variant="smallValue" color="rain" isCompact>
          {formatRain(day.rainMm)}
        </Text>
        <Text variant="caption" color="secondary" isCompact>
          {units.mm}
        </Text>
      </Column>
    </Touchable>
  );
});

interface Props {
  days: ForecastDay[];
  timeZone: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function DailyForecastStrip({ days, selectedDate, ...columnProps }: Props): ReactNode {
  const styles = useStyles();
  const weekLowC = findMinimum(days.map((day) => day.lowC)) ?? 0;
  const weekHighC = findMaximum(days.map((day) => day.highC)) ?? 0;
  return (
    <Row role="radiogroup" style={styles.strip}>
      {days.map((day, index) => (
        <DayColumn
          key={day.date}
          day={day}
          weekLowC={weekLowC}
          weekHighC={weekHighC}
          isToday={index === 0}
          isSelected={day.date === selectedDate}
          {...columnProps}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { marginHorizontal: -spacing.sm },
  column: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.cell,
  },
  selectedColumn: { backgroundColor: colors.selected },
  rangeTrack: {
    width: 6,
    height: RANGE_BAR_HEIGHT,
    borderRadius: 3,
    backgroundColor: colors.divider,
  },
  rangeBar: { minHeight: 6, borderRadius: 3 },
}));
