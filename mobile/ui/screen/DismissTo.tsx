import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

/** Like `Redirect`, but it returns to `path` when that screen is already in the stack. */
export function DismissTo({ path }: { path: string }): ReactNode {
  useFocusEffect(useCallback(() => router.dismissTo(path), [path]));
  return null;
}
