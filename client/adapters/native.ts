import { getAdapter } from 'axios';

import { nativeAppearance } from './appearance';
import { nativeBackgroundTask } from './backgroundTask';
import { createNativeConnectivity } from './connectivity';
import { createNativeCrashReporter } from './crashReporter';
import { nativeDocumentPicker } from './documentPicker';
import { nativeHaptics } from './haptics';
import { nativeKeepAwake } from './keepAwake';
import { nativeCamera } from './nativeCamera';
import { createNativeClock } from './nativeClock';
import { createNativeEntitlements } from './nativeEntitlements';
import { nativeFileSharing } from './nativeFileSharing';
import { createNativeHealth } from './nativeHealth';
import { createNativeLockScreen } from './nativeLockScreen';
import { NativeLoopView } from './NativeLoopView';
import { NativeDatePicker } from './NativeDatePicker';
import { nativePhotos } from './nativePhotos';
import { createNativeNotifications } from './notifications';
import { nativeSecureStore } from './secureStore';
import { openWebSocket } from './socket';
import { createNativeSpeech } from './speech';
import { nativeSpeechRecognition } from './speechRecognition';
import { nativeStorage } from './storage';
import type { Adapters } from './types';
import { createNativeWatch } from './watch';

export function createNativeAdapters(apiBaseUrl: string): Adapters {
  const clock = createNativeClock();
  return {
    apiBaseUrl,
    appearance: nativeAppearance,
    backgroundTask: nativeBackgroundTask,
    camera: nativeCamera,
    clock,
    connectivity: createNativeConnectivity(),
    crashReporter: createNativeCrashReporter(),
    DatePicker: NativeDatePicker,
    documentPicker: nativeDocumentPicker,
    entitlements: createNativeEntitlements(),
    fileSharing: nativeFileSharing,
    haptics: nativeHaptics,
    health: createNativeHealth(),
    httpTransport: getAdapter('xhr'),
    keepAwake: nativeKeepAwake,
    lockScreen: createNativeLockScreen(nativeStorage, clock),
    LoopView: NativeLoopView,
    notifications: createNativeNotifications(),
    photos: nativePhotos,
    secureStore: nativeSecureStore,
    socketTransport: openWebSocket,
    speech: createNativeSpeech(),
    speechRecognition: nativeSpeechRecognition,
    storage: nativeStorage,
    watch: createNativeWatch(),
  };
}
