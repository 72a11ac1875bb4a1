import type { DailyTotals } from '../progress/dailyTotals';
import { MINUTE_MS } from '../time/studyDay';

const PACE_SAMPLE_DAY_COUNT = 14;
const DEFAULT_REVIEW_DURATION_MS = 8_000;
/** The default counts as this many reviews, so that a first short session cannot skew the pace. */
const DEFAULT_PACE_WEIGHT = 20;
/** A new card takes longer to read than a review, and often returns in the same session. */
const REVIEWS_PER_NEW_CARD = 2.5;

/** Returns the learner's mean time for one grade over the last study days, in milliseconds. */
export function getReviewPaceMs(history: readonly DailyTotals[]): number {
  let reviewCount = DEFAULT_PACE_WEIGHT;
  let durationMs = DEFAULT_PACE_WEIGHT * DEFAULT_REVIEW_DURATION_MS;
  for (const totals of history.slice(-PACE_SAMPLE_DAY_COUNT)) {
    reviewCount += totals.reviewCount;
    durationMs += totals.reviewDurationMs;
  }
  return durationMs / reviewCount;
}

/** Returns whole minutes, and at least 1 if there is any card. */
export function estimateMinutes(dueCount: number, newCount: number, paceMs: number): number {
  const reviewCount = dueCount + newCount * REVIEWS_PER_NEW_CARD;
  return reviewCount === 0 ? 0 : Math.max(1, Math.round((reviewCount * paceMs) / MINUTE_MS));
}
