import { useCallback, useEffect } from 'react';

import { useServices, useStores } from '@/stores/AppContext';
import type { ProgressState } from '@/stores/progressStore';

import { useForegroundEffect } from '../shell/useForegroundEffect';
import { syncReminders } from './syncReminders';

function shouldSyncReminders(state: ProgressState, previousState: ProgressState): boolean {
  const { settings, dailyTotals } = state.progress;
  const previousProgress = previousState.progress;
  const wasReplaced = state.status === 'ready' && previousState.status !== 'ready';
  return (
    wasReplaced ||
    settings.reminderMinuteOfDay !== previousProgress.settings.reminderMinuteOfDay ||
    // The length changes with a day's first study and with its undo, but not with later grades.
    dailyTotals.length !== previousProgress.dailyTotals.length
  );
}

/** Keeps the scheduled reminders current. Mount it once, after progress has loaded. */
export function useReminderSync(): void {
  const services = useServices();
  const { progressStore } = useStores();
  const runSync = useCallback(
    () => syncReminders(services, progressStore),
    [services, progressStore],
  );

  useForegroundEffect(runSync);
  useEffect(
    () =>
      progressStore.subscribe((state, previousState) => {
        if (shouldSyncReminders(state, previousState)) {
          void runSync();
        }
      }),
    [progressStore, runSync],
  );
}
