import { useSyncExternalStore } from 'react';

import { getSearchIndexes, preloadSearchIndexes } from '@/content/searchIndexes';
import type { SearchIndex } from '@/domain/search/createSearchIndex';
import { TOPIK_LEVELS } from '@/domain/words/word';

/** `indexes` grows by one level at a time after the first use, until `isLoading` is false. */
export function useSearchIndexes(): { indexes: readonly SearchIndex[]; isLoading: boolean } {
  const indexes = useSyncExternalStore(preloadSearchIndexes, getSearchIndexes);
  return { indexes, isLoading: indexes.length < TOPIK_LEVELS.length };
}
