import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/test/renderWithProviders';
import { startTestSession } from '@/test/sessionFixtures';

import { SummaryScreen } from './SummaryScreen';

jest.mock('expo-router', () => ({ useRouter: () => ({}) }));

/** Logs two sets of 100 kg × 5 in 20 minutes, with the server unreachable. */
async function renderSummary(options?: Parameters<typeof startTestSession>[0]) {
  const { store, services, clock, getCurrentSet } = await startTestSession(options);
  await store.logSet(getCurrentSet().key);
  await store.logSet(getCurrentSet().key);
  clock.advanceBy(20 * 60_000);
  await store.finishSession();
  const { summary } = store.getState();
  if (!summary) throw new Error('finishSession produced no summary.');
  await renderWithProviders(<SummaryScreen summary={summary} onDone={jest.fn()} />, services);
}

it('shows the duration and the total weight moved', async () => {
  await renderSummary();

  expect(screen.getByText('20 min')).toBeOnTheScreen();
  expect(screen.getByText('1,000 kg')).toBeOnTheScreen();
});

it('leads with a record that beats the previous best', async () => {
  await renderSummary();

  expect(screen.getByRole('heading', { name: 'New record!' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Up 2.9 kg')).toBeOnTheScreen();
});

it('lists a first result as a first record', async () => {
  await renderSummary({ results: {} });

  expect(screen.getByText('First record')).toBeOnTheScreen();
});
