import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import type { PlanResponse } from '@/api/generated';
import { createPlan, createSession } from '@/test/factories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { PlanScreen } from './PlanScreen';

jest.mock('expo-router', () => {
  const mockRouter = { push: jest.fn(), navigate: jest.fn() };
  return { router: mockRouter, useRouter: () => mockRouter };
});

const FRIDAY_SESSION = createSession({ name: 'Full body B', date: '2027-01-15' });
const NEXT_WEEK_SESSION = createSession({ name: 'Full body C', date: '2027-01-18' });

function StatefulPlanScreen({ date }: { date?: string }) {
  const [week, setWeek] = useState<string>();
  return <PlanScreen date={date} week={week} onWeekChange={setWeek} />;
}

async function renderPlan(overrides: Partial<PlanResponse> = {}, date?: string) {
  const plan = createPlan({ sessions: [FRIDAY_SESSION, NEXT_WEEK_SESSION], ...overrides });
  const { services } = await createSignedInServices({ plan });
  await renderWithProviders(<StatefulPlanScreen date={date} />, services);
}

it('shows each day without a session as rest', async () => {
  await renderPlan();

  expect(screen.getAllByText('Rest')).toHaveLength(6);
});

it('switches to the next week', async () => {
  await renderPlan();

  await fireEvent.press(screen.getByRole('button', { name: 'Next week' }));

  expect(screen.getByText('Full body C')).toBeOnTheScreen();
  expect(screen.queryByText('Full body B')).toBeNull();
});

it('opens on the first week that has a session', async () => {
  await renderPlan({ sessions: [NEXT_WEEK_SESSION] });

  expect(screen.getByText('Full body C')).toBeOnTheScreen();
});

it('expands the session of the requested date', async () => {
  await renderPlan({}, NEXT_WEEK_SESSION.date);

  expect(screen.getByText('Back squat')).toBeOnTheScreen();
});

it('starts a later session early', async () => {
  await renderPlan();
  await fireEvent.press(screen.getByText('Full body B'));

  await fireEvent.press(screen.getByRole('button', { name: 'Start now' }));

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
});

it('offers no start while another session is in progress', async () => {
  const activeSession = createSession({
    status: 'in_progress',
    started_at: '2027-01-13T09:00:00Z',
  });

  await renderPlan({ sessions: [activeSession, FRIDAY_SESSION] }, FRIDAY_SESSION.date);

  expect(screen.getByText('You can start this once you finish Full body A.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start now' })).toBeNull();
});

it('shows what the equipment cannot train', async () => {
  await renderPlan({ notices: ['Nothing you own trains your biceps.'] });

  expect(screen.getByText('Nothing you own trains your biceps.')).toBeOnTheScreen();
});
