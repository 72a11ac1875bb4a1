import { PRODUCTS } from '@/domain/entitlement/entitlement';
import { PurchaseCancelledError, type Billing } from '@/services/billing';

/** Drives a store's sandbox. Each harness starts with an account that owns nothing. */
export interface BillingHarness {
  billing: Billing;
  getTime(): number;
  /** Moves the store's clock to `timestamp`, with no renewal on the way. */
  advanceTimeTo(timestamp: number): void | Promise<void>;
  /** Returns the `Billing` of a new installation on the same account. */
  reinstallApp(): Billing | Promise<Billing>;
  cancelNextPurchase(): void;
  disconnectStore(): void;
}

/** States what the app relies on from any implementation of `Billing`. */
export function describeBillingContract(name: string, createHarness: () => BillingHarness) {
  describe(`${name} as Billing`, () => {
    let harness: BillingHarness;
    let billing: Billing;

    beforeEach(() => {
      harness = createHarness();
      billing = harness.billing;
    });

    it('lists each product once, with a formatted price', async () => {
      const offers = await billing.getProducts();

      expect(offers.map(({ product }) => product).sort()).toEqual([...PRODUCTS].sort());
      offers.forEach(({ price }) => expect(price).toMatch(/\p{Nd}/u));
    });

    it('answers "none" for an account that owns nothing', async () => {
      expect(await billing.getStatus()).toBe('none');
      expect(await billing.restore()).toBe('none');
    });

    it.each(['monthly', 'yearly'] as const)('sells %s with a future expiry', async (product) => {
      const purchase = await billing.purchase(product);

      expect(purchase).toMatchObject({ product, purchaseToken: expect.stringMatching(/./) });
      expect(purchase.expiresAt).toBeGreaterThan(harness.getTime());
    });

    it('sells lifetime with no expiry', async () => {
      expect(await billing.purchase('lifetime')).toEqual({
        product: 'lifetime',
        purchaseToken: expect.stringMatching(/./),
      });
    });

    it.each(PRODUCTS)('reports a %s purchase as the status', async (product) => {
      const purchase = await billing.purchase(product);

      expect(await billing.getStatus()).toEqual(purchase);
    });

    it.each(PRODUCTS)('restores %s in a new installation', async (product) => {
      const purchase = await billing.purchase(product);
      const reinstalledBilling = await harness.reinstallApp();

      expect(await reinstalledBilling.restore()).toEqual(purchase);
      expect(await reinstalledBilling.getStatus()).toEqual(purchase);
    });

    it('resolves a repeated purchase with the one already owned', async () => {
      const purchase = await billing.purchase('yearly');
      await harness.advanceTimeTo(harness.getTime() + 1000);

      expect(await billing.purchase('yearly')).toEqual(purchase);
    });

    it('reports lifetime in preference to a subscription', async () => {
      await billing.purchase('monthly');
      await billing.purchase('lifetime');

      expect(await billing.getStatus()).toMatchObject({ product: 'lifetime' });
    });

    it('answers "none" once a subscription has expired', async () => {
      const { expiresAt } = await billing.purchase('monthly');
      await harness.advanceTimeTo(expiresAt! + 1);

      expect(await billing.getStatus()).toBe('none');
      expect(await billing.restore()).toBe('none');
    });

    it('rejects a cancelled purchase with PurchaseCancelledError and sells nothing', async () => {
      harness.cancelNextPurchase();

      await expect(billing.purchase('yearly')).rejects.toBeInstanceOf(PurchaseCancelledError);
      expect(await billing.getStatus()).toBe('none');
    });

    it.each(['getProducts', 'getStatus', 'restore', 'purchase'] as const)(
      'rejects %s, and not as a cancellation, while the store is unreachable',
      async (method) => {
        harness.disconnectStore();

        await expect(billing[method]('yearly')).rejects.not.toBeInstanceOf(PurchaseCancelledError);
      },
    );
  });
}
