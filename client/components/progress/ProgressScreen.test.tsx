/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { fireEvent, screen } from '@testing-library/react-native';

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
  const { services, account } = await createSignedInServices();
  account.queryClient.setQueryData(queryKeys.progress, progress);
  await renderWithProviders(<ProgressScreen />, services);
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

it('still offers a weigh-in when nothing loads', async () => {
  await renderScreen();

  await screen.findByText('That didn’t load');

  expect(screen.getByRole('button', { name: 'Weigh in' })).toBeOnTheScreen();
});
