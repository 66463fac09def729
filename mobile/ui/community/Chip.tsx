import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  accessibleName?: string;
  isSelected?: boolean;
}

export function Chip({
  icon,
  label,
  onPress,
  role = 'button',
  accessibleName = label,
  isSelected,
}: Props): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'link' : 'heading';
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <Icon glyph={isSelected ? CheckIcon : icon} size={18} color={color} weight="bold" />
      <Text variant="label" color={color} isCompact>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.capsule,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.inset,
  },
  selectedChip: { borderColor: colors.link, backgroundColor: colors.card },
}));
