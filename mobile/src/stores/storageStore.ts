import { createStore, type StoreApi } from 'zustand/vanilla';

import { Repository } from '@/storage/Repository';

import type { AppServices } from './AppServices';

export interface StorageState {
  repository: Repository;
  /** True while a write that failed is waiting in the queue. */
  hasUnsavedChanges: boolean;
  /** True after a corrupt value was set aside, until the learner dismisses the notice. */
  hasCorruptData: boolean;
  /** Records the outcome of a repository write. Resolves to whether it was stored. */
  trackWrite(write: Promise<void>): Promise<boolean>;
  retryWrites(): Promise<boolean>;
  dismissCorruptionNotice(): void;
}

export type StorageStore = StoreApi<StorageState>;

export function createStorageStore({ storage, clock, crashReporter }: AppServices): StorageStore {
  return createStore<StorageState>((set, get) => ({
    repository: new Repository(storage, {
      getTime: () => clock.getTime(),
      onCorruptValue() {
        crashReporter.reportError(new Error('A stored value failed validation.'));
        set({ hasCorruptData: true });
      },
    }),
    hasUnsavedChanges: false,
    hasCorruptData: false,

    async trackWrite(write) {
      try {
        await write;
        set({ hasUnsavedChanges: false });
        return true;
      } catch (error) {
        crashReporter.reportError(error);
        set({ hasUnsavedChanges: true });
        return false;
      }
    },

    retryWrites: () => get().trackWrite(get().repository.retryWrites()),
    dismissCorruptionNotice: () => set({ hasCorruptData: false }),
  }));
}
