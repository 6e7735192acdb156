import { fireEvent, screen } from '@testing-library/react-native';

import type { SyncResult } from '@/api/generated';
import { createWeighIn } from '@/api/weighIns';
import { FakeConnectivity } from '@/test/fakeAdapters';
import { MEAL_TIME } from '@/test/mealFactories';
import { setUpOutbox } from '@/test/outboxSetup';
import { renderWithProviders } from '@/test/renderWithProviders';
import { answerAllItems, applyAllItems, getSyncBodies } from '@/test/syncResponses';

import { SyncBanner } from './SyncBanner';
import { SyncScreen } from './SyncScreen';

const CONFLICT: Partial<SyncResult> = { status: 'conflict', revision: 3, message: 'Changed.' };

async function setUpConflict() {
  const context = await setUpOutbox();
  context.server.on('POST /sync', answerAllItems(CONFLICT));
  await context.outbox.saveSet(context.set);
  await context.outbox.flush();
  context.server.on('POST /sync', applyAllItems);
  return context;
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

describe('SyncBanner', () => {
  test('shows nothing when everything is synced', async () => {
    await renderWithProviders(<SyncBanner />, (await setUpOutbox()).services);

    expect(screen.queryByText(/./)).toBeNull();
  });

  test.each([
    [false, 'Offline · 1 change saved on this phone'],
    [true, 'Waiting to sync · 1 change saved on this phone'],
  ])('counts the waiting changes when isOnline is %s', async (isOnline, expectedText) => {
    const connectivity = new FakeConnectivity(isOnline);
    const { services, outbox, set } = await setUpOutbox({ adapters: { connectivity } });
    await outbox.saveSet(set);
    await outbox.flush();

    await renderWithProviders(<SyncBanner />, services);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('counts the changes that need attention', async () => {
    await renderWithProviders(<SyncBanner />, (await setUpConflict()).services);

    expect(screen.getByText('1 change needs attention')).toBeOnTheScreen();
  });
});

describe('SyncScreen', () => {
  test('"Keep mine" syncs the local value', async () => {
    const { services, server } = await setUpConflict();
    await renderWithProviders(<SyncScreen />, services);

    await pressButton('Keep mine');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(getSyncBodies(server)[1]?.items).toMatchObject([{ base_revision: 3 }]);
  });

  test('saving an edit of a weigh-in settles its conflict', async () => {
    const { services, server, outbox } = await setUpOutbox();
    server.on('POST /sync', answerAllItems(CONFLICT));
    await outbox.saveWeighIn(createWeighIn({ kg: 80 }, MEAL_TIME));
    await outbox.flush();
    server.on('POST /sync', applyAllItems);
    await renderWithProviders(<SyncScreen />, services);

    await pressButton('Edit');
    await pressButton('Save');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(getSyncBodies(server)[1]?.items).toMatchObject([{ base_revision: 3 }]);
  });

  test('discarding waits for a confirmation', async () => {
    const { services, outbox } = await setUpConflict();
    await renderWithProviders(<SyncScreen />, services);

    await pressButton('Discard');
    expect(outbox.getState().items).toHaveLength(1);
    await pressButton('Discard change');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});
