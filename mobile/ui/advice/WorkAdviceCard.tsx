import {
  getDryingAdvice,
  getFertilisingAdvice,
  getSprayAdvice,
  getWateringAdvice,
  type ForecastHour,
} from '@dinfa/core';
import { router } from 'expo-router';
import { PlantIcon } from 'phosphor-react-native/src/icons/Plant';
import { memo, type ReactNode } from 'react';
import { adviceMessages } from '../../i18n/advice';
import { useMessages } from '../../i18n/messages';
import { Card, CardHeader } from '../Card';
import { Column } from '../Layout';
import { AdviceRow } from './AdviceRow';
import { useAdviceWording } from './useAdviceWording';

export interface AdviceProps {
  /** Starts at the current hour. */
  hours: ForecastHour[];
  timeZone: string;
  now: Date;
}

export function SprayAdviceRow({ hours, timeZone, now }: AdviceProps): ReactNode {
  return <AdviceRow {...useAdviceWording(timeZone, now).describeSpraying(getSprayAdvice(hours))} />;
}

export const WorkAdviceCard = memo(function WorkAdviceCard(props: AdviceProps): ReactNode {
  const { hours, timeZone, now } = props;
  const messages = useMessages(adviceMessages);
  const { describeFertilising, describeDrying, describeWatering } = useAdviceWording(timeZone, now);
  return (
    <Card>
      <CardHeader
        icon={PlantIcon}
        title={messages.title}
        link={{ label: messages.details, onPress: () => router.push('/advice') }}
      />
      <Column gap="sm">
        <SprayAdviceRow {...props} />
        <AdviceRow {...describeFertilising(getFertilisingAdvice(hours, timeZone))} />
        <AdviceRow {...describeDrying(getDryingAdvice(hours, timeZone))} />
        <AdviceRow {...describeWatering(getWateringAdvice(hours))} />
      </Column>
    </Card>
  );
});
