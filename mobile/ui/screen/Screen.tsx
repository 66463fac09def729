import { createContext, use, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type NativeScrollEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../theme';
import { useRefreshControl } from './useRefreshControl';

const SCROLL_EVENT_INTERVAL_MS = 100;

/** The height that the floating tab bar covers, or 0 outside the tabs. */
export const TabBarClearanceContext = createContext(0);

/** Returns the padding of scrolling content that ends clear of the tab bar and the home bar. */
export function useContentStyle(): StyleProp<ViewStyle> {
  const paddingBottom = use(TabBarClearanceContext) + useSafeAreaInsets().bottom + spacing.lg;
  return [useStyles().content, { paddingBottom }];
}

export interface ScreenFrameProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A page whose content does its own scrolling, such as a list or a map. */
export function ScreenFrame({ header, footer, children }: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge, so it needs the keyboard padding just as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the footer's padding for it would be wasted height.
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={[styles.frame, { paddingTop: insets.top }]}
    >
      {header}
      {children}
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends ScreenFrameProps {
  onRefresh?: () => Promise<unknown>;
  /** Called while the user scrolls within half a screen of the end. */
  onEndReached?: () => void;
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentOffset.y + 1.5 * layoutMeasurement.height >= contentSize.height;
}

/** A page with one scrolling column of cards. */
export function Screen({
  onRefresh,
  onEndReached,
  children,
  ...frameProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        contentContainerStyle={[useContentStyle(), styles.column]}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        onScroll={({ nativeEvent }) => isNearEnd(nativeEvent) && onEndReached?.()}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  column: { flexGrow: 1, gap: spacing.cardGap },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.sm },
}));
