import Constants from 'expo-constants';

import { reportError } from '@/crashReports/reportError';
import { scrubError } from '@/crashReports/scrubError';

export interface CrashReporter {
  /** Records a non-fatal error, which must already be scrubbed. A failure to send it is silent. */
  recordError(error: Error): void;
}

interface HermesRuntime {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
}

/** Firebase tracks only the `promise` polyfill, which React Native does not use on Hermes. */
function trackUnhandledRejections(): void {
  const hermes: HermesRuntime | null = HermesInternal;
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, reason) => reportError('Unhandled promise rejection', reason),
  });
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
  trackUnhandledRejections();

  return { recordError: (error) => firebase.recordError(crashlytics, error) };
}
