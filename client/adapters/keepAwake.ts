import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Prevents the screen from sleeping while active. */
export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export const nativeKeepAwake: KeepAwake = {
  activate() {
    activateKeepAwakeAsync().catch((error) => console.warn('Keep-awake activation failed', error));
  },
  deactivate() {
    deactivateKeepAwake().catch((error) => console.warn('Keep-awake deactivation failed', error));
  },
};
