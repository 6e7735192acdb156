import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';

import { createNativeAdapters } from '@/adapters/native';
import { createAppRoot } from '@/createAppRoot';
import { createServices } from '@/services';

import { createFakeEntitlements, createMemorySettings } from '../fakeEntitlements';
import { listLoginMenuItems } from './loginMenuItems';
import { createStoreMenuItems } from './storeMenuItems';

const API_PORT = 8000;

/** The development API runs on the computer that serves this bundle. */
function getDevApiBaseUrl(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is missing. Load this entry from Metro.');
  return `http://${hostUri.replace(/:\d+$/, '')}:${API_PORT}`;
}

const storeSettings = createMemorySettings();
const services = createServices({
  ...createNativeAdapters(getDevApiBaseUrl()),
  entitlements: createFakeEntitlements(storeSettings),
});

// The development menu opens when the phone is shaken.
listLoginMenuItems(services)
  .then((items) => registerDevMenuItems([...items, ...createStoreMenuItems(storeSettings)]))
  .catch((error) =>
    console.warn(`Listing test logins at ${services.apiBaseUrl} failed. Reload to retry.`, error),
  );
registerRootComponent(createAppRoot(services));
