import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { queryKeys } from '@/api/queryKeys';
import { useEntitlementQuery, useEntitlementUpdates, useIsLocked } from '@/api/subscription';
import { Text } from '@/components/ui';
import {
  createFakeEntitlements,
  createMemorySettings,
  type StoreSettings,
} from '@/dev/fakeEntitlements';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { SubscriptionScreen } from './SubscriptionScreen';

function LockProbe() {
  useEntitlementUpdates();
  const { data, status } = useEntitlementQuery();
  return <Text>{`${status}, ${data}, ${useIsLocked() ? 'locked' : 'unlocked'}`}</Text>;
}

async function renderWithStore(element: ReactElement, settings: Partial<StoreSettings> = {}) {
  const store = createMemorySettings({ entitlementStatus: 'inactive', ...settings });
  const entitlements = createFakeEntitlements(store);
  const { services } = await createSignedInServices({ adapters: { entitlements } });
  await renderWithProviders(element, services);
  return { store, entitlements };
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

describe('the lock', () => {
  test.each([
    [{ entitlementStatus: 'inactive' }, 'success, inactive, locked'],
    [{ entitlementStatus: 'active' }, 'success, active, unlocked'],
    [{ entitlementStatus: 'ending' }, 'success, ending, unlocked'],
    [{ isStoreReachable: false }, 'error, undefined, unlocked'],
  ] as const)('with %j is "%s"', async (settings, expected) => {
    await renderWithStore(<LockProbe />, settings);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test.each(['active', 'inactive'] as const)(
    'an unreachable store keeps the status %s and locks nothing',
    async (entitlementStatus) => {
      const { store } = await renderWithStore(<LockProbe />, { entitlementStatus });
      await screen.findByText(/^success/);

      await act(() => store.update({ isStoreReachable: false }));

      expect(await screen.findByText(`error, ${entitlementStatus}, unlocked`)).toBeOnTheScreen();
    },
  );

  test('a stored "inactive" locks nothing before the store answers', async () => {
    const first = await createSignedInServices();
    first.account.queryClient.setQueryData(queryKeys.entitlement, 'inactive');
    await first.account.cache.save();
    const { storage, secureStore } = first.services;
    const entitlements = {
      ...createFakeEntitlements(),
      getStatus: () => new Promise<never>(() => {}),
    };
    const { services } = await createSignedInServices({
      adapters: { storage, secureStore, entitlements },
    });

    await renderWithProviders(<LockProbe />, services);

    expect(await screen.findByText('success, inactive, unlocked')).toBeOnTheScreen();
  });
});

describe('the screen', () => {
  test.each([
    ['purchased', 'Renews automatically'],
    ['pending', 'Waiting for the payment'],
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'The purchase didn’t go through'],
    ['timeout', 'The store didn’t answer in time'],
  ] as const)('a purchase that ends as %s shows "%s"', async (purchaseResult, expected) => {
    await renderWithStore(<SubscriptionScreen />, { purchaseResult });

    await pressButton(/^Subscribe/);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('the selected plan is the one purchased', async () => {
    const { entitlements } = await renderWithStore(<SubscriptionScreen />);
    const purchase = jest.spyOn(entitlements, 'purchase');

    await fireEvent.press(await screen.findByRole('radio', { name: /^Monthly/ }));
    await pressButton('Subscribe for $5.99 a month');

    await screen.findByText('Renews automatically');
    expect(purchase).toHaveBeenCalledWith('loadstar_plus_monthly');
  });

  test('the yearly saving is rounded down', async () => {
    await renderWithStore(<SubscriptionScreen />);

    expect(await screen.findByText('Save 44%')).toBeOnTheScreen();
  });

  test.each([
    [{ entitlementStatus: 'active' }, 'Renews automatically'],
    [{ entitlementStatus: 'inactive' }, 'Nothing to restore'],
    [{ purchaseResult: 'failed' }, 'Restoring didn’t work'],
  ] as const)('restoring with %j shows "%s"', async (changes, expected) => {
    const { store } = await renderWithStore(<SubscriptionScreen />);
    await screen.findByText('Restore purchase');
    store.update(changes);

    await pressButton('Restore purchase');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a cancellation in the store shows on return', async () => {
    await renderWithStore(<SubscriptionScreen />, { entitlementStatus: 'active' });

    await pressButton('Manage subscription');

    expect(await screen.findByText('Plus is ending')).toBeOnTheScreen();
  });

  test('an unreachable store can be tried again', async () => {
    const { store } = await renderWithStore(<SubscriptionScreen />, { isStoreReachable: false });
    await screen.findByText('We can’t reach the store');
    store.update({ isStoreReachable: true });

    await pressButton('Try again');

    expect(await screen.findByText(/^Subscribe/)).toBeOnTheScreen();
  });
});
