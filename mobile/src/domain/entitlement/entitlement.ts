import { DAY_MS } from '../time/studyDay';

export const PRODUCTS = ['monthly', 'yearly', 'lifetime'] as const;
export type Product = (typeof PRODUCTS)[number];

export const GRACE_PERIOD_MS = 3 * DAY_MS;

/** The store's last answer. Times are epoch milliseconds. */
export interface Entitlement {
  product: Product | 'none';
  active: boolean;
  expiresAt: number | null;
  purchaseToken: string;
  lastVerified: number;
}

export const NO_ENTITLEMENT: Entitlement = {
  product: 'none',
  active: false,
  expiresAt: null,
  purchaseToken: '',
  lastVerified: 0,
};

/** A subscription that the store last reported as active lasts through the grace period. */
export function isEntitlementActive(entitlement: Entitlement, timestamp: number): boolean {
  if (!entitlement.active) {
    return false;
  }
  if (entitlement.product === 'lifetime') {
    return true;
  }
  return entitlement.expiresAt !== null && timestamp <= entitlement.expiresAt + GRACE_PERIOD_MS;
}

export type SessionAccess = 'paid' | 'free' | 'locked';

export function getSessionAccess(
  entitlement: Entitlement,
  freeSessionUsed: boolean,
  timestamp: number,
): SessionAccess {
  if (isEntitlementActive(entitlement, timestamp)) {
    return 'paid';
  }
  return freeSessionUsed ? 'locked' : 'free';
}
