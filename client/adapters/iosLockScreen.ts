import * as ExpoNotifications from 'expo-notifications';
import { AppState } from 'react-native';

import { reportError } from '@/crashReports/reportError';
import { alertSchema, type SetAlert } from '@/lockScreen/alert';
import { BUTTON_LABELS } from '@/lockScreen/buttons';
import { getIosModule, IOS_ALERT_ID } from '@/modules/lock-screen';
import { createStoredValue } from '@/storage/storedValue';
import { TaskQueue } from '@/utils/TaskQueue';

import type { Clock } from './clock';
import { showLiveActivity, stopLiveActivity } from './liveActivity';
import { SESSION_ROUTE, type LockScreen } from './lockScreen';
import type { KeyValueStorage } from './storage';

/** expo-notifications drops the milliseconds, and refuses a time that is then in the past. */
function roundUpToSecond(timeMs: number): number {
  return Math.ceil(timeMs / 1000) * 1000;
}

async function scheduleAlert({ title, body, timeMs, buttons }: SetAlert): Promise<void> {
  // A category fixes the buttons of its notifications, so each combination has its own.
  const categoryIdentifier = ['set', ...buttons.map(({ type }) => type)].join('_');
  await ExpoNotifications.setNotificationCategoryAsync(
    categoryIdentifier,
    buttons.map(({ type }) => ({
      identifier: type,
      buttonTitle: BUTTON_LABELS[type],
      options: { opensAppToForeground: false, isAuthenticationRequired: false },
    })),
  );

  // ActionRecorder.swift looks up the pressed button in `payloads`.
  const payloads = Object.fromEntries(buttons.map(({ type, payload }) => [type, payload]));
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: IOS_ALERT_ID,
    content: {
      title,
      body,
      categoryIdentifier,
      data: { route: SESSION_ROUTE, payloads },
      sound: timeMs !== null,
      interruptionLevel: timeMs === null ? 'active' : 'timeSensitive',
    },
    trigger:
      timeMs === null
        ? null
        : {
            type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
            date: roundUpToSecond(timeMs),
          },
  });
}

/** The Live Activity has no buttons, so they are on a notification. */
export function createIosLockScreen(storage: KeyValueStorage, clock: Clock): LockScreen {
  const nativeModule = getIosModule();
  /** Keeps a prompt from being posted after a later call has removed the alert. */
  const alertTasks = new TaskQueue();
  /** Stored, because `setAlert` is not called again for an alert that outlived the process. */
  const storedAlert = createStoredValue(storage, {
    key: 'ios-alert',
    version: 1,
    schema: alertSchema,
  });

  async function postPrompt(): Promise<void> {
    const currentAlert = await storedAlert.read();
    if (!currentAlert) return;
    const isPending = currentAlert.timeMs !== null && currentAlert.timeMs > clock.now().getTime();
    if (!isPending) await scheduleAlert({ ...currentAlert, timeMs: null });
  }

  async function replaceAlert(alert: SetAlert | null): Promise<void> {
    await ExpoNotifications.cancelScheduledNotificationAsync(IOS_ALERT_ID);
    await ExpoNotifications.dismissNotificationAsync(IOS_ALERT_ID);
    const isDeferred = alert?.timeMs === null && AppState.currentState !== 'background';
    if (alert && !isDeferred) await scheduleAlert(alert);
    await (alert ? storedAlert.write(alert) : storedAlert.remove());
  }

  // The lock screen omits a notification that arrived while the app was open, so post it again.
  AppState.addEventListener('change', (state) => {
    if (state !== 'background') return;
    alertTasks.run(postPrompt).catch((error) => reportError('Posting the prompt failed', error));
  });

  return {
    show: (content) => showLiveActivity(storage, content),
    clear: () => stopLiveActivity(storage),
    setAlert: (alert) => alertTasks.run(() => replaceAlert(alert)),
    listActions: () => nativeModule.listActions(),
    removeAction: (id) => nativeModule.removeAction(id),

    register(task) {
      nativeModule.addListener('onAction', () => {
        task().catch((error) => reportError('Handling a lock-screen action failed', error));
      });
    },
  };
}
