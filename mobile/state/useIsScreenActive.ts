import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

function subscribeToAppState(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** True while the calling screen is the top one and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isForeground = useSyncExternalStore(subscribeToAppState, () => focusManager.isFocused());
  return useIsFocused() && isForeground;
}
