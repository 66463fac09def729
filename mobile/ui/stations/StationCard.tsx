import type { Station } from '@dinfa/core';
import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { StationSummary } from './StationSummary';

export function StationCard({ station }: { station: Station }): ReactNode {
  return (
    <Touchable onPress={() => router.push(`/stations/${station.id}`)}>
      <Card>
        <Row gap="sm" justify="space-between">
          <Text variant="subtitle" color="heading" numberOfLines={2}>
            {station.name}
          </Text>
          <Icon glyph={CaretRightIcon} size={16} weight="bold" />
        </Row>
        <StationSummary station={station} />
      </Card>
    </Touchable>
  );
}
