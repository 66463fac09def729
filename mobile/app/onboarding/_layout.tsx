import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** A stack of its own, so that one `replace` removes all three steps from the history. */
export default function OnboardingLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
