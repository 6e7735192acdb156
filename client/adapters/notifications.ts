import * as ExpoNotifications from 'expo-notifications';
import { Linking } from 'react-native';

import { IOS_ALERT_ID } from '@/modules/lock-screen';

import { toPermissionState, type PermissionSource } from './permission';

/** Android lists these in the app's settings, where the user can silence each. */
const CHANNELS = {
  coach: { name: 'Coach messages', importance: ExpoNotifications.AndroidImportance.DEFAULT },
  streak: { name: 'Streak reminders', importance: ExpoNotifications.AndroidImportance.DEFAULT },
} satisfies Record<string, ExpoNotifications.NotificationChannelInput>;

export interface LocalNotification {
  /** Scheduling another notification with the same id replaces this one. */
  id: string;
  channel: keyof typeof CHANNELS;
  title: string;
  body: string;
  /** The path that a tap opens. */
  route: string;
  /** Omit it to deliver the notification at once. */
  date?: Date;
}

export interface Notifications extends PermissionSource {
  /** The system shows nothing unless the permission is granted. */
  schedule(notification: LocalNotification): Promise<void>;
  /** Removes the notification, whether it is scheduled or already delivered. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (route: string) => void): () => void;
  /** Opens the app's page in the system's settings. */
  openSettings(): Promise<void>;
}

async function createChannels(): Promise<void> {
  await Promise.all(
    Object.entries(CHANNELS).map(([id, channel]) =>
      ExpoNotifications.setNotificationChannelAsync(id, channel),
    ),
  );
}

function subscribeToTaps(listener: (route: string) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null) {
    if (response?.actionIdentifier !== ExpoNotifications.DEFAULT_ACTION_IDENTIFIER) return;
    ExpoNotifications.clearLastNotificationResponse();
    const route = response.notification.request.content.data?.route;
    if (typeof route === 'string') listener(route);
  }

  handleResponse(ExpoNotifications.getLastNotificationResponse());
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNativeNotifications(): Notifications {
  // Without a handler, a notification that is due while the app is open is dropped.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async ({ request }) => {
      // The open app signals the end of a rest itself.
      const shouldAlert = request.identifier !== IOS_ALERT_ID;
      return {
        shouldShowBanner: shouldAlert,
        shouldShowList: true,
        shouldPlaySound: shouldAlert,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => toPermissionState(await ExpoNotifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows no prompt until the app has a channel.
      await createChannels();
      return toPermissionState(await ExpoNotifications.requestPermissionsAsync());
    },

    async schedule({ id, channel, title, body, route, date }) {
      await ExpoNotifications.setNotificationChannelAsync(channel, CHANNELS[channel]);
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { route } },
        trigger: date
          ? { type: ExpoNotifications.SchedulableTriggerInputTypes.DATE, date, channelId: channel }
          : { channelId: channel },
      });
    },

    async cancel(id) {
      await ExpoNotifications.cancelScheduledNotificationAsync(id);
      await ExpoNotifications.dismissNotificationAsync(id);
    },

    async cancelAll() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },

    subscribeToTaps,
    openSettings: () => Linking.openSettings(),
  };
}
