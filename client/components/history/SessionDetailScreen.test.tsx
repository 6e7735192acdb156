import { fireEvent, screen } from '@testing-library/react-native';

import { queryKeys } from '@/api/queryKeys';
import { createFinishedSession } from '@/test/factories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';
import { createId } from '@/utils/createId';

import { SessionDetailScreen } from './SessionDetailScreen';

jest.mock('expo-router', () => ({ router: {} }));

const session = createFinishedSession();

async function renderCachedSession() {
  const { services } = await createSignedInServices({ history: [session] });
  await renderWithProviders(<SessionDetailScreen sessionId={session.id} />, services);
}

async function createServicesWithOlderPages() {
  const context = await createSignedInServices();
  context.account.queryClient.setQueryData(queryKeys.history, {
    pages: [{ sessions: [createFinishedSession()], cardio_sessions: [], next_cursor: createId() }],
    pageParams: [null],
  });
  return context;
}

function getSetRow() {
  return screen.getByRole('button', { name: 'Back squat, Set 1, 100 kg × 5' });
}

it('updates the totals when a set is corrected offline', async () => {
  await renderCachedSession();
  await fireEvent.press(getSetRow());

  await fireEvent.changeText(screen.getByLabelText('Reps'), '8');
  await fireEvent.press(screen.getByRole('button', { name: /^Save/ }));

  expect(await screen.findByText('800 kg')).toBeOnTheScreen();
});

it('marks the set that was a record', async () => {
  const history = [{ ...session, record_set_ids: session.logged_sets.map(({ id }) => id) }];
  const { services } = await createSignedInServices({ history });

  await renderWithProviders(<SessionDetailScreen sessionId={session.id} />, services);

  expect(screen.getByRole('button', { name: /100 kg × 5, record$/ })).toBeOnTheScreen();
});

it('restores a deleted set on Undo', async () => {
  await renderCachedSession();
  await fireEvent.press(getSetRow());
  await fireEvent.press(screen.getByRole('button', { name: /^Delete/ }));
  await screen.findByText('No sets in this session');

  await fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('100 kg × 5')).toBeOnTheScreen();
});

it('fetches older pages until it finds the session', async () => {
  const { services, server } = await createServicesWithOlderPages();
  const pages = [
    { sessions: [createFinishedSession()], cardio_sessions: [], next_cursor: createId() },
    { sessions: [session], cardio_sessions: [], next_cursor: null },
  ];
  server.on('GET /history', () => pages.shift());

  await renderWithProviders(<SessionDetailScreen sessionId={session.id} />, services);

  expect(await screen.findByText('100 kg × 5')).toBeOnTheScreen();
});

it('offers Retry when older pages are unreachable', async () => {
  const { services } = await createServicesWithOlderPages();

  await renderWithProviders(<SessionDetailScreen sessionId={session.id} />, services);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('says so when no page holds the session', async () => {
  const { services } = await createSignedInServices();

  await renderWithProviders(<SessionDetailScreen sessionId={createId()} />, services);

  expect(screen.getByText('Session not found')).toBeOnTheScreen();
});
