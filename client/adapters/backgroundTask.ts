import * as ExpoBackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { reportError } from '@/crashReports/reportError';

export interface BackgroundTask {
  /**
   * Has the system run `task` periodically while the app is in the background or closed. Call it
   * while the entry module loads: the system then starts the bundle without mounting a view.
   */
  register(task: () => Promise<void>): void;
}

const TASK_NAME = 'background-sync';
// The shortest that Android allows. Both systems may wait much longer.
const MINIMUM_INTERVAL_MINUTES = 15;

export const nativeBackgroundTask: BackgroundTask = {
  register(task) {
    TaskManager.defineTask(TASK_NAME, async () => {
      try {
        await task();
        return ExpoBackgroundTask.BackgroundTaskResult.Success;
      } catch (error) {
        reportError(`The task ${TASK_NAME} failed`, error);
        return ExpoBackgroundTask.BackgroundTaskResult.Failed;
      }
    });
    ExpoBackgroundTask.registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    }).catch((error) => reportError(`Registering the task ${TASK_NAME} failed`, error));
  },
};
