import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppServices } from './AppServices';

export interface ClockState {
  /** Increments when screens should read the clock again: each minute and on return to the app. */
  tickCount: number;
  advanceTick(): void;
  setForeground(isForeground: boolean): void;
  /** A clock in milliseconds that stops in the background. Only differences are meaningful. */
  getForegroundTime(): number;
}

export type ClockStore = StoreApi<ClockState>;

export function createClockStore({ clock }: AppServices): ClockStore {
  let backgroundDurationMs = 0;
  let backgroundStartTime: number | null = null;

  return createStore<ClockState>((set, get) => ({
    tickCount: 0,
    advanceTick: () => set({ tickCount: get().tickCount + 1 }),

    setForeground(isForeground) {
      if (!isForeground) {
        backgroundStartTime ??= clock.getTime();
      } else if (backgroundStartTime !== null) {
        backgroundDurationMs += clock.getTime() - backgroundStartTime;
        backgroundStartTime = null;
      }
      get().advanceTick();
    },

    getForegroundTime: () => (backgroundStartTime ?? clock.getTime()) - backgroundDurationMs,
  }));
}
