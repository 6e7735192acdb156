import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { MemoryItemResponse } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import { createPlan, createProfile } from '@/test/factories';
import { createMemoryChange, createMemoryItem } from '@/test/memoryFactories';
import { createProposal } from '@/test/proposalFactories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { MemoryScreen } from './MemoryScreen';

jest.mock('expo-router', () => ({ useRouter: () => ({}) }));

const INJURY = createMemoryItem();
const EXPIRED_INJURY = createMemoryItem({ expires_on: '2027-01-13' });
const CHECK_ROUTE = `POST /memory/${EXPIRED_INJURY.id}/check`;
const DELETE_ROUTE = `DELETE /memory/${INJURY.id}`;

/** GET /memory stays unreachable, so the screen shows only the cache. */
async function renderMemory(items: MemoryItemResponse[]) {
  const { services, account, server } = await createSignedInServices();
  account.queryClient.setQueryData(queryKeys.memory, { items });
  server.on('GET /plan', () => createPlan());
  server.on('GET /profile', () => createProfile());
  await renderWithProviders(<MemoryScreen />, services);
  return server;
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('has a group for each kind that has items', async () => {
  await renderMemory([createMemoryItem({ kind: 'constraint', expires_on: null }), INJURY]);

  const [, ...groupHeadings] = screen.getAllByRole('heading');
  expect(groupHeadings.map(({ children }) => children[0])).toEqual(['Injuries', 'Limits']);
});

test('shows the expiry date', async () => {
  await renderMemory([INJURY]);

  expect(screen.getByText(/expires 27 Jan/)).toBeOnTheScreen();
});

test('an injury past its expiry date is labelled as awaiting a check-in', async () => {
  await renderMemory([EXPIRED_INJURY]);

  expect(screen.getByText(/check-in due 13 Jan/)).toBeOnTheScreen();
});

test('explains how things get remembered when it is empty', async () => {
  await renderMemory([]);

  expect(screen.getByText(/Tell your coach/)).toBeOnTheScreen();
});

test('shows the stored items after a restart with the server unreachable', async () => {
  const { services, account } = await createSignedInServices();
  account.queryClient.setQueryData(queryKeys.memory, { items: [INJURY] });
  await account.cache.save();
  const { storage, secureStore } = services;
  const restarted = await createSignedInServices({ adapters: { storage, secureStore } });

  await renderWithProviders(<MemoryScreen />, restarted.services);

  expect(await screen.findByText(INJURY.text)).toBeOnTheScreen();
});

describe('deletion', () => {
  it('sends nothing until it is confirmed', async () => {
    const server = await renderMemory([INJURY]);
    await pressButton(`Delete ${INJURY.text}`);

    await pressButton('Keep it');

    expect(server.getRequests(DELETE_ROUTE)).toEqual([]);
  });

  it('removes the item', async () => {
    const server = await renderMemory([INJURY]);
    server.on(DELETE_ROUTE, () => createMemoryChange());
    await pressButton(`Delete ${INJURY.text}`);

    await pressButton('Delete');

    await screen.findByText('Deleted from memory');
    expect(screen.queryByText(INJURY.text)).toBeNull();
  });

  it('says why it failed', async () => {
    await renderMemory([INJURY]);
    await pressButton(`Delete ${INJURY.text}`);

    await pressButton('Delete');

    expect(await screen.findByText(/can’t reach Loadstar/)).toBeOnTheScreen();
  });
});

describe('"Still hurt?"', () => {
  it('is not asked the day before the expiry date', async () => {
    await renderMemory([createMemoryItem({ expires_on: '2027-01-14' })]);

    expect(screen.queryByText('Still hurt?')).toBeNull();
  });

  it('is asked on the expiry date, although the cached status is active', async () => {
    await renderMemory([EXPIRED_INJURY]);

    expect(screen.getByText('Still hurt?')).toBeOnTheScreen();
  });

  it('renews the injury on Yes', async () => {
    const server = await renderMemory([EXPIRED_INJURY]);
    const item = { ...EXPIRED_INJURY, expires_on: '2027-01-27' };
    server.on(CHECK_ROUTE, () => createMemoryChange({ item }));

    await pressButton('Yes');

    await screen.findByText(/ask again on Wed 27 Jan/);
    await waitFor(() => expect(screen.queryByText('Still hurt?')).toBeNull());
  });

  it('offers the return proposal on No', async () => {
    const server = await renderMemory([EXPIRED_INJURY]);
    const proposal = createProposal({ title: 'Ease your knee back in' });
    server.on(CHECK_ROUTE, () => createMemoryChange({ proposal }));

    await pressButton('No');

    expect(await screen.findByText('Ease your knee back in')).toBeOnTheScreen();
  });
});
