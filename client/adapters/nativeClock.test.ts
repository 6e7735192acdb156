import { reloadAppAsync } from 'expo';
import { AppState, type AppStateStatus } from 'react-native';

import { getDeviceTimeZone } from '@/utils/getDeviceTimeZone';

import { createNativeClock } from './nativeClock';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn(async () => {}) }));
jest.mock('@/utils/getDeviceTimeZone');

function changeAppState(state: AppStateStatus, timeZone: string) {
  jest.mocked(getDeviceTimeZone).mockReturnValue(timeZone);
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getDeviceTimeZone).mockReturnValue('Europe/London');
  createNativeClock();
});

it('reloads when the app opens in another time zone', () => {
  changeAppState('active', 'Asia/Tokyo');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('does not reload when the app opens in the same time zone', () => {
  changeAppState('active', 'Europe/London');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('does not reload in the background', () => {
  changeAppState('background', 'Asia/Tokyo');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
