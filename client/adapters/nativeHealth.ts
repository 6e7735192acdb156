/* eslint-disable @typescript-eslint/no-require-imports -- Loads only this platform's library. */
import { Platform } from 'react-native';

import type { Health } from './health';

/** react-native-health-connect can look up its Android module at import, which throws on iOS. */
export function createNativeHealth(): Health {
  return Platform.OS === 'ios'
    ? (require('./healthKit') as typeof import('./healthKit')).healthKit
    : (require('./healthConnect') as typeof import('./healthConnect')).healthConnect;
}
