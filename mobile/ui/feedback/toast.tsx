import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createThemedStyles, HEADER_HEIGHT, radii, shadows, spacing } from '../../theme';
import { Text } from '../Text';

const VISIBILITY_MS = 6000;

export function showToast(message: string): void {
  Toast.show({ type: 'message', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({ message }: { message: string | undefined }): ReactNode {
  return (
    <View style={useStyles().toast}>
      <Text variant="bodyStrong" color="card">
        {message}
      </Text>
    </View>
  );
}

const toastConfig: ToastConfig = { message: ({ text1 }) => <ToastMessage message={text1} /> };

/** Toasts appear below the header, because Android's keyboard would cover one at the bottom. */
export function ToastHost(): ReactNode {
  const topOffset = useSafeAreaInsets().top + HEADER_HEIGHT;
  return (
    <Toast
      config={toastConfig}
      type="message"
      topOffset={topOffset}
      visibilityTime={VISIBILITY_MS}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.cell,
    backgroundColor: colors.heading,
    boxShadow: shadows.floating,
  },
}));
