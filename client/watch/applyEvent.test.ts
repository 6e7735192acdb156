import { getMergedMeals } from '@/api/meals';
import { getMergedPlan } from '@/api/plan';
import { createExampleSession, EXAMPLE_START, startPairedPhone } from '@/test/watchFixtures';
import { createId } from '@/utils/createId';

import events from './examples/events.json';

const { startSession, logSet, logHold, finishSession } = events;
const DAY_MS = 86_400_000;

function getIsoTime({ timeMs }: { timeMs: number }): string {
  return new Date(timeMs).toISOString();
}

function listPermutations<Item>(items: Item[]): Item[][] {
  if (items.length === 0) return [[]];
  return items.flatMap((item) =>
    listPermutations(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
  );
}

describe('a session logged away from the phone', () => {
  const orders = listPermutations<keyof typeof events>([
    'startSession',
    'logSet',
    'logHold',
    'finishSession',
  ]);

  it.each(orders)('is complete a day later from %s, %s, %s, %s', async (...names) => {
    const { clock, deliver, getSession } = await startPairedPhone();
    clock.advanceBy(DAY_MS);

    for (const name of names) await deliver(events[name]);

    expect(getSession()).toMatchObject({
      status: 'done',
      date: '2027-01-13',
      started_at: EXAMPLE_START.toISOString(),
      finished_at: getIsoTime(finishSession),
      logged_sets: [
        { kg: 102.5, reps: 5, heart_rate_bpm: 132, source: 'watch', logged_at: getIsoTime(logSet) },
        { duration_seconds: 30, reps: 0, heart_rate_bpm: null, logged_at: getIsoTime(logHold) },
      ],
    });
  });

  it('is queued even if the plan no longer has it', async () => {
    const { deliver, listItems } = await startPairedPhone(createExampleSession({ id: createId() }));

    await deliver(startSession, logSet, finishSession);

    expect(listItems()).toMatchObject([
      { id: logSet.id, data: { session_id: logSet.sessionId } },
      { id: logSet.sessionId, data: { status: 'done' } },
    ]);
  });

  it('gets the watch’s finish after the phone closed it as abandoned', async () => {
    const { account, clock, deliver, getSession } = await startPairedPhone();
    await deliver(startSession, logSet);
    clock.advanceBy(DAY_MS);
    await account.sessionStore.closeAbandonedSession();

    await deliver(logHold, finishSession);

    expect(getSession()?.finished_at).toBe(getIsoTime(finishSession));
  });
});

describe('a set logged on both devices', () => {
  async function logOnPhoneAt(timeMs: number) {
    const phone = await startPairedPhone();
    await phone.deliver(startSession);
    await phone.account.sessionStore.logSet(logSet.setKey, { loggedAt: new Date(timeMs) });
    return phone;
  }

  it('has the phone’s later values and the watch’s heart rate', async () => {
    const { deliver, getSession } = await logOnPhoneAt(logSet.timeMs + 5000);

    await deliver(logSet);

    expect(getSession()?.logged_sets).toMatchObject([
      { kg: 100, heart_rate_bpm: 132, source: 'watch' },
    ]);
  });

  it('has the watch’s values if they are later', async () => {
    const { deliver, getSession } = await logOnPhoneAt(logSet.timeMs - 5000);

    await deliver(logSet);

    expect(getSession()?.logged_sets).toMatchObject([{ kg: 102.5, heart_rate_bpm: 132 }]);
  });
});

it('stores the exact weight behind an unchanged value in pounds', async () => {
  const { deliver, getSession } = await startPairedPhone();
  const reference = JSON.stringify({ ...JSON.parse(logSet.reference), unit: 'lb' });

  await deliver({ ...logSet, reference, weight: 220.5 });

  expect(getSession()?.logged_sets).toMatchObject([{ kg: 100 }]);
});

it('stores the reps to spare of a set', async () => {
  const { deliver, getSession } = await startPairedPhone();

  await deliver({ ...logSet, rir: 1 });

  expect(getSession()?.logged_sets).toMatchObject([{ rir: 1 }]);
});

it('keeps a set whose heart rate is implausible', async () => {
  const { deliver, getSession } = await startPairedPhone();

  await deliver({ ...logSet, heartRateBpm: 0 });

  expect(getSession()?.logged_sets).toMatchObject([{ heart_rate_bpm: null }]);
});

it('extends the phone’s rest', async () => {
  const { account, deliver } = await startPairedPhone();

  await deliver(logSet, events.extendRest);

  expect(account.sessionStore.getState().session?.rest).toMatchObject(events.extendRest.rest);
});

it('ignores a change to a rest that a later set has replaced', async () => {
  const { account, clock, deliver } = await startPairedPhone();
  clock.advanceBy(logHold.timeMs - startSession.timeMs);
  await deliver(logSet, logHold);

  await deliver(events.skipRest);

  expect(account.sessionStore.getState().session?.rest?.deadlineMs).toBe(logHold.timeMs + 60_000);
});

it('skips a set on the phone too', async () => {
  const { account, deliver } = await startPairedPhone();

  await deliver(logSet, events.skipSet);

  expect(account.sessionStore.getState().session?.currentSet?.exerciseId).toBe('plank');
});

it('discards an empty session', async () => {
  const { deliver, getSession } = await startPairedPhone();

  await deliver(startSession, events.discardSession);

  expect(getSession()?.status).toBe('planned');
});

it('does not discard a session in which the phone has logged a set', async () => {
  const { account, deliver, getSession } = await startPairedPhone();
  await deliver(startSession);
  await account.sessionStore.logSet(logSet.setKey);

  await deliver(events.discardSession);

  expect(getSession()?.logged_sets).toHaveLength(1);
});

it('logs a run with its own start, minutes and heart rate', async () => {
  const { deliver, listItems } = await startPairedPhone();
  const started_at = new Date(events.logCardio.startedAtMs).toISOString();

  await deliver(events.logCardio);

  expect(listItems()).toMatchObject([
    { data: { type: 'run', started_at, minutes: 30, average_heart_rate_bpm: 148 } },
  ]);
});

it('shows a run with the kcal that the watch measured', async () => {
  const { account, deliver } = await startPairedPhone();

  await deliver(events.logCardio);

  expect(getMergedPlan(account)?.cardio_sessions).toMatchObject([{ kcal: events.logCardio.kcal }]);
});

it('limits a run that was left running to the server’s maximum', async () => {
  const { deliver, listItems } = await startPairedPhone();

  await deliver({ ...events.logCardio, timeMs: events.logCardio.timeMs + DAY_MS });

  expect(listItems()).toMatchObject([{ data: { minutes: 600 } }]);
});

it('makes a spoken meal a draft for the server to parse', async () => {
  const { account, deliver } = await startPairedPhone();

  await deliver(events.logMeal);

  expect(getMergedMeals(account)).toMatchObject([
    { status: 'draft', method: 'watch_voice', text: events.logMeal.text, is_parse_pending: true },
  ]);
});
