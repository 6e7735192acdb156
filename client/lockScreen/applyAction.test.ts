import { createLoggedSet, createPlannedExercise } from '@/test/factories';
import { startLockedSession } from '@/test/lockScreenFixtures';
import { BENCH, receiveSession, restartApp } from '@/test/sessionFixtures';

afterEach(() => jest.restoreAllMocks());

describe('Log set', () => {
  it('logs one set on a double tap of one button', async () => {
    const { lockScreen, controller, clock, getSession } = await startLockedSession();
    lockScreen.storePress(lockScreen.getButton('logSet'), clock);
    lockScreen.storePress(lockScreen.getButton('logSet'), clock);

    await controller.applyActions();

    expect(getSession().loggedSetCount).toBe(1);
  });

  it('logs one set when the second tap lands on the redrawn button', async () => {
    const { press, clock, getSession } = await startLockedSession();

    await press('logSet');
    clock.advanceBy(300);
    await press('logSet');

    expect(getSession().loggedSetCount).toBe(1);
  });

  it('logs nothing from a button left over from an earlier set', async () => {
    const { lockScreen, press, clock, getSession } = await startLockedSession();
    const firstButton = lockScreen.getButton('logSet');
    await press(firstButton);
    clock.advanceBy(180_000);

    await press(firstButton);

    expect(getSession().loggedSetCount).toBe(1);
  });

  it('logs nothing from a button of an exercise that the user has left', async () => {
    const { lockScreen, store, press, getSession } = await startLockedSession();
    const squatButton = lockScreen.getButton('logSet');
    store.dispatch({ type: 'openExercise', exerciseId: BENCH.id });

    await press(squatButton);

    expect(getSession().loggedSetCount).toBe(0);
  });

  it('logs nothing from a button drawn before the session was discarded', async () => {
    const { lockScreen, store, session, clock, press, getSession } = await startLockedSession();
    const oldButton = lockScreen.getButton('logSet');
    await store.discardSession();
    clock.advanceBy(60_000);
    await store.startSession(session.id);

    await press(oldButton);

    expect(getSession().loggedSetCount).toBe(0);
  });

  it('logs nothing from a button drawn for another account', async () => {
    const { lockScreen, account, press, getSession } = await startLockedSession();
    const { type, payload } = lockScreen.getButton('logSet');

    await press({ type, payload: payload.replace(account.user.id, 'another-account') });

    expect(getSession().loggedSetCount).toBe(0);
  });

  it('makes one set of a phone log and a lock-screen log of the same set', async () => {
    const { lockScreen, store, press, getCurrentSet, getSession } = await startLockedSession();
    const button = lockScreen.getButton('logSet');

    await Promise.all([press(button), store.logSet(getCurrentSet().key)]);

    expect(getSession().loggedSetCount).toBe(1);
  });

  it('makes one set of a lock-screen log and another device’s log of the same set', async () => {
    const { account, session, clock, press, getSession } = await startLockedSession();
    await press('logSet');
    const planned_set_id = session.exercises[0]?.sets[0]?.id;
    const otherSet = createLoggedSet({ session_id: session.id, planned_set_id });
    const started_at = clock.now().toISOString();

    receiveSession(account, {
      ...session,
      status: 'in_progress',
      started_at,
      logged_sets: [otherSet],
    });

    expect(getSession().loggedSetCount).toBe(1);
  });

  it('logs the values that the button showed', async () => {
    const { lockScreen, store, press, getCurrentSet, getSession } = await startLockedSession();
    const button = lockScreen.getButton('logSet');
    store.dispatch({ type: 'editSet', setKey: getCurrentSet().key, changes: { kg: 90 } });

    await press(button);

    expect(getSession().lastLoggedSet).toMatchObject({ kg: 100, reps: 5 });
  });
});

it.each([
  ['logWithRepsToSpare', 1],
  ['logWithNoRepsToSpare', 0],
] as const)('logs a calibration set from %s with RIR %i', async (type, rir) => {
  const session = { exercises: [createPlannedExercise({ is_calibration: true })] };
  const { press, getSession } = await startLockedSession({ session });

  await press(type);

  expect(getSession().lastLoggedSet).toMatchObject({ kg: 100, reps: 5, rir });
});

describe('a stored press', () => {
  it('is applied at the next launch with its own time', async () => {
    const { lockScreen, services, clock } = await startLockedSession();
    const pressedAt = clock.now();
    lockScreen.storePress(lockScreen.getButton('logSet'), clock);
    clock.advanceBy(45_000);

    const { getSession } = await restartApp(services);

    expect(getSession()).toMatchObject({
      lastLoggedSet: { logged_at: pressedAt.toISOString() },
      rest: { deadlineMs: pressedAt.getTime() + 120_000 },
    });
  });

  it('is applied although the launch comes after the session was abandoned', async () => {
    const { lockScreen, services, clock } = await startLockedSession();
    lockScreen.storePress(lockScreen.getButton('logSet'), clock);
    clock.advanceBy(8 * 3_600_000);

    const { getSession } = await restartApp(services);

    expect(getSession().loggedSetCount).toBe(1);
  });

  it('extends the rest once if the process dies before removing it', async () => {
    const { lockScreen, services, clock, logInApp, press } = await startLockedSession();
    await logInApp();
    jest.spyOn(lockScreen, 'removeAction').mockResolvedValueOnce();
    await press('extendRest');

    const { getSession } = await restartApp(services);

    expect(getSession().rest?.deadlineMs).toBe(clock.now().getTime() + 135_000);
  });

  it('is retried after storage fails', async () => {
    const { services, store, controller, press, getSession } = await startLockedSession();
    await store.waitForStorage();
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await press('logSet');
    expect(getSession().loggedSetCount).toBe(0);

    await controller.applyActions();

    expect(getSession().loggedSetCount).toBe(1);
  });

  it('is dropped if it is corrupt', async () => {
    const { lockScreen, press } = await startLockedSession();

    await press({ type: 'logSet', payload: '{' });

    expect(lockScreen.actions).toEqual([]);
  });
});

describe('+15 s', () => {
  it('adds up over two presses', async () => {
    const { clock, logInApp, press, getSession } = await startLockedSession();
    await logInApp();

    await press('extendRest');
    await press('extendRest');

    expect(getSession().rest?.deadlineMs).toBe(clock.now().getTime() + 150_000);
  });

  it('starts a 15 s rest when pressed on the delivered alert', async () => {
    const { lockScreen, store, clock, logInApp, press } = await startLockedSession();
    await logInApp();
    clock.advanceBy(125_000);
    store.reconcile();

    await press(lockScreen.getButton('extendRest', lockScreen.alert?.buttons));

    expect(lockScreen.alert?.timeMs).toBe(clock.now().getTime() + 15_000);
  });

  it('does not extend a later rest', async () => {
    const { lockScreen, clock, logInApp, press, getSession } = await startLockedSession();
    await logInApp();
    const oldButton = lockScreen.getButton('extendRest');
    clock.advanceBy(60_000);
    await logInApp();

    await press(oldButton);

    expect(getSession().rest?.durationMs).toBe(120_000);
  });
});
