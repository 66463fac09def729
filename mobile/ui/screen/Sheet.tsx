import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/messages';
import { createThemedStyles, radii, spacing } from '../../theme';
import { ToastHost } from '../feedback/toast';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';
import { navigateBack } from './ScreenHeader';

interface Props {
  title: string;
  /** Content that can overflow must be a scroll view or a list. */
  children: ReactNode;
}

/** The frame of a route in `app/sheets/`, which the root layout presents over the current screen. */
export function Sheet({ title, children }: Props): ReactNode {
  const styles = useStyles();
  const messages = useMessages(commonMessages);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, { paddingTop: insets.top + spacing.xl }]}
    >
      <Pressable aria-hidden onPress={navigateBack} style={StyleSheet.absoluteFill} />
      <View aria-modal style={[styles.sheet, { paddingBottom: insets.bottom + spacing.sm }]}>
        <Row gap="sm" justify="space-between" style={styles.header}>
          <Text variant="title" color="heading" role="heading">
            {title}
          </Text>
          <IconButton icon={XIcon} label={messages.close} onPress={navigateBack} />
        </Row>
        {children}
      </View>
      {/* On iOS a modal covers the root layout's toast. */}
      <ToastHost />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
}));
