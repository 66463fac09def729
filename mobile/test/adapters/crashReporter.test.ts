import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { startCrashReporter } from '../../adapters/crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: () => [{}] }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const ERROR = new Error('No account for grower@example.com');

it('redacts a recorded error', () => {
  startCrashReporter().recordError(ERROR);

  expect(recordError.mock.calls[0][1].message).toBe('No account for [email]');
});

it("redacts an uncaught error before Crashlytics' own handler receives it", () => {
  const crashlyticsHandler = jest.fn();
  getCrashlytics.mockImplementationOnce(() => ErrorUtils.setGlobalHandler(crashlyticsHandler));
  startCrashReporter();

  ErrorUtils.getGlobalHandler()(ERROR, true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('No account for [email]'), true);
});
