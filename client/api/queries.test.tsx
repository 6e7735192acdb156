import { act, renderHook, waitFor } from '@testing-library/react-native';

import type { Services } from '@/services';
import {
  createFinishedSession,
  createLoggedSet,
  createPlan,
  createSession,
} from '@/test/factories';
import { SESSION_FINISH, setUpOutbox } from '@/test/outboxSetup';
import { createProviders } from '@/test/renderWithProviders';

import { useHistoryQuery } from './history';
import { usePlanQuery } from './plan';
import { getProfileQueryOptions } from './profile';

function renderQuery<Data>(useData: () => Data, services: Services) {
  return renderHook(useData, { wrapper: createProviders(services) });
}

test('logging a set leaves other sessions, exercises and sets identical', async () => {
  const session = createSession();
  const earlierSet = createLoggedSet({ session_id: session.id });
  const plan = createPlan({ sessions: [session, createSession({ date: '2027-01-15' })] });
  const { services, outbox } = await setUpOutbox({ plan });
  await outbox.saveSet(earlierSet);
  const { result } = await renderQuery(() => usePlanQuery().data?.sessions, services);
  const before = result.current;

  await act(() => outbox.saveSet(createLoggedSet({ session_id: session.id, order: 1 })));

  expect(result.current?.[0]?.logged_sets).toHaveLength(2);
  expect(result.current?.[0]?.logged_sets[0]).toBe(before?.[0]?.logged_sets[0]);
  expect(result.current?.[0]?.exercises).toBe(before?.[0]?.exercises);
  expect(result.current?.[1]).toBe(before?.[1]);
});

test('history lists a session finished offline first', async () => {
  const older = createFinishedSession();
  const { services, outbox, session } = await setUpOutbox({ history: [older] });
  const { result } = await renderQuery(() => useHistoryQuery().data, services);

  await act(() => outbox.saveSession(session, SESSION_FINISH));

  expect(result.current?.map(({ id }) => id)).toEqual([session.id, older.id]);
});

test('a history refetch does not hide a queued correction', async () => {
  const finished = createFinishedSession();
  const { services, server, outbox } = await setUpOutbox({ history: [finished] });
  await outbox.saveSet({ ...finished.logged_sets[0]!, kg: 95 });
  const renamed = { ...finished, name: 'Refetched' };
  server.on('GET /history', () => ({
    sessions: [renamed],
    cardio_sessions: [],
    next_cursor: null,
  }));
  const { result } = await renderQuery(() => ({ ...useHistoryQuery() }), services);

  await act(() => result.current.refetch());

  await waitFor(() =>
    expect(result.current.data).toMatchObject([{ name: 'Refetched', logged_sets: [{ kg: 95 }] }]),
  );
});

test('the profile is null before onboarding', async () => {
  const { account, server } = await setUpOutbox();
  server.on('GET /profile', () => null);

  const options = { ...getProfileQueryOptions(account), staleTime: 0 };

  expect(await account.queryClient.fetchQuery(options)).toBeNull();
});
