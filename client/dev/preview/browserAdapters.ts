import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';

import type { Connectivity } from '@/adapters/connectivity';
import type { KeyValueStorage } from '@/adapters/storage';
import type { Adapters } from '@/adapters/types';

import { getDeviceSettings, getDeviceTime, subscribeToDeviceSettings } from './deviceSettings';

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

export function createBrowserAdapters(): Adapters {
  return {
    apiBaseUrl: getDeviceSettings().apiBaseUrl,
    clock: { now: getDeviceTime },
    connectivity: fakeConnectivity,
    haptics: { play: () => {} },
    httpTransport: sendUnlessOffline,
    keepAwake: { activate: () => {}, deactivate: () => {} },
    secureStore: createBrowserStorage('secure:'),
    storage: createBrowserStorage('storage:'),
  };
}
