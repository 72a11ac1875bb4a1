import { DAY_MS } from '../time/studyDay';

export const PRODUCTS = ['monthly', 'yearly', 'lifetime'] as const;
export type Product = (typeof PRODUCTS)[number];

export const GRACE_PERIOD_MS = 3 * DAY_MS;

export interface Purchase {
  product: Product;
  /** Epoch milliseconds. Absent for lifetime. */
  expiresAt?: number;
  purchaseToken: string;
}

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

/** A 'none' answer keeps the previous product and expiry, which tell "expired" from "free". */
export function applyStoreAnswer(
  previous: Entitlement,
  answer: Purchase | 'none',
  timestamp: number,
): Entitlement {
  if (answer === 'none') {
    return { ...previous, active: false, purchaseToken: '', lastVerified: timestamp };
  }
  const { product, expiresAt = null, purchaseToken } = answer;
  return { product, active: true, expiresAt, purchaseToken, lastVerified: timestamp };
}

type EntitlementStatus = 'free' | 'active' | 'grace' | 'expired' | 'lifetime';

/** The grace period applies only to a subscription that the store last reported as active. */
export function getEntitlementStatus(
  { product, active, expiresAt }: Entitlement,
  timestamp: number,
): EntitlementStatus {
  if (product === 'lifetime' && active) {
    return 'lifetime';
  }
  if (expiresAt === null) {
    return 'free';
  }
  if (!active || timestamp > expiresAt + GRACE_PERIOD_MS) {
    return 'expired';
  }
  return timestamp > expiresAt ? 'grace' : 'active';
}

export function isEntitlementActive(entitlement: Entitlement, timestamp: number): boolean {
  const status = getEntitlementStatus(entitlement, timestamp);
  return status !== 'free' && status !== 'expired';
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
