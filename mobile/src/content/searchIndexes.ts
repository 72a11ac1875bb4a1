import { createSearchIndex, type SearchIndex } from '@/domain/search/createSearchIndex';
import { TOPIK_LEVELS } from '@/domain/words/word';

import { loadLevel } from './words';

let searchIndexes: readonly SearchIndex[] = [];

/** Returns the indexes built so far: one for each level, from level 1 upward. */
export function getSearchIndexes(): readonly SearchIndex[] {
  return searchIndexes;
}

/**
 * Builds the missing indexes and calls `onChange` after each. On Hermes, loading a level and
 * indexing it each take up to a frame, so each runs in its own task. Returns the canceller.
 */
export function preloadSearchIndexes(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextLevel(): void {
    const level = TOPIK_LEVELS[searchIndexes.length];
    if (level === undefined) {
      return;
    }
    timer = setTimeout(() => {
      const words = loadLevel(level);
      timer = setTimeout(() => {
        // A concurrent caller can have indexed `level` since it was scheduled.
        if (searchIndexes.length < level) {
          searchIndexes = [...searchIndexes, createSearchIndex(words)];
        }
        onChange();
        scheduleNextLevel();
      });
    });
  }

  scheduleNextLevel();
  return () => clearTimeout(timer);
}
