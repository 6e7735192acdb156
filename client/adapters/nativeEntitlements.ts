import { getBillingModule } from '@/modules/billing';

import {
  StoreTimeoutError,
  type Entitlements,
  type EntitlementStatus,
  type Product,
} from './entitlements';

/** Both stores must sell auto-renewing subscriptions with these ids and periods. */
const PRODUCTS = [
  { id: 'loadstar_plus_yearly', period: 'year' },
  { id: 'loadstar_plus_monthly', period: 'month' },
] as const;
const PRODUCT_IDS = PRODUCTS.map(({ id }) => id);

export const QUERY_TIMEOUT_MS = 10_000;
/** For a call that shows the store's own sheet, where the user may have to enter a card. */
export const SHEET_TIMEOUT_MS = 180_000;

function enforceTimeout<Result>(call: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new StoreTimeoutError(`The store did not answer in ${timeoutMs} ms.`)),
      timeoutMs,
    );
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createNativeEntitlements(): Entitlements {
  const billing = getBillingModule();

  async function listProducts(): Promise<Product[]> {
    const prices = await enforceTimeout(billing.listPrices(PRODUCT_IDS), QUERY_TIMEOUT_MS);
    const products = PRODUCTS.flatMap((product) =>
      prices.filter(({ id }) => id === product.id).map((price) => ({ ...product, ...price })),
    );
    if (products.length === 0) throw new Error(`The store sells none of ${PRODUCT_IDS}.`);
    return products;
  }

  async function getStatus(): Promise<EntitlementStatus> {
    const purchases = await enforceTimeout(billing.listPurchases(PRODUCT_IDS), QUERY_TIMEOUT_MS);
    if (purchases.length > 0) {
      return purchases.some(({ isRenewing }) => isRenewing) ? 'active' : 'ending';
    }
    // Both stores list purchases from a cache, so an empty list does not show that they answered.
    await listProducts();
    return 'inactive';
  }

  return {
    getStatus,
    listProducts,
    purchase: (productId) => enforceTimeout(billing.purchase(productId), SHEET_TIMEOUT_MS),
    async restore() {
      await enforceTimeout(billing.syncPurchases(), SHEET_TIMEOUT_MS);
      return getStatus();
    },
    openManagement: () => billing.openManagement(),
    subscribe(listener) {
      const subscription = billing.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
  };
}
