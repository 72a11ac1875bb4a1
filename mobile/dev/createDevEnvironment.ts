import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/services/clock';
import type { Network } from '@/services/network';
import type { Reminders } from '@/services/reminders';
import type { KeyValueStorage } from '@/storage/keyValueStorage';
import { Repository } from '@/storage/Repository';
import type { AppServices } from '@/stores/AppServices';

import { FakeBilling, type FailureMode } from './FakeBilling';

export const CLOCK_OFFSET_KEY = 'moasori-dev:clockOffsetMs';
export const SLOW_STORAGE_DELAY_MS = 1000;

/** What the developer panel controls. Only `clockOffsetMs` survives a reload. */
export interface DevSettings {
  clockOffsetMs: number;
  isOffline: boolean;
  shouldFailWrites: boolean;
  isStorageSlow: boolean;
  shouldDenyNotifications: boolean;
  failureMode: FailureMode;
}

export type DevSettingsStore = StoreApi<DevSettings>;

export interface DevEnvironment {
  services: AppServices;
  billing: FakeBilling;
  settingsStore: DevSettingsStore;
}

type BaseServices = Omit<AppServices, 'billing'>;
type Operation<Arguments extends unknown[], Result> = (...args: Arguments) => Promise<Result>;

function wrapNetwork(network: Network, settingsStore: DevSettingsStore): Network {
  return {
    subscribe(listener) {
      let isDeviceOnline = true;
      const notifyListener = (): void =>
        listener(isDeviceOnline && !settingsStore.getState().isOffline);
      const unsubscribeFromSettings = settingsStore.subscribe(notifyListener);
      const unsubscribeFromNetwork = network.subscribe((isOnline) => {
        isDeviceOnline = isOnline;
        notifyListener();
      });
      return () => {
        unsubscribeFromSettings();
        unsubscribeFromNetwork();
      };
    },
  };
}

/** Returns `operation`, made to reject while the setting `settingName` is on. */
function injectFailure<Arguments extends unknown[], Result>(
  settingsStore: DevSettingsStore,
  settingName: 'isOffline' | 'shouldFailWrites',
  operation: Operation<Arguments, Result>,
): Operation<Arguments, Result> {
  return (...args) =>
    settingsStore.getState()[settingName]
      ? Promise.reject(new Error(`Simulated failure: ${settingName} is true.`))
      : operation(...args);
}

/** Returns `operation`, made to start late while `isStorageSlow` is on. */
function injectDelay<Arguments extends unknown[], Result>(
  settingsStore: DevSettingsStore,
  operation: Operation<Arguments, Result>,
): Operation<Arguments, Result> {
  return async (...args) => {
    if (settingsStore.getState().isStorageSlow) {
      await new Promise((resolve) => setTimeout(resolve, SLOW_STORAGE_DELAY_MS));
    }
    return operation(...args);
  };
}

function wrapStorage(storage: KeyValueStorage, settingsStore: DevSettingsStore): KeyValueStorage {
  function wrapWrite<Arguments extends unknown[]>(write: Operation<Arguments, void>): typeof write {
    return injectDelay(settingsStore, injectFailure(settingsStore, 'shouldFailWrites', write));
  }
  return {
    getAllKeys: () => storage.getAllKeys(),
    multiGet: injectDelay(settingsStore, storage.multiGet.bind(storage)),
    setItem: wrapWrite(storage.setItem.bind(storage)),
    multiSet: wrapWrite(storage.multiSet.bind(storage)),
    multiRemove: wrapWrite(storage.multiRemove.bind(storage)),
  };
}

function wrapReminders(reminders: Reminders, settingsStore: DevSettingsStore): Reminders {
  const isAllowed = (): boolean => !settingsStore.getState().shouldDenyNotifications;
  return {
    ...reminders,
    hasPermission: async () => isAllowed() && reminders.hasPermission(),
    requestPermission: async () => isAllowed() && reminders.requestPermission(),
  };
}

/** The fake starts from the stored entitlement, so that a reload keeps a test purchase. */
async function createBilling(services: BaseServices, clock: Clock): Promise<FakeBilling> {
  const { reportError } = services.crashReporter;
  const billing = new FakeBilling(clock);
  const repository = new Repository(services.storage, {
    getTime: clock.getTime,
    onCorruptValue: () => reportError(new Error('A stored value failed validation.')),
  });
  // The app shows its own screen for unreadable storage, so it must still start.
  const entitlement = await repository.readEntitlement().catch(reportError);
  if (entitlement?.active) {
    billing.setPurchase(entitlement.product, entitlement.expiresAt ?? undefined);
  }
  return billing;
}

/** Adds the fake store to `base`, and puts its services under the developer panel's control. */
export async function createDevEnvironment(base: BaseServices): Promise<DevEnvironment> {
  const [offsetEntry] = await base.storage.multiGet([CLOCK_OFFSET_KEY]);
  const settingsStore = createStore<DevSettings>(() => ({
    clockOffsetMs: Number(offsetEntry?.[1] ?? 0),
    isOffline: false,
    shouldFailWrites: false,
    isStorageSlow: false,
    shouldDenyNotifications: false,
    failureMode: 'none',
  }));
  const clock: Clock = {
    getTime: () => base.clock.getTime() + settingsStore.getState().clockOffsetMs,
    timeZone: base.clock.timeZone,
  };
  const billing = await createBilling(base, clock);

  settingsStore.subscribe(({ clockOffsetMs, isOffline, failureMode }, previous) => {
    billing.failureMode = isOffline ? 'offline' : failureMode;
    if (clockOffsetMs !== previous.clockOffsetMs) {
      base.storage
        .setItem(CLOCK_OFFSET_KEY, String(clockOffsetMs))
        .catch(base.crashReporter.reportError);
    }
  });

  const services: AppServices = {
    ...base,
    billing,
    clock,
    definitions: {
      fetchDefinitions: injectFailure(
        settingsStore,
        'isOffline',
        base.definitions.fetchDefinitions,
      ),
    },
    network: wrapNetwork(base.network, settingsStore),
    reminders: wrapReminders(base.reminders, settingsStore),
    storage: wrapStorage(base.storage, settingsStore),
  };
  return { services, billing, settingsStore };
}
