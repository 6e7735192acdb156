import { fireEvent, screen } from '@testing-library/react-native';

import type { ProposalResponse } from '@/api/generated';
import { createExercise } from '@/test/factories';
import {
  GOBLET_SQUAT,
  createComparison,
  createExerciseChange,
  createProposal,
} from '@/test/proposalFactories';
import { renderWithProviders } from '@/test/renderWithProviders';

import { ProposalCard } from './ProposalCard';

const CATALOGUE = new Map([createExercise(), GOBLET_SQUAT].map((item) => [item.id, item]));

function renderCard(overrides: Partial<ProposalResponse> = {}) {
  return renderWithProviders(
    <ProposalCard
      proposal={createProposal(overrides)}
      context={{ catalogue: CATALOGUE, units: { before: 'kg', after: 'kg' } }}
      pendingAction={null}
      onAction={jest.fn()}
    />,
  );
}

test('shows the set count before and after', async () => {
  await renderCard();

  expect(screen.getByLabelText('Sets: from 13 to 12')).toBeOnTheScreen();
});

test('omits the totals if neither changes', async () => {
  const comparison = createComparison();

  await renderCard({ comparison: { ...comparison, after: comparison.before } });

  expect(screen.queryByLabelText(/^(Sets|Minutes):/)).toBeNull();
});

test('lists three changes, and all of them set by set on request', async () => {
  const changes = Array.from({ length: 5 }, () => createExerciseChange());
  await renderCard({ comparison: createComparison({ changes }) });
  expect(screen.getAllByText('Back squat → Goblet squat')).toHaveLength(3);

  await fireEvent.press(screen.getByRole('button', { name: 'See all 5 changes' }));

  expect(screen.getAllByLabelText('Set 1: 100 kg × 5 before, 30 kg × 10 after')).toHaveLength(5);
});

test('rows about the same exercise name their sessions', async () => {
  const changes = ['Upper A', 'Upper B'].map((name) =>
    createExerciseChange({ session_names: [name] }),
  );

  await renderCard({ comparison: createComparison({ changes }) });

  expect(screen.getByText('Upper B: 2 × 10 · 30 kg')).toBeOnTheScreen();
});

test('a proposal that changes no sets says so and can be approved', async () => {
  await renderCard({ comparison: createComparison({ changes: [] }) });

  expect(screen.getByText('Same exercises and sets')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
});

test('shows the notices of the comparison', async () => {
  await renderCard({ comparison: createComparison({ notices: ['Nothing to row with.'] }) });

  expect(screen.getByText('Nothing to row with.')).toBeOnTheScreen();
});

test.each([
  ['approved', 'Approved'],
  ['declined', 'Declined'],
  ['stale', 'Out of date'],
  ['undone', 'Undone'],
] as const)('status %s replaces Approve with its badge', async (status, badge) => {
  await renderCard({ status });

  expect(screen.getByText(badge)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('shows the title that the server wrote', async () => {
  await renderCard({ title: 'A lighter week' });

  expect(screen.getByRole('heading', { name: 'A lighter week' })).toBeOnTheScreen();
});

test('the details compare each session’s sets and minutes', async () => {
  await renderCard();

  await fireEvent.press(screen.getByRole('button', { name: 'See it set by set' }));

  expect(
    screen.getByLabelText('Full body A: 13 sets · 44 min before, 12 sets · 38 min after'),
  ).toBeOnTheScreen();
});

test.each([
  ['2027-01-14', 'Wed 13 Jan → Thu 14 Jan'],
  [null, 'Skipped · was Wed 13 Jan'],
])('a date change to %s reads "%s"', async (after, expected) => {
  const dateChange = { session_name: 'Full body A', before: '2027-01-13', after };
  await renderCard({ comparison: createComparison({ changes: [], date_changes: [dateChange] }) });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('an approved proposal that can no longer be undone has no Undo', async () => {
  await renderCard({ status: 'approved', can_undo: false });

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
