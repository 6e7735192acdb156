import { createFakeEntitlements, storeSettingsSchema } from '../fakeEntitlements';
import {
  getDeviceSettings,
  subscribeToDeviceSettings,
  updateDeviceSettings,
} from './deviceSettings';

function getStoreSettings() {
  return storeSettingsSchema.parse(getDeviceSettings());
}

/** The fake store, with its state in the device settings. */
export const previewEntitlements = createFakeEntitlements({
  get: getStoreSettings,
  update: updateDeviceSettings,
  subscribe(listener) {
    let previousJson = JSON.stringify(getStoreSettings());
    return subscribeToDeviceSettings(() => {
      const json = JSON.stringify(getStoreSettings());
      if (json !== previousJson) listener();
      previousJson = json;
    });
  },
});
