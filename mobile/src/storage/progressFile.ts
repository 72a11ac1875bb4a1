import { countRows, type CompletionListener, type ProgressSnapshot } from './snapshot';
import { TABLE_NAMES, type TableName } from './tables';

export const PROGRESS_FILE_FORMAT = 'moasori-progress';
export const PROGRESS_FILE_VERSION = 1;
export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_PROGRESS_FILE_BYTES = 50 * BYTES_PER_MEGABYTE;

/** About 110 KB of reviews. */
const ROWS_PER_SLICE = 2_000;

export interface ProgressFile {
  exportedAt: number;
  snapshot: ProgressSnapshot;
}

/** Unlike a resolved promise, a timer lets the interface draw and receive touches. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `visitSlice` for consecutive index ranges of each table, and yields after each. */
export async function visitTableSlices(
  tables: Record<TableName, readonly unknown[]>,
  visitSlice: (name: TableName, startIndex: number, endIndex: number) => void,
  onProgress?: CompletionListener,
): Promise<void> {
  const totalRowCount = countRows(tables);
  let visitedRowCount = 0;
  for (const name of TABLE_NAMES) {
    const rowCount = tables[name].length;
    for (let startIndex = 0; startIndex < rowCount; startIndex += ROWS_PER_SLICE) {
      const endIndex = Math.min(startIndex + ROWS_PER_SLICE, rowCount);
      visitSlice(name, startIndex, endIndex);
      visitedRowCount += endIndex - startIndex;
      onProgress?.(visitedRowCount / totalRowCount);
      await yieldToEventLoop();
    }
  }
}

/** Returns the members of a serialized array or object, without the enclosing brackets. */
function serializeMembers(value: object): string {
  return JSON.stringify(value).slice(1, -1);
}

export async function serializeProgressFile(
  { exportedAt, snapshot }: ProgressFile,
  onProgress?: CompletionListener,
): Promise<string> {
  const slices: Record<TableName, string[]> = {
    cards: [],
    reviews: [],
    dailyTotals: [],
    sessions: [],
  };
  await visitTableSlices(
    snapshot,
    (name, startIndex, endIndex) => {
      const separator = startIndex === 0 ? '' : ',';
      slices[name].push(separator, serializeMembers(snapshot[name].slice(startIndex, endIndex)));
    },
    onProgress,
  );
  const header = serializeMembers({
    format: PROGRESS_FILE_FORMAT,
    version: PROGRESS_FILE_VERSION,
    exportedAt,
    settings: snapshot.settings,
    course: snapshot.course,
  });
  const tableParts = TABLE_NAMES.flatMap((name) => [`,\n"${name}":[`, ...slices[name], ']']);
  // A single join copies the megabytes of text only once.
  return [`{${header}`, ...tableParts, '}\n'].join('');
}
