import { SECOND_MS } from '@dinfa/core';
import { useEffect, useState } from 'react';
import type { Position } from '../dependencies/geolocation';
import { useServices } from '../ServicesProvider';
import { useIsScreenActive } from '../useIsScreenActive';

/** An older fix can be from the previous corner, so it must not become a survey point. */
const MAX_FIX_AGE_MS = 10 * SECOND_MS;

/** Watches GPS while `isEnabled` is true and the screen is in use. Null without a recent fix. */
export function useLivePosition(isEnabled: boolean): Position | null {
  const { geolocation, crashReporter } = useServices();
  const isWatching = useIsScreenActive() && isEnabled;
  const [position, setPosition] = useState<Position | null>(null);

  useEffect(() => {
    if (!isWatching) return undefined;
    let expiryTimer: ReturnType<typeof setTimeout> | undefined;
    const subscription = geolocation
      .watchPosition((newPosition) => {
        clearTimeout(expiryTimer);
        expiryTimer = setTimeout(() => setPosition(null), MAX_FIX_AGE_MS);
        setPosition(newPosition);
      })
      .catch(crashReporter.recordError);
    return () => {
      void subscription.then((stopWatching) => stopWatching?.());
      clearTimeout(expiryTimer);
      setPosition(null);
    };
  }, [isWatching, geolocation, crashReporter]);

  return position;
}
