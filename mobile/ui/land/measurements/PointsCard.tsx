import type { SurveyPoint } from '@dinfa/core';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { useMessages } from '../../../i18n/messages';
import { surveyMessages } from '../../../i18n/survey';
import { Card, CardHeader } from '../../Card';
import { Text } from '../../Text';
import { PointSummary } from '../survey/PointSummary';

/** Keeps a recorded track readable on a page and in a chat message. Files hold every point. */
export const MAX_LISTED_POINT_COUNT = 50;

export function PointsCard({ points }: { points: readonly SurveyPoint[] }): ReactNode {
  const messages = useMessages(surveyMessages);
  return (
    <Card>
      <CardHeader icon={MapPinIcon} title={messages.points} />
      {points.slice(0, MAX_LISTED_POINT_COUNT).map((_, index) => (
        <PointSummary key={index} points={points} index={index} />
      ))}
      {points.length > MAX_LISTED_POINT_COUNT && (
        <Text variant="caption" color="secondary">
          {messages.morePoints(points.length - MAX_LISTED_POINT_COUNT)}
        </Text>
      )}
    </Card>
  );
}
