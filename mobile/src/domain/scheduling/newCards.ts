import { getDailyTotals } from '../progress/dailyTotals';
import type { CardTable, Progress } from '../progress/progress';
import type { StudyDay } from '../time/studyDay';
import { TOPIK_LEVELS, type TopikLevel } from '../words/word';
import { WORD_ID_RANGES } from '../words/wordIds';
import { getCardState } from './packedCard';

export interface OpenLevel {
  level: TopikLevel;
  newWordCount: number;
}

function countNewWords(cards: CardTable, level: TopikLevel): number {
  const { first, last } = WORD_ID_RANGES[level];
  let newWordCount = 0;
  for (let listNumber = first; listNumber <= last; listNumber += 1) {
    if (getCardState(cards[listNumber]) === 'new') {
      newWordCount += 1;
    }
  }
  return newWordCount;
}

/** Yields each level, from the starting level upward, that still has a new word. */
export function* iterateOpenLevels({ cards, settings }: Progress): Generator<OpenLevel> {
  for (const level of TOPIK_LEVELS) {
    const newWordCount = level >= settings.startLevel ? countNewWords(cards, level) : 0;
    if (newWordCount > 0) {
      yield { level, newWordCount };
    }
  }
}

/** Returns how many more new cards the daily limit allows on `studyDay`. */
export function getNewCardAllowance(progress: Progress, studyDay: StudyDay): number {
  const { newCardCount } = getDailyTotals(progress.dailyTotals, studyDay);
  return Math.max(0, progress.settings.newPerDay - newCardCount);
}
