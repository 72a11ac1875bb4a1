import { createStore, type StoreApi } from 'zustand/vanilla';

import { NO_ENTITLEMENT, type Entitlement } from '@/domain/entitlement/entitlement';

import type { AppServices } from './AppServices';
import type { StorageStore } from './storageStore';

export interface EntitlementState {
  entitlement: Entitlement;
  loadEntitlement(): Promise<void>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore(
  _services: AppServices,
  storageStore: StorageStore,
): EntitlementStore {
  const { repository } = storageStore.getState();
  return createStore<EntitlementState>((set) => ({
    entitlement: NO_ENTITLEMENT,
    loadEntitlement: async () => set({ entitlement: await repository.readEntitlement() }),
  }));
}
