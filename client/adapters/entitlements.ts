import { z } from 'zod';

/** `ending` is a subscription that is paid for, but that will not renew. */
export const entitlementStatusSchema = z.enum(['active', 'ending', 'inactive']);

export type EntitlementStatus = z.infer<typeof entitlementStatusSchema>;

/** `pending` awaits a payment or a parent's approval, and grants nothing yet. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

export interface Product {
  id: string;
  period: 'year' | 'month';
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
  /** The amount of `displayPrice`, for comparing products. */
  price: number;
}

export class StoreTimeoutError extends Error {
  override name = 'StoreTimeoutError';
}

/**
 * The subscription, sold through the app store's own billing. A call rejects if the store refuses
 * it or is unreachable, and with StoreTimeoutError if the store does not answer.
 */
export interface Entitlements {
  getStatus(): Promise<EntitlementStatus>;
  /** Never resolves to an empty list. */
  listProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  restore(): Promise<EntitlementStatus>;
  /** Opens the store's page for changing or cancelling the subscription. */
  openManagement(): Promise<void>;
  /** Reports that the status may have changed, as after a renewal. Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
}
