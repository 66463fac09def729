import {
  getWeatherCondition,
  type ForecastCorrection,
  type ForecastDay,
  type ForecastHour,
} from '@dinfa/core';
import type { ReactNode } from 'react';
import { forecastMessages } from '../../i18n/forecast';
import { useMessages } from '../../i18n/messages';
import { formatNumber, formatRain, formatTemperature } from '../../i18n/numbers';
import { unitMessages } from '../../i18n/units';
import { Card, Divider } from '../Card';
import { Column, Row } from '../Layout';
import { Quantity } from '../Quantity';
import { Text } from '../Text';
import { CorrectionNote } from './CorrectionNote';
import { useHourDescriptions } from './useHourDescriptions';
import { WeatherIcon } from './WeatherIcon';
import { WindArrow } from './WindArrow';

function DailyExtreme({ kind, tempC }: { kind: 'high' | 'low'; tempC: number | null }): ReactNode {
  const label = useMessages(forecastMessages)[kind];
  return (
    <Text
      variant="largeValue"
      color={kind}
      aria-label={`${label} ${formatTemperature(tempC)}`}
      isCompact
    >
      {formatTemperature(tempC)}
    </Text>
  );
}

function ValueCell({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Column accessible align="center" isFlexible>
      <Text variant="caption" color="secondary" isCentered>
        {label}
      </Text>
      <Row gap="xs">{children}</Row>
    </Column>
  );
}

interface Props {
  hour: ForecastHour;
  today: ForecastDay | undefined;
  correction: ForecastCorrection | undefined;
}

export function CurrentWeatherCard({ hour, today, correction }: Props): ReactNode {
  const messages = useMessages(forecastMessages);
  const units = useMessages(unitMessages);
  const { condition } = useHourDescriptions(hour);
  const temperature = formatTemperature(hour.tempC);
  return (
    <Card>
      <Row gap="md">
        <Column gap="xs">
          <DailyExtreme kind="high" tempC={today?.highC ?? null} />
          <DailyExtreme kind="low" tempC={today?.lowC ?? null} />
        </Column>
        <Text
          variant="mainValue"
          color={hour.isCorrected ? 'good' : 'heading'}
          aria-label={`${messages.now} ${temperature}`}
          isCompact
        >
          {temperature}
        </Text>
        <Column align="flex-end" isFlexible>
          <Column align="center">
            <WeatherIcon
              condition={getWeatherCondition(hour.weatherCode)}
              size={54}
              isNight={hour.isDay === false}
            />
            <Text variant="label" color="heading" isCentered>
              {condition}
            </Text>
          </Column>
        </Column>
      </Row>
      <Divider />
      <Row align="flex-end">
        <ValueCell label={messages.wind}>
          <WindArrow directionDeg={hour.windDirDeg} />
          <Quantity value={formatNumber(hour.windKmh)} unit={units.kmh} />
        </ValueCell>
        <ValueCell label={messages.rainToday}>
          <Quantity value={formatRain(today?.rainMm ?? null)} unit={units.mm} color="rain" />
        </ValueCell>
        <ValueCell label={messages.humidity}>
          <Quantity value={formatNumber(hour.humidity)} unit="%" color="humidity" />
        </ValueCell>
      </Row>
      {correction && <CorrectionNote correction={correction} />}
    </Card>
  );
}
