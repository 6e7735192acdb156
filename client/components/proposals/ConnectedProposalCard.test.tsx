import { fireEvent, screen } from '@testing-library/react-native';

import type { ProposalResponse } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import { createPlan, createProfile } from '@/test/factories';
import { createMemoryItem } from '@/test/memoryFactories';
import { createProposal } from '@/test/proposalFactories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { ConnectedProposalCard } from './ConnectedProposalCard';

async function renderCard(overrides: Partial<ProposalResponse> = {}) {
  const proposal = createProposal(overrides);
  const { services, account, server } = await createSignedInServices();
  server.on('GET /plan', () => createPlan());
  server.on('GET /profile', () => createProfile());
  await renderWithProviders(<ConnectedProposalCard proposal={proposal} />, services);
  const getRoute = (action: string) => `POST /proposals/${proposal.id}/${action}`;
  return { account, server, proposal, getRoute };
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('unmounting leaves the proposal pending', async () => {
  const { server, getRoute } = await renderCard();

  await screen.unmount();

  expect(server.getRequests(getRoute('decline'))).toEqual([]);
});

test('approval invalidates memory and the thread', async () => {
  const { account, server, proposal, getRoute } = await renderCard();
  const keys = [queryKeys.memory, queryKeys.coachMessages];
  account.queryClient.setQueryData(queryKeys.memory, { items: [] });
  account.queryClient.setQueryData(queryKeys.coachMessages, { pages: [], pageParams: [] });
  server.on(getRoute('approve'), () => ({ ...proposal, status: 'approved' }));

  await pressButton('Approve');
  await screen.findByText('Approved');

  const states = keys.map((key) => account.queryClient.getQueryState(key));
  expect(states.map((state) => state?.isInvalidated)).toEqual([true, true]);
});

test('Undo refetches the plan', async () => {
  const { server, proposal, getRoute } = await renderCard({ status: 'approved', can_undo: true });
  server.on(getRoute('undo'), () => ({ ...proposal, status: 'undone', can_undo: false }));

  await pressButton('Undo');
  await screen.findByText('Undone');

  expect(server.getRequests('GET /plan')).toHaveLength(1);
});

test('a refused undo says why', async () => {
  const { server, getRoute } = await renderCard({ status: 'approved', can_undo: true });
  server.refuse(getRoute('undo'), 422, { message: 'You’ve already logged one of its sets.' });

  await pressButton('Undo');

  expect(await screen.findByText('You’ve already logged one of its sets.')).toBeOnTheScreen();
});

test.each([
  ['knee', 1],
  ['wrist', 0],
] as const)(
  'with a %s injury, a stale knee cover has %d rebuild buttons',
  async (region, expectedCount) => {
    const { services, account } = await createSignedInServices();
    const items = [createMemoryItem({ body_region: region })];
    account.queryClient.setQueryData(queryKeys.memory, { items });
    const proposal = createProposal({ status: 'stale', covered_regions: ['knee'] });

    await renderWithProviders(<ConnectedProposalCard proposal={proposal} />, services);

    expect(screen.queryAllByRole('button', { name: 'Rebuild it' })).toHaveLength(expectedCount);
  },
);

test('an answer from another device replaces the last answer from this one', async () => {
  const { server, proposal, getRoute } = await renderCard();
  server.on(getRoute('approve'), () => ({ ...proposal, status: 'approved' }));
  await pressButton('Approve');
  await screen.findByText('Approved');

  await screen.rerender(<ConnectedProposalCard proposal={{ ...proposal, status: 'undone' }} />);

  expect(screen.getByText('Undone')).toBeOnTheScreen();
});
