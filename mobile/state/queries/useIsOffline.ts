import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { NetworkError } from '../../api/errors';

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** True when the phone has no connection, or when `error` shows that it carries no data. */
export function useIsOffline(error?: unknown): boolean {
  const isOnline = useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
  return !isOnline || error instanceof NetworkError;
}
