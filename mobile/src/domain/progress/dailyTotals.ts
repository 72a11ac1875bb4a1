import type { StudyDay } from '../time/studyDay';

export interface DailyTotals {
  studyDay: StudyDay;
  /** Every grade, including the first grade of a new card. */
  reviewCount: number;
  newCardCount: number;
  /** Grades of cards in the review state: the denominator of the recall rate. */
  recallAttemptCount: number;
  lapseCount: number;
  reviewDurationMs: number;
  lessonCount: number;
  lessonDurationMs: number;
}

export function createDailyTotals(studyDay: StudyDay): DailyTotals {
  return {
    studyDay,
    reviewCount: 0,
    newCardCount: 0,
    recallAttemptCount: 0,
    lapseCount: 0,
    reviewDurationMs: 0,
    lessonCount: 0,
    lessonDurationMs: 0,
  };
}

/** A day counts toward the streak when it has a grade or a completed lesson. */
export function hasActivity(totals: DailyTotals): boolean {
  return totals.reviewCount > 0 || totals.lessonCount > 0;
}

/** Returns where `studyDay` is, or belongs, in the ascending `history`. Recent days are fastest. */
export function findInsertionIndex(history: readonly DailyTotals[], studyDay: StudyDay): number {
  return history.findLastIndex((totals) => totals.studyDay < studyDay) + 1;
}

export function getDailyTotals(history: readonly DailyTotals[], studyDay: StudyDay): DailyTotals {
  const totals = history[findInsertionIndex(history, studyDay)];
  return totals?.studyDay === studyDay ? totals : createDailyTotals(studyDay);
}

/** Returns a copy of `history` with `totals` in place of that day. A day with no activity is dropped. */
export function replaceDailyTotals(
  history: readonly DailyTotals[],
  totals: DailyTotals,
): DailyTotals[] {
  const index = findInsertionIndex(history, totals.studyDay);
  const replacedCount = history[index]?.studyDay === totals.studyDay ? 1 : 0;
  const nextHistory = history.slice();
  nextHistory.splice(index, replacedCount, ...(hasActivity(totals) ? [totals] : []));
  return nextHistory;
}
