import { getDailyTotals } from '../progress/dailyTotals';
import {
  getCard,
  getPackedCard,
  getWordState,
  type Progress,
  type ProgressChange,
  type SessionRecord,
} from '../progress/progress';
import { isInLearningStep, type Grade } from '../scheduling/card';
import { getNewCardAllowance } from '../scheduling/newCards';
import { getCardState, markCardKnown, unpackCard } from '../scheduling/packedCard';
import { recordGrade, type Answer } from '../scheduling/recordGrade';
import type { Moment } from '../time/studyDay';
import {
  addLearningItem,
  advanceQueue,
  listDueItems,
  listNewItems,
  type LevelLoader,
  type SessionQueue,
} from './sessionQueue';

export interface Session {
  record: SessionRecord;
  queue: SessionQueue;
  gradeCounts: Record<Grade, number>;
  /** The words that this session introduced, in order. */
  newWordIds: readonly string[];
  knownCount: number;
  /** Foreground time spent on graded cards. */
  durationMs: number;
  /** The session before the last action, and the change that reverts that action. */
  undo: { session: Session; change: ProgressChange } | null;
}

export interface SessionOptions {
  isFree: boolean;
  isReviewsOnly: boolean;
}

/** The result of an action: the next session and what to save. */
export interface SessionTransition {
  session: Session;
  change: ProgressChange;
}

export function createSession(
  progress: Progress,
  loadLevel: LevelLoader,
  { isFree, isReviewsOnly }: SessionOptions,
  now: Moment,
): Session {
  const newCount = isReviewsOnly ? 0 : getNewCardAllowance(progress, now.studyDay);
  const upcoming = [
    ...listDueItems(progress, now.timestamp),
    ...listNewItems(progress, loadLevel, newCount),
  ];
  const id = String(progress.counters.nextSessionId);
  return {
    record: { id, startedAt: now.timestamp, endedAt: null, reviews: 0, newCards: 0, isFree },
    queue: advanceQueue({ upcoming, learning: [] }, now.timestamp),
    gradeCounts: { again: 0, hard: 0, good: 0, easy: 0 },
    newWordIds: [],
    knownCount: 0,
    durationMs: 0,
    undo: null,
  };
}

/**
 * A queued card can stop being gradable while the session is open: another screen marks it known,
 * or a clock or limit change exhausts the allowance.
 */
export function isGradable(progress: Progress, wordId: string, now: Moment): boolean {
  const state = getWordState(progress.cards, wordId);
  return state === 'new' ? getNewCardAllowance(progress, now.studyDay) > 0 : state !== 'known';
}

/** Advances past ungradable cards. A new word that is known uses no allowance, so another follows. */
export function skipUngradableCards(
  session: Session,
  progress: Progress,
  loadLevel: LevelLoader,
  now: Moment,
): Session {
  let { queue } = session;
  while (queue.current && !isGradable(progress, queue.current.wordId, now)) {
    const { state, reps } = getCard(progress.cards, queue.current.wordId);
    const replacementCount = state === 'known' && reps === 0 ? 1 : 0;
    const replacements = listNewItems(progress, loadLevel, replacementCount, queue.upcoming);
    const upcoming = [...queue.upcoming, ...replacements];
    queue = advanceQueue({ upcoming, learning: queue.learning }, now.timestamp);
  }
  return { ...session, queue };
}

export function gradeCard(
  session: Session,
  progress: Progress,
  answer: Answer,
  now: Moment,
): SessionTransition {
  const previousCard = getPackedCard(progress.cards, answer.wordId);
  const isNew = getCardState(previousCard) === 'new';
  const gradeChange = recordGrade(progress, answer, now);
  const record = {
    ...session.record,
    reviews: session.record.reviews + 1,
    newCards: session.record.newCards + Number(isNew),
  };
  const change: ProgressChange = {
    ...gradeChange,
    session: record,
    counters: { ...gradeChange.counters, nextSessionId: Number(record.id) + 1 },
  };
  // Stored with the first grade, so that killing the app cannot repeat the free session.
  if (record.isFree && !progress.settings.freeSessionUsed) {
    change.settings = { ...progress.settings, freeSessionUsed: true };
  }

  const queue = gradeChange.cards
    .map(unpackCard)
    .filter(isInLearningStep)
    .reduce((result, card) => addLearningItem(result, card.wordId, card.due), session.queue);
  const undoChange: ProgressChange = {
    cards: [previousCard],
    removedReviewId: gradeChange.addedReview.id,
    dailyTotals: getDailyTotals(progress.dailyTotals, now.studyDay),
    session: session.record,
    counters: progress.counters,
  };
  return {
    change,
    session: {
      ...session,
      record,
      queue: advanceQueue(queue, now.timestamp),
      gradeCounts: {
        ...session.gradeCounts,
        [answer.grade]: session.gradeCounts[answer.grade] + 1,
      },
      newWordIds: isNew ? [...session.newWordIds, answer.wordId] : session.newWordIds,
      durationMs: session.durationMs + gradeChange.addedReview.durationMs,
      undo: { session, change: undoChange },
    },
  };
}

/** Marks the new card `wordId` as known. `skipUngradableCards` then replaces it. */
export function markNewCardKnown(
  session: Session,
  progress: Progress,
  wordId: string,
): SessionTransition {
  const previousCard = getPackedCard(progress.cards, wordId);
  return {
    change: { cards: [markCardKnown(previousCard)] },
    session: {
      ...session,
      knownCount: session.knownCount + 1,
      undo: { session, change: { cards: [previousCard] } },
    },
  };
}

export function endSession(session: Session, now: Moment): SessionTransition {
  const record = { ...session.record, endedAt: now.timestamp };
  return { session: { ...session, record }, change: record.reviews > 0 ? { session: record } : {} };
}
