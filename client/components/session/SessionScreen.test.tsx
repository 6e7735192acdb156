import { act, fireEvent, screen } from '@testing-library/react-native';

import { INACTIVITY_TIMEOUT_MS } from '@/session/state';
import { createPlannedExercise, createPlannedSet, createProfile } from '@/test/factories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createExerciseWithWarmups, PLANK, startTestSession } from '@/test/sessionFixtures';
import { convertToKg } from '@/utils/weight';

import { DOUBLE_TAP_INTERVAL_MS } from './DoubleTapGuard';
import { ABANDONMENT_POLL_INTERVAL_MS, SessionMonitor } from './SessionMonitor';
import { SessionScreen } from './SessionScreen';

jest.mock('expo-router', () => ({ useRouter: () => ({}) }));

// Faked microtasks run between Jest picking an interval and calling it, and may clear it.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

async function renderSession(options?: Parameters<typeof startTestSession>[0]) {
  const context = await startTestSession(options);
  await renderWithProviders(
    <>
      <SessionMonitor />
      <SessionScreen sessionId={context.session.id} onClose={jest.fn()} />
    </>,
    context.services,
  );
  return context;
}

function createPlankExercise(setCount: number) {
  const sets = Array.from({ length: setCount }, (_, order) =>
    createPlannedSet({ order, target_kg: 0, target_reps: 0, target_duration_seconds: 30 }),
  );
  return createPlannedExercise({ exercise_id: PLANK.id, sets });
}

function advanceTimers(durationMs: number) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers(0);
  await advanceTimers(DOUBLE_TAP_INTERVAL_MS);
}

