import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Row } from '../Layout';
import { Text } from '../Text';

export interface Detail {
  label: string;
  value: string;
}

export function DetailRow({ label, value }: Detail): ReactNode {
  return (
    <Row
      accessible
      aria-label={`${label}: ${value}`}
      justify="space-between"
      isWrapping
      style={styles.row}
    >
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <Text variant="bodyStrong" color="heading">
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: spacing.md } });
