import { getRemainingSeconds } from '@/session/rest';
import { FakeNotifications } from '@/test/FakeNotifications';
import { startLockedSession } from '@/test/lockScreenFixtures';
import { restartApp, SQUAT } from '@/test/sessionFixtures';
import { formatTimer } from '@/utils/formatTimer';

const HOUR_MS = 3_600_000;

function getTime(time: string): Date {
  return new Date(`2027-01-13T${time}`);
}

async function startRest(options?: Parameters<typeof startLockedSession>[0]) {
  const context = await startLockedSession(options);
  await context.logInApp();
  return { ...context, loggedSetId: context.getSession().lastLoggedSet?.id ?? '' };
}

describe('the end-of-rest alert', () => {
  it('is scheduled once, for 10:02:00, by a 120 s rest begun at 10:00:00', async () => {
    const { lockScreen } = await startRest();

    expect(lockScreen.scheduledTimes).toEqual([getTime('10:02:00')]);
  });

  it('is not scheduled again by a restart', async () => {
    const { lockScreen, services, clock } = await startRest();
    clock.advanceBy(90_000);

    await restartApp(services);

    expect(lockScreen.scheduledTimes).toEqual([getTime('10:02:00')]);
  });

  it.each([
    [15, '10:02:15'],
    [-15, '10:01:45'],
  ])('moves by %i s to %s', async (deltaSeconds, time) => {
    const { lockScreen, store, controller, loggedSetId } = await startRest();

    store.dispatch({ type: 'adjustRest', loggedSetId, deltaSeconds });
    await controller.refresh();

    expect(lockScreen.alert?.timeMs).toBe(getTime(time).getTime());
  });

  it('is cancelled by Skip', async () => {
    const { lockScreen, press } = await startRest();

    await press('skipRest');

    expect(lockScreen.alert?.timeMs).toBeNull();
  });

  it('is cancelled by undo', async () => {
    const { lockScreen, store, controller, loggedSetId } = await startRest();

    await store.undoSet(loggedSetId);
    await controller.refresh();

    expect(lockScreen.alert?.timeMs).toBeNull();
  });

  it('stays when the rest runs out', async () => {
    const { lockScreen, store, controller, clock } = await startRest();
    clock.advanceBy(120_000);

    store.reconcile();
    await controller.refresh();

    expect(lockScreen.alert?.timeMs).toBe(getTime('10:02:00').getTime());
  });

  it('follows the rest that the user chose for the exercise, also after a restart', async () => {
    const { lockScreen, account, services } = await startLockedSession();
    await account.restPreferences.setRestSeconds(SQUAT.id, 195);
    const restarted = await restartApp(services);

    await restarted.store.logSet(restarted.getCurrentSet().key);
    await restarted.account.lockScreenController.refresh();

    expect(lockScreen.scheduledTimes).toEqual([getTime('10:03:15')]);
  });

  it('is not scheduled without the permission, while the in-app rest runs', async () => {
    const adapters = { notifications: new FakeNotifications('denied') };
    const { lockScreen, getSession } = await startRest({ adapters });

    expect(lockScreen.alert).toBeNull();
    expect(getSession().rest?.durationMs).toBe(120_000);
  });

  it('is scheduled when the permission is granted during the rest', async () => {
    const notifications = new FakeNotifications('undetermined');
    const { lockScreen, controller } = await startRest({ adapters: { notifications } });

    notifications.permission = 'granted';
    await controller.refresh();

    expect(lockScreen.scheduledTimes).toEqual([getTime('10:02:00')]);
  });
});

describe('the surface', () => {
  it('reads 0:30 after a restart at 10:01:30', async () => {
    const { lockScreen, services, clock } = await startRest();
    clock.advanceBy(90_000);
    await lockScreen.clear();

    await restartApp(services);

    const rest = lockScreen.content?.rest;
    expect(rest && formatTimer(getRemainingSeconds(rest, clock.now()))).toBe('0:30');
  });

  it('follows the session without an explicit refresh', async () => {
    const { lockScreen, store, getCurrentSet } = await startLockedSession();

    await store.logSet(getCurrentSet().key);
    await new Promise((resolve) => setTimeout(resolve));

    expect(lockScreen.content?.heading).toBe('Next · set 2 of 3');
  });

  it.each(['finishSession', 'discardSession'] as const)('is cleared by %s', async (method) => {
    const { lockScreen, store, controller } = await startRest();

    await store[method]();
    await controller.refresh();

    expect(lockScreen).toMatchObject({ content: null, alert: null });
  });

  it('is cleared by signing out', async () => {
    const { lockScreen, services, server } = await startRest();
    server.on('DELETE /auth/token', () => undefined);

    await services.auth.signOut();

    expect(lockScreen).toMatchObject({ content: null, alert: null });
  });

  it('is cleared once the session is abandoned', async () => {
    const { lockScreen, controller, clock } = await startRest();
    clock.advanceBy(6 * HOUR_MS);

    await controller.refresh();

    expect(lockScreen).toMatchObject({ content: null, alert: null });
  });
});

describe('the background task', () => {
  it('applies a press and lasts until the rest is over', async () => {
    const { lockScreen, clock, getSession } = await startLockedSession();
    lockScreen.storePress(lockScreen.getButton('logSet'), clock);
    const onEnd = jest.fn();

    const task = lockScreen.task?.().then(onEnd);
    await new Promise((resolve) => setTimeout(resolve));
    expect(onEnd).not.toHaveBeenCalled();
    clock.advanceBy(120_000);
    await task;

    expect(getSession()).toMatchObject({ loggedSetCount: 1, rest: null });
  });
});
