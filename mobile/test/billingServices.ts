import type { AppStores } from '@/stores/createStores';

import { FakeBilling } from '../dev/FakeBilling';
import { createFakeServices } from './fakes/createFakeServices';
import { FakeClock } from './fakes/FakeClock';

/** The fake services with a working store. */
export function createBillingServices() {
  const clock = new FakeClock();
  return createFakeServices({ clock, billing: new FakeBilling(clock) });
}

export function getEntitlement(stores: AppStores) {
  return stores.entitlementStore.getState().entitlement;
}
