import { getAdapter } from 'axios';

import { nativeBackgroundTask } from './backgroundTask';
import { systemClock } from './clock';
import { nativeConnectivity } from './connectivity';
import { nativeHaptics } from './haptics';
import { nativeKeepAwake } from './keepAwake';
import { createNativeNotifications } from './notifications';
import { nativeSecureStore } from './secureStore';
import { openWebSocket } from './socket';
import { nativeSpeechRecognition } from './speechRecognition';
import { nativeStorage } from './storage';
import type { Adapters } from './types';

export function createNativeAdapters(apiBaseUrl: string): Adapters {
  return {
    apiBaseUrl,
    backgroundTask: nativeBackgroundTask,
    clock: systemClock,
    connectivity: nativeConnectivity,
    haptics: nativeHaptics,
    httpTransport: getAdapter('xhr'),
    keepAwake: nativeKeepAwake,
    notifications: createNativeNotifications(),
    secureStore: nativeSecureStore,
    socketTransport: openWebSocket,
    speechRecognition: nativeSpeechRecognition,
    storage: nativeStorage,
  };
}
