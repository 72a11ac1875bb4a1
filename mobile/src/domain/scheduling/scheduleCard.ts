import { fsrs, Rating, State, type Card as FsrsCard, type Grade as FsrsGrade } from 'ts-fsrs';

import { DAY_MS, getStudyDayStart, type Moment } from '../time/studyDay';
import type { Card, CardState, Grade } from './card';

export const MAX_INTERVAL_DAYS = 365;
const ROMANIZATION_STABILITY_DAYS = 7;
const ROMANIZATION_SUCCESS_COUNT = 3;

const scheduler = fsrs({
  request_retention: 0.9,
  maximum_interval: MAX_INTERVAL_DAYS,
  learning_steps: ['10m'],
  relearning_steps: ['10m'],
  enable_fuzz: false,
});

const FSRS_GRADES: Record<Grade, FsrsGrade> = {
  again: Rating.Again,
  hard: Rating.Hard,
  good: Rating.Good,
  easy: Rating.Easy,
};

const FSRS_STATES: Record<Exclude<CardState, 'known'>, State> = {
  new: State.New,
  learning: State.Learning,
  review: State.Review,
  relearning: State.Relearning,
};

const CARD_STATES_BY_FSRS_STATE: Record<State, CardState> = {
  [State.New]: 'new',
  [State.Learning]: 'learning',
  [State.Review]: 'review',
  [State.Relearning]: 'relearning',
};

export interface SchedulingResult {
  card: Card;
  elapsedDays: number;
  /** 0 when the card enters a learning step. */
  scheduledDays: number;
}

/**
 * ts-fsrs counts elapsed days by UTC date, so it receives a synthetic timeline on which the last
 * review is at the epoch and this one is exactly `elapsedDays` study days later.
 */
function toFsrsCard(card: Card): FsrsCard {
  if (card.state === 'known') {
    throw new Error('Cannot schedule a card whose state is "known".');
  }
  const isNew = card.state === 'new';
  return {
    state: FSRS_STATES[card.state],
    stability: isNew ? 0 : card.stability,
    difficulty: isNew ? 0 : card.difficulty,
    due: new Date(0),
    last_review: new Date(0),
    reps: card.reps,
    lapses: card.lapses,
    learning_steps: card.learningStepIndex,
    elapsed_days: 0,
    scheduled_days: 0,
  };
}

export function scheduleCard(card: Card, grade: Grade, now: Moment): SchedulingResult {
  // The lower bound covers a clock that was set back.
  const elapsedDays = Math.max(0, now.studyDay - (card.lastStudyDay ?? now.studyDay));
  const syntheticTime = elapsedDays * DAY_MS;
  const next = scheduler.next(toFsrsCard(card), syntheticTime, FSRS_GRADES[grade]).card;
  // ts-fsrs exceeds maximum_interval by up to two days to keep Hard, Good and Easy apart.
  const scheduledDays = Math.min(next.scheduled_days, MAX_INTERVAL_DAYS);
  const isSuccess = grade === 'good' || grade === 'easy';
  const consecutiveSuccessCount = isSuccess ? card.consecutiveSuccessCount + 1 : 0;

  return {
    elapsedDays,
    scheduledDays,
    card: {
      ...card,
      state: CARD_STATES_BY_FSRS_STATE[next.state],
      stability: next.stability,
      difficulty: next.difficulty,
      due:
        scheduledDays === 0
          ? now.timestamp + next.due.getTime() - syntheticTime
          : getStudyDayStart(now.studyDay + scheduledDays, now.timeZone),
      lastReview: now.timestamp,
      lastStudyDay: now.studyDay,
      reps: next.reps,
      lapses: next.lapses,
      learningStepIndex: next.learning_steps,
      consecutiveSuccessCount,
      romanizationVisible:
        card.romanizationVisible &&
        next.stability < ROMANIZATION_STABILITY_DAYS &&
        consecutiveSuccessCount < ROMANIZATION_SUCCESS_COUNT,
    },
  };
}

/** Returns the interval that `grade` would give, in milliseconds, for the grade buttons. */
export function previewInterval(card: Card, grade: Grade, now: Moment): number {
  const result = scheduleCard(card, grade, now);
  return result.scheduledDays * DAY_MS || result.card.due - now.timestamp;
}
