import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { Icon, type Glyph } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TAB_BAR_HEIGHT = 64;
export const TAB_BAR_CLEARANCE = TAB_BAR_HEIGHT + spacing.md;

interface Props extends BottomTabBarProps {
  tabs: readonly { routeName: string; label: string; icon: Glyph }[];
}

export function FloatingTabBar({ tabs, state, navigation }: Props): ReactNode {
  const styles = useStyles();
  const bottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <Row role="tablist" align="stretch" style={[styles.bar, { bottom }]}>
      {tabs.map(({ routeName, label, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'link' : 'secondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon glyph={icon} color={color} weight={isSelected ? 'fill' : 'regular'} />
            <Text variant="smallLabel" color={color} isCompact>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: TAB_BAR_HEIGHT,
    padding: spacing.xs,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.bar,
    boxShadow: shadows.card,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', borderRadius: radii.capsule },
  selectedTab: { backgroundColor: colors.selected },
}));
