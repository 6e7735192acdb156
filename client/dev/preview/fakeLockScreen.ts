import type { LockScreen } from '@/adapters/lockScreen';
import type { LockScreenButton } from '@/lockScreen/buttons';
import { createId } from '@/utils/createId';

import { registerTask, sendDeviceCommand } from './deviceCommands';
import { getDeviceSettings, getDeviceTime, updateDeviceSettings } from './deviceSettings';

/** Stores the press and then wakes the app, as the native modules do. */
export function pressLockScreenButton({ payload }: LockScreenButton): void {
  const action = { id: createId(), timeMs: getDeviceTime().getTime(), payload };
  updateDeviceSettings({ lockScreenActions: [...getDeviceSettings().lockScreenActions, action] });
  sendDeviceCommand({ type: 'runLockScreenTask' });
}

/** Keeps its content in the device settings, from which the device panel draws it. */
export const fakeLockScreen: LockScreen = {
  show: async (content) => updateDeviceSettings({ lockScreenContent: content }),
  clear: async () => updateDeviceSettings({ lockScreenContent: null }),
  setAlert: async (alert) => updateDeviceSettings({ lockScreenAlert: alert }),
  listActions: async () => getDeviceSettings().lockScreenActions,

  async removeAction(id) {
    const { lockScreenActions } = getDeviceSettings();
    updateDeviceSettings({ lockScreenActions: lockScreenActions.filter((each) => each.id !== id) });
  },

  register: (task) => registerTask('runLockScreenTask', task),
};
