import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../theme';

/** The panel below a full-height map. It scrolls once it covers 55% of the screen. */
export function MapPanel({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.panel}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flexGrow: 0, maxHeight: '55%', backgroundColor: colors.card },
  content: { padding: spacing.lg, paddingTop: spacing.md, gap: spacing.md },
}));
