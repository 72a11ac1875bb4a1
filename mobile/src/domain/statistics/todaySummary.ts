import type { Progress } from '../progress/progress';
import { filterDueCards } from '../scheduling/dueCards';
import { getNewCardAllowance, iterateOpenLevels, type OpenLevel } from '../scheduling/newCards';
import type { Moment } from '../time/studyDay';
import type { TopikLevel } from '../words/word';
import { getLevelWordCount } from '../words/wordIds';
import { estimateMinutes, getReviewPaceMs } from './pace';
import { getCurrentStreak } from './streak';

/** From this estimate on, a day is well over its ten minutes. */
const LONG_DAY_MINUTES = 15;

export interface TodaySummary {
  dueCount: number;
  /** The remaining allowance, limited by the words that are still new. */
  newCount: number;
  estimatedMinutes: number;
  reviewsOnlyMinutes: number;
  isLongDay: boolean;
  shouldOfferReviewsOnly: boolean;
  streakDayCount: number;
  /** The level of the next new card, or 6 after the last word. */
  currentLevel: TopikLevel;
  /** Words of `currentLevel` that are no longer new. */
  startedWordCount: number;
  isListFinished: boolean;
}

/** Computes Home's figures from the cards alone, so it loads no word list. */
export function getTodaySummary(progress: Progress, now: Moment): TodaySummary {
  const allowance = getNewCardAllowance(progress, now.studyDay);
  let firstOpenLevel: OpenLevel | undefined;
  let newWordCount = 0;
  for (const openLevel of iterateOpenLevels(progress)) {
    firstOpenLevel ??= openLevel;
    newWordCount += openLevel.newWordCount;
    if (newWordCount >= allowance) {
      break;
    }
  }

  const currentLevel = firstOpenLevel?.level ?? 6;
  const dueCount = filterDueCards(progress.cards, now.timestamp).length;
  const newCount = Math.min(allowance, newWordCount);
  const paceMs = getReviewPaceMs(progress.dailyTotals);
  const estimatedMinutes = estimateMinutes(dueCount, newCount, paceMs);
  const isLongDay = estimatedMinutes >= LONG_DAY_MINUTES;
  return {
    dueCount,
    newCount,
    estimatedMinutes,
    reviewsOnlyMinutes: estimateMinutes(dueCount, 0, paceMs),
    isLongDay,
    shouldOfferReviewsOnly: isLongDay && dueCount > 0 && newCount > 0,
    streakDayCount: getCurrentStreak(progress.dailyTotals, now.studyDay),
    currentLevel,
    startedWordCount: getLevelWordCount(currentLevel) - (firstOpenLevel?.newWordCount ?? 0),
    isListFinished: firstOpenLevel === undefined,
  };
}
