import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../state/dependencies';

export const crashReporter: CrashReporter = {
  recordError: (error) => {
    // A build without the google-services files has no Firebase app.
    if (getApps().length === 0) {
      console.error(error);
      return;
    }
    recordError(getCrashlytics(), error instanceof Error ? error : new Error(String(error)));
  },
};
