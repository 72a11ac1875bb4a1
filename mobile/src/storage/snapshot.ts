import { EMPTY_COURSE_PROGRESS, type CourseProgress } from '@/domain/course/lessonProgress';
import type { IdCounters } from '@/domain/progress/progress';
import type { Settings } from '@/domain/progress/settings';

import type { Generation } from './Generation';
import type { JournaledStorage } from './JournaledStorage';
import { readCourse, readSettings } from './readProgress';
import { groupByChunk, type Row } from './table';
import { cardTable, TABLE_NAMES, TABLES, type TableName } from './tables';

/** About 50 KB, which is parsed or serialized within a frame. */
const CHUNKS_PER_BATCH = 10;

/** A whole generation. Each table's rows are valid and strictly ascending by id. */
export interface ProgressSnapshot extends Record<TableName, Row[]> {
  settings: Settings;
  course: CourseProgress;
}

/** Receives the completed part of a long operation, from 0 to 1. */
export type CompletionListener = (fraction: number) => void;

export function createEmptySnapshot(settings: Settings): ProgressSnapshot {
  const course = EMPTY_COURSE_PROGRESS;
  return { settings, course, cards: [], reviews: [], dailyTotals: [], sessions: [] };
}

function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / CHUNKS_PER_BATCH) }, (_, index) =>
    items.slice(index * CHUNKS_PER_BATCH, (index + 1) * CHUNKS_PER_BATCH),
  );
}

export async function readSnapshot(
  generation: Generation,
  keys: readonly string[],
  onProgress?: CompletionListener,
): Promise<ProgressSnapshot> {
  const snapshot = createEmptySnapshot(await readSettings(generation));
  snapshot.course = await readCourse(generation);
  const batches = TABLE_NAMES.flatMap((name) =>
    splitIntoBatches(generation.listChunkIndexes(TABLES[name], keys)).map((chunkIndexes) => ({
      name,
      chunkIndexes,
    })),
  );
  for (const [index, { name, chunkIndexes }] of batches.entries()) {
    for (const rows of await generation.readChunks(TABLES[name], chunkIndexes)) {
      snapshot[name].push(...rows);
    }
    onProgress?.((index + 1) / batches.length);
  }
  return snapshot;
}

/** A card may refer to a review that a corrupt chunk took with it; that id is not reused. */
function getCounters(snapshot: ProgressSnapshot): IdCounters {
  const lastReviewId = snapshot.cards.reduce(
    (maximum, row) => Math.max(maximum, Number(cardTable.decodeRow(row).lastReviewId ?? -1)),
    snapshot.reviews.at(-1)?.[0] ?? -1,
  );
  const lastSessionId = snapshot.sessions.at(-1)?.[0] ?? -1;
  return { nextReviewId: lastReviewId + 1, nextSessionId: lastSessionId + 1 };
}

/** Fills an unused generation. Its settings key is written last and marks it as complete. */
export async function writeSnapshot(
  storage: JournaledStorage,
  generation: Generation,
  snapshot: ProgressSnapshot,
  onProgress?: CompletionListener,
): Promise<void> {
  const batches = splitIntoBatches(
    TABLE_NAMES.flatMap((name) =>
      [...groupByChunk(TABLES[name], snapshot[name], (row) => row[0])].map(
        ([chunkIndex, rows]) => ({ table: TABLES[name], chunkIndex, rows }),
      ),
    ),
  );
  for (const [index, chunks] of batches.entries()) {
    await storage.writeUnjournaled(
      chunks.map(({ table, chunkIndex, rows }) =>
        generation.prepareChunkWrite(table, chunkIndex, rows),
      ),
    );
    onProgress?.((index + 1) / batches.length);
  }
  await storage.writeUnjournaled([
    generation.prepareRecordWrite('course', snapshot.course),
    generation.prepareRecordWrite('counters', getCounters(snapshot)),
  ]);
  await storage.writeUnjournaled([generation.prepareRecordWrite('settings', snapshot.settings)]);
}
