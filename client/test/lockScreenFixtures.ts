import type { LockScreenButton } from '@/lockScreen/buttons';

import { createPlannedExercise } from './factories';
import { FakeClock } from './fakeAdapters';
import { FakeLockScreen } from './FakeLockScreen';
import { BENCH, startTestSession } from './sessionFixtures';

/** Starts a session at 10:00:00 whose rests last 120 s. */
export async function startLockedSession(options: Parameters<typeof startTestSession>[0] = {}) {
  const lockScreen = new FakeLockScreen();
  const exercises = [
    createPlannedExercise({ rest_seconds: 120 }),
    createPlannedExercise({ exercise_id: BENCH.id, rest_seconds: 120 }),
  ];
  const context = await startTestSession({
    clock: new FakeClock('2027-01-13T10:00:00'),
    session: { exercises },
    ...options,
    adapters: { ...options.adapters, lockScreen },
  });
  const controller = context.account.lockScreenController;
  await controller.refresh();

  /** Presses `button`, or the current button of that type, while the app is running. */
  async function press(button: LockScreenButton | LockScreenButton['type']) {
    const pressedButton = typeof button === 'string' ? lockScreen.getButton(button) : button;
    lockScreen.storePress(pressedButton, context.clock);
    await controller.applyActions();
  }

  async function logInApp() {
    await context.store.logSet(context.getCurrentSet().key);
    await controller.refresh();
    await context.store.waitForStorage();
  }

  return { ...context, lockScreen, controller, press, logInApp };
}
