import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { reportError } from '@/crashReports/reportError';

/** Prevents the screen from sleeping while active. */
export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export const nativeKeepAwake: KeepAwake = {
  activate() {
    activateKeepAwakeAsync().catch((error) => reportError('Keep-awake activation failed', error));
  },
  deactivate() {
    deactivateKeepAwake().catch((error) => reportError('Keep-awake deactivation failed', error));
  },
};
