import type { Progress } from '../progress/progress';
import type { Moment } from '../time/studyDay';
import { summarizeCards, type CardSummary } from './summarizeCards';
import { summarizeHistory, type HistorySummary } from './summarizeHistory';

export type ProgressSummary = CardSummary & HistorySummary;

/** Computes the Progress tab's figures from the cards and the daily totals, never the review log. */
export function getProgressSummary(progress: Progress, now: Moment): ProgressSummary {
  return {
    ...summarizeCards(progress.cards, now),
    ...summarizeHistory(progress.dailyTotals, now.studyDay),
  };
}
