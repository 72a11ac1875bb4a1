import { getWordState, type CardTable } from '../progress/progress';
import type { CardState } from '../scheduling/card';
import type { TopikLevel, Word } from '../words/word';
import type { SearchIndex } from './createSearchIndex';
import { searchWords } from './searchWords';

/** A null `level` or `state` matches every word. */
export interface WordFilter {
  query: string;
  level: TopikLevel | null;
  state: CardState | null;
}

export const EMPTY_FILTER: WordFilter = { query: '', level: null, state: null };

/** Returns the words that match all of `filter`, best match first. Each index holds one level. */
export function filterWords(
  indexes: readonly SearchIndex[],
  cards: CardTable,
  { query, level, state }: WordFilter,
): Word[] {
  const levelIndexes = indexes.filter(
    ({ words }) => level === null || words[0]?.topikLevel === level,
  );
  const matches = searchWords(levelIndexes, query);
  return state === null
    ? matches
    : matches.filter((word) => getWordState(cards, word.id) === state);
}
