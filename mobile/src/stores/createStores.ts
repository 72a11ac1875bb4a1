import type { AppServices } from './AppServices';
import { createAudioStore, type AudioStore } from './audioStore';
import { createClockStore, type ClockStore } from './clockStore';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createProgressStore, type ProgressStore } from './progressStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createStorageStore, type StorageStore } from './storageStore';

export interface AppStores {
  audioStore: AudioStore;
  clockStore: ClockStore;
  entitlementStore: EntitlementStore;
  progressStore: ProgressStore;
  sessionStore: SessionStore;
  storageStore: StorageStore;
}

export function createStores(services: AppServices): AppStores {
  const storageStore = createStorageStore(services);
  const clockStore = createClockStore(services);
  const progressStore = createProgressStore(services, storageStore);
  const entitlementStore = createEntitlementStore(services, storageStore);
  return {
    audioStore: createAudioStore(services),
    clockStore,
    entitlementStore,
    progressStore,
    sessionStore: createSessionStore({ progressStore, entitlementStore, clockStore }),
    storageStore,
  };
}

/** Rejects if storage cannot be read; it can then be called again. */
export async function hydrateStores({ entitlementStore, progressStore }: AppStores): Promise<void> {
  await entitlementStore.getState().loadEntitlement();
  await progressStore.getState().loadProgress();
}
