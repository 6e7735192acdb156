import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

import { reportError } from '@/crashReports/reportError';
import { getDeviceTimeZone } from '@/utils/getDeviceTimeZone';

import type { Clock } from './clock';

/**
 * Hermes caches the UTC offset of `Date`, and React Native never resets that cache. Logs would get
 * the wrong date after a flight, so JavaScript reloads when the app opens in another time zone.
 */
export function createNativeClock(): Clock {
  const launchTimeZone = getDeviceTimeZone();
  AppState.addEventListener('change', (state) => {
    if (state !== 'active' || getDeviceTimeZone() === launchTimeZone) return;
    reloadAppAsync('The time zone changed').catch((error) =>
      reportError('Reloading for a new time zone failed', error),
    );
  });
  return { now: () => new Date() };
}
