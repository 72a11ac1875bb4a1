import type { StudyDay } from '../time/studyDay';

export const CARD_STATES = ['new', 'learning', 'review', 'relearning', 'known'] as const;
export type CardState = (typeof CARD_STATES)[number];

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

export const REVIEW_KINDS = ['flip', 'build'] as const;
export type ReviewKind = (typeof REVIEW_KINDS)[number];

/** Times are epoch milliseconds. */
export interface Card {
  wordId: string;
  state: CardState;
  stability: number;
  difficulty: number;
  /** Meaningful only while `isScheduled(card)`. */
  due: number;
  lastReview: number | null;
  lastStudyDay: StudyDay | null;
  reps: number;
  lapses: number;
  romanizationVisible: boolean;
  learningStepIndex: number;
  consecutiveSuccessCount: number;
  /** The head of the word's review history. It survives a reset. */
  lastReviewId: string | null;
}

export interface ReviewLog {
  /** A decimal sequence number. */
  id: string;
  wordId: string;
  grade: Grade;
  kind: ReviewKind;
  reviewedAt: number;
  studyDay: StudyDay;
  elapsedDays: number;
  /** 0 for a learning step. */
  scheduledDays: number;
  durationMs: number;
  /** The same word's previous review. */
  previousReviewId: string | null;
}

export function createNewCard(wordId: string): Card {
  return {
    wordId,
    state: 'new',
    stability: 0,
    difficulty: 1,
    due: 0,
    lastReview: null,
    lastStudyDay: null,
    reps: 0,
    lapses: 0,
    romanizationVisible: true,
    learningStepIndex: 0,
    consecutiveSuccessCount: 0,
    lastReviewId: null,
  };
}

/** Returns `card` to the new state and keeps its review history. */
export function resetCard(card: Card): Card {
  return { ...createNewCard(card.wordId), lastReviewId: card.lastReviewId };
}

export function isScheduled({ state }: Pick<Card, 'state'>): boolean {
  return state !== 'new' && state !== 'known';
}

export function isInLearningStep(card: Card): boolean {
  return card.state === 'learning' || card.state === 'relearning';
}
