import type { ExpoDevMenuItem } from 'expo-dev-client';

import type { StoreSettings, StoreSettingsSource } from '../fakeEntitlements';

const SCENARIOS: Record<string, Partial<StoreSettings>> = {
  subscribed: { entitlementStatus: 'active' },
  'a purchase succeeds': { purchaseResult: 'purchased' },
  'a purchase is pending': { purchaseResult: 'pending' },
  'a purchase is cancelled': { purchaseResult: 'cancelled' },
  'a purchase fails': { purchaseResult: 'failed' },
  'a purchase times out': { purchaseResult: 'timeout' },
  unreachable: { isStoreReachable: false },
};

/** Returns the development menu's items that control the fake store. */
export function createStoreMenuItems(source: StoreSettingsSource): ExpoDevMenuItem[] {
  return Object.entries(SCENARIOS).map(([name, changes]) => ({
    name: `Store: ${name}`,
    shouldCollapse: true,
    callback: () =>
      source.update({ entitlementStatus: 'inactive', isStoreReachable: true, ...changes }),
  }));
}
