import { useEffect } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@/domain/time/studyDay';
import { useServices, useStores } from '@/stores/AppContext';

/** Drives the clock store. Ticks fall on the minute, so counts change as soon as it is 04:00. */
export function useClockTicks(): void {
  const { clockStore } = useStores();
  const { clock } = useServices();

  useEffect(() => {
    const { advanceTick, setForeground } = clockStore.getState();
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick(): void {
      timer = setTimeout(
        () => {
          advanceTick();
          scheduleTick();
        },
        MINUTE_MS - (clock.getTime() % MINUTE_MS),
      );
    }
    scheduleTick();
    const subscription = AppState.addEventListener('change', (state) =>
      setForeground(state === 'active'),
    );
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, clockStore]);
}
