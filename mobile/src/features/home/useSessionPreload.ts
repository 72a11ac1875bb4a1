import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { loadLevel } from '@/content/words';
import { listOpeningLevels } from '@/domain/session/sessionQueue';
import type { TopikLevel } from '@/domain/words/word';
import { useStores } from '@/stores/AppContext';

/** Long enough for Home's first frames and its transition. */
const PRELOAD_DELAY_MS = 500;

/** Loading a level takes most of a frame, so it is done before the tap, one level to a task. */
export function useSessionPreload(): void {
  const { progressStore } = useStores();
  useFocusEffect(
    useCallback(() => {
      function scheduleLevels([level, ...laterLevels]: readonly TopikLevel[]): void {
        if (level !== undefined) {
          timer = setTimeout(() => {
            loadLevel(level);
            scheduleLevels(laterLevels);
          });
        }
      }
      let timer = setTimeout(() => {
        const { progress, getNow } = progressStore.getState();
        scheduleLevels(listOpeningLevels(progress, getNow().timestamp));
      }, PRELOAD_DELAY_MS);
      return () => clearTimeout(timer);
    }, [progressStore]),
  );
}
