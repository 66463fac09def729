import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { createThemedStyles, radii, spacing, useColors } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'link',
  plain: 'link',
  danger: 'error',
} as const;
const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: Glyph;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'secondary' && styles.secondary]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[colors.primaryStart, colors.primaryEnd]}
          start={TOP_LEFT}
          end={BOTTOM_RIGHT}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && icon && <Icon glyph={icon} size={20} color={color} weight="bold" />}
      <Text variant="bodyStrong" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.capsule,
    overflow: 'hidden',
  },
  secondary: { borderWidth: 1.5, borderColor: colors.link },
}));
