import type { DailyTotals } from '@/domain/progress/dailyTotals';
import type { SessionRecord } from '@/domain/progress/progress';
import {
  GRADES,
  REVIEW_KINDS,
  type Card,
  type Grade,
  type ReviewKind,
  type ReviewLog,
} from '@/domain/scheduling/card';
import { packCard, unpackCard, type PackedCard } from '@/domain/scheduling/packedCard';
import { MAX_INTERVAL_DAYS } from '@/domain/scheduling/scheduleCard';
import { WORD_COUNT } from '@/domain/words/wordIds';

import { createRowsCheck } from './createRowsCheck';
import { findCardRowsError } from './findCardRowsError';
import type { Row, Table } from './table';
import { MAX_COUNT, MAX_STUDY_DAY, MAX_TIMESTAMP, MIN_STUDY_DAY } from './valueLimits';

const COUNT = { min: 0, max: MAX_COUNT };
const FLAG = { min: 0, max: 1 };
const TIMESTAMP = { min: 0, max: MAX_TIMESTAMP };
const STUDY_DAY = { min: MIN_STUDY_DAY, max: MAX_STUDY_DAY };
const WORD_ID = { min: 1, max: WORD_COUNT };

// Rows are validated before they are decoded, which makes the assertions below safe. They are
// read by index because array destructuring goes through the iterator protocol on Hermes.

export const cardTable: Table<Card> = {
  name: 'cards',
  chunkSize: 32,
  findRowsError: findCardRowsError,
  encodeRow: packCard,
  decodeRow: (row) => unpackCard(row as PackedCard),
};

export const reviewTable: Table<ReviewLog> = {
  name: 'reviews',
  chunkSize: 100,
  findRowsError: createRowsCheck([
    { name: 'id', ...COUNT },
    { name: 'wordId', ...WORD_ID },
    { name: 'grade', min: 0, max: GRADES.length - 1 },
    { name: 'kind', min: 0, max: REVIEW_KINDS.length - 1 },
    { name: 'reviewedAt', ...TIMESTAMP },
    { name: 'studyDay', ...STUDY_DAY },
    { name: 'elapsedDays', ...COUNT },
    { name: 'scheduledDays', min: 0, max: MAX_INTERVAL_DAYS },
    { name: 'durationMs', ...COUNT },
    // A distance is shorter than an id and cannot form a cycle. 0 marks a word's first review.
    { name: 'previousReviewDistance', ...COUNT },
  ]),
  encodeRow: (review) => [
    Number(review.id),
    Number(review.wordId),
    GRADES.indexOf(review.grade),
    REVIEW_KINDS.indexOf(review.kind),
    review.reviewedAt,
    review.studyDay,
    review.elapsedDays,
    review.scheduledDays,
    review.durationMs,
    Number(review.id) - Number(review.previousReviewId ?? review.id),
  ],
  decodeRow: (row) => ({
    id: String(row[0]),
    wordId: String(row[1]),
    grade: GRADES[row[2] as number] as Grade,
    kind: REVIEW_KINDS[row[3] as number] as ReviewKind,
    reviewedAt: row[4] as number,
    studyDay: row[5] as number,
    elapsedDays: row[6] as number,
    scheduledDays: row[7] as number,
    durationMs: row[8] as number,
    previousReviewId: row[9] === 0 ? null : String(row[0] - (row[9] as number)),
  }),
};

function findTotalsConflict(row: Row): string | undefined {
  if (row[1] === 0 && row[6] === 0) {
    return 'a day has neither a review nor a lesson';
  }
  return (row[4] as number) > (row[3] as number)
    ? 'lapseCount exceeds recallAttemptCount'
    : undefined;
}

export const dailyTotalsTable: Table<DailyTotals> = {
  name: 'dailyTotals',
  chunkSize: 32,
  findRowsError: createRowsCheck(
    [
      { name: 'studyDay', ...STUDY_DAY },
      { name: 'reviewCount', ...COUNT },
      { name: 'newCardCount', ...COUNT },
      { name: 'recallAttemptCount', ...COUNT },
      { name: 'lapseCount', ...COUNT },
      { name: 'reviewDurationMs', ...COUNT },
      { name: 'lessonCount', ...COUNT },
      { name: 'lessonDurationMs', ...COUNT },
    ],
    findTotalsConflict,
  ),
  encodeRow: (totals) => [
    totals.studyDay,
    totals.reviewCount,
    totals.newCardCount,
    totals.recallAttemptCount,
    totals.lapseCount,
    totals.reviewDurationMs,
    totals.lessonCount,
    totals.lessonDurationMs,
  ],
  decodeRow: (row) => ({
    studyDay: row[0],
    reviewCount: row[1] as number,
    newCardCount: row[2] as number,
    recallAttemptCount: row[3] as number,
    lapseCount: row[4] as number,
    reviewDurationMs: row[5] as number,
    lessonCount: row[6] as number,
    lessonDurationMs: row[7] as number,
  }),
};

export const sessionTable: Table<SessionRecord> = {
  name: 'sessions',
  chunkSize: 32,
  findRowsError: createRowsCheck([
    { name: 'id', ...COUNT },
    { name: 'startedAt', ...TIMESTAMP },
    { name: 'endedAt', ...TIMESTAMP, allowsNull: true },
    { name: 'reviews', ...COUNT },
    { name: 'newCards', ...COUNT },
    { name: 'isFree', ...FLAG },
  ]),
  encodeRow: (session) => [
    Number(session.id),
    session.startedAt,
    session.endedAt,
    session.reviews,
    session.newCards,
    Number(session.isFree),
  ],
  decodeRow: (row) => ({
    id: String(row[0]),
    startedAt: row[1] as number,
    endedAt: row[2] as number | null,
    reviews: row[3] as number,
    newCards: row[4] as number,
    isFree: row[5] === 1,
  }),
};

export const TABLES = {
  cards: cardTable,
  reviews: reviewTable,
  dailyTotals: dailyTotalsTable,
  sessions: sessionTable,
};

export type TableName = keyof typeof TABLES;
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
