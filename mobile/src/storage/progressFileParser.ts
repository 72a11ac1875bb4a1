import { z } from 'zod';

import {
  PROGRESS_FILE_FORMAT,
  PROGRESS_FILE_VERSION,
  visitTableSlices,
  type ProgressFile,
} from './progressFile';
import { ProgressFileError, type ProgressFileSection } from './progressFileError';
import { courseSchema, settingsSchema, timestampSchema } from './recordSchemas';
import type { CompletionListener } from './snapshot';
import type { Row } from './table';
import { TABLES, type TableName } from './tables';

const envelopeSchema = z.looseObject({ format: z.literal(PROGRESS_FILE_FORMAT) });

/** Accepts the array without visiting it. `assertValidRows` checks its rows in slices. */
const rowsSchema = z.custom<Row[]>(Array.isArray, 'expected an array of rows');

const contentSchema = z.object({
  exportedAt: timestampSchema,
  settings: settingsSchema,
  course: courseSchema,
  cards: rowsSchema,
  reviews: rowsSchema,
  dailyTotals: rowsSchema,
  sessions: rowsSchema,
});

function parseJson(text: string): unknown {
  // `trim` also removes the byte order mark, which Android leaves in the text.
  const json = text.trim();
  if (json === '') {
    throw new ProgressFileError({ kind: 'empty' }, 'The file is empty.');
  }
  try {
    return JSON.parse(json);
  } catch {
    const kind = json.includes(PROGRESS_FILE_FORMAT) ? 'malformed' : 'otherFormat';
    throw new ProgressFileError({ kind }, 'The file is not valid JSON.');
  }
}

function assertSupportedFormat(document: unknown): void {
  const envelope = envelopeSchema.safeParse(document).data;
  if (!envelope) {
    throw new ProgressFileError({ kind: 'otherFormat' }, `format is not ${PROGRESS_FILE_FORMAT}.`);
  }
  const { version } = envelope;
  if (version !== PROGRESS_FILE_VERSION) {
    const isNewer = typeof version === 'number' && version > PROGRESS_FILE_VERSION;
    throw new ProgressFileError(
      { kind: isNewer ? 'newerVersion' : 'unknownVersion' },
      `version is not ${PROGRESS_FILE_VERSION}.`,
    );
  }
}

function parseContent(document: unknown): z.infer<typeof contentSchema> {
  const { data, error } = contentSchema.safeParse(document);
  if (error) {
    const section = error.issues[0]?.path[0] as ProgressFileSection;
    throw new ProgressFileError({ kind: 'invalidData', section }, z.prettifyError(error));
  }
  return data;
}

function findOrderError(rows: readonly Row[], index: number): string | undefined {
  const isAscending = index === 0 || (rows[index] as Row)[0] > (rows[index - 1] as Row)[0];
  return isAscending ? undefined : 'id is not greater than the previous id';
}

function assertValidRows(
  name: TableName,
  rows: readonly Row[],
  startIndex: number,
  endIndex: number,
): void {
  const table = TABLES[name];
  // Checking one row at a time is slow, and is needed only to locate an error.
  const hasInvalidRow = table.findRowsError(rows.slice(startIndex, endIndex)) !== undefined;
  for (let index = startIndex; index < endIndex; index += 1) {
    const rowError =
      (hasInvalidRow && table.findRowsError([rows[index]])) || findOrderError(rows, index);
    if (rowError) {
      throw new ProgressFileError(
        { kind: 'invalidData', section: name, rowNumber: index + 1 },
        `${name}[${index}]: ${rowError}.`,
      );
    }
  }
}

/** Validates all of `text`, or rejects with a `ProgressFileError`. Unknown keys are dropped. */
export async function parseProgressFile(
  text: string,
  onProgress?: CompletionListener,
): Promise<ProgressFile> {
  const document = parseJson(text);
  assertSupportedFormat(document);
  const { exportedAt, ...snapshot } = parseContent(document);
  await visitTableSlices(
    snapshot,
    (name, startIndex, endIndex) => assertValidRows(name, snapshot[name], startIndex, endIndex),
    onProgress,
  );
  return { exportedAt, snapshot };
}
