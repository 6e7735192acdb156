import { getMergedPlan } from '@/api/plan';
import { createLoggedSet, createPlan, createPlannedExercise } from '@/test/factories';
import { BENCH, receiveSession, restartApp, SQUAT, startTestSession } from '@/test/sessionFixtures';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

describe('logging', () => {
  it('stores the current set with its prefilled values at the given time', async () => {
    const { store, getCurrentSet, getSession, clock, session } = await startTestSession();
    const loggedAt = new Date(clock.now().getTime() - 5000);

    await store.logSet(getCurrentSet().key, { loggedAt });

    expect(getSession().lastLoggedSet).toMatchObject({
      planned_set_id: session.exercises[0]?.sets[0]?.id,
      kg: 100,
      reps: 5,
      logged_at: loggedAt.toISOString(),
    });
  });

  it('logs one set when the same action arrives twice at once', async () => {
    const { store, getCurrentSet, getSession } = await startTestSession();
    const { key } = getCurrentSet();

    const outcomes = await Promise.all([store.logSet(key), store.logSet(key)]);

    expect(outcomes).toEqual(['logged', 'stale']);
    expect(getSession().loggedSetCount).toBe(1);
  });

  it('ignores an action that arrives after the session was abandoned', async () => {
    const { store, clock, getCurrentSet } = await startTestSession();
    clock.advanceBy(6 * HOUR_MS);

    expect(await store.logSet(getCurrentSet().key)).toBe('stale');
  });

  it('leaves the set pending, with no rest, when storage fails', async () => {
    const { store, services, getCurrentSet, getSession } = await startTestSession();
    await store.waitForStorage();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    await expect(store.logSet(getCurrentSet().key)).rejects.toThrow();

    expect(getSession()).toMatchObject({ loggedSetCount: 0, rest: null });
  });

  it('makes an undone set current again with the values that were logged', async () => {
    const { store, getCurrentSet, getSession } = await startTestSession();
    const { key } = getCurrentSet();
    store.dispatch({ type: 'editSet', setKey: key, changes: { kg: 95, rir: 2 } });
    await store.logSet(key);

    await store.undoSet(getSession().lastLoggedSet?.id ?? '');

    expect(getCurrentSet()).toMatchObject({ key, input: { kg: 95, rir: 2 } });
  });
});

describe('rest', () => {
  async function startRest() {
    const context = await startTestSession();
    await context.store.logSet(context.getCurrentSet().key);
    const loggedSetId = context.getSession().lastLoggedSet?.id ?? '';
    return { ...context, loggedSetId, startMs: context.clock.now().getTime() };
  }

  it('ends the rest period of the exercise after the set', async () => {
    const { getSession, startMs } = await startRest();

    expect(getSession().rest?.deadlineMs).toBe(startMs + 150_000);
  });

  it('moves the deadline by an adjustment', async () => {
    const { store, getSession, loggedSetId, startMs } = await startRest();

    store.dispatch({ type: 'adjustRest', loggedSetId, deltaSeconds: 15 });

    expect(getSession().rest?.deadlineMs).toBe(startMs + 165_000);
  });

  it('ends when an adjustment moves the deadline into the past', async () => {
    const { store, getSession, loggedSetId, clock } = await startRest();
    clock.advanceBy(140_000);

    store.dispatch({ type: 'adjustRest', loggedSetId, deltaSeconds: -15 });

    expect(getSession().rest).toBeNull();
  });

  it('ignores a skip that was meant for an earlier rest', async () => {
    const { store, getSession, getCurrentSet, loggedSetId } = await startRest();
    await store.logSet(getCurrentSet().key);

    store.dispatch({ type: 'skipRest', loggedSetId });

    expect(getSession().rest).not.toBeNull();
  });

  it('is cancelled by undoing its set', async () => {
    const { store, getSession, loggedSetId } = await startRest();

    await store.undoSet(loggedSetId);

    expect(getSession().rest).toBeNull();
  });
});

describe('added exercise', () => {
  it('waits for the pending exercises before it', async () => {
    const { store, getSession, getCurrentSet } = await startTestSession();
    const { exercises } = getSession();

    store.dispatch({ type: 'openAddedExercise', exerciseId: BENCH.id, exercises });

    expect(getCurrentSet().exerciseId).toBe(SQUAT.id);
  });

  it('opens if it comes before every other pending exercise', async () => {
    const { store, getSession, getCurrentSet } = await startTestSession();
    store.dispatch({ type: 'openExercise', exerciseId: BENCH.id });
    const { exercises } = getSession();

    store.dispatch({ type: 'openAddedExercise', exerciseId: SQUAT.id, exercises });

    expect(getCurrentSet().exerciseId).toBe(SQUAT.id);
  });
});

