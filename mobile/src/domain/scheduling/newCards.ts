import { getDailyTotals } from '../progress/dailyTotals';
import type { CardTable, Progress } from '../progress/progress';
import type { StudyDay } from '../time/studyDay';
import { TOPIK_LEVELS, type TopikLevel } from '../words/word';
import { WORD_ID_RANGES } from '../words/wordIds';

export function isWordNew(cards: CardTable, listNumber: number): boolean {
  const card = cards[listNumber];
  return card === undefined || card.state === 'new';
}

export function countNewWords(cards: CardTable, level: TopikLevel): number {
  const { first, last } = WORD_ID_RANGES[level];
  let newWordCount = 0;
  for (let listNumber = first; listNumber <= last; listNumber += 1) {
    if (isWordNew(cards, listNumber)) {
      newWordCount += 1;
    }
  }
  return newWordCount;
}

/** Yields the levels, from the starting level upward, that still have a new word. */
export function* iterateOpenLevels(progress: Progress): Generator<TopikLevel> {
  for (const level of TOPIK_LEVELS) {
    if (level >= progress.settings.startLevel && countNewWords(progress.cards, level) > 0) {
      yield level;
    }
  }
}

/** Returns how many more new cards the daily limit allows on `studyDay`. */
export function getNewCardAllowance(progress: Progress, studyDay: StudyDay): number {
  const { newCardCount } = getDailyTotals(progress.dailyTotals, studyDay);
  return Math.max(0, progress.settings.newPerDay - newCardCount);
}
