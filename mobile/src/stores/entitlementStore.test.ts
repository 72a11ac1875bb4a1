import { isEntitlementActive, NO_ENTITLEMENT } from '@/domain/entitlement/entitlement';
import { STORE_TIMEOUT_MS } from '@/services/billing';

import { SLOW_RESPONSE_MS } from '../../dev/FakeBilling';
import { createBillingServices, getEntitlement } from '../../test/billingServices';
import { launchStores, waitForWrites } from '../../test/stores';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchApp() {
  const services = createBillingServices();
  const stores = await launchStores(services);
  return {
    ...services,
    ...stores.entitlementStore.getState(),
    stores,
    isActive: () => isEntitlementActive(getEntitlement(stores), services.clock.getTime()),
    async readStoredEntitlement() {
      await waitForWrites(stores);
      return getEntitlement(await launchStores(services));
    },
  };
}

/** Returns a request that answers 'none' after one second. */
function answerNoneLater() {
  return new Promise<'none'>((resolve) => setTimeout(() => resolve('none'), 1000));
}

describe('purchaseProduct', () => {
  it('stores the purchase', async () => {
    const app = await launchApp();

    expect(await app.purchaseProduct('yearly')).toBe('entitled');

    expect(await app.readStoredEntitlement()).toMatchObject({
      product: 'yearly',
      active: true,
      lastVerified: app.clock.getTime(),
    });
  });

  it.each([
    ['cancel', 'cancelled'],
    ['refuse', 'unavailable'],
    ['offline', 'unavailable'],
  ] as const)('changes nothing in failure mode %s', async (failureMode, outcome) => {
    const app = await launchApp();
    app.billing.failureMode = failureMode;

    expect(await app.purchaseProduct('yearly')).toBe(outcome);
    expect(await app.readStoredEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  it('stores a purchase that completes after the timeout', async () => {
    const app = await launchApp();
    app.billing.failureMode = 'slow';

    void app.purchaseProduct('monthly');
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

    expect(await app.readStoredEntitlement()).toMatchObject({ product: 'monthly', active: true });
  });

  it('keeps lifetime when a subscription completes after it', async () => {
    const app = await launchApp();
    await app.purchaseProduct('lifetime');
    const purchase = { product: 'monthly', expiresAt: 1, purchaseToken: 'late' } as const;
    jest.spyOn(app.billing, 'purchase').mockResolvedValue(purchase);

    await app.purchaseProduct('monthly');

    expect(getEntitlement(app.stores).product).toBe('lifetime');
  });

  it('grants access while the write fails, and stores it on retry', async () => {
    const app = await launchApp();
    app.storage.failWritesAfter(0);

    await app.purchaseProduct('yearly');
    await jest.advanceTimersByTimeAsync(0);
    expect(app.isActive()).toBe(true);
    expect(app.stores.storageStore.getState().hasUnsavedChanges).toBe(true);

    app.storage.restoreWrites();
    expect(await app.readStoredEntitlement()).toMatchObject({ product: 'yearly', active: true });
  });
});

describe('refreshEntitlement', () => {
  it('takes a renewed expiry from the store', async () => {
    const app = await launchApp();
    await app.purchaseProduct('monthly');
    app.clock.advanceDays(40);
    app.billing.setPurchase('monthly');

    await app.refreshEntitlement();

    expect(app.isActive()).toBe(true);
  });

  it('ends the grace period when the store answers "none"', async () => {
    const app = await launchApp();
    await app.purchaseProduct('monthly');
    app.clock.advanceDays(31);

    await app.refreshEntitlement();

    expect(app.isActive()).toBe(false);
  });

  it.each(['slow', 'offline'] as const)(
    'keeps the last entitlement for exactly 3 days of grace while the store is %s',
    async (failureMode) => {
      const app = await launchApp();
      await app.purchaseProduct('monthly');
      app.clock.advanceDays(33);
      app.billing.failureMode = failureMode;

      void app.refreshEntitlement();
      await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

      expect(app.isActive()).toBe(true);
      app.clock.advanceTime(1);
      expect(app.isActive()).toBe(false);
    },
  );

  it('stops waiting for a slow store after 8 seconds', async () => {
    const app = await launchApp();
    app.billing.failureMode = 'slow';
    const onSettled = jest.fn();

    void app.refreshEntitlement().then(onSettled);

    await jest.advanceTimersByTimeAsync(7999);
    expect(onSettled).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onSettled).toHaveBeenCalled();
  });

  it.each(['purchaseProduct', 'restorePurchase', 'refreshEntitlement'] as const)(
    'discards an answer that is older than the result of %s',
    async (method) => {
      const app = await launchApp();
      jest.spyOn(app.billing, 'getStatus').mockImplementationOnce(answerNoneLater);
      void app.refreshEntitlement();
      app.billing.setPurchase('yearly');

      await app[method]('yearly');
      await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

      expect(await app.readStoredEntitlement()).toMatchObject({ product: 'yearly', active: true });
    },
  );
});

describe('restorePurchase', () => {
  it('reports an account that owns nothing', async () => {
    const app = await launchApp();

    expect(await app.restorePurchase()).toBe('nothingToRestore');
  });

  it('keeps the last entitlement when the store is unreachable', async () => {
    const app = await launchApp();
    await app.purchaseProduct('lifetime');
    app.billing.failureMode = 'offline';

    expect(await app.restorePurchase()).toBe('unavailable');
    expect(app.isActive()).toBe(true);
  });

  it('discards an answer that is older than a purchase', async () => {
    const app = await launchApp();
    jest.spyOn(app.billing, 'restore').mockImplementationOnce(answerNoneLater);
    void app.restorePurchase();

    await app.purchaseProduct('yearly');
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

    expect(app.isActive()).toBe(true);
  });
});
