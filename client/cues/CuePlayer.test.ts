import type { CoachPersona } from '@/api/generated';
import { createPlannedExercise, createPlannedSet, createProfile } from '@/test/factories';
import { startLockedSession } from '@/test/lockScreenFixtures';
import {
  createExerciseWithWarmups,
  PLANK,
  receiveSession,
  restartApp,
  SQUAT,
  SQUAT_RESULTS,
} from '@/test/sessionFixtures';

const NO_RECORD_RESULTS = { [SQUAT.id]: { ...SQUAT_RESULTS, best_e1rm_kg: 130 } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function startSession(options?: Parameters<typeof startLockedSession>[0]) {
  const context = await startLockedSession({
    profile: createProfile({ coach_persona: 'clinical' }),
    results: NO_RECORD_RESULTS,
    ...options,
  });
  const speak = jest.mocked(context.services.speech.speak);

  function advanceSeconds(secondCount: number) {
    for (let second = 0; second < secondCount; second++) {
      context.clock.advanceBy(1000);
      jest.advanceTimersByTime(1000);
    }
  }
  const listCues = () => speak.mock.calls.map(([text]) => text);
  return { ...context, speak, advanceSeconds, listCues };
}

it('announces the next set after a log', async () => {
  const { logInApp, listCues } = await startSession();

  await logInApp();

  expect(listCues()).toEqual(['Next: Back squat, set 2 of 3. 100 kilos for 5 reps.']);
});

it('announces the next set again when the server changes its target', async () => {
  const { account, store, session, logInApp, listCues } = await startSession();
  await logInApp();
  const sets = [100, 90, 90].map((target_kg, order) => createPlannedSet({ order, target_kg }));

  receiveSession(account, { ...session, exercises: [createPlannedExercise({ sets })] });
  store.adoptPlan();

  expect(listCues().slice(1)).toEqual(['New target: Back squat, set 2 of 3. 90 kilos for 5 reps.']);
});

describe('an exercise that the user has never done', () => {
  function startCalibration(exercise = createPlannedExercise()) {
    const exercises = [{ ...exercise, is_calibration: true }];
    return startSession({ session: { exercises }, results: {} });
  }

  it('is introduced with what its first set asks for', async () => {
    const { logInApp, advanceSeconds, listCues } = await startCalibration(
      createExerciseWithWarmups(),
    );
    await logInApp();
    advanceSeconds(2);

    await logInApp();

    expect(listCues().at(-1)).toMatch(/100 kilos for as many good reps as feel comfortable/);
  });

  it('has its second set announced once, with the calibrated target', async () => {
    const { account, store, session, logInApp, advanceSeconds, listCues } =
      await startCalibration();
    await logInApp();
    const sets = [100, 90, 90].map((target_kg, order) => createPlannedSet({ order, target_kg }));

    receiveSession(account, { ...session, exercises: [createPlannedExercise({ sets })] });
    store.adoptPlan();
    advanceSeconds(3);

    expect(listCues()).toEqual(['Next: Back squat, set 2 of 3. 90 kilos for 5 reps.']);
  });

  it('has its second set announced after 3 s without a calibration', async () => {
    const { logInApp, advanceSeconds, listCues } = await startCalibration();
    await logInApp();

    advanceSeconds(3);

    expect(listCues()).toEqual(['Next: Back squat, set 2 of 3. 100 kilos for 5 reps.']);
  });
});

it('announces a hold in seconds', async () => {
  const sets = [0, 1].map((order) => createPlannedSet({ order, target_duration_seconds: 30 }));
  const exercises = [createPlannedExercise({ exercise_id: PLANK.id, sets })];
  const { logInApp, listCues } = await startSession({ session: { exercises } });

  await logInApp();

  expect(listCues()).toEqual(['Next: Plank, set 2 of 2. 30 seconds.']);
});

it('warns ten seconds before the end of a rest', async () => {
  const { logInApp, advanceSeconds, listCues } = await startSession();
  await logInApp();

  advanceSeconds(110);

  expect(listCues().slice(1)).toEqual(['Ten seconds.']);
});

it('says go once, even if the store ends the rest first', async () => {
  const { logInApp, advanceSeconds, listCues, clock, store } = await startSession();
  await logInApp();
  advanceSeconds(119);

  clock.advanceBy(1000);
  store.reconcile();
  advanceSeconds(5);

  expect(listCues().slice(2)).toEqual(['Rest complete. Go.']);
});

it('moves the cues with the deadline', async () => {
  const { logInApp, press, advanceSeconds, listCues } = await startSession();
  await logInApp();
  await press('extendRest');

  advanceSeconds(124);

  expect(listCues()).toHaveLength(1);
});

it('says nothing more after Skip', async () => {
  const { logInApp, press, advanceSeconds, listCues } = await startSession();
  await logInApp();

  await press('skipRest');
  advanceSeconds(130);

  expect(listCues()).toHaveLength(1);
});

it('drops the cues that fell due while the app was suspended', async () => {
  const { logInApp, clock, advanceSeconds, listCues } = await startSession();
  await logInApp();

  clock.advanceBy(300_000);
  advanceSeconds(1);

  expect(listCues()).toHaveLength(1);
});

it('does not repeat the announcement after a restart', async () => {
  const { logInApp, services, listCues } = await startSession();
  await logInApp();

  await restartApp(services);

  expect(listCues()).toHaveLength(1);
});

it('announces nothing for an undo', async () => {
  const { logInApp, advanceSeconds, store, getSession, listCues } = await startSession();
  await logInApp();
  advanceSeconds(2);
  await logInApp();

  await store.undoSet(getSession().lastLoggedSet?.id ?? '');

  expect(listCues()).toHaveLength(2);
});

it('announces a record for the set that broke it, and not for an equal set', async () => {
  const results = { [SQUAT.id]: SQUAT_RESULTS };
  const { logInApp, advanceSeconds, listCues } = await startSession({ results });

  await logInApp();
  advanceSeconds(2);
  await logInApp();

  expect(listCues().map((cue) => cue.startsWith('New record.'))).toEqual([true, false]);
});

it.each<[CoachPersona, string]>([
  ['warm', 'Take a breath. Next:'],
  ['loud', 'Here it comes!'],
])('speaks as the %s persona', async (persona, introduction) => {
  const profile = createProfile({ coach_persona: persona });
  const { logInApp, listCues } = await startSession({ profile });

  await logInApp();

  expect(listCues()[0]).toContain(introduction);
});

it('is silent when the profile has voice cues off', async () => {
  const profile = createProfile({ has_voice_cues: false });
  const { logInApp, advanceSeconds, listCues } = await startSession({ profile });

  await logInApp();
  advanceSeconds(120);

  expect(listCues()).toEqual([]);
});

it('is silent as soon as the voice is turned off offline', async () => {
  const { account, logInApp, listCues } = await startSession();
  await account.voiceSetting.setEnabled(false);

  await logInApp();

  expect(listCues()).toEqual([]);
});

it('speaks the next cue after one fails', async () => {
  const { logInApp, speak, advanceSeconds, listCues } = await startSession();
  jest.spyOn(console, 'warn').mockImplementation();
  speak.mockRejectedValueOnce(new Error('No speech engine'));

  await logInApp();
  advanceSeconds(110);

  expect(listCues().at(-1)).toBe('Ten seconds.');
});
