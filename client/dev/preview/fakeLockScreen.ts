import type { LockScreen } from '@/adapters/lockScreen';
import type { Speech } from '@/adapters/speech';
import type { LockScreenButton } from '@/lockScreen/buttons';
import { createId } from '@/utils/createId';

import { sendDeviceCommand, subscribeToDeviceCommands } from './deviceCommands';
import { getDeviceSettings, getDeviceTime, updateDeviceSettings } from './deviceSettings';

const MAX_STORED_CUE_COUNT = 3;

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

  register(task) {
    subscribeToDeviceCommands((command) => {
      if (command.type !== 'runLockScreenTask') return;
      task().catch((error) => console.warn('The lock-screen task failed', error));
    });
  },
};

/** Lists the latest cues in the device panel instead of speaking them. */
export const fakeSpeech: Speech = {
  async speak(text) {
    const spokenCues = [text, ...getDeviceSettings().spokenCues].slice(0, MAX_STORED_CUE_COUNT);
    updateDeviceSettings({ spokenCues });
  },
};
