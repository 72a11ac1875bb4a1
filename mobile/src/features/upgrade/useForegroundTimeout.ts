import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls `onTimeout` after `timeoutMs` in the foreground without a break, while `isEnabled`. */
export function useForegroundTimeout(
  isEnabled: boolean,
  timeoutMs: number,
  onTimeout: () => void,
): void {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let timer = setTimeout(onTimeout, timeoutMs);
    function restartTimer(state: AppStateStatus): void {
      clearTimeout(timer);
      if (state === 'active') {
        timer = setTimeout(onTimeout, timeoutMs);
      }
    }
    const subscription = AppState.addEventListener('change', restartTimer);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [isEnabled, timeoutMs, onTimeout]);
}
