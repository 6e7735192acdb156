/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ProgressResponse } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import { createExercise } from '@/test/factories';
import { createProgress, createWeeklyPoints } from '@/test/progressFactories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { ProgressScreen } from './ProgressScreen';

jest.mock('expo-router', () => {
  const mockRouter = { push: jest.fn() };
  return {
    router: mockRouter,
    useRouter: () => mockRouter,
    useIsFocused: () => true,
    useScrollToTop: jest.fn(),
  };
});

const TRENDS = { bodyweight: createWeeklyPoints(82, 81.4), lifts: [], recovery: [] };

/** The server is unreachable, so the screen has only `progress` from the cache. */
async function renderScreen(progress?: ProgressResponse) {
  const { services, account, server } = await createSignedInServices();
  account.queryClient.setQueryData(queryKeys.progress, progress);
  await renderWithProviders(<ProgressScreen />, services);
  // Lets the requests of the other cards fail.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  return { account, server };
}

it('lists the exercises behind a muscle without the server', async () => {
  await renderScreen(createProgress());

  await fireEvent.press(screen.getByRole('button', { name: 'Quads, 3 sets, under target' }));

  expect(await screen.findByText('Weights and reps didn’t load')).toBeOnTheScreen();
  expect(screen.getByText(createExercise().name)).toBeOnTheScreen();
});

it('lets a screen reader step back through a chart', async () => {
  await renderScreen(createProgress({ trends: TRENDS }));
  const chart = screen.getByRole('slider', { name: /Down 0.6 kg since 4 Jan/ });

  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: '82 kg, last week' });
});

it('keeps the recent chart when a longer range fails to load', async () => {
  await renderScreen(createProgress({ trends: TRENDS, has_earlier_data: true }));

  await fireEvent.press(screen.getAllByRole('radio', { name: 'All' })[0]!);

  expect(await screen.findByText('Showing the last 3 months')).toBeOnTheScreen();
  expect(screen.getByText('81.4 kg')).toBeOnTheScreen();
});

it('says that a scaled-down week was lighter on purpose', async () => {
  const weeks = createProgress().volume_weeks.map((week) => ({ ...week, is_scaled_down: true }));

  await renderScreen(createProgress({ volume_weeks: weeks }));

  expect(screen.getByText('A lighter week, on purpose')).toBeOnTheScreen();
});

it('charts the reps of a lift that has no e1RM', async () => {
  const points = createWeeklyPoints(12, 15);
  const lifts = [{ exercise_id: createExercise().id, metric: 'reps' as const, points }];

  await renderScreen(createProgress({ trends: { ...TRENDS, lifts } }));

  expect(screen.getByRole('slider', { name: /^Most reps.*Up 3 reps/ })).toBeOnTheScreen();
});

it('points to a longer range when every lift is older than the recent one', async () => {
  const bests = [{ exercise_id: createExercise().id, kg: 100, e1rm_kg: 120 }];

  await renderScreen(createProgress({ has_earlier_data: true, lift_bests: bests }));

  expect(screen.getByText(/^Nothing in this range/)).toBeOnTheScreen();
});

it('says that the figures may be outdated when a refetch fails', async () => {
  const { account } = await renderScreen(createProgress());

  await act(() => account.queryClient.refetchQueries({ queryKey: queryKeys.progress }));

  expect(await screen.findByText(/^Your latest logs may be missing/)).toBeOnTheScreen();
});

it('refetches the outdated figures on Retry', async () => {
  const { account, server } = await renderScreen(createProgress());
  await act(() => account.queryClient.refetchQueries({ queryKey: queryKeys.progress }));
  await screen.findByText(/^Your latest logs may be missing/);
  server.on('GET /progress', () => createProgress({ trends: TRENDS }));

  // The phase and photo cards have their own, further down.
  await fireEvent.press(screen.getAllByRole('button', { name: 'Retry' })[0]!);

  expect(await screen.findByText('81.4 kg')).toBeOnTheScreen();
});

it('still offers a weigh-in when nothing loads', async () => {
  await renderScreen();

  await screen.findByText('That didn’t load');

  expect(screen.getByRole('button', { name: 'Weigh in' })).toBeOnTheScreen();
});
