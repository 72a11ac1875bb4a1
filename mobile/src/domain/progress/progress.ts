import {
  countCompletedLessons,
  EMPTY_COURSE_PROGRESS,
  LESSON_COUNT,
  type CourseProgress,
} from '../course/lessonProgress';
import type { Card, CardState, ReviewLog } from '../scheduling/card';
import {
  createPackedCard,
  getCardState,
  getListNumber,
  needsRecord,
  unpackCard,
  type PackedCard,
} from '../scheduling/packedCard';
import { getStudyDay, type Moment, type TimeZone } from '../time/studyDay';
import { WORD_COUNT } from '../words/wordIds';
import { getDailyTotals, hasActivity, replaceDailyTotals, type DailyTotals } from './dailyTotals';
import { DEFAULT_SETTINGS, type Settings } from './settings';

export interface SessionRecord {
  /** A decimal sequence number. */
  id: string;
  startedAt: number;
  /** Null if the app was closed during the session. */
  endedAt: number | null;
  reviews: number;
  newCards: number;
  isFree: boolean;
}

/** The next unused sequence numbers. */
export interface IdCounters {
  nextReviewId: number;
  nextSessionId: number;
}

/** Indexed by list number. A word with no entry is new. */
export type CardTable = readonly (PackedCard | undefined)[];

/** Everything that stays in memory. Review logs and session records stay in storage. */
export interface Progress {
  cards: CardTable;
  /** Ascending by study day; only days with activity. */
  dailyTotals: readonly DailyTotals[];
  course: CourseProgress;
  settings: Settings;
  counters: IdCounters;
}

/** One atomic change. Each field replaces the record with the same id. */
export interface ProgressChange {
  cards?: readonly PackedCard[];
  dailyTotals?: DailyTotals;
  addedReview?: ReviewLog;
  removedReviewId?: string;
  /** A record with no reviews is deleted. */
  session?: SessionRecord;
  course?: CourseProgress;
  settings?: Settings;
  counters?: IdCounters;
}

export function createCardTable(): (PackedCard | undefined)[] {
  return new Array<PackedCard | undefined>(WORD_COUNT + 1).fill(undefined);
}

export function createEmptyProgress(): Progress {
  return {
    cards: createCardTable(),
    dailyTotals: [],
    course: EMPTY_COURSE_PROGRESS,
    settings: DEFAULT_SETTINGS,
    counters: { nextReviewId: 0, nextSessionId: 0 },
  };
}

export function getPackedCard(cards: CardTable, wordId: string): PackedCard {
  const listNumber = Number(wordId);
  return cards[listNumber] ?? createPackedCard(listNumber);
}

export function getCard(cards: CardTable, wordId: string): Card {
  return unpackCard(getPackedCard(cards, wordId));
}

/** Unlike `getCard`, it allocates nothing. */
export function getWordState(cards: CardTable, wordId: string): CardState {
  return getCardState(cards[Number(wordId)]);
}

/** True while the alphabet course is neither finished nor skipped. */
export function isCoursePending({ course, settings }: Progress): boolean {
  return !settings.courseSkipped && countCompletedLessons(course) < LESSON_COUNT;
}

function replaceCards(cards: CardTable, changedCards: readonly PackedCard[]): CardTable {
  const nextCards = cards.slice();
  changedCards.forEach((card) => {
    nextCards[getListNumber(card)] = needsRecord(card) ? card : undefined;
  });
  return nextCards;
}

export function applyProgressChange(progress: Progress, change: ProgressChange): Progress {
  return {
    cards: change.cards ? replaceCards(progress.cards, change.cards) : progress.cards,
    dailyTotals: change.dailyTotals
      ? replaceDailyTotals(progress.dailyTotals, change.dailyTotals)
      : progress.dailyTotals,
    course: change.course ?? progress.course,
    settings: change.settings ?? progress.settings,
    counters: change.counters ?? progress.counters,
  };
}

/**
 * Westward travel can move the local date back by one day. The study day then stays on the day
 * already studied, which keeps the streak and prevents a second allowance.
 */
export function getMoment(progress: Progress, timestamp: number, timeZone: TimeZone): Moment {
  const localDay = getStudyDay(timestamp, timeZone);
  const hasStudiedNextDay = hasActivity(getDailyTotals(progress.dailyTotals, localDay + 1));
  const studyDay = hasStudiedNextDay ? localDay + 1 : localDay;
  // Storage holds whole milliseconds.
  return { timestamp: Math.floor(timestamp), timeZone, studyDay };
}
