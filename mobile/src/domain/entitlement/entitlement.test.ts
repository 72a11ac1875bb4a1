import fc from 'fast-check';

import { DAY_MS } from '../time/studyDay';
import {
  applyStoreAnswer,
  getEntitlementStatus,
  isEntitlementActive,
  NO_ENTITLEMENT,
  PRODUCTS,
  type Product,
} from './entitlement';

const EXPIRES_AT = Date.parse('2027-03-01T00:00Z');

function createEntitlement(product: Product) {
  const expiresAt = product === 'lifetime' ? undefined : EXPIRES_AT;
  return applyStoreAnswer(NO_ENTITLEMENT, { product, expiresAt, purchaseToken: 'token' }, 0);
}

it.each([
  [0, 'active', true],
  [1, 'grace', true],
  [3 * DAY_MS, 'grace', true],
  [3 * DAY_MS + 1, 'expired', false],
])('reports a subscription %i ms after its expiry as %s', (offsetMs, status, isActive) => {
  const entitlement = createEntitlement('monthly');

  expect(getEntitlementStatus(entitlement, EXPIRES_AT + offsetMs)).toBe(status);
  expect(isEntitlementActive(entitlement, EXPIRES_AT + offsetMs)).toBe(isActive);
});

it('never expires lifetime', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), (timestamp) =>
      isEntitlementActive(createEntitlement('lifetime'), timestamp),
    ),
  );
});

it('gives no grace to any product after the store answers "none"', () => {
  const timestamps = fc.integer({ min: EXPIRES_AT - DAY_MS, max: EXPIRES_AT + 4 * DAY_MS });
  fc.assert(
    fc.property(fc.constantFrom(...PRODUCTS), timestamps, (product, timestamp) => {
      const entitlement = applyStoreAnswer(createEntitlement(product), 'none', timestamp);
      return !isEntitlementActive(entitlement, timestamp);
    }),
  );
});

it.each([
  ['yearly', 'expired'],
  ['lifetime', 'free'],
] as const)('reports a revoked %s purchase as %s', (product, status) => {
  const entitlement = applyStoreAnswer(createEntitlement(product), 'none', 0);

  expect(getEntitlementStatus(entitlement, 0)).toBe(status);
});
