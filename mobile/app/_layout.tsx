import { useFonts } from 'expo-font';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fontAssets, useColors } from '../theme';
import { useRejectedTokenToast } from '../ui/accounts/useRejectedTokenToast';
import { CrashScreen } from '../ui/feedback/CrashScreen';
import { ToastHost } from '../ui/feedback/toast';
import { useRejectedWriteToasts } from '../ui/feedback/useRejectedWriteToasts';
import { Appearance } from '../ui/screen/Appearance';

/** Puts the tabs beneath a screen that a link opens on a cold start. */
export const unstable_settings = { anchor: '(tabs)' };

const SHEET_OPTIONS = {
  headerShown: false,
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 180,
  contentStyle: { backgroundColor: 'transparent' },
} as const;

function RootStack(): ReactNode {
  useRejectedWriteToasts();
  useRejectedTokenToast();
  const pageOptions = { headerShown: false, contentStyle: { backgroundColor: useColors().page } };
  return (
    <Stack
      screenOptions={({ route }) =>
        route.name.startsWith('sheets/') ? SHEET_OPTIONS : pageOptions
      }
    />
  );
}

/** expo-router renders this instead of the layout when a screen throws. */
export function ErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <Appearance>
      <CrashScreen {...props} />
    </Appearance>
  );
}

export default function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After a font error the system font takes over.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <Appearance>
        <RootStack />
        <ToastHost />
      </Appearance>
    </GestureHandlerRootView>
  );
}
