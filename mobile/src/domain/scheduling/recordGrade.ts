import { getDailyTotals } from '../progress/dailyTotals';
import { getCard, type Progress, type ProgressChange } from '../progress/progress';
import { MINUTE_MS, type Moment } from '../time/studyDay';
import type { Grade, ReviewKind } from './card';
import { packCard } from './packedCard';
import { scheduleCard } from './scheduleCard';

/** A card left open for longer was not being studied, and would distort the learner's pace. */
const MAX_REVIEW_DURATION_MS = 2 * MINUTE_MS;

export interface Answer {
  wordId: string;
  grade: Grade;
  kind: ReviewKind;
  durationMs: number;
}

export type GradeChange = Required<
  Pick<ProgressChange, 'cards' | 'addedReview' | 'dailyTotals' | 'counters'>
>;

/** Returns the card, log, totals and counter that one answer changes. */
export function recordGrade(progress: Progress, answer: Answer, now: Moment): GradeChange {
  const previousCard = getCard(progress.cards, answer.wordId);
  const { card, elapsedDays, scheduledDays } = scheduleCard(previousCard, answer.grade, now);
  const totals = getDailyTotals(progress.dailyTotals, now.studyDay);
  const durationMs = Math.min(Math.max(0, Math.round(answer.durationMs)), MAX_REVIEW_DURATION_MS);
  const reviewId = String(progress.counters.nextReviewId);

  return {
    cards: [packCard({ ...card, lastReviewId: reviewId })],
    addedReview: {
      id: reviewId,
      wordId: answer.wordId,
      grade: answer.grade,
      kind: answer.kind,
      reviewedAt: now.timestamp,
      studyDay: now.studyDay,
      elapsedDays,
      scheduledDays,
      durationMs,
      previousReviewId: previousCard.lastReviewId,
    },
    dailyTotals: {
      ...totals,
      reviewCount: totals.reviewCount + 1,
      newCardCount: totals.newCardCount + Number(previousCard.state === 'new'),
      recallAttemptCount: totals.recallAttemptCount + Number(previousCard.state === 'review'),
      lapseCount: totals.lapseCount + card.lapses - previousCard.lapses,
      reviewDurationMs: totals.reviewDurationMs + durationMs,
    },
    counters: { ...progress.counters, nextReviewId: progress.counters.nextReviewId + 1 },
  };
}
