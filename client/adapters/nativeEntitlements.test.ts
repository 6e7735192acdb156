import { getBillingModule, type BillingModule } from '@/modules/billing';

import { StoreTimeoutError } from './entitlements';
import { createNativeEntitlements, QUERY_TIMEOUT_MS, SHEET_TIMEOUT_MS } from './nativeEntitlements';

jest.mock('@/modules/billing');

const MONTHLY = { id: 'loadstar_plus_monthly', displayPrice: '5,99 €', price: 5.99 };
const YEARLY = { id: 'loadstar_plus_yearly', displayPrice: '39,99 €', price: 39.99 };

function createEntitlements(overrides: Partial<BillingModule> = {}) {
  jest.mocked(getBillingModule).mockReturnValue({
    listPrices: async () => [MONTHLY, YEARLY],
    listPurchases: async () => [],
    purchase: async () => 'purchased',
    syncPurchases: async () => {},
    openManagement: async () => {},
    addListener: jest.fn(),
    ...overrides,
  });
  return createNativeEntitlements();
}

afterEach(() => jest.useRealTimers());

test.each([
  ['inactive', []],
  ['active', [{ isRenewing: true }]],
  ['ending', [{ isRenewing: false }]],
  ['active', [{ isRenewing: false }, { isRenewing: true }]],
])('the status is %s with purchases %j', async (expected, purchases) => {
  const entitlements = createEntitlements({ listPurchases: async () => purchases });

  expect(await entitlements.getStatus()).toBe(expected);
});

test.each([
  ['is unreachable', () => Promise.reject(new Error('Offline'))],
  ['sells nothing', async () => []],
])('no purchases do not mean inactive if the store %s', async (_case, listPrices) => {
  await expect(createEntitlements({ listPrices }).getStatus()).rejects.toThrow();
});

test('products have the store’s prices, with the yearly one first', async () => {
  expect(await createEntitlements().listProducts()).toEqual([
    { ...YEARLY, period: 'year' },
    { ...MONTHLY, period: 'month' },
  ]);
});

test('restoring reads the purchases after syncing them', async () => {
  const purchases: { isRenewing: boolean }[] = [];
  const entitlements = createEntitlements({
    listPurchases: async () => purchases,
    syncPurchases: async () => void purchases.push({ isRenewing: true }),
  });

  expect(await entitlements.restore()).toBe('active');
});

test.each([
  ['getStatus', QUERY_TIMEOUT_MS],
  ['purchase', SHEET_TIMEOUT_MS],
] as const)('%s times out after %i ms', async (method, timeoutMs) => {
  jest.useFakeTimers();
  const stall = () => new Promise<never>(() => {});
  const call = createEntitlements({ listPurchases: stall, purchase: stall })[method](YEARLY.id);

  jest.advanceTimersByTime(timeoutMs);

  await expect(call).rejects.toThrow(StoreTimeoutError);
});
