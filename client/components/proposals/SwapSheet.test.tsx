import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { SessionResponse } from '@/api/generated';
import { getMergedPlan } from '@/api/plan';
import {
  createExercise,
  createLoggedSet,
  createPlan,
  createPlannedExercise,
  createProfile,
  createSession,
} from '@/test/factories';
import { FakeConnectivity } from '@/test/fakeAdapters';
import { GOBLET_SQUAT, createProposal } from '@/test/proposalFactories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { SwapSheet } from './SwapSheet';

const BACK_SQUAT = createExercise();
const REPLACEMENT = createPlannedExercise({ exercise_id: GOBLET_SQUAT.id });
const PROPOSAL = createProposal({ can_change_scope: true });
const APPROVE_ROUTE = `POST /proposals/${PROPOSAL.id}/approve`;
const DECLINE_ROUTE = `POST /proposals/${PROPOSAL.id}/decline`;
const REBUILD_ROUTE = `POST /proposals/${PROPOSAL.id}/rebuild`;

async function setUpSwap(session: SessionResponse = createSession()) {
  const connectivity = new FakeConnectivity();
  const { services, account, server } = await createSignedInServices({
    plan: createPlan({ sessions: [session] }),
    exercises: [BACK_SQUAT, GOBLET_SQUAT],
    adapters: { connectivity },
  });
  const alternativesRoute = `GET /sessions/${session.id}/exercises/${BACK_SQUAT.id}/alternatives`;
  server.on(alternativesRoute, () => [{ exercise: REPLACEMENT, note: 'Same movement' }]);
  server.on('POST /proposals', () => ({ ...PROPOSAL, session_id: session.id }));
  server.on(APPROVE_ROUTE, () => ({ ...PROPOSAL, status: 'approved' }));
  server.on(DECLINE_ROUTE, () => ({ ...PROPOSAL, status: 'declined' }));
  server.on('GET /plan', () =>
    createPlan({ sessions: [{ ...session, exercises: [REPLACEMENT] }] }),
  );
  server.on('GET /profile', () => createProfile());

  const onClose = jest.fn();
  const props = { sessionId: session.id, exerciseId: BACK_SQUAT.id, onClose };
  return {
    account,
    server,
    session,
    connectivity,
    alternativesRoute,
    onClose,
    openSheet: () => renderWithProviders(<SwapSheet {...props} visible />, services),
    dismissSheet: () => screen.rerender(<SwapSheet {...props} visible={false} />),
  };
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function selectReplacement() {
  await pressButton(/^Goblet squat/);
  await screen.findByText('Your call');
}

test('sends waiting sets before it asks for alternatives', async () => {
  const { account, server, session, alternativesRoute, openSheet } = await setUpSwap();
  await account.outbox.saveSet(createLoggedSet({ session_id: session.id }));
  await account.outbox.flush();
  server.on('POST /sync', () => ({
    results: [{ status: 'applied', revision: 1, message: null, field_errors: {} }],
  }));
  const waitingCounts: number[] = [];
  server.on(alternativesRoute, () => {
    waitingCounts.push(account.outbox.getState().items.length);
    return [];
  });

  await openSheet();
  await screen.findByText('Nothing else fits');

  expect(waitingCounts).toEqual([0]);
});

test('lists an alternative under its note', async () => {
  const { openSheet } = await setUpSwap();

  await openSheet();

  const group = await screen.findByLabelText('Same movement');
  expect(within(group).getByText('Goblet squat')).toBeOnTheScreen();
});

test('the plan cache holds the replacement by the time the sheet closes', async () => {
  const { account, onClose, openSheet } = await setUpSwap();
  onClose.mockImplementation(() => getMergedPlan(account)?.sessions[0]?.exercises);
  await openSheet();
  await selectReplacement();

  await pressButton('Approve');

  await waitFor(() => expect(onClose).toHaveReturnedWith([REPLACEMENT]));
});

test('"From now on" rebuilds the proposal for the template', async () => {
  const { server, openSheet } = await setUpSwap();
  await openSheet();
  await selectReplacement();
  server.on(REBUILD_ROUTE, () => createProposal({ scope: 'template' }));

  await fireEvent.press(screen.getByRole('radio', { name: 'From now on' }));

  expect(await screen.findByText('Sets a week')).toBeOnTheScreen();
  expect(server.getRequests(REBUILD_ROUTE)[0]?.body).toEqual({ scope: 'template' });
});

test('dismissing a rebuilt card declines the new proposal', async () => {
  const { server, openSheet, dismissSheet } = await setUpSwap();
  const rebuiltProposal = createProposal({ scope: 'template' });
  server.on(REBUILD_ROUTE, () => rebuiltProposal);
  await openSheet();
  await selectReplacement();
  await fireEvent.press(screen.getByRole('radio', { name: 'From now on' }));
  await screen.findByText('Sets a week');

  await dismissSheet();

  const route = `POST /proposals/${rebuiltProposal.id}/decline`;
  await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
});

test('the toast of an approved swap undoes it after the sheet has closed', async () => {
  const { server, openSheet, dismissSheet } = await setUpSwap();
  server.on(APPROVE_ROUTE, () => ({ ...PROPOSAL, status: 'approved', can_undo: true }));
  server.on(`POST /proposals/${PROPOSAL.id}/undo`, () => ({ ...PROPOSAL, status: 'undone' }));
  await openSheet();
  await selectReplacement();
  await pressButton('Approve');
  await screen.findByText('Swapped to Goblet squat');
  await dismissSheet();

  await pressButton('Undo');

  expect(await screen.findByText('Change undone')).toBeOnTheScreen();
});

test.each([
  ['2027-01-13', 'Today only'],
  ['2027-01-15', 'This session only'],
])('a session on %s offers "%s"', async (date, name) => {
  const { openSheet } = await setUpSwap(createSession({ date }));
  await openSheet();

  await selectReplacement();

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test('dismissing a pending card declines it', async () => {
  const { server, openSheet, dismissSheet } = await setUpSwap();
  await openSheet();
  await selectReplacement();

  await dismissSheet();

  await waitFor(() => expect(server.getRequests(DECLINE_ROUTE)).toHaveLength(1));
});

test('a proposal that arrives after dismissal is declined', async () => {
  const { server, openSheet, dismissSheet } = await setUpSwap();
  let respond = () => {};
  server.on('POST /proposals', () => new Promise((resolve) => (respond = () => resolve(PROPOSAL))));
  await openSheet();
  await pressButton(/^Goblet squat/);
  await waitFor(() => expect(server.getRequests('POST /proposals')).toHaveLength(1));

  await dismissSheet();
  respond();

  await waitFor(() => expect(server.getRequests(DECLINE_ROUTE)).toHaveLength(1));
});

test('a stale proposal can be rebuilt', async () => {
  const { server, onClose, openSheet } = await setUpSwap();
  server.on(APPROVE_ROUTE, () => ({ ...PROPOSAL, status: 'stale' }));
  await openSheet();
  await selectReplacement();
  await pressButton('Approve');
  server.on(REBUILD_ROUTE, () => createProposal());

  await pressButton('Rebuild it');

  expect(await screen.findByText('Your call')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('a failed approval says why and can be retried', async () => {
  const { server, onClose, openSheet } = await setUpSwap();
  server.disconnect(APPROVE_ROUTE);
  await openSheet();
  await selectReplacement();
  await pressButton('Approve');
  await screen.findByText(/can’t reach Loadstar/);
  server.on(APPROVE_ROUTE, () => ({ ...PROPOSAL, status: 'approved' }));

  await pressButton('Approve');

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test('dismissing a card whose approval response was lost says that it was approved', async () => {
  const { server, openSheet, dismissSheet } = await setUpSwap();
  server.refuse(APPROVE_ROUTE, 504, { message: 'The request timed out.' });
  server.on(DECLINE_ROUTE, () => ({ ...PROPOSAL, status: 'approved' }));
  await openSheet();
  await selectReplacement();
  await pressButton('Approve');
  await screen.findByText('The request timed out.');

  await dismissSheet();

  expect(await screen.findByText('That change was already approved')).toBeOnTheScreen();
});

test('asks for a connection while offline, and continues once there is one', async () => {
  const { connectivity, openSheet } = await setUpSwap();
  connectivity.setOnline(false);
  await openSheet();
  expect(screen.getByText('Swapping needs a connection')).toBeOnTheScreen();

  await act(() => connectivity.setOnline(true));

  expect(await screen.findByText('Goblet squat')).toBeOnTheScreen();
});
