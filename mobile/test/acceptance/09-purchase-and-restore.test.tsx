import { screen } from '@testing-library/react-native';

import { createBillingServices, getEntitlement } from '../billingServices';
import { MemoryStorage } from '../fakes/MemoryStorage';
import { pressButton, renderApp, seedLearner } from '../renderApp';
import { completeSession } from '../stores';

it('starts the session after buying yearly, and restores the plan after a reinstall', async () => {
  const services = createBillingServices();
  await seedLearner(services, completeSession);
  services.clock.advanceDays(3);
  const app = await renderApp(services);
  await pressButton('Start session');
  await screen.findByText('$29.99');

  await pressButton('Buy yearly');

  expect(app.getPathname()).toBe('/session');
  expect(screen.getByText('Show answer')).toBeOnTheScreen();

  const { expiresAt } = getEntitlement(app.stores);
  app.unmount();
  services.billing.simulateReinstall();
  const reinstalledApp = await renderApp({ ...services, storage: new MemoryStorage() });
  await pressButton('I can already read');
  await pressButton('Settings');
  await pressButton(/Free plan/);
  expect(getEntitlement(reinstalledApp.stores)).toMatchObject({
    product: 'none',
    lastVerified: services.clock.getTime(),
  });

  await pressButton('Restore');

  expect(getEntitlement(reinstalledApp.stores)).toMatchObject({
    product: 'yearly',
    active: true,
    expiresAt,
  });
  expect(reinstalledApp.getPathname()).toBe('/settings');
});
