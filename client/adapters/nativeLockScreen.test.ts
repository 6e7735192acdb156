import * as LiveActivity from 'expo-live-activity';
import { Platform } from 'react-native';

import { getAndroidModule, getIosModule } from '@/modules/lock-screen';
import { createFakeNativeModule } from '@/test/createFakeNativeModule';
import { createFakeStorage, FakeClock } from '@/test/fakeAdapters';
import { createRestingContent } from '@/test/lockScreenFactories';

import { createNativeLockScreen } from './nativeLockScreen';

jest.mock('expo-linking');
jest.mock('expo-live-activity');
jest.mock('expo-notifications', () => ({}));
jest.mock('@/modules/lock-screen');

function createLockScreen() {
  const nativeModule = createFakeNativeModule();
  jest.mocked(getAndroidModule).mockReturnValue(nativeModule);
  jest.mocked(getIosModule).mockReturnValue(nativeModule);
  return { nativeModule, lockScreen: createNativeLockScreen(createFakeStorage(), new FakeClock()) };
}

it('draws only the surface of the current platform', async () => {
  const { lockScreen, nativeModule } = createLockScreen();

  await lockScreen.show(createRestingContent());

  expect(LiveActivity.startActivity).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  expect(nativeModule.setSurface).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('lists the presses that native code stored', async () => {
  const { lockScreen, nativeModule } = createLockScreen();
  const actions = [{ id: 'a', timeMs: 1000, payload: 'log' }];
  nativeModule.listActions.mockResolvedValue(actions);

  expect(await lockScreen.listActions()).toEqual(actions);
});

it('removes a press from native storage', async () => {
  const { lockScreen, nativeModule } = createLockScreen();

  await lockScreen.removeAction('a');

  expect(nativeModule.removeAction).toHaveBeenCalledWith('a');
});
