import { describeBillingContract } from '../test/billingContract';
import { createBillingServices } from '../test/billingServices';

describeBillingContract('FakeBilling', () => {
  const { billing, clock } = createBillingServices();
  return {
    billing,
    getTime: clock.getTime,
    advanceTimeTo: (timestamp) => clock.advanceTime(timestamp - clock.getTime()),
    reinstallApp() {
      billing.simulateReinstall();
      return billing;
    },
    cancelNextPurchase() {
      billing.failureMode = 'cancel';
    },
    disconnectStore() {
      billing.failureMode = 'offline';
    },
  };
});

it('reports no status after a reinstall', async () => {
  const { billing } = createBillingServices();
  await billing.purchase('yearly');

  billing.simulateReinstall();

  expect(await billing.getStatus()).toBe('none');
});

it('reports the product and expiry that a test sets', async () => {
  const { billing, clock } = createBillingServices();
  const expiresAt = clock.getTime() + 1;

  billing.setPurchase('monthly', expiresAt);

  expect(await billing.getStatus()).toMatchObject({ product: 'monthly', expiresAt });
});
