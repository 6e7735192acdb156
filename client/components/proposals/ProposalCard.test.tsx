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
      title="Full body A"
      proposal={createProposal(overrides)}
      context={{ catalogue: CATALOGUE, units: { before: 'kg', after: 'kg' } }}
      onApprove={jest.fn()}
      onDecline={jest.fn()}
      onRebuild={jest.fn()}
    />,
  );
}

test('shows the set count before and after', async () => {
  await renderCard();

  expect(screen.getByLabelText('Sets: from 13 to 12')).toBeOnTheScreen();
});

test('lists three changes, and all of them set by set on request', async () => {
  const changes = Array.from({ length: 5 }, () => createExerciseChange());
  await renderCard({ comparison: createComparison({ changes }) });
  expect(screen.getAllByText('Back squat → Goblet squat')).toHaveLength(3);

  await fireEvent.press(screen.getByRole('button', { name: 'See all 5 changes' }));

  expect(screen.getAllByLabelText('Set 1: 100 kg × 5 before, 30 kg × 10 after')).toHaveLength(5);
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
] as const)('status %s replaces Approve with its badge', async (status, badge) => {
  await renderCard({ status });

  expect(screen.getByText(badge)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});
