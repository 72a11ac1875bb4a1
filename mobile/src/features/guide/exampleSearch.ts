import { loadLevel } from '@/content/words';
import { findExampleWords } from '@/domain/pronunciation/findExampleWords';
import type { SoundRuleId } from '@/domain/pronunciation/soundChange';
import { SOUND_GUIDE } from '@/domain/pronunciation/soundGuide';
import { TOPIK_LEVELS, type TopikLevel, type Word } from '@/domain/words/word';

/** With fewer examples than this, the search continues in the next nearest level. */
const MIN_EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_COUNT = 5;

export interface ExampleSearch {
  ruleId: SoundRuleId;
  words: readonly Word[];
  /** Nearest first. Empty once the search has ended. */
  pendingLevels: readonly TopikLevel[];
}

/** Of two levels at the same distance from `currentLevel`, the lower comes first. */
export function startExampleSearch(ruleId: SoundRuleId, currentLevel: TopikLevel): ExampleSearch {
  const getDistance = (level: TopikLevel): number => Math.abs(level - currentLevel);
  const pendingLevels = [...TOPIK_LEVELS].sort(
    (first, second) => getDistance(first) - getDistance(second) || first - second,
  );
  return { ruleId, words: [], pendingLevels };
}

/** Loads and scans one level. It skips the spellings that the page already shows. */
export function advanceExampleSearch(search: ExampleSearch): ExampleSearch {
  const { ruleId } = search;
  const [level, ...remainingLevels] = search.pendingLevels;
  if (level === undefined) {
    return search;
  }
  const shownSpellings = [SOUND_GUIDE[ruleId].example, ...search.words].map(
    ({ spelling }) => spelling,
  );
  const newWords = findExampleWords(loadLevel(level), ruleId, MAX_EXAMPLE_COUNT + 1).filter(
    ({ spelling }) => !shownSpellings.includes(spelling),
  );
  const words = [...search.words, ...newWords].slice(0, MAX_EXAMPLE_COUNT);
  return { ruleId, words, pendingLevels: words.length < MIN_EXAMPLE_COUNT ? remainingLevels : [] };
}
