import { getItem, getLocalTime, type ForecastDay, type ForecastHour } from '@dinfa/core';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { forecastMessages } from '../../i18n/forecast';
import { useMessages } from '../../i18n/messages';
import { Card, CardHeader, Divider } from '../Card';
import { Text } from '../Text';
import { HourlyForecastChart, type ChartHandle } from './chart/HourlyForecastChart';
import { HourReadout } from './chart/HourReadout';
import { DailyForecastStrip } from './DailyForecastStrip';

interface Props {
  days: ForecastDay[];
  hours: ForecastHour[];
  timeZone: string;
}

/** Keeps the 7-day strip and the chart on the same day. */
export function WeekCard({ days, hours, timeZone }: Props): ReactNode {
  const messages = useMessages(forecastMessages);
  const chartRef = useRef<ChartHandle>(null);
  const today = getLocalTime(getItem(hours, 0).time, timeZone).date;
  const [visibleDate, setVisibleDate] = useState(today);
  const [selectedTime, setSelectedTime] = useState<string | null>(null);
  const selectedHour = hours.find((hour) => hour.time === selectedTime);

  const selectDay = useCallback((date: string) => {
    setVisibleDate(date);
    setSelectedTime(null);
    chartRef.current?.scrollToDate(date);
  }, []);

  return (
    <Card>
      <CardHeader icon={CalendarBlankIcon} title={messages.week} />
      <DailyForecastStrip
        days={days}
        timeZone={timeZone}
        selectedDate={visibleDate < today ? today : visibleDate}
        onSelect={selectDay}
      />
      <Divider />
      <HourlyForecastChart
        ref={chartRef}
        hours={hours}
        timeZone={timeZone}
        selectedTime={selectedTime}
        onSelectHour={setSelectedTime}
        onVisibleDateChange={setVisibleDate}
      />
      {selectedHour ? (
        <HourReadout hour={selectedHour} timeZone={timeZone} />
      ) : (
        <Text variant="caption" color="secondary" isCentered>
          {messages.chartHint}
        </Text>
      )}
    </Card>
  );
}
