import { NO_ENTITLEMENT } from '@/domain/entitlement/entitlement';
import { DEFAULT_SETTINGS } from '@/domain/progress/settings';
import { createEmptySnapshot } from '@/storage/snapshot';

import { createBillingServices, getEntitlement } from '../../test/billingServices';
import {
  completeSession,
  getCurrentWordId,
  getProgress,
  gradeCurrentCard,
  launchStores,
  readSnapshot,
  waitForWrites,
} from '../../test/stores';

async function startFreeSession() {
  const services = createBillingServices();
  const stores = await launchStores(services);
  stores.sessionStore.getState().startSession(false);
  return {
    stores,
    /** Kills the app and returns whether the next launch can start a session. */
    async canStartAfterKill() {
      await waitForWrites(stores);
      return (await launchStores(services)).sessionStore.getState().startSession(false);
    },
  };
}

it('uses nothing in a session with no grade', async () => {
  const { stores, canStartAfterKill } = await startFreeSession();
  const { markCurrentKnown, presentationId, closeSession } = stores.sessionStore.getState();

  markCurrentKnown(presentationId);
  closeSession();

  expect(await canStartAfterKill()).toBe(true);
});

it('lets the free session run to its end after its first grade', async () => {
  const { stores } = await startFreeSession();

  expect(completeSession(stores)).toHaveLength(10);
});

it('does not repeat the free session after a kill at the second card', async () => {
  const { stores, canStartAfterKill } = await startFreeSession();

  gradeCurrentCard(stores, 'good');

  expect(getCurrentWordId(stores)).toBeDefined();
  expect(await canStartAfterKill()).toBe(false);
});

it('does not return the free session when its only grade is undone', async () => {
  const { stores, canStartAfterKill } = await startFreeSession();
  gradeCurrentCard(stores, 'good');

  stores.sessionStore.getState().undoLastAction();

  expect(await canStartAfterKill()).toBe(false);
});

it('does not return the free session on erase', async () => {
  const { stores, canStartAfterKill } = await startFreeSession();
  completeSession(stores);

  await stores.progressStore.getState().eraseProgress();

  expect(await canStartAfterKill()).toBe(false);
});

it('does not return the free session on importing a file from before it', async () => {
  const { stores, canStartAfterKill } = await startFreeSession();
  completeSession(stores);

  await stores.progressStore.getState().importProgress(createEmptySnapshot(DEFAULT_SETTINGS));

  expect(await canStartAfterKill()).toBe(false);
});

it('grants no entitlement on importing the progress of a paying learner', async () => {
  const payingStores = await launchStores(createBillingServices());
  await payingStores.entitlementStore.getState().purchaseProduct('lifetime');
  completeSession(payingStores);
  const stores = await launchStores(createBillingServices());

  await stores.progressStore.getState().importProgress(await readSnapshot(payingStores));

  expect(getEntitlement(stores)).toEqual(NO_ENTITLEMENT);
});

it('does not spend the free session on a paid one', async () => {
  const stores = await launchStores(createBillingServices());
  await stores.entitlementStore.getState().purchaseProduct('monthly');

  completeSession(stores);

  expect(getProgress(stores).settings.freeSessionUsed).toBe(false);
});
