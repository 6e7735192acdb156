import * as ExpoNotifications from 'expo-notifications';

import { IOS_ALERT_ID } from '@/modules/lock-screen';

import { createNativeNotifications } from './notifications';

// jest-expo has no mock of the library's Android channel module, so it cannot be automocked.
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  DEFAULT_ACTION_IDENTIFIER: 'default',
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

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

describe('a response that launched the app', () => {
  function subscribeAfterResponse(actionIdentifier: string) {
    const content: Partial<ExpoNotifications.NotificationContent> = { data: { route: '/coach' } };
    const notification = { request: { content } } as ExpoNotifications.Notification;
    jest
      .mocked(ExpoNotifications.getLastNotificationResponse)
      .mockReturnValue({ actionIdentifier, notification });
    const listener = jest.fn();
    createNativeNotifications().subscribeToTaps(listener);
    return listener;
  }

  it('opens its route if it is a tap', () => {
    const listener = subscribeAfterResponse(ExpoNotifications.DEFAULT_ACTION_IDENTIFIER);

    expect(listener).toHaveBeenCalledWith('/coach');
  });

  it('is cleared, so that the next subscriber does not open it again', () => {
    subscribeAfterResponse(ExpoNotifications.DEFAULT_ACTION_IDENTIFIER);

    expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('opens nothing if it is a button press', () => {
    const listener = subscribeAfterResponse('logSet');

    expect(listener).not.toHaveBeenCalled();
  });
});
