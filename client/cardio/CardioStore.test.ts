import { getMergedPlan } from '@/api/plan';
import type { Account } from '@/auth/account';
import { createPlan } from '@/test/factories';
import { FakeClock } from '@/test/fakeAdapters';
import { restartApp } from '@/test/outboxSetup';
import { createSignedInServices } from '@/test/signedInServices';
import { applyAllItems, getSyncBodies } from '@/test/syncResponses';

import { getElapsedMinutes } from './timer';

const MINUTE_MS = 60_000;

async function startWalk() {
  const clock = new FakeClock();
  const plan = createPlan({ planned_cardio: [{ date: '2027-01-13', type: 'walk', minutes: 30 }] });
  const context = await createSignedInServices({ plan, adapters: { clock } });
  await context.account.cardioStore.startTimer('walk');
  return { ...context, clock, store: context.account.cardioStore };
}

function listVisibleSessions(account: Account) {
  return getMergedPlan(account)?.cardio_sessions ?? [];
}

it('restores the timer after a restart', async () => {
  const { services, store } = await startWalk();

  const { account } = await restartApp(services);

  expect(account.cardioStore.getState()).toEqual(store.getState());
});

it('does not count paused time', async () => {
  const { clock, store } = await startWalk();
  clock.advanceBy(10 * MINUTE_MS);
  await store.pauseTimer();
  clock.advanceBy(30 * MINUTE_MS);
  await store.resumeTimer();
  clock.advanceBy(5 * MINUTE_MS);

  const timer = store.getState();

  expect(timer && getElapsedMinutes(timer, clock.now())).toBe(15);
});

it('replaces the planned walk with the finished one before the sync', async () => {
  const { account, store } = await startWalk();

  await store.finishTimer(25);

  expect(getMergedPlan(account)).toMatchObject({
    planned_cardio: [],
    cardio_sessions: [{ type: 'walk', date: '2027-01-13', minutes: 25 }],
  });
});

it('logs one session when finished twice', async () => {
  const { account, store } = await startWalk();

  await Promise.all([store.finishTimer(25), store.finishTimer(25)]);

  expect(listVisibleSessions(account)).toHaveLength(1);
});

it('logs nothing when discarded', async () => {
  const { account, store } = await startWalk();

  await store.discardTimer();

  expect([store.getState(), account.outbox.getState().items]).toEqual([null, []]);
});

it('keeps the timer if its session cannot be stored', async () => {
  const { services, store } = await startWalk();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await expect(store.finishTimer(25)).rejects.toThrow();

  expect(store.getState()).not.toBeNull();
});

it('deletes a synced session with a tombstone of its revision', async () => {
  const { account, server, store } = await startWalk();
  server.on('POST /sync', applyAllItems);
  await store.finishTimer(25);
  await account.outbox.flush();

  for (const session of listVisibleSessions(account))
    await account.outbox.deleteCardioSession(session);
  await account.outbox.flush();

  expect(getSyncBodies(server).at(-1)?.items).toMatchObject([
    { entity: 'cardio_session', base_revision: 1, data: { is_deleted: true } },
  ]);
});
