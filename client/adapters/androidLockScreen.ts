import { createURL } from 'expo-linking';
import { AppRegistry } from 'react-native';

import { THEME_COLORS } from '@/constants/colors';
import { reportError } from '@/crashReports/reportError';
import { BUTTON_LABELS, isRestButton, type LockScreenButton } from '@/lockScreen/buttons';
import { ANDROID_TASK_NAME, getAndroidModule } from '@/modules/lock-screen';

import { SESSION_ROUTE, type LockScreen } from './lockScreen';

function getSharedFields(buttons: LockScreenButton[]) {
  return {
    url: createURL(SESSION_ROUTE),
    color: THEME_COLORS.light.accent,
    buttons: buttons.map((button) => ({
      label: BUTTON_LABELS[button.type],
      payload: button.payload,
      needsRest: isRestButton(button),
    })),
  };
}

/** An ongoing notification with a chronometer, which expo-notifications cannot draw. */
export function createAndroidLockScreen(): LockScreen {
  const nativeModule = getAndroidModule();

  return {
    show({ heading, title, detail, followingSet, rest, expiresAtMs, buttons }) {
      const surface = {
        ...getSharedFields(buttons),
        heading,
        title,
        text: followingSet && !rest ? `${detail} · ${followingSet}` : detail,
        deadlineMs: rest?.deadlineMs,
        expiresAtMs,
      };
      return nativeModule.setSurface(JSON.stringify(surface));
    },

    clear: () => nativeModule.setSurface(null),

    setAlert(alert) {
      // The ongoing notification has its own "Log set", so a silent prompt would duplicate it.
      if (!alert?.timeMs) return nativeModule.setAlert(null);
      const { title, body, timeMs, buttons } = alert;
      const fields = { ...getSharedFields(buttons), title, text: body, deadlineMs: timeMs };
      return nativeModule.setAlert(JSON.stringify(fields));
    },

    listActions: () => nativeModule.listActions(),
    removeAction: (id) => nativeModule.removeAction(id),

    register(task) {
      // React Native does not finish a headless task that rejects, so its wake lock would stay.
      AppRegistry.registerHeadlessTask(
        ANDROID_TASK_NAME,
        () => () =>
          task().catch((error) => reportError(`The task ${ANDROID_TASK_NAME} failed`, error)),
      );
    },
  };
}
