import type { PermissionSource } from '@/adapters/permission';

import { getDeviceSettings, updateDeviceSettings, type PermissionSetting } from './deviceSettings';

/** Reads the permission from the device settings. The simulated user allows every request. */
export function createFakePermission(setting: PermissionSetting): PermissionSource {
  const getPermission = async () => getDeviceSettings()[setting];
  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') {
        updateDeviceSettings({ [setting]: 'granted' });
      }
      return getPermission();
    },
  };
}
