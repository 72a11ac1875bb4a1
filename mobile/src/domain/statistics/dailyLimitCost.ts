import { WORD_COUNT } from '../words/wordIds';
import { estimateMinutes } from './pace';

const DAYS_PER_YEAR = 365;

// Fitted to a simulation with `scheduleCard`, in which 70% of new cards pass at once and reviews
// pass at the probability that FSRS predicts. The count includes first grades and repeats.
const REVIEWS_PER_DAILY_CARD_AFTER_YEAR = 12;
const REVIEW_GROWTH_EXPONENT = 0.4;

export interface DailyLimitCost {
  /** Days until the load below is reached: a year, or fewer if the word list ends first. */
  dayCount: number;
  dailyReviewCount: number;
  dailyMinutes: number;
  firstDayMinutes: number;
}

export function estimateDailyLimitCost(newPerDay: number, paceMs: number): DailyLimitCost {
  const dayCount = Math.min(DAYS_PER_YEAR, Math.ceil(WORD_COUNT / newPerDay));
  const growth = (dayCount / DAYS_PER_YEAR) ** REVIEW_GROWTH_EXPONENT;
  const dailyReviewCount = Math.round(newPerDay * REVIEWS_PER_DAILY_CARD_AFTER_YEAR * growth);
  return {
    dayCount,
    dailyReviewCount,
    dailyMinutes: estimateMinutes(dailyReviewCount, 0, paceMs),
    firstDayMinutes: estimateMinutes(0, newPerDay, paceMs),
  };
}
