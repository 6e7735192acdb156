import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createNativeAdapters } from '@/adapters/native';
import { createAppRoot } from '@/createAppRoot';
import { createServices } from '@/services';

const API_PORT = 8000;

/** The development API runs on the computer that serves this bundle. */
function getDevApiBaseUrl(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is missing. Load this entry from Metro.');
  return `http://${hostUri.replace(/:\d+$/, '')}:${API_PORT}`;
}

const services = createServices(createNativeAdapters(getDevApiBaseUrl()));

registerRootComponent(createAppRoot(services));
