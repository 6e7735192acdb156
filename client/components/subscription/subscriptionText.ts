import { StoreTimeoutError, type Product, type PurchaseOutcome } from '@/adapters/entitlements';
import type { Tone } from '@/components/ui';

export interface Notice {
  tone: Tone;
  title: string;
  message: string;
}

export const NOTICES = {
  pending: {
    tone: 'info',
    title: 'Waiting for the payment',
    message: 'Plus starts as soon as the store confirms it. You can leave this screen.',
  },
  cancelled: { tone: 'neutral', title: 'Purchase cancelled', message: 'You haven’t been charged.' },
  failed: {
    tone: 'danger',
    title: 'The purchase didn’t go through',
    message: 'Check your connection and your payment method, then try again.',
  },
  timeout: {
    tone: 'warning',
    title: 'The store didn’t answer in time',
    message: 'If you’ve paid, Plus will switch on by itself, or you can restore your purchase.',
  },
  nothingToRestore: {
    tone: 'neutral',
    title: 'Nothing to restore',
    message: 'The store account on this phone has no active subscription.',
  },
  restoreFailed: {
    tone: 'danger',
    title: 'Restoring didn’t work',
    message: 'Check your connection and your store account, then try again.',
  },
} satisfies Record<string, Notice>;

export function getPurchaseNotice(outcome: PurchaseOutcome): Notice | null {
  return outcome === 'purchased' ? null : NOTICES[outcome];
}

export function getErrorNotice(error: Error, failureNotice: Notice): Notice {
  return error instanceof StoreTimeoutError ? NOTICES.timeout : failureNotice;
}

export function formatPrice({ displayPrice, period }: Product): string {
  return `${displayPrice} a ${period}`;
}

/** The whole percentage that a yearly `product` saves on twelve months, or 0. */
export function computeSavingPercent(product: Product, products: Product[]): number {
  const monthlyPrice = products.find(({ period }) => period === 'month')?.price;
  if (product.period !== 'year' || !monthlyPrice) return 0;
  return Math.max(0, Math.floor(100 * (1 - product.price / (12 * monthlyPrice))));
}
