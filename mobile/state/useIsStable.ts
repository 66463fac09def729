import { useEffect, useState } from 'react';

/** Returns true once `key` has stayed the same for `delayMs`. */
export function useIsStable(key: string, delayMs: number): boolean {
  const [stableKey, setStableKey] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setStableKey(key), delayMs);
    return () => clearTimeout(timer);
  }, [key, delayMs]);

  return key === stableKey;
}
