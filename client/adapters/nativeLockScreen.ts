import { Platform } from 'react-native';

import { createAndroidLockScreen } from './androidLockScreen';
import type { Clock } from './clock';
import { createIosLockScreen } from './iosLockScreen';
import type { LockScreen } from './lockScreen';
import type { KeyValueStorage } from './storage';

export function createNativeLockScreen(storage: KeyValueStorage, clock: Clock): LockScreen {
  return Platform.OS === 'ios' ? createIosLockScreen(storage, clock) : createAndroidLockScreen();
}
