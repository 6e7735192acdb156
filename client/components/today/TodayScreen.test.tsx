import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { SessionResponse } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import {
  createExercise,
  createFinishedSession,
  createLoggedSet,
  createPausedExercise,
  createPlan,
  createSession,
} from '@/test/factories';
import { cacheNutrition, createFoodMeal, OAT_BAR } from '@/test/foodFactories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { TodayScreen } from './TodayScreen';

jest.mock('expo-router', () => {
  const mockRouter = { push: jest.fn(), navigate: jest.fn() };
  return { router: mockRouter, useRouter: () => mockRouter };
});

const MONDAY = '2027-01-11';
const TODAY = '2027-01-13';
const FRIDAY = '2027-01-15';

async function renderToday(sessions: SessionResponse[], exercises = [createExercise()]) {
  const context = await createSignedInServices({ plan: createPlan({ sessions }), exercises });
  cacheNutrition(context.account, [createFoodMeal(OAT_BAR)]);
  await renderWithProviders(<TodayScreen />, context.services);
  return context;
}

function createDoneSession(date: string): SessionResponse {
  return createSession({ ...createFinishedSession({ date }), status: 'done' });
}

beforeEach(() => jest.clearAllMocks());

test('the rings show what is left to eat', async () => {
  await renderToday([createSession()]);

  expect(
    screen.getByRole('button', { name: '2,450 kcal left, 160 g protein left' }),
  ).toBeOnTheScreen();
});

describe('on a training day', () => {
  it('shows the cached session while the server is unreachable', async () => {
    await renderToday([createSession()]);

    expect(screen.getByText('Block 1, week 1 · 3 sets · 44 min')).toBeOnTheScreen();
    expect(screen.getByText('3 × 5 · 100 kg')).toBeOnTheScreen();
  });

  it('starts the session', async () => {
    await renderToday([createSession()]);

    await fireEvent.press(screen.getByRole('button', { name: 'Start session' }));

    expect(await screen.findByRole('button', { name: 'Resume session' })).toBeOnTheScreen();
  });

  it('offers a session whose date has passed as today’s', async () => {
    await renderToday([createSession({ date: MONDAY })]);

    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Monday, rest' })).toBeOnTheScreen();
  });

  it('notes trimmed sets', async () => {
    await renderToday([createSession({ trimmed_set_count: 2 })]);

    expect(screen.getByText('2 sets trimmed to fit your time')).toBeOnTheScreen();
  });

  it('shows the reason for a target when its exercise is pressed', async () => {
    await renderToday([createSession()]);

    await fireEvent.press(screen.getByText('Back squat'));

    expect(await screen.findByText('Up 2.5 kg: you had 2 reps to spare')).toBeOnTheScreen();
  });

  it.each([
    ['barbell', 1],
    ['bodyweight', 0],
  ] as const)('offers a %s exercise %d weight step actions', async (loadType, expectedCount) => {
    await renderToday([createSession()], [createExercise({ load_type: loadType })]);

    await fireEvent.press(screen.getByText('Back squat'));

    await screen.findByText('Your history didn’t load');
    expect(screen.queryAllByRole('button', { name: 'Weight step' })).toHaveLength(expectedCount);
  });
});

it('shows the next session and its day on a rest day', async () => {
  await renderToday([createSession({ date: FRIDAY })]);

  expect(screen.getByText('Rest day')).toBeOnTheScreen();
  expect(screen.getByText('Up next · Friday')).toBeOnTheScreen();
});

it('shows the totals of a session finished today', async () => {
  await renderToday([createDoneSession(TODAY), createSession({ date: FRIDAY })]);

  expect(screen.getByText('45 min')).toBeOnTheScreen();
  expect(screen.getByText('500 kg')).toBeOnTheScreen();
});

it('prefers a session in progress from an earlier day to today’s', async () => {
  const activeSession = createSession({
    date: MONDAY,
    status: 'in_progress',
    started_at: `${MONDAY}T09:00:00Z`,
    logged_sets: [createLoggedSet()],
  });

  await renderToday([activeSession, createSession()]);

  expect(screen.getByRole('button', { name: 'Resume session' })).toBeOnTheScreen();
});

it('counts only this week in the summary', async () => {
  await renderToday([
    createDoneSession('2027-01-08'),
    createDoneSession(MONDAY),
    createSession(),
    createSession({ date: '2027-01-18' }),
  ]);

  expect(screen.getByLabelText('1 of 2 sessions this week')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 of 6 sets this week')).toBeOnTheScreen();
});

it('keeps the week’s goal when a session is finished early', async () => {
  await renderToday([createDoneSession(TODAY)]);

  expect(screen.getByLabelText('1 of 3 sets this week')).toBeOnTheScreen();
});

it('asks for a connection when the cache has no session left', async () => {
  await renderToday([createDoneSession(MONDAY)]);

  expect(screen.getByRole('button', { name: 'Get my sessions' })).toBeOnTheScreen();
});

it('loads the plan on Retry when nothing is cached', async () => {
  const { services, account, server } = await createSignedInServices();
  account.queryClient.removeQueries({ queryKey: queryKeys.plan });
  await renderWithProviders(<TodayScreen />, services);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.on('GET /plan', () => createPlan());

  await fireEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Start session' })).toBeOnTheScreen();
});

describe('the week strip', () => {
  it('opens a finished day in History', async () => {
    const session = createDoneSession(MONDAY);
    await renderToday([session, createSession()]);

    await fireEvent.press(screen.getByRole('button', { name: 'Monday, Full body A, done' }));

    expect(router.push).toHaveBeenCalledWith(`/history/${session.id}`);
  });

  it('opens a planned day in Plan', async () => {
    await renderToday([createSession({ date: FRIDAY })]);

    await fireEvent.press(screen.getByRole('button', { name: 'Friday, Full body A' }));

    expect(router.navigate).toHaveBeenCalledWith({ pathname: '/plan', params: { date: FRIDAY } });
  });
});

describe('an adjusted session', () => {
  it('names its adjustments', async () => {
    await renderToday([createSession({ adjustments: ['shortened'] })]);

    expect(screen.getByText('Shortened')).toBeOnTheScreen();
  });

  it('gives the reason for a paused exercise', async () => {
    await renderToday([createSession({ exercises: [createPausedExercise()] })]);

    expect(screen.getByText('Paused for your knee')).toBeOnTheScreen();
  });

  it('offers replacements instead of Start when every exercise is paused', async () => {
    await renderToday([createSession({ exercises: [createPausedExercise()] })]);

    expect(screen.getByRole('button', { name: 'Get replacements' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start session' })).toBeNull();
  });
});
