import type { Product, Purchase } from '@/domain/entitlement/entitlement';

/** A store that has not answered after this long is treated as unavailable. */
export const STORE_TIMEOUT_MS = 8000;

export interface ProductOffer {
  product: Product;
  /** Localized by the store, with its currency. */
  price: string;
}

export class PurchaseCancelledError extends Error {}

/**
 * Each method rejects when the store is unreachable or refuses. An implementation must pass
 * `describeBillingContract` in test/billingContract.ts.
 */
export interface Billing {
  getProducts(): Promise<ProductOffer[]>;
  /** Rejects with `PurchaseCancelledError` when the learner closes the store's sheet. */
  purchase(product: Product): Promise<Purchase>;
  /** Returns the active purchase of the learner's store account. */
  restore(): Promise<Purchase | 'none'>;
  /** Returns the active purchase that the store knows for this installation. */
  getStatus(): Promise<Purchase | 'none'>;
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('This build has no store implementation of Billing.'));
}

export const unavailableBilling: Billing = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getStatus: rejectAsUnavailable,
};
