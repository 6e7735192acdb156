import { fireEvent, screen } from '@testing-library/react-native';

import { createExercise, createPlan } from '@/test/factories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { ExerciseOptionCard } from './ExerciseOptionCard';
import { ExerciseSheet } from './ExerciseSheet';

const EXERCISE = createExercise({ demo_asset_key: 'back_squat' });

/** The server is unreachable, so the sheet has only the cache. */
async function renderSheet(
  options: Parameters<typeof createSignedInServices>[0] = {},
  exercise = EXERCISE,
) {
  const { services } = await createSignedInServices(options);
  await renderWithProviders(
    <ExerciseSheet exercise={exercise} visible onClose={jest.fn()} />,
    services,
  );
}

it('shows the cached best and last time without the server', async () => {
  const results = {
    last_date: '2026-02-23',
    last_sets: [{ kg: 100, reps: 5, duration_seconds: null, rir: 2 }],
    best_kg: 110,
    best_e1rm_kg: 125,
  };
  await renderSheet({ plan: createPlan({ results_by_exercise: { [EXERCISE.id]: results } }) });

  expect(await screen.findByText('Earlier sessions didn’t load')).toBeOnTheScreen();
  expect(screen.getByText('110 kg')).toBeOnTheScreen();
  expect(screen.getByText('100 kg × 5')).toBeOnTheScreen();
});

it('has no history during onboarding', async () => {
  await renderSheet({ profile: null });

  expect(screen.getByText('How to do it')).toBeOnTheScreen();
  expect(screen.queryByText('Your history')).toBeNull();
});

it('shows the cues of an exercise that is newer than the bundled loops', async () => {
  await renderSheet({ profile: null }, createExercise({ demo_asset_key: 'unknown' }));

  expect(screen.getByText('Brace before you descend')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /demonstration/ })).toBeNull();
});

it('opens from the thumbnail of an option without selecting it', async () => {
  const { services } = await createSignedInServices({ profile: null });
  const onSelect = jest.fn();
  await renderWithProviders(
    <ExerciseOptionCard exercise={EXERCISE} selected={false} onPress={onSelect} />,
    services,
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Watch Back squat' }));

  expect(screen.getByRole('button', { name: 'Pause demonstration' })).toBeOnTheScreen();
  expect(onSelect).not.toHaveBeenCalled();
});
