import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../ServicesProvider';

/** Stops the phone from locking while the calling screen has focus. */
export function useKeepAwake(): void {
  const { setKeepAwake, crashReporter } = useServices();
  useFocusEffect(
    useCallback(() => {
      setKeepAwake(true).catch(crashReporter.recordError);
      return () => void setKeepAwake(false).catch(crashReporter.recordError);
    }, [setKeepAwake, crashReporter]),
  );
}
