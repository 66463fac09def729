import { MINUTE_MS } from '@dinfa/core';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Returns the time, updated every minute and when the app returns to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateTime = (): void => setNow(new Date());
    const timer = setInterval(updateTime, MINUTE_MS);
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);

  return now;
}
