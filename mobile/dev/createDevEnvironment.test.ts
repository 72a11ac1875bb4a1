import { DAY_MS } from '@/domain/time/studyDay';

import { getEntitlement } from '../test/billingServices';
import { createFakeServices } from '../test/fakes/createFakeServices';
import { launchStores, waitForWrites } from '../test/stores';
import { createDevEnvironment, SLOW_STORAGE_DELAY_MS } from './createDevEnvironment';

afterEach(() => {
  jest.useRealTimers();
});

it('keeps a test purchase across a reload', async () => {
  const base = createFakeServices();
  const stores = await launchStores((await createDevEnvironment(base)).services);
  await stores.entitlementStore.getState().purchaseProduct('yearly');
  await waitForWrites(stores);

  const { billing } = await createDevEnvironment(base);

  const { expiresAt } = getEntitlement(stores);
  expect(await billing.getStatus()).toMatchObject({ product: 'yearly', expiresAt });
});

it('keeps the clock offset across a reload', async () => {
  const base = createFakeServices();
  const { services, settingsStore } = await createDevEnvironment(base);
  settingsStore.setState({ clockOffsetMs: DAY_MS });
  await launchStores(services);

  const reloaded = await createDevEnvironment(base);

  expect(reloaded.services.clock.getTime()).toBe(base.clock.getTime() + DAY_MS);
});

it('takes the network, the definitions and the store offline together', async () => {
  const { services, settingsStore } = await createDevEnvironment(createFakeServices());
  const listener = jest.fn();
  services.network.subscribe(listener);

  settingsStore.setState({ isOffline: true });

  const { signal } = new AbortController();
  expect(listener.mock.calls).toEqual([[true], [false]]);
  await expect(services.definitions.fetchDefinitions('1', signal)).rejects.toThrow('isOffline');
  await expect(services.billing.getStatus()).rejects.toThrow('offline');
});

it('fails storage writes only while shouldFailWrites is on', async () => {
  const { services, settingsStore } = await createDevEnvironment(createFakeServices());
  const stores = await launchStores(services);

  settingsStore.setState({ shouldFailWrites: true });
  stores.progressStore.getState().updateSettings({ newPerDay: 5 });
  expect(await waitForWrites(stores)).toBe(false);

  settingsStore.setState({ shouldFailWrites: false });
  expect(await waitForWrites(stores)).toBe(true);
});

it('delays a storage write while isStorageSlow is on', async () => {
  jest.useFakeTimers();
  const base = createFakeServices();
  const { services, settingsStore } = await createDevEnvironment(base);
  settingsStore.setState({ isStorageSlow: true });

  void services.storage.setItem('key', 'value');

  await jest.advanceTimersByTimeAsync(SLOW_STORAGE_DELAY_MS - 1);
  expect(base.storage.values.has('key')).toBe(false);
  await jest.runAllTimersAsync();
  expect(base.storage.values.has('key')).toBe(true);
});

it('refuses the notification permission while shouldDenyNotifications is on', async () => {
  const { services, settingsStore } = await createDevEnvironment(createFakeServices());

  settingsStore.setState({ shouldDenyNotifications: true });

  expect(await services.reminders.hasPermission()).toBe(false);
  expect(await services.reminders.requestPermission()).toBe(false);
});
