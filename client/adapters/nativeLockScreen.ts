import { Platform } from 'react-native';

import { createAndroidLockScreen } from './androidLockScreen';
import { createIosLockScreen } from './iosLockScreen';
import type { LockScreen } from './lockScreen';
import type { KeyValueStorage } from './storage';

export function createNativeLockScreen(storage: KeyValueStorage): LockScreen {
  return Platform.OS === 'ios' ? createIosLockScreen(storage) : createAndroidLockScreen();
}
