import { z } from 'zod';

import {
  entitlementStatusSchema,
  StoreTimeoutError,
  type Entitlements,
  type Product,
} from '../adapters/entitlements';

export const storeSettingsSchema = z.object({
  entitlementStatus: entitlementStatusSchema.default('active'),
  isStoreReachable: z.boolean().default(true),
  /** The list of products never resolves. */
  isStoreStalled: z.boolean().default(false),
  /** How a purchase ends. `failed` and `timeout` also apply to restoring. */
  purchaseResult: z
    .enum(['purchased', 'pending', 'cancelled', 'failed', 'timeout'])
    .default('purchased'),
});

export type StoreSettings = z.infer<typeof storeSettingsSchema>;

/** Where the fake keeps its state. */
export interface StoreSettingsSource {
  get(): StoreSettings;
  update(changes: Partial<StoreSettings>): void;
  subscribe(listener: () => void): () => void;
}

const PRODUCTS: Product[] = [
  { id: 'loadstar_plus_yearly', period: 'year', displayPrice: '$39.99', price: 39.99 },
  { id: 'loadstar_plus_monthly', period: 'month', displayPrice: '$5.99', price: 5.99 },
];

export function createMemorySettings(initial: Partial<StoreSettings> = {}): StoreSettingsSource {
  let settings = storeSettingsSchema.parse(initial);
  const listeners = new Set<() => void>();
  return {
    get: () => settings,
    update(changes) {
      settings = { ...settings, ...changes };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** A store that sells at made-up prices, and that `source` can make cancel, fail or time out. */
export function createFakeEntitlements(source = createMemorySettings()): Entitlements {
  function checkReachable(): void {
    if (!source.get().isStoreReachable) throw new Error('The fake store is unreachable.');
  }

  function getOutcome() {
    checkReachable();
    const { purchaseResult } = source.get();
    if (purchaseResult === 'failed') throw new Error('The fake store refused the request.');
    if (purchaseResult === 'timeout') throw new StoreTimeoutError('The fake store timed out.');
    return purchaseResult;
  }

  return {
    async getStatus() {
      checkReachable();
      return source.get().entitlementStatus;
    },
    async listProducts() {
      checkReachable();
      if (source.get().isStoreStalled) await new Promise(() => {});
      return PRODUCTS;
    },
    async purchase() {
      const outcome = getOutcome();
      if (outcome === 'purchased') source.update({ entitlementStatus: 'active' });
      return outcome;
    },
    async restore() {
      getOutcome();
      return source.get().entitlementStatus;
    },
    // Acts as a user who turns renewal off, or back on.
    async openManagement() {
      checkReachable();
      const { entitlementStatus } = source.get();
      if (entitlementStatus === 'inactive') return;
      source.update({ entitlementStatus: entitlementStatus === 'active' ? 'ending' : 'active' });
    },
    subscribe: source.subscribe,
  };
}
