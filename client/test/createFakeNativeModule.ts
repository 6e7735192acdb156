import type { AndroidLockScreenModule, IosLockScreenModule } from '@/modules/lock-screen';

/** Stands in for modules/lock-screen on both platforms. */
export function createFakeNativeModule(): jest.Mocked<
  AndroidLockScreenModule & IosLockScreenModule
> {
  return {
    addListener: jest.fn(),
    duckAudio: jest.fn(),
    listActions: jest.fn(),
    removeAction: jest.fn(),
    restoreAudio: jest.fn(),
    setAlert: jest.fn(),
    setSurface: jest.fn(),
  };
}
