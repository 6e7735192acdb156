import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';

import type { BackgroundTask } from '@/adapters/backgroundTask';
import type { Connectivity } from '@/adapters/connectivity';
import { NativeLoopView } from '@/adapters/NativeLoopView';
import { openWebSocket, type SocketTransport } from '@/adapters/socket';
import type { KeyValueStorage } from '@/adapters/storage';
import type { Adapters } from '@/adapters/types';

import { registerTask } from './deviceCommands';
import { getDeviceSettings, getDeviceTime, subscribeToDeviceSettings } from './deviceSettings';
import { fakeCamera } from './fakeCamera';
import { FakeDatePicker } from './FakeDatePicker';
import { fakeDocumentPicker } from './fakeDocumentPicker';
import { fakeFileSharing } from './fakeFileSharing';
import { fakeHealth } from './fakeHealth';
import { fakeLockScreen } from './fakeLockScreen';
import { fakeNotifications } from './fakeNotifications';
import { fakePhotos } from './fakePhotos';
import { fakeSpeech } from './fakeSpeech';
import { fakeSpeechRecognition } from './fakeSpeechRecognition';
import { previewEntitlements } from './fakeStore';
import { fakeWatch } from './watch/link';

/** Stores each item in localStorage under `prefix`, so that it survives a reload. */
function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

const fakeConnectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = () => listener(!getDeviceSettings().isOffline);
    notifyListener();
    return subscribeToDeviceSettings(notifyListener);
  },
};

const sendUnlessOffline: AxiosAdapter = (config) =>
  getDeviceSettings().isOffline
    ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))
    : getAdapter('xhr')(config);

/** Fails to connect while offline, and loses the connection on going offline. */
const openSocketUnlessOffline: SocketTransport = (url, handlers) => {
  if (getDeviceSettings().isOffline) {
    const timer = setTimeout(handlers.onClose);
    return { send: () => {}, close: () => clearTimeout(timer) };
  }

  const socket = openWebSocket(url, { ...handlers, onClose: disconnect });
  const unsubscribe = subscribeToDeviceSettings(() => {
    if (getDeviceSettings().isOffline) disconnect();
  });
  function close() {
    unsubscribe();
    socket.close();
  }
  function disconnect(code?: number) {
    close();
    handlers.onClose(code);
  }
  return { send: socket.send, close };
};

const fakeBackgroundTask: BackgroundTask = {
  register: (task) => registerTask('runBackgroundTask', task),
};

export function createBrowserAdapters(): Adapters {
  return {
    apiBaseUrl: getDeviceSettings().apiBaseUrl,
    appearance: { overrideScheme: () => {} },
    backgroundTask: fakeBackgroundTask,
    camera: fakeCamera,
    clock: { now: getDeviceTime },
    connectivity: fakeConnectivity,
    crashReporter: { recordError: () => {} },
    DatePicker: FakeDatePicker,
    documentPicker: fakeDocumentPicker,
    entitlements: previewEntitlements,
    fileSharing: fakeFileSharing,
    haptics: { play: () => {} },
    health: fakeHealth,
    httpTransport: sendUnlessOffline,
    keepAwake: { activate: () => {}, deactivate: () => {} },
    lockScreen: fakeLockScreen,
    LoopView: NativeLoopView,
    notifications: fakeNotifications,
    photos: fakePhotos,
    secureStore: createBrowserStorage('secure:'),
    socketTransport: openSocketUnlessOffline,
    speech: fakeSpeech,
    speechRecognition: fakeSpeechRecognition,
    storage: createBrowserStorage('storage:'),
    watch: fakeWatch,
  };
}
