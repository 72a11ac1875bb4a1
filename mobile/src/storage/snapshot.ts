import { EMPTY_COURSE_PROGRESS, type CourseProgress } from '@/domain/course/lessonProgress';
import type { IdCounters } from '@/domain/progress/progress';
import type { Settings } from '@/domain/progress/settings';
import { getLastReviewId, type PackedCard } from '@/domain/scheduling/packedCard';

import type { Generation } from './Generation';
import type { JournaledStorage } from './JournaledStorage';
import { readCourse, readSettings } from './readProgress';
import { getChunkIndex, groupByChunk, type Row, type Table } from './table';
import { TABLE_NAMES, TABLES, type TableName } from './tables';

/** About 50 KB, which is serialized within a frame. */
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

export function countRows(tables: Record<TableName, readonly unknown[]>): number {
  return TABLE_NAMES.reduce((sum, name) => sum + tables[name].length, 0);
}

export async function readSnapshot(
  generation: Generation,
  onProgress?: CompletionListener,
): Promise<ProgressSnapshot> {
  const snapshot = createEmptySnapshot(await readSettings(generation));
  snapshot.course = await readCourse(generation);
  let totalChunkCount = 0;
  for (const name of TABLE_NAMES) {
    totalChunkCount += (await generation.listChunkIndexes(TABLES[name])).length;
  }
  let readChunkCount = 0;
  for (const name of TABLE_NAMES) {
    await generation.readTable(TABLES[name], (rows, chunkCount) => {
      snapshot[name].push(...rows);
      readChunkCount += chunkCount;
      onProgress?.(readChunkCount / totalChunkCount);
    });
  }
  return snapshot;
}

/** Yields consecutive parts of the ascending `rows`, each of up to `CHUNKS_PER_BATCH` whole chunks. */
function* iterateRowBatches(table: Table<unknown>, rows: readonly Row[]): Generator<Row[]> {
  const maxRowCount = CHUNKS_PER_BATCH * table.chunkSize;
  for (let startIndex = 0; startIndex < rows.length;) {
    const candidates = rows.slice(startIndex, startIndex + maxRowCount);
    const endId = getChunkIndex(table, (candidates[0] as Row)[0]) * table.chunkSize + maxRowCount;
    const batch = candidates.slice(0, candidates.findLastIndex((row) => row[0] < endId) + 1);
    yield batch;
    startIndex += batch.length;
  }
}

/** A card may refer to a review that a corrupt chunk took with it; that id is not reused. */
function getCounters(snapshot: ProgressSnapshot): IdCounters {
  const lastReviewId = snapshot.cards.reduce(
    (maximum, row) => Math.max(maximum, getLastReviewId(row as PackedCard) ?? -1),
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
  const totalRowCount = countRows(snapshot);
  let writtenRowCount = 0;
  for (const name of TABLE_NAMES) {
    const table = TABLES[name];
    for (const rows of iterateRowBatches(table, snapshot[name])) {
      await storage.writeUnjournaled(
        [...groupByChunk(table, rows, (row) => row[0])].map(([chunkIndex, chunkRows]) =>
          generation.prepareChunkWrite(table, chunkIndex, chunkRows),
        ),
      );
      writtenRowCount += rows.length;
      onProgress?.(writtenRowCount / totalRowCount);
    }
  }
  await storage.writeUnjournaled([
    generation.prepareRecordWrite('course', snapshot.course),
    generation.prepareRecordWrite('counters', getCounters(snapshot)),
  ]);
  await storage.writeUnjournaled([generation.prepareRecordWrite('settings', snapshot.settings)]);
}
