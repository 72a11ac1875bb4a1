import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useStores } from '@/stores/AppContext';

export const WORD_QUERY_KEY = 'word';

/**
 * A query runs once, with or without a connection. Its result does not outlive the screen, since
 * storage is the only cache.
 */
export const WORD_QUERY_OPTIONS = {
  gcTime: 0,
  networkMode: 'always',
  retry: false,
  staleTime: Infinity,
} as const;

/** When an import or erase starts or ends, aborts the word queries and drops their results. */
export function useWordQueryReset(): void {
  const queryClient = useQueryClient();
  const { progressStore } = useStores();
  useEffect(
    () =>
      progressStore.subscribe((state, previousState) => {
        if (state.status !== previousState.status) {
          void queryClient.resetQueries({ queryKey: [WORD_QUERY_KEY] });
        }
      }),
    [progressStore, queryClient],
  );
}
