import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPlan, createProfile, createSession } from '@/test/factories';
import { FakeConnectivity } from '@/test/fakeAdapters';
import { createMemoryChange, createMemoryItem } from '@/test/memoryFactories';
import { createProposal } from '@/test/proposalFactories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { AdjustButton, AdjustProvider } from './AdjustProvider';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));

const SESSION = createSession();
const PROPOSAL = createProposal();

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function openAdjust({ isOnline = true } = {}) {
  const connectivity = new FakeConnectivity();
  const plan = createPlan({ sessions: [SESSION] });
  const { services, server } = await createSignedInServices({ plan, adapters: { connectivity } });
  connectivity.setOnline(isOnline);
  server.on('POST /proposals', () => PROPOSAL);
  server.on(`POST /proposals/${PROPOSAL.id}/approve`, () => ({ ...PROPOSAL, status: 'approved' }));
  server.on('GET /plan', () => plan);
  server.on('GET /profile', () => createProfile());
  await renderWithProviders(
    <AdjustProvider>
      <AdjustButton session={SESSION} />
    </AdjustProvider>,
    services,
  );
  await pressButton('Adjust');
  return server;
}

test.each([
  ['30 min', 'session', { kind: 'shorten_session', minutes: 30 }],
  ['Lighter session', 'session', { kind: 'lighten_session' }],
  ['Lighter week', 'template', { kind: 'start_deload' }],
  ['Tomorrow', 'session', { kind: 'move_session', date: '2027-01-14' }],
  ['Skip it', 'session', { kind: 'skip_session' }],
])('"%s" requests a %s proposal', async (label, scope, operation) => {
  const server = await openAdjust();

  await pressButton(label);
  await screen.findByText('Your call');

  const expected = { scope, session_id: SESSION.id, operations: [operation] };
  expect(server.getRequests('POST /proposals')[0]?.body).toEqual(expected);
});

test('approval closes the sheet and confirms the change', async () => {
  await openAdjust();
  await pressButton('30 min');

  await pressButton('Approve');

  expect(await screen.findByText('Shortened to fit 30 min')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Approved')).toBeNull());
});

test('a choice that the plan refuses says why', async () => {
  const server = await openAdjust();
  server.refuse('POST /proposals', 422, { message: 'You never train on Thursdays.' });

  await pressButton('Tomorrow');

  expect(await screen.findByText('You never train on Thursdays.')).toBeOnTheScreen();
});

test('a body region reports the injury and offers its proposal', async () => {
  const server = await openAdjust();
  server.on('POST /memory/injuries', () =>
    createMemoryChange({ item: createMemoryItem(), proposal: PROPOSAL }),
  );

  await pressButton('Knee');

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeOnTheScreen();
  expect(server.getRequests('POST /memory/injuries')[0]?.body).toEqual({ body_region: 'knee' });
});

test('an injury that affects no lift says so', async () => {
  const server = await openAdjust();
  server.on('POST /memory/injuries', () => createMemoryChange({ item: createMemoryItem() }));

  await pressButton('Knee');

  expect(await screen.findByText(/Nothing in your plan loads it/)).toBeOnTheScreen();
});

test('the workload follows the plan while the sheet is open', async () => {
  const server = await openAdjust();
  server.on('POST /memory/injuries', () => createMemoryChange({ item: createMemoryItem() }));
  server.on('GET /plan', () => createPlan({ sessions: [{ ...SESSION, estimated_minutes: 25 }] }));

  await pressButton('Knee');

  expect(await screen.findByText('Full body A · 3 sets · 25 min')).toBeOnTheScreen();
});

test('asks for a connection while offline', async () => {
  await openAdjust({ isOnline: false });

  expect(screen.getByText('Adjusting needs a connection')).toBeOnTheScreen();
});
