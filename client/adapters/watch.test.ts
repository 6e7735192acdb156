import { AppRegistry } from 'react-native';

import { ANDROID_TASK_NAME, getWatchModule } from '@/modules/watch';
import snapshots from '@/watch/examples/snapshots.json';
import { SIGNED_OUT_SNAPSHOT } from '@/watch/protocol';

import { createNativeWatch } from './watch';

jest.mock('@/modules/watch');

afterEach(() => jest.restoreAllMocks());

function createWatch() {
  const nativeModule = {
    sendSnapshot: jest.fn(),
    listMessages: jest.fn(),
    removeMessage: jest.fn(),
    addListener: jest.fn(),
  };
  jest.mocked(getWatchModule).mockReturnValue(nativeModule);
  return { nativeModule, watch: createNativeWatch() };
}

it('sends a snapshot as JSON', async () => {
  const { nativeModule, watch } = createWatch();

  await watch.sendSnapshot(SIGNED_OUT_SNAPSHOT);

  expect(JSON.parse(nativeModule.sendSnapshot.mock.lastCall[0])).toEqual(snapshots.signedOut);
});

it('runs the task when native code reports a message', () => {
  const { nativeModule, watch } = createWatch();
  const task = jest.fn(async () => {});
  watch.register(task);

  nativeModule.addListener.mock.lastCall[1]();

  expect(task).toHaveBeenCalledTimes(1);
});

it('registers a headless task that resolves even if the app’s task fails', async () => {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  createWatch().watch.register(() => Promise.reject(new Error('Disk full')));

  const [name, provideTask] = registerHeadlessTask.mock.lastCall ?? [];

  expect(name).toBe(ANDROID_TASK_NAME);
  await expect(provideTask?.()({})).resolves.toBeUndefined();
});