it('logs a set with one tap and starts the rest', async () => {
  const { services } = await renderSession();

  await pressButton('Log set');

  expect(screen.getByText('1 of 6 sets')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('2:30');
  expect(services.haptics.play).toHaveBeenCalledWith('impact');
});

it('logs one set for a double tap', async () => {
  const { getSession } = await renderSession();

  await fireEvent.press(screen.getByRole('button', { name: 'Log set' }));
  await advanceTimers(150);
  await pressButton('Log set');

  expect(getSession().loggedSetCount).toBe(1);
});

it('logs another row as prescribed from its tick', async () => {
  await renderSession({ results: {} });

  await pressButton('Log set 3');

  expect(screen.getByRole('button', { name: 'Set 3, logged, 100 kg × 5' })).toBeOnTheScreen();
});

it('marks a set that beats the best as a record', async () => {
  await renderSession();

  await pressButton('Log set');

  expect(screen.getByRole('button', { name: /^Set 1, .*, new record$/ })).toBeOnTheScreen();
});

it('stores a weight typed in lb with a decimal comma', async () => {
  const { getSession } = await renderSession({ profile: createProfile({ weight_unit: 'lb' }) });

  await fireEvent.changeText(screen.getByLabelText('Weight'), '222,5');
  await pressButton('Log set');

  expect(getSession().lastLoggedSet?.kg).toBe(convertToKg(222.5, 'lb'));
});

it('keeps an out-of-range weight in its field with a message', async () => {
  const { getSession } = await renderSession();

  await fireEvent.changeText(screen.getByLabelText('Weight'), '600');
  await pressButton('Log set');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 0 to 500 kg');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('600');
  expect(getSession().loggedSetCount).toBe(0);
});

it('logs a weight far above the best only after confirmation', async () => {
  const { getSession } = await renderSession();
  await fireEvent.changeText(screen.getByLabelText('Weight'), '200');
  await pressButton('Log set');
  expect(getSession().loggedSetCount).toBe(0);

  await pressButton('Yes, that’s right');

  expect(getSession().lastLoggedSet?.kg).toBe(200);
});

it('asks about a mistyped weight on a lift with no best', async () => {
  await renderSession({ results: {} });

  await fireEvent.changeText(screen.getByLabelText('Weight'), '450');
  await pressButton('Log set');

  expect(screen.getByText(/well above the target/)).toBeOnTheScreen();
});

it.each([
  ['10', 1],
  ['25', 0],
])('after %s of 30 seconds, offers %d easier versions', async (seconds, expectedCount) => {
  await renderSession({ session: { exercises: [createPlankExercise(2)] } });

  await fireEvent.changeText(screen.getByLabelText('Seconds'), seconds);
  await pressButton('Log set');

  expect(screen.queryAllByText('Try an easier version')).toHaveLength(expectedCount);
});

it('offers to add only the exercises that the session lacks', async () => {
  await renderSession();
  await pressButton('Add exercise');

  await fireEvent.changeText(screen.getByLabelText('Search exercises'), 'n');

  const options = screen.getAllByRole('button', { name: /^Watch / });
  expect(options).toEqual([screen.getByRole('button', { name: 'Watch Plank' })]);
});

it('keeps the search after going back from an exercise’s card', async () => {
  await renderSession();
  await pressButton('Add exercise');
  await fireEvent.changeText(screen.getByLabelText('Search exercises'), 'plank');
  await pressButton(/^Plank/);

  await pressButton('Choose another exercise');

  expect(screen.getByLabelText('Search exercises')).toHaveDisplayValue('plank');
});

it('says what was saved of a session that was left open', async () => {
  const { clock } = await renderSession();
  await pressButton('Log set');

  clock.advanceBy(INACTIVITY_TIMEOUT_MS);
  await advanceTimers(ABANDONMENT_POLL_INTERVAL_MS);

  expect(await screen.findByText(/was saved with 1 of 6 sets/)).toBeOnTheScreen();
});

it('shows a failed save', async () => {
  const { services } = await renderSession();
  jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await pressButton('Log set');

  expect(screen.getByText(/Your phone couldn’t save that/)).toBeOnTheScreen();
});

it('logs a failed attempt', async () => {
  const { getSession } = await renderSession();

  await pressButton('More options');
  await pressButton('Couldn’t lift it');

  expect(getSession().lastLoggedSet).toMatchObject({ reps: 0, is_failed_attempt: true });
});

it('logs a hold in seconds, with no weight field', async () => {
  const { getSession } = await renderSession({ session: { exercises: [createPlankExercise(1)] } });
  expect(screen.queryByLabelText('Weight')).toBeNull();

  await pressButton('Increase Seconds');
  await pressButton('Log set');

  expect(getSession().lastLoggedSet).toMatchObject({ reps: 0, duration_seconds: 35 });
});

it('collapses the warm-ups into one line once they are logged', async () => {
  await renderSession({ session: { exercises: [createExerciseWithWarmups()] } });

  await pressButton('Log all warm-ups');

  expect(screen.getByText('Warm-ups · 40, 60 kg')).toBeOnTheScreen();
});

it('offers undo for the set that completed an exercise', async () => {
  const { getCurrentSet } = await renderSession();
  for (let count = 0; count < 3; count += 1) await pressButton('Log set');

  await pressButton('Undo last set of Back squat');

  expect(getCurrentSet()).toMatchObject({ exerciseId: 'barbell_back_squat', order: 2 });
});

it('signals the end of the rest and hides the bar', async () => {
  const { clock, services } = await renderSession();
  await pressButton('Log set');

  clock.advanceBy(150_000);
  await advanceTimers(1000);

  expect(services.haptics.play).toHaveBeenLastCalledWith('success');
  expect(screen.queryByRole('timer')).toBeNull();
});

it('asks before finishing with sets remaining', async () => {
  const { store } = await renderSession();
  await pressButton('Log set');
  await pressButton('Finish');
  expect(screen.getByText(/You have 5 sets to go/)).toBeOnTheScreen();

  await pressButton('Finish session');

  expect(store.getState().summary).toMatchObject({ setCount: 1, totalKg: 500 });
});

it('offers to discard instead of finishing when nothing is logged', async () => {
  await renderSession();

  await pressButton('Finish');

  expect(screen.getByText('Discard this session?')).toBeOnTheScreen();
});

it('keeps the screen awake only while it is open', async () => {
  const { services } = await renderSession();
  expect(services.keepAwake.activate).toHaveBeenCalledTimes(1);

  await screen.unmount();

  expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(1);
});
