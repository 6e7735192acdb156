import { AppRegistry } from 'react-native';

import { reportError } from '@/crashReports/reportError';
import { ANDROID_TASK_NAME, getWatchModule } from '@/modules/watch';
import type { WatchSnapshot } from '@/watch/protocol';

/** One event as the watch sent it. Native code stores it before JavaScript learns of it. */
export interface WatchMessage {
  /** The event's id. It travels beside `json`, so that an unreadable event can be answered. */
  id: string;
  json: string;
}

/** The paired watch: WatchConnectivity on iOS, the Wearable Data Layer on Android. */
export interface Watch {
  /** Replaces the snapshot. The system delivers the latest one when a watch is in range. */
  sendSnapshot(snapshot: WatchSnapshot): Promise<void>;
  /** Lists the messages that have not been removed, in any order. They survive the process. */
  listMessages(): Promise<WatchMessage[]>;
  removeMessage(id: string): Promise<void>;
  /**
   * Has the system run `task` when a message arrives or the watch app opens. Call it while the
   * entry module loads: the system can start the bundle without mounting a view.
   */
  register(task: () => Promise<void>): void;
}

export function createNativeWatch(): Watch {
  const nativeModule = getWatchModule();
  return {
    sendSnapshot: (snapshot) => nativeModule.sendSnapshot(JSON.stringify(snapshot)),
    listMessages: () => nativeModule.listMessages(),
    removeMessage: (id) => nativeModule.removeMessage(id),

    register(task) {
      const runTask = () => task().catch((error) => reportError('The watch task failed', error));
      nativeModule.addListener('onMessage', runTask);
      // Only Android starts it, when JavaScript may not be running.
      AppRegistry.registerHeadlessTask(ANDROID_TASK_NAME, () => runTask);
    },
  };
}
