import { getWeatherCondition, type ForecastHour } from '@dinfa/core';
import { FlashList } from '@shopify/flash-list';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDateFormatter } from '../../i18n/dates';
import { forecastMessages } from '../../i18n/forecast';
import { useMessages } from '../../i18n/messages';
import { formatNumber, formatPercent, formatRain, formatTemperature } from '../../i18n/numbers';
import { unitMessages } from '../../i18n/units';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Card, CardHeader } from '../Card';
import { Column, Row } from '../Layout';
import { Quantity } from '../Quantity';
import { Text } from '../Text';
import { useHourDescriptions } from './useHourDescriptions';
import { WeatherIcon } from './WeatherIcon';
import { WindArrow } from './WindArrow';

const CELL_HEIGHT = 212;

interface CellProps {
  hour: ForecastHour;
  timeZone: string;
  isCurrent: boolean;
}

const HourCell = memo(function HourCell({ hour, timeZone, isCurrent }: CellProps): ReactNode {
  const styles = useStyles();
  const messages = useMessages(forecastMessages);
  const units = useMessages(unitMessages);
  const { formatTime, formatWeekday } = useDateFormatter(timeZone);
  const { summary } = useHourDescriptions(hour);
  const day = isCurrent ? messages.now : formatWeekday(hour.time);
  const time = formatTime(hour.time);
  return (
    <Column
      accessible
      aria-label={`${day} ${time}, ${summary}`}
      align="center"
      justify="space-between"
      style={[styles.cell, isCurrent && styles.currentCell]}
    >
      <Column align="center">
        <Text variant="smallLabel" color={isCurrent ? 'link' : 'secondary'} isCompact>
          {day}
        </Text>
        <Text variant="smallValue" color="heading" isCompact>
          {time}
        </Text>
      </Column>
      <WeatherIcon
        condition={getWeatherCondition(hour.weatherCode)}
        size={26}
        isNight={hour.isDay === false}
      />
      <Text variant="rowValue" color={hour.isCorrected ? 'good' : 'temperature'} isCompact>
        {formatTemperature(hour.tempC)}
      </Text>
      <Column align="center">
        <Quantity
          value={formatRain(hour.rainMm)}
          unit={units.mm}
          variant="smallValue"
          color="rain"
        />
        <Text variant="axisValue" color="rain" isCompact>
          {formatPercent(hour.rainProb)}
        </Text>
      </Column>
      <Column align="center">
        <Row gap="xs">
          <WindArrow directionDeg={hour.windDirDeg} />
          <Text variant="smallValue" color="heading" isCompact>
            {formatNumber(hour.windKmh)}
          </Text>
        </Row>
        <Text variant="caption" color="secondary" isCompact>
          {units.kmh}
        </Text>
      </Column>
    </Column>
  );
});

interface Props {
  hours: ForecastHour[];
  timeZone: string;
}

export function HourlyForecastList({ hours, timeZone }: Props): ReactNode {
  const styles = useStyles();
  const messages = useMessages(forecastMessages);
  return (
    <Card>
      <CardHeader icon={ClockIcon} title={messages.hourly} />
      <View style={styles.list}>
        <FlashList
          horizontal
          aria-label={messages.hourly}
          data={hours}
          keyExtractor={(hour) => hour.time}
          renderItem={({ item, index }) => (
            <HourCell hour={item} timeZone={timeZone} isCurrent={index === 0} />
          )}
          contentContainerStyle={styles.listContent}
          showsHorizontalScrollIndicator={false}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { height: CELL_HEIGHT, marginHorizontal: -spacing.lg },
  listContent: { paddingHorizontal: spacing.sm },
  cell: { width: 70, height: CELL_HEIGHT, paddingVertical: spacing.sm, borderRadius: radii.cell },
  currentCell: { backgroundColor: colors.selected },
}));
