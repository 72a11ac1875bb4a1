import { EMPTY_COURSE_PROGRESS, type CourseProgress } from '@/domain/course/lessonProgress';
import type { DailyTotals } from '@/domain/progress/dailyTotals';
import { createCardTable, type IdCounters, type Progress } from '@/domain/progress/progress';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/progress/settings';
import type { Card, ReviewLog } from '@/domain/scheduling/card';
import type { PackedCard } from '@/domain/scheduling/packedCard';

import type { Generation } from './Generation';
import { countersSchema, courseSchema, settingsSchema } from './recordSchemas';
import { createValidator } from './storedValue';
import { getChunkIndex, type Table } from './table';
import { cardTable, dailyTotalsTable, reviewTable, sessionTable } from './tables';

export async function readSettings(generation: Generation): Promise<Settings> {
  const settings = await generation.readRecord('settings', createValidator(settingsSchema));
  return settings ?? DEFAULT_SETTINGS;
}

export async function readCourse(generation: Generation): Promise<CourseProgress> {
  const course = await generation.readRecord('course', createValidator(courseSchema));
  return course ?? EMPTY_COURSE_PROGRESS;
}

async function getFirstFreeId(generation: Generation, table: Table<unknown>): Promise<number> {
  const lastChunkIndex = (await generation.listChunkIndexes(table)).at(-1) ?? -1;
  return (lastChunkIndex + 1) * table.chunkSize;
}

/** Without a stored record, ids continue after the last chunk, so that no row is overwritten. */
async function readCounters(generation: Generation): Promise<IdCounters> {
  const counters = await generation.readRecord('counters', createValidator(countersSchema));
  return (
    counters ?? {
      nextReviewId: await getFirstFreeId(generation, reviewTable),
      nextSessionId: await getFirstFreeId(generation, sessionTable),
    }
  );
}

/** Reads what start-up needs: no review log and no session record. */
export async function readProgress(generation: Generation): Promise<Progress> {
  const cards = createCardTable();
  await generation.readTable(cardTable, (rows) =>
    rows.forEach((row) => {
      cards[row[0]] = row as PackedCard;
    }),
  );
  const dailyTotals: DailyTotals[] = [];
  await generation.readTable(dailyTotalsTable, (rows) =>
    dailyTotals.push(...rows.map(dailyTotalsTable.decodeRow)),
  );
  return {
    cards,
    dailyTotals,
    course: await readCourse(generation),
    settings: await readSettings(generation),
    counters: await readCounters(generation),
  };
}

/** Returns up to `limit` reviews of `card`, newest first, reading one key for each. */
export async function readReviewHistory(
  generation: Generation,
  card: Card,
  limit: number,
): Promise<ReviewLog[]> {
  const reviews: ReviewLog[] = [];
  let reviewId = card.lastReviewId;
  while (reviewId !== null && reviews.length < limit) {
    const id = Number(reviewId);
    const [rows] = await generation.readChunks(reviewTable, [getChunkIndex(reviewTable, id)]);
    const row = rows?.find((candidate) => candidate[0] === id);
    const review = row && reviewTable.decodeRow(row);
    // The chain ends early at a quarantined chunk.
    if (review?.wordId !== card.wordId) {
      break;
    }
    reviews.push(review);
    reviewId = review.previousReviewId;
  }
  return reviews;
}
