import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Progress } from '@/domain/progress/progress';
import type { Settings } from '@/domain/progress/settings';
import type { Moment } from '@/domain/time/studyDay';

import { useStores } from './AppContext';

/** Screens under a session stay mounted. Not subscribing them keeps their work out of each grade. */
function useStoreWhileFocused<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
): Value {
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? store.subscribe(listener) : () => undefined),
    [isFocused, store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

/** Returns the progress and the time, refreshed on each change and clock tick while focused. */
export function useProgress(): { progress: Progress; now: Moment } {
  const { progressStore, clockStore } = useStores();
  const isFocused = useIsFocused();
  const progress = useStoreWhileFocused(progressStore, (state) => state.progress);
  const tickCount = useStoreWhileFocused(clockStore, (state) => state.tickCount);
  return useMemo(
    () => ({ progress, now: progressStore.getState().getNow() }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a tick or focus rereads the clock
    [progress, progressStore, tickCount, isFocused],
  );
}

export function useSettings(): Settings {
  return useStore(useStores().progressStore, (state) => state.progress.settings);
}
