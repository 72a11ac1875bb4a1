import { createSearchIndex, type SearchIndex } from '@/domain/search/createSearchIndex';
import { TOPIK_LEVELS } from '@/domain/words/word';

import { loadLevel } from './words';

let searchIndexes: readonly SearchIndex[] = [];

/** Returns the indexes built so far: one for each level, from level 1 upward. */
export function getSearchIndexes(): readonly SearchIndex[] {
  return searchIndexes;
}

/**
 * Builds the missing indexes and calls `onChange` after each. Indexing a level takes most of a
 * frame, so it has a task of its own; the render that `onChange` causes shares the next level's
 * load. Returns the canceller.
 */
export function preloadSearchIndexes(onChange: () => void): () => void {
  let timer = setTimeout(loadNextLevel);

  function loadNextLevel(): void {
    const level = TOPIK_LEVELS[searchIndexes.length];
    if (level !== undefined) {
      const words = loadLevel(level);
      timer = setTimeout(() => {
        // A concurrent caller can have indexed `level` since it was loaded.
        if (searchIndexes.length < level) {
          searchIndexes = [...searchIndexes, createSearchIndex(words)];
        }
        timer = setTimeout(loadNextLevel);
      });
    }
    onChange();
  }

  return () => clearTimeout(timer);
}
