import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: Glyph;
  label: string;
  hint?: string | null;
  onPress: () => void;
  /** Makes the row one option of a choice, with a check mark instead of a caret. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A row in an unpadded card or a sheet. */
export function SettingsRow({
  icon,
  label,
  hint,
  onPress,
  isSelected,
  isDestructive,
  isDisabled,
}: Props): ReactNode {
  const isOption = isSelected !== undefined;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon glyph={icon} size={22} color={isDestructive ? 'error' : 'secondary'} />
      <Column isFlexible>
        <Text variant="bodyStrong" color={isDestructive ? 'error' : 'heading'}>
          {label}
        </Text>
        {Boolean(hint) && (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {hint}
          </Text>
        )}
      </Column>
      {!isOption && <Icon glyph={CaretRightIcon} size={16} weight="bold" />}
      {isSelected && <Icon glyph={CheckIcon} size={20} color="link" weight="bold" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
