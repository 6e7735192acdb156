import { act, screen } from '@testing-library/react-native';

import type { FinishedSessionResponse } from '@/api/generated';
import {
  createFinishedSession,
  createLoggedSet,
  createPlan,
  createSession,
} from '@/test/factories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';
import { createId } from '@/utils/createId';

import { HistoryScreen } from './HistoryScreen';

jest.mock('expo-router', () => {
  const mockRouter = { push: jest.fn(), navigate: jest.fn() };
  return { router: mockRouter, useRouter: () => mockRouter };
});

it('lists a session under its month with its totals', async () => {
  const { services } = await createSignedInServices({ history: [createFinishedSession()] });

  await renderWithProviders(<HistoryScreen />, services);

  expect(screen.getByText('January 2027')).toBeOnTheScreen();
  expect(screen.getByText('1 set · 45 min · 500 kg')).toBeOnTheScreen();
});

it.each<[string, Partial<FinishedSessionResponse>]>([
  ['1 record', { record_set_ids: [createId()] }],
  ['Lighter week', { adjustments: ['deload'] }],
])('labels a session with "%s"', async (label, overrides) => {
  const { services } = await createSignedInServices({
    history: [createFinishedSession(overrides)],
  });

  await renderWithProviders(<HistoryScreen />, services);

  expect(screen.getByText(label)).toBeOnTheScreen();
});

it('leads to Today when no session has sets', async () => {
  const history = [createFinishedSession({ logged_sets: [] })];
  const { services } = await createSignedInServices({ history });

  await renderWithProviders(<HistoryScreen />, services);

  expect(screen.getByRole('button', { name: 'Go to Today' })).toBeOnTheScreen();
});

it('marks a session finished offline as saved on this phone', async () => {
  const session = createSession();
  const { services, account } = await createSignedInServices({
    plan: createPlan({ sessions: [session] }),
  });
  await renderWithProviders(<HistoryScreen />, services);

  await act(async () => {
    await account.outbox.saveSet(createLoggedSet({ session_id: session.id }));
    await account.outbox.saveSession(session, {
      status: 'done',
      date: session.date,
      started_at: '2027-01-13T09:00:00Z',
      finished_at: '2027-01-13T09:40:00Z',
    });
  });

  expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
});
