import { createSearchIndex, type SearchIndex } from '@/domain/search/createSearchIndex';
import { TOPIK_LEVELS, type TopikLevel } from '@/domain/words/word';

import { loadLevel } from './words';

let searchIndexes: readonly SearchIndex[] = [];

/** Returns the indexes built so far: one for each level, from level 1 upward. */
export function getSearchIndexes(): readonly SearchIndex[] {
  return searchIndexes;
}

/**
 * Builds the missing indexes and calls `onChange` after each. Loading a level, indexing it and the
 * render that `onChange` causes each take much of a frame, so each has a task of its own. Returns
 * the canceller.
 */
export function preloadSearchIndexes(onChange: () => void): () => void {
  let timer = setTimeout(reportChange);

  function reportChange(): void {
    const level = TOPIK_LEVELS[searchIndexes.length];
    if (level !== undefined) {
      timer = setTimeout(() => loadWords(level));
    }
    onChange();
  }

  function loadWords(level: TopikLevel): void {
    loadLevel(level);
    timer = setTimeout(() => indexWords(level));
  }

  function indexWords(level: TopikLevel): void {
    // A concurrent caller can have indexed `level` since it was loaded.
    if (searchIndexes.length < level) {
      searchIndexes = [...searchIndexes, createSearchIndex(loadLevel(level))];
    }
    timer = setTimeout(reportChange);
  }

  return () => clearTimeout(timer);
}
