import { useStores } from '@/stores/AppContext';

import { useReminderSync } from '../reminder/useReminderSync';
import { useClockTicks } from './useClockTicks';
import { useForegroundEffect } from './useForegroundEffect';

/** A component of its own, so that its subscriptions do not re-render the navigator. */
export function BackgroundTasks(): null {
  useClockTicks();
  useForegroundEffect(useStores().audioStore.getState().detectVoice);
  useForegroundEffect(useStores().entitlementStore.getState().refreshEntitlement);
  useReminderSync();
  return null;
}
