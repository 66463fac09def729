import type { SurveyPoint } from '@dinfa/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { usePointDescriptions } from './usePointDescriptions';

interface Props {
  points: readonly SurveyPoint[];
  index: number;
}

/** One point's coordinates, its distance to the next point and its GPS accuracy. */
export function PointSummary({ points, index }: Props): ReactNode {
  const { title, segment, accuracy, isFlagged } = usePointDescriptions().describePoint(
    points,
    index,
  );
  return (
    <Column>
      <Text variant="label" color="heading">
        {title}
      </Text>
      <Row isWrapping style={styles.details}>
        {segment !== null && (
          <Text variant="caption" color="secondary">
            {segment}
          </Text>
        )}
        {accuracy !== null && (
          <Text
            variant={isFlagged ? 'smallLabel' : 'caption'}
            color={isFlagged ? 'error' : 'secondary'}
          >
            {accuracy}
          </Text>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ details: { columnGap: spacing.sm } });
