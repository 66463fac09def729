import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonMessages } from '../i18n/common';
import { useMessages } from '../i18n/messages';
import { createTint, radii, spacing, useColors } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';

export type StatusColor = 'good' | 'caution' | 'error' | 'link';

interface Props {
  label: string;
  color: StatusColor;
}

/** A status word on a tint of its colour. It belongs on a card. */
export function StatusPill({ label, color }: Props): ReactNode {
  const backgroundColor = createTint(useColors()[color]);
  return (
    <Row style={[styles.pill, { backgroundColor }]}>
      <Text variant="smallLabel" color={color}>
        {label}
      </Text>
    </Row>
  );
}

/** Marks an item whose latest change waits in the write queue. */
export function PendingPill(): ReactNode {
  return <StatusPill label={useMessages(commonMessages).pending} color="caution" />;
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.capsule },
});
