import { AppRegistry } from 'react-native';

import { ANDROID_TASK_NAME, getAndroidModule } from '@/modules/lock-screen';
import { createFakeNativeModule } from '@/test/createFakeNativeModule';
import { createAlert, createRestingContent, DEADLINE_MS } from '@/test/lockScreenFactories';

import { createAndroidLockScreen } from './androidLockScreen';

jest.mock('expo-linking', () => ({ createURL: (path: string) => `loadstar://${path}` }));
jest.mock('@/modules/lock-screen');

afterEach(() => jest.restoreAllMocks());

function createLockScreen() {
  const nativeModule = createFakeNativeModule();
  jest.mocked(getAndroidModule).mockReturnValue(nativeModule);
  return {
    nativeModule,
    lockScreen: createAndroidLockScreen(),
    getSurface: () => JSON.parse(nativeModule.setSurface.mock.lastCall?.[0] ?? 'null'),
    getAlert: () => JSON.parse(nativeModule.setAlert.mock.lastCall?.[0] ?? 'null'),
  };
}

it('posts a rest with its deadline, three buttons and a link to the session', async () => {
  const { lockScreen, getSurface } = createLockScreen();

  await lockScreen.show(createRestingContent());

  expect(getSurface()).toMatchObject({
    heading: 'Next · set 2 of 3',
    title: 'Back squat',
    text: '100 kg × 5',
    deadlineMs: DEADLINE_MS,
    url: 'loadstar:///session',
    buttons: [
      { label: 'Log set', payload: 'log', needsRest: false },
      { label: '+15 s', payload: 'extend', needsRest: true },
      { label: 'Skip', payload: 'skip', needsRest: true },
    ],
  });
});

it('omits the deadline outside a rest, because the Kotlin parser takes no null', async () => {
  const { lockScreen, getSurface } = createLockScreen();

  await lockScreen.show(createRestingContent({ rest: null }));

  expect(getSurface()).not.toHaveProperty('deadlineMs');
});

it('removes the notification', async () => {
  const { lockScreen, nativeModule } = createLockScreen();

  await lockScreen.clear();

  expect(nativeModule.setSurface).toHaveBeenCalledWith(null);
});

it('schedules the alert for the deadline', async () => {
  const { lockScreen, getAlert } = createLockScreen();

  await lockScreen.setAlert(createAlert());

  expect(getAlert()).toMatchObject({ title: 'Rest is over', deadlineMs: DEADLINE_MS });
});

it('cancels the alert in place of a silent prompt', async () => {
  const { lockScreen, nativeModule } = createLockScreen();

  await lockScreen.setAlert(createAlert({ timeMs: null }));

  expect(nativeModule.setAlert).toHaveBeenCalledWith(null);
});

it('registers a headless task that resolves even if the app’s task fails', async () => {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  jest.spyOn(console, 'warn').mockImplementation();
  createLockScreen().lockScreen.register(() => Promise.reject(new Error('Disk full')));

  const [name, provideTask] = registerHeadlessTask.mock.lastCall ?? [];

  expect(name).toBe(ANDROID_TASK_NAME);
  await expect(provideTask?.()({})).resolves.toBeUndefined();
});
