import * as LiveActivity from 'expo-live-activity';
import * as ExpoNotifications from 'expo-notifications';
import { AppState, type AppStateStatus } from 'react-native';

import { getIosModule, IOS_ALERT_ID } from '@/modules/lock-screen';
import { createFakeNativeModule } from '@/test/createFakeNativeModule';
import { createFakeStorage, FakeClock } from '@/test/fakeAdapters';
import { createAlert, createRestingContent, DEADLINE_MS } from '@/test/lockScreenFactories';

import { createIosLockScreen } from './iosLockScreen';

jest.mock('expo-live-activity');
jest.mock('expo-notifications');
jest.mock('@/modules/lock-screen');

const { startActivity, updateActivity, stopActivity } = jest.mocked(LiveActivity);
const { scheduleNotificationAsync } = jest.mocked(ExpoNotifications);

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  startActivity.mockReturnValue('activity-1');
});

function createLockScreen(storage = createFakeStorage()) {
  const nativeModule = createFakeNativeModule();
  jest.mocked(getIosModule).mockReturnValue(nativeModule);
  const clock = new FakeClock('2027-01-13T10:00:00Z');
  return { nativeModule, storage, clock, lockScreen: createIosLockScreen(storage, clock) };
}

async function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
  await new Promise((resolve) => setTimeout(resolve));
}

function createThrower(code: string) {
  return () => {
    throw Object.assign(new Error('Refused by ActivityKit'), { code });
  };
}

describe('the Live Activity', () => {
  it('starts with the next set, a system countdown and a link to the session', async () => {
    await createLockScreen().lockScreen.show(createRestingContent());

    expect(startActivity).toHaveBeenCalledWith(
      expect.objectContaining({
        title: 'Back squat',
        subtitle: 'Next · set 2 of 3 · 100 kg × 5',
        progressBar: { date: DEADLINE_MS },
      }),
      expect.objectContaining({ deepLinkUrl: '/session', timerType: 'digital' }),
    );
  });

  it('is updated, not started again, after a restart', async () => {
    const { lockScreen, storage } = createLockScreen();
    await lockScreen.show(createRestingContent());

    await createLockScreen(storage).lockScreen.show(createRestingContent({ rest: null }));

    expect(startActivity).toHaveBeenCalledTimes(1);
    expect(updateActivity.mock.lastCall).toMatchObject([
      'activity-1',
      { progressBar: { progress: 0.25 } },
    ]);
  });

  it('starts again after the user dismissed it', async () => {
    const { lockScreen } = createLockScreen();
    await lockScreen.show(createRestingContent());
    updateActivity.mockImplementationOnce(createThrower('ERR_ACTIVITY_NOT_FOUND'));

    await lockScreen.show(createRestingContent());

    expect(startActivity).toHaveBeenCalledTimes(2);
  });

  it('is not started in the background', async () => {
    AppState.currentState = 'background';

    await createLockScreen().lockScreen.show(createRestingContent());

    expect(startActivity).not.toHaveBeenCalled();
  });

  it('is skipped when the user has turned Live Activities off', async () => {
    startActivity.mockImplementationOnce(createThrower('ERR_LIVE_ACTIVITIES_NOT_ENABLED'));

    await expect(
      createLockScreen().lockScreen.show(createRestingContent()),
    ).resolves.toBeUndefined();
  });

  it('is stopped by a later process', async () => {
    const { lockScreen, storage } = createLockScreen();
    await lockScreen.show(createRestingContent());

    await createLockScreen(storage).lockScreen.clear();

    expect(stopActivity).toHaveBeenCalledWith('activity-1', expect.anything());
  });
});

describe('the alert', () => {
  it('is scheduled for the deadline with the payload of each button', async () => {
    await createLockScreen().lockScreen.setAlert(createAlert());

    expect(scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
      identifier: IOS_ALERT_ID,
      trigger: { type: 'date', date: DEADLINE_MS },
      content: {
        categoryIdentifier: 'set_logSet_extendRest',
        sound: true,
        data: { route: '/session', payloads: { logSet: 'log', extendRest: 'extend' } },
      },
    });
  });

  it('is never scheduled before the deadline', async () => {
    await createLockScreen().lockScreen.setAlert(createAlert({ timeMs: DEADLINE_MS + 400 }));

    expect(scheduleNotificationAsync.mock.lastCall?.[0].trigger).toMatchObject({
      date: DEADLINE_MS + 1000,
    });
  });

  it('has buttons that neither open the app nor need unlocking', async () => {
    await createLockScreen().lockScreen.setAlert(createAlert());

    const options = { opensAppToForeground: false, isAuthenticationRequired: false };
    expect(ExpoNotifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
      'set_logSet_extendRest',
      [
        { identifier: 'logSet', buttonTitle: 'Log set', options },
        { identifier: 'extendRest', buttonTitle: '+15 s', options },
      ],
    );
  });

  it('is removed whether it is scheduled or delivered', async () => {
    await createLockScreen().lockScreen.setAlert(null);

    expect(ExpoNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(IOS_ALERT_ID);
    expect(ExpoNotifications.dismissNotificationAsync).toHaveBeenCalledWith(IOS_ALERT_ID);
  });

  it('stays scheduled when the phone is locked during the rest', async () => {
    await createLockScreen().lockScreen.setAlert(createAlert());

    await changeAppState('background');

    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('is posted again, silently, when the phone is locked after the rest', async () => {
    const { lockScreen, clock } = createLockScreen();
    await lockScreen.setAlert(createAlert());
    clock.advanceBy(130_000);

    await changeAppState('background');

    expect(scheduleNotificationAsync.mock.lastCall).toMatchObject([
      { trigger: null, content: { sound: false } },
    ]);
  });

  it('is posted again by a later process', async () => {
    const { lockScreen, storage } = createLockScreen();
    await lockScreen.setAlert(createAlert());
    jest.clearAllMocks();
    createLockScreen(storage).clock.advanceBy(130_000);

    await changeAppState('background');

    expect(scheduleNotificationAsync.mock.calls).toMatchObject([[{ trigger: null }]]);
  });

  it('is removed when the session ends while the prompt is being posted', async () => {
    const { lockScreen } = createLockScreen();
    await lockScreen.setAlert(createAlert({ timeMs: null }));
    const { dismissNotificationAsync, setNotificationCategoryAsync } =
      jest.mocked(ExpoNotifications);
    setNotificationCategoryAsync.mockImplementationOnce(async (identifier, actions) => {
      await new Promise((resolve) => setTimeout(resolve));
      return { identifier, actions };
    });

    await Promise.all([changeAppState('background'), lockScreen.setAlert(null)]);
    await new Promise((resolve) => setTimeout(resolve));

    expect(dismissNotificationAsync.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
      Math.max(...scheduleNotificationAsync.mock.invocationCallOrder),
    );
  });

  it('is posted as a silent prompt only once the phone is locked', async () => {
    await createLockScreen().lockScreen.setAlert(createAlert({ timeMs: null }));
    expect(scheduleNotificationAsync).not.toHaveBeenCalled();

    await changeAppState('background');

    expect(scheduleNotificationAsync.mock.calls).toMatchObject([
      [{ trigger: null, content: { sound: false } }],
    ]);
  });
});

it('runs the task when native code reports a press', () => {
  const { lockScreen, nativeModule } = createLockScreen();
  const task = jest.fn(async () => {});
  lockScreen.register(task);

  nativeModule.addListener.mock.lastCall?.[1]();

  expect(task).toHaveBeenCalledTimes(1);
});
