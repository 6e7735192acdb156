import type { Notifications } from '@/adapters/notifications';

import { subscribeToDeviceCommands } from './deviceCommands';
import { getDeviceSettings, getDeviceTime, updateDeviceSettings } from './deviceSettings';
import { createFakePermission } from './fakePermission';

export function removeNotification(id: string): void {
  const { notifications } = getDeviceSettings();
  updateDeviceSettings({ notifications: notifications.filter((stored) => stored.id !== id) });
}

/** Keeps notifications in the device settings. One counts as delivered once its time has passed. */
export const fakeNotifications: Notifications = {
  ...createFakePermission('notificationPermission'),

  async schedule({ id, title, body, route, date = getDeviceTime() }) {
    removeNotification(id);
    const { notifications, notificationPermission } = getDeviceSettings();
    if (notificationPermission !== 'granted') return;
    const notification = { id, title, body, route, timeMs: date.getTime() };
    updateDeviceSettings({ notifications: [notification, ...notifications] });
  },

  cancel: async (id) => removeNotification(id),
  cancelAll: async () => updateDeviceSettings({ notifications: [] }),

  subscribeToTaps: (listener) =>
    subscribeToDeviceCommands((command) => {
      if (command.type === 'tapNotification') listener(command.route);
    }),

  openSettings: async () => alert('Change the permission in the device panel.'),
};
