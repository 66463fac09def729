import { calculateSurvey, exceedsPointLimit, type Boundary } from '@dinfa/core';
import type { ReactNode } from 'react';
import { mapMessages } from '../../../i18n/map';
import { useMessages } from '../../../i18n/messages';
import { surveyMessages } from '../../../i18n/survey';
import { OutlineThumbnail } from '../../plots/OutlineThumbnail';
import { Text } from '../../Text';
import { ItemCard } from '../ItemCard';
import { useLandFormatter } from '../useLandFormatter';

interface Props {
  boundary: Boundary;
  index: number;
  onPress: () => void;
}

export function BoundaryCard({ boundary, index, onPress }: Props): ReactNode {
  const messages = useMessages(surveyMessages);
  const { tooManyPoints } = useMessages(mapMessages);
  const { formatArea, formatLength } = useLandFormatter();
  const isTooLarge = exceedsPointLimit(boundary);
  const points = isTooLarge ? [] : boundary.points;
  const { areaM2, lengthM } = calculateSurvey(points);
  return (
    <ItemCard
      picture={<OutlineThumbnail points={points} />}
      title={boundary.name ?? messages.unnamedBoundary(index + 1)}
      isDisabled={isTooLarge}
      onPress={onPress}
    >
      {lengthM !== null && (
        <Text variant="label">{areaM2 === null ? formatLength(lengthM) : formatArea(areaM2)}</Text>
      )}
      <Text variant="caption" color="secondary">
        {messages.pointCount(boundary.points.length)}
      </Text>
      {isTooLarge && (
        <Text variant="label" color="heading">
          {tooManyPoints}
        </Text>
      )}
      {boundary.holeCount > 0 && (
        <Text variant="caption" color="caution">
          {messages.holesLeftOut(boundary.holeCount)}
        </Text>
      )}
    </ItemCard>
  );
}