describe('restart', () => {
  it('restores the sets, the current set, its edits and the rest deadline', async () => {
    const { store, services, getSession, getCurrentSet } = await startTestSession();
    await store.logSet(getCurrentSet().key);
    const loggedSetId = getSession().lastLoggedSet?.id ?? '';
    store.dispatch({ type: 'adjustRest', loggedSetId, deltaSeconds: 15 });
    store.dispatch({ type: 'openExercise', exerciseId: BENCH.id });
    store.dispatch({ type: 'editSet', setKey: getCurrentSet().key, changes: { kg: 62.5 } });
    await store.waitForStorage();

    const restarted = await restartApp(services);

    expect(restarted.getSession()).toEqual(getSession());
  });

  it('restores the rest after a kill between storing the set and storing the state', async () => {
    const { store, account, services, getSession, getCurrentSet } = await startTestSession();
    await store.waitForStorage();
    const stateBeforeSet = await account.storage.getItem('session');
    await store.logSet(getCurrentSet().key);
    await store.waitForStorage();
    await account.storage.setItem('session', stateBeforeSet ?? '');

    const restarted = await restartApp(services);

    expect(restarted.getSession()).toEqual(getSession());
  });

  it('keeps the logged sets when the stored state is corrupt', async () => {
    const { store, account, services, getCurrentSet } = await startTestSession();
    await store.logSet(getCurrentSet().key);
    await store.waitForStorage();
    await account.storage.setItem('session', '{');

    const restarted = await restartApp(services);

    expect(restarted.getSession().loggedSetCount).toBe(1);
  });
});

describe('server plan', () => {
  const benchOnly = [createPlannedExercise({ exercise_id: BENCH.id })];

  it('keeps its exercises while the server does not know of the start', async () => {
    const { account, session, getSession } = await startTestSession();

    receiveSession(account, { ...session, exercises: benchOnly });

    expect(getSession().exerciseIds).toEqual([SQUAT.id, BENCH.id]);
  });

  it('adopts the exercises once the server reports the session in progress', async () => {
    const { account, session, getSession } = await startTestSession();
    const start = { status: 'in_progress', started_at: getSession().startedAt } as const;

    receiveSession(account, { ...session, ...start, exercises: benchOnly });

    expect(getSession().exerciseIds).toEqual([BENCH.id]);
  });

  it('adopts an approved change although the start is unsynced', async () => {
    const { store, account, session, getCurrentSet } = await startTestSession();
    receiveSession(account, { ...session, exercises: benchOnly });

    store.adoptPlan();

    expect(getCurrentSet().plannedSetId).toBe(benchOnly[0]?.sets[0]?.id);
  });

  it('resumes a session that another device started', async () => {
    const { getCurrentSet } = await startTestSession({
      session: {
        status: 'in_progress',
        started_at: '2027-01-13T09:30:00Z',
        logged_sets: [createLoggedSet({ exercise_id: BENCH.id })],
      },
    });

    expect(getCurrentSet()).toMatchObject({ exerciseId: BENCH.id, order: 1 });
  });
});

describe('ending', () => {
  it('compares records with the results from before the session', async () => {
    const { store, getCurrentSet } = await startTestSession();
    await store.logSet(getCurrentSet().key);

    await store.finishSession();

    expect(store.getState().session).toBeNull();
    expect(store.getState().summary?.exercises[0]?.record?.previousE1rmKg).toBe(113.75);
  });

  it('starts afresh after a discard', async () => {
    const { store, session, getCurrentSet, getSession, getExercise } = await startTestSession();
    await store.logSet(getCurrentSet().key);
    store.dispatch({ type: 'skipSets', sets: getExercise(BENCH.id).sets });
    await store.discardSession();

    await store.startSession(session.id);

    expect(getSession()).toMatchObject({ loggedSetCount: 0, totalSetCount: 6, rest: null });
  });

  it('finishes a session untouched for six hours at the time of its last set', async () => {
    const { store, account, clock, getCurrentSet } = await startTestSession();
    clock.advanceBy(10 * MINUTE_MS);
    const loggedAt = clock.now();
    await store.logSet(getCurrentSet().key);
    clock.advanceBy(6 * HOUR_MS);

    await store.closeAbandonedSession();

    expect(getMergedPlan(account)?.sessions[0]).toMatchObject({
      status: 'done',
      finished_at: loggedAt.toISOString(),
    });
  });

  it('discards a session untouched for six hours that has no set', async () => {
    const { store, account, clock } = await startTestSession();
    clock.advanceBy(6 * HOUR_MS);

    await store.closeAbandonedSession();

    expect(getMergedPlan(account)?.sessions[0]?.status).toBe('planned');
  });

  it('keeps a session that was touched less than six hours ago', async () => {
    const { store, clock } = await startTestSession();
    clock.advanceBy(5 * HOUR_MS);
    store.dispatch({ type: 'openExercise', exerciseId: BENCH.id });
    clock.advanceBy(5 * HOUR_MS);

    await store.closeAbandonedSession();

    expect(store.getState().session).not.toBeNull();
  });

  it('keeps an untouched session that another device has continued', async () => {
    const { store, server, session, clock, getSession } = await startTestSession();
    clock.advanceBy(6 * HOUR_MS);
    const loggedSets = [createLoggedSet({ logged_at: clock.now().toISOString() })];
    server.on('GET /plan', () =>
      createPlan({ sessions: [{ ...session, logged_sets: loggedSets }] }),
    );

    await store.closeAbandonedSession();

    expect(getSession().loggedSetCount).toBe(1);
  });

  it('never closes another device’s session from a cached plan alone', async () => {
    const { store } = await startTestSession({
      session: { status: 'in_progress', started_at: '2027-01-12T09:00:00Z' },
    });

    await store.closeAbandonedSession();

    expect(store.getState().session).not.toBeNull();
  });
});
