import type { Speech } from '@/adapters/speech';

import { getDeviceSettings, updateDeviceSettings } from './deviceSettings';

const MAX_STORED_CUE_COUNT = 3;

/** Lists the latest cues in the device panel instead of speaking them. */
export const fakeSpeech: Speech = {
  async speak(text) {
    const spokenCues = [text, ...getDeviceSettings().spokenCues].slice(0, MAX_STORED_CUE_COUNT);
    updateDeviceSettings({ spokenCues });
  },
};
