import { assessDryingDays, assessSprayHours, getUpcomingHours, groupItems } from '@dinfa/core';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { useState, type ReactNode } from 'react';
import { adviceMessages } from '../../i18n/advice';
import { useDateFormatter } from '../../i18n/dates';
import { useMessages } from '../../i18n/messages';
import { useForecast } from '../../state/forecast/useForecast';
import type { ForecastLocation } from '../../state/location/useSelectedLocation';
import { useNow } from '../../state/useNow';
import { Card, CardHeader } from '../Card';
import { CacheNotice, QueryFallback } from '../feedback/QueryStates';
import { Column } from '../Layout';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { AdviceRow } from './AdviceRow';
import { useAdviceWording } from './useAdviceWording';
import type { AdviceProps } from './WorkAdviceCard';

const TASKS = ['spraying', 'drying'] as const;
const OUTLOOK_LEVELS = { drying: 'good', rain: 'stop', humid: 'stop', unknown: 'unknown' } as const;

function SprayHours({ hours, timeZone, now }: AdviceProps): ReactNode {
  const { formatDay, formatTime } = useDateFormatter(timeZone);
  const { describeSprayReason } = useAdviceWording(timeZone, now);
  const hoursByDay = groupItems(assessSprayHours(hours), ({ time }) => formatDay(time));
  return Array.from(hoursByDay, ([day, dayHours]) => (
    <Card key={day}>
      <CardHeader icon={CalendarBlankIcon} title={day} />
      <Column gap="xs">
        {dayHours.map(({ time, level, reason }) => (
          <AdviceRow
            key={time}
            level={level}
            conclusion={formatTime(time)}
            reason={describeSprayReason(reason)}
          />
        ))}
      </Column>
    </Card>
  ));
}

function DryingDays({ hours, timeZone }: AdviceProps): ReactNode {
  const messages = useMessages(adviceMessages);
  const { formatDay } = useDateFormatter(timeZone);
  return (
    <Card>
      {assessDryingDays(hours, timeZone).map(({ time, outlook }) => (
        <AdviceRow
          key={time}
          level={OUTLOOK_LEVELS[outlook]}
          conclusion={formatDay(time)}
          reason={messages.dryingOutlooks[outlook]}
        />
      ))}
    </Card>
  );
}

export function AdviceDetails({ location }: { location: ForecastLocation }): ReactNode {
  const messages = useMessages(adviceMessages);
  const now = useNow();
  const { forecast, query } = useForecast(location);
  const [task, setTask] = useState<(typeof TASKS)[number]>('spraying');
  if (!forecast) return <QueryFallback query={query} skeletonHeights={[480]} />;

  const TaskDetails = task === 'spraying' ? SprayHours : DryingDays;
  return (
    <>
      <CacheNotice query={query} updatedAt={forecast.fetchedAt} />
      <SegmentedControl
        label={messages.title}
        options={TASKS.map((value) => ({ value, label: messages[value] }))}
        value={task}
        onChange={setTask}
      />
      <Text variant="caption" color="secondary" isCentered>
        {task === 'spraying' ? messages.sprayNote : messages.dryingNeed}
      </Text>
      <TaskDetails
        hours={getUpcomingHours(forecast.hours, now)}
        timeZone={forecast.timeZone}
        now={now}
      />
    </>
  );
}
