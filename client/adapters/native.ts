import { getAdapter } from 'axios';

import { systemClock } from './clock';
import { nativeConnectivity } from './connectivity';
import { nativeHaptics } from './haptics';
import { nativeKeepAwake } from './keepAwake';
import { nativeSecureStore } from './secureStore';
import { nativeStorage } from './storage';
import type { Adapters } from './types';

export function createNativeAdapters(apiBaseUrl: string): Adapters {
  return {
    apiBaseUrl,
    clock: systemClock,
    connectivity: nativeConnectivity,
    haptics: nativeHaptics,
    httpTransport: getAdapter('xhr'),
    keepAwake: nativeKeepAwake,
    secureStore: nativeSecureStore,
    storage: nativeStorage,
  };
}
