import Constants from 'expo-constants';

import { scrubError } from '@/crashReports/scrubError';

export interface CrashReporter {
  /** Records a non-fatal error, which must already be scrubbed. A failure to send it is silent. */
  recordError(error: Error): void;
}

/** Does nothing in a build without Firebase's service files. */
export function createNativeCrashReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.hasCrashlytics) return { recordError: () => {} };

  // A static import would throw in a build that does not link Firebase.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const firebase: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();

  // `getCrashlytics` installs a handler that sends uncaught errors with their messages.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleUncaughtError(scrubError('Uncaught error', error), isFatal),
  );

  return { recordError: (error) => firebase.recordError(crashlytics, error) };
}
