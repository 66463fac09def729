import type { ForecastHour } from '@dinfa/core';
import type { ReactNode } from 'react';
import { useDateFormatter } from '../../../i18n/dates';
import { forecastMessages } from '../../../i18n/forecast';
import { useMessages } from '../../../i18n/messages';
import { formatPercent, formatRain, formatTemperature } from '../../../i18n/numbers';
import { unitMessages } from '../../../i18n/units';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { useHourDescriptions } from '../useHourDescriptions';

interface Props {
  hour: ForecastHour;
  timeZone: string;
}

/** The values of the hour that is selected in the chart. */
export function HourReadout({ hour, timeZone }: Props): ReactNode {
  const styles = useStyles();
  const messages = useMessages(forecastMessages);
  const units = useMessages(unitMessages);
  const { formatDay, formatTime } = useDateFormatter(timeZone);
  const { wind } = useHourDescriptions(hour);
  return (
    <Column accessible style={styles.readout}>
      <Row justify="space-between" gap="sm">
        <Text variant="label" color="heading">
          {formatDay(hour.time)} {formatTime(hour.time)}
        </Text>
        <Text variant="rowValue" color={hour.isCorrected ? 'good' : 'temperature'}>
          {formatTemperature(hour.tempC)}
        </Text>
      </Row>
      <Text variant="caption" color="rain">
        {messages.rain} {formatRain(hour.rainMm)} {units.mm} · {messages.rainChance}{' '}
        {formatPercent(hour.rainProb)}
      </Text>
      <Text variant="caption" color="heading">
        {wind}
      </Text>
      <Text variant="caption" color="humidity">
        {messages.humidity} {formatPercent(hour.humidity)}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  readout: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.cell,
    backgroundColor: colors.inset,
  },
}));
