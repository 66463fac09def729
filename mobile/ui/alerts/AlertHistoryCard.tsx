import type { AlertHistoryItem } from '@dinfa/core';
import type { ReactNode } from 'react';
import { alertMessages } from '../../i18n/alerts';
import { useDateFormatter } from '../../i18n/dates';
import { locationMessages } from '../../i18n/location';
import { useMessages } from '../../i18n/messages';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AlertTypeIcon } from './AlertTypeIcon';
import { useAlertWording } from './useAlertWording';

interface Props {
  item: AlertHistoryItem;
  now: Date;
  onPress: (item: AlertHistoryItem) => void;
}

export function AlertHistoryCard({ item, now, onPress }: Props): ReactNode {
  const messages = useMessages(alertMessages);
  const currentLocationName = useMessages(locationMessages).current;
  const { formatAge } = useDateFormatter();
  const { formatHeadline, formatExpectedTime } = useAlertWording(item.timeZone);
  return (
    <Touchable onPress={() => onPress(item)}>
      <Card>
        <Row gap="md" align="flex-start">
          <AlertTypeIcon type={item.type} />
          <Column isFlexible>
            <Text variant="bodyStrong" color="heading">
              {formatHeadline(item)}
            </Text>
            <Text variant="label">{item.plotName ?? currentLocationName}</Text>
            <Text variant="caption">{formatExpectedTime(item.forecastTime)}</Text>
            <Text variant="caption" color="secondary">
              {messages.fired(formatAge(item.firedAt, now), item.repeatCount)}
            </Text>
          </Column>
          {!item.read && <StatusPill label={messages.unread} color="error" />}
        </Row>
      </Card>
    </Touchable>
  );
}
