import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { adviceMessages } from '../../i18n/advice';
import { useMessages } from '../../i18n/messages';
import { createTint, radii, spacing, useColors } from '../../theme';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import type { AdviceText } from './useAdviceWording';

const LEVEL_ICONS = {
  good: { glyph: CheckCircleIcon, color: 'good' },
  caution: { glyph: WarningCircleIcon, color: 'caution' },
  stop: { glyph: ProhibitIcon, color: 'error' },
  unknown: { glyph: QuestionIcon, color: 'link' },
} as const;

export function AdviceRow({ level, conclusion, reason }: AdviceText): ReactNode {
  const levelName = useMessages(adviceMessages).levels[level];
  const { glyph, color } = LEVEL_ICONS[level];
  const backgroundColor = createTint(useColors()[color]);
  return (
    <Row
      accessible
      aria-label={`${levelName}. ${conclusion}. ${reason}`}
      gap="xs"
      style={[styles.row, { backgroundColor }]}
    >
      <Column align="center" style={styles.level}>
        <Icon glyph={glyph} size={26} color={color} weight="fill" />
        <Text variant="smallLabel" color={color} isCompact>
          {levelName}
        </Text>
      </Column>
      <Column isFlexible>
        <Text variant="conclusion" color="heading">
          {conclusion}
        </Text>
        <Text variant="caption">{reason}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.sm, paddingLeft: spacing.xs, borderRadius: radii.input },
  level: { minWidth: 56 },
});
