import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  shadows,
  spacing,
  useColors,
  type ColorName,
} from '../theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => void;
  /** `floating` is for a button on a map. */
  variant?: 'inset' | 'floating' | 'primary';
  color?: ColorName;
  badgeCount?: number;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'inset',
  color = 'heading',
  badgeCount = 0,
  isBusy,
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : <Icon glyph={icon} color={color} />}
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="smallLabel" color="onPrimary" isCentered isCompact>
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  inset: {
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inset,
  },
  floating: {
    borderRadius: radii.mapButton,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  primary: { borderRadius: radii.capsule, backgroundColor: colors.link },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.capsule,
    backgroundColor: colors.error,
  },
}));
