import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../state/dependencies';
import { redactError } from './redactError';

/** Starts reporting uncaught errors, and returns the reporter for caught ones. */
export function startCrashReporter(): CrashReporter {
  // A build without the google-services files has no Firebase app.
  if (getApps().length === 0) return { recordError: (error) => console.error(redactError(error)) };

  // `getCrashlytics` installs its own global handler, so the redacting one must wrap it afterwards.
  const crashlytics = getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

  return { recordError: (error) => recordError(crashlytics, redactError(error)) };
}
