import { TOPIK_LEVELS, type TopikLevel } from './word';

/** The official list numbers each level consecutively, so an id gives its level with no lookup. */
export const WORD_ID_RANGES: Record<TopikLevel, { first: number; last: number }> = {
  1: { first: 1, last: 735 },
  2: { first: 736, last: 1835 },
  3: { first: 1836, last: 3490 },
  4: { first: 3491, last: 5690 },
  5: { first: 5691, last: 8055 },
  6: { first: 8056, last: 10635 },
};

export const WORD_COUNT = WORD_ID_RANGES[6].last;

export function getLevelWordCount(level: TopikLevel): number {
  return WORD_ID_RANGES[level].last - WORD_ID_RANGES[level].first + 1;
}

/** Returns undefined for a `wordId` outside the list. */
export function findWordLevel(wordId: string): TopikLevel | undefined {
  const listNumber = Number(wordId);
  return TOPIK_LEVELS.find(
    (level) =>
      listNumber >= WORD_ID_RANGES[level].first && listNumber <= WORD_ID_RANGES[level].last,
  );
}
