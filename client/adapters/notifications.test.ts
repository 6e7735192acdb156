import * as ExpoNotifications from 'expo-notifications';

import { IOS_ALERT_ID } from '@/modules/lock-screen';

import { createNativeNotifications } from './notifications';

// jest-expo has no mock of the library's Android channel module, so it cannot be automocked.
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
}));

it.each([
  [IOS_ALERT_ID, false],
  ['coach-message', true],
])('decides whether "%s" interrupts the open app: %s', async (identifier, shouldAlert) => {
  createNativeNotifications();
  const handler = jest.mocked(ExpoNotifications.setNotificationHandler).mock.lastCall?.[0];
  const notification = { request: { identifier } } as ExpoNotifications.Notification;

  expect(await handler?.handleNotification(notification)).toMatchObject({
    shouldShowBanner: shouldAlert,
    shouldPlaySound: shouldAlert,
  });
});
