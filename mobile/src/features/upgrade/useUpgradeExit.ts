import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/stores/AppContext';

import { getSessionHref, parseSessionMode } from '../session/sessionRoutes';
import { useSessionAccess } from '../session/useSessionAccess';
import { navigateBack } from '../shell/navigation';

/**
 * Leaves Upgrade after a successful transaction. With the `session` parameter it continues into
 * that session as soon as a plan is active, which a background refresh can also bring about.
 * Returns whether the screen is leaving.
 */
export function useUpgradeExit(hasTransactionSucceeded: boolean): boolean {
  const { haptics } = useServices();
  const { session } = useLocalSearchParams<{ session?: string }>();
  const isPaid = useSessionAccess() === 'paid';
  const shouldExit = session === undefined ? hasTransactionSucceeded : isPaid;

  useFocusEffect(
    useCallback(() => {
      if (!shouldExit) {
        return;
      }
      haptics.playHaptic('success');
      if (session === undefined) {
        navigateBack();
      } else {
        router.replace(getSessionHref(parseSessionMode(session)));
      }
    }, [haptics, session, shouldExit]),
  );
  return shouldExit;
}
