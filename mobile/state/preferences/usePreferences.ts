import { useStore } from 'zustand';
import { createProfileWrite } from '../accounts/profileWrites';
import { useUserId } from '../accounts/useSession';
import { useServices } from '../ServicesProvider';
import { useEnqueueWrite } from '../writes/useWrites';
import type { Preferences } from './preferencesStore';

export function usePreferences(): Preferences {
  return useStore(useServices().preferencesStore);
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const { preferencesStore, crashReporter } = useServices();
  const userId = useUserId();
  const enqueueWrite = useEnqueueWrite();
  return (changes) => {
    preferencesStore.setState(changes);
    const { language } = changes;
    // The server writes notifications in the user's language.
    if (userId && language) {
      enqueueWrite(createProfileWrite({ language })).catch(crashReporter.recordError);
    }
  };
}
