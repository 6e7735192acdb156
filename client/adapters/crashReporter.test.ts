import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { setCrashReporter } from '@/crashReports/reportError';

import { createNativeCrashReporter } from './crashReporter';

const mockExtra = { hasCrashlytics: true };
jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: mockExtra };
  },
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
}));

const firebaseHandler = jest.fn();
const setGlobalHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  mockExtra.hasCrashlytics = true;
  Object.assign(globalThis, {
    ErrorUtils: { getGlobalHandler: () => firebaseHandler, setGlobalHandler },
    HermesInternal: { enablePromiseRejectionTracker },
  });
});

test('a build without service files never starts Firebase', () => {
  mockExtra.hasCrashlytics = false;

  createNativeCrashReporter().recordError(new Error('Saving failed'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a non-fatal error reaches Crashlytics', () => {
  const error = new Error('Saving failed');

  createNativeCrashReporter().recordError(error);

  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
});

test('an uncaught error is scrubbed before Firebase handles it', () => {
  createNativeCrashReporter();

  setGlobalHandler.mock.calls[0][0](new Error('No user sam@example.com'), true);

  expect(firebaseHandler).toHaveBeenCalledWith(new Error('Uncaught error: Error'), true);
});

test('an unhandled rejection is scrubbed and recorded', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  setCrashReporter(createNativeCrashReporter());

  enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(
    1,
    new Error('No user sam@example.com'),
  );

  expect(recordError).toHaveBeenCalledWith(
    'crashlytics',
    new Error('Unhandled promise rejection: Error'),
  );
});
