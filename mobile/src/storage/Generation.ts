import { concatArrays } from '@/domain/concatArrays';

import type { JournaledStorage, Write } from './JournaledStorage';
import { getChunkKeyPrefix, getRecordKey } from './keys';
import { serializeValue, type Validator } from './storedValue';
import { groupByChunk, validateRows, type Row, type Table } from './table';

/** The new row for an id, or null to delete it. */
export type RowChange = [id: number, row: Row | null];

/** This many rows are parsed and validated within a frame. */
const ROWS_PER_TASK = 1_500;

/** Storing a row that fails validation would make its whole chunk unreadable. */
function assertValidChanges(table: Table<unknown>, changes: readonly RowChange[]): void {
  const rows = changes.map((change) => change[1]).filter((row) => row !== null);
  const rowError = table.findRowsError(rows);
  if (rowError) {
    throw new RangeError(`Invalid row in table "${table.name}": ${rowError}.`);
  }
}

/** Reads one generation of keys, and prepares writes to it. */
export class Generation {
  constructor(
    private readonly storage: JournaledStorage,
    readonly number: number,
  ) {}

  async readRecord<Data>(name: string, validate: Validator<Data>): Promise<Data | undefined> {
    const [record] = await this.storage.readValues([getRecordKey(this.number, name)], validate);
    return record;
  }

  prepareRecordWrite(name: string, data: unknown): Write {
    return [getRecordKey(this.number, name), serializeValue(data)];
  }

  /** Returns the indexes of the stored chunks of `table`, in ascending order. */
  async listChunkIndexes(table: Table<unknown>): Promise<number[]> {
    const prefix = getChunkKeyPrefix(this.number, table.name);
    return (await this.storage.listKeys())
      .filter((key) => key.startsWith(prefix))
      .map((key) => Number(key.slice(prefix.length)))
      .sort((first, second) => first - second);
  }

  /** Returns no rows for a chunk that is absent or corrupt. */
  async readChunks(table: Table<unknown>, chunkIndexes: readonly number[]): Promise<Row[][]> {
    const keys = chunkIndexes.map((chunkIndex) => this.getChunkKey(table, chunkIndex));
    const chunks = await this.storage.readValues(keys, (data) => validateRows(table, data));
    return chunks.map((rows) => rows ?? []);
  }

  /** Reads all of `table` in ascending order. Each batch is one read, and so a task of its own. */
  async readTable(
    table: Table<unknown>,
    visitBatch: (rows: Row[], chunkCount: number) => void,
  ): Promise<void> {
    const chunkIndexes = await this.listChunkIndexes(table);
    const batchSize = Math.floor(ROWS_PER_TASK / table.chunkSize);
    for (let start = 0; start < chunkIndexes.length; start += batchSize) {
      const chunks = await this.readChunks(table, chunkIndexes.slice(start, start + batchSize));
      visitBatch(concatArrays(chunks), chunks.length);
    }
  }

  prepareChunkWrite(table: Table<unknown>, chunkIndex: number, rows: readonly Row[]): Write {
    return [this.getChunkKey(table, chunkIndex), rows.length > 0 ? serializeValue(rows) : null];
  }

  /** Merges `changes` into the chunks that hold them. Rows stay in ascending order of id. */
  async prepareRowWrites(table: Table<unknown>, changes: readonly RowChange[]): Promise<Write[]> {
    const changesByChunk = groupByChunk(table, changes, (change) => change[0]);
    const chunks = await this.readChunks(table, [...changesByChunk.keys()]);
    assertValidChanges(table, changes);
    return [...changesByChunk].map(([chunkIndex, chunkChanges], position) => {
      const rows = chunks[position] ?? [];
      for (const [id, row] of chunkChanges) {
        const index = rows.findLastIndex((candidate) => candidate[0] < id) + 1;
        rows.splice(index, rows[index]?.[0] === id ? 1 : 0, ...(row ? [row] : []));
      }
      return this.prepareChunkWrite(table, chunkIndex, rows);
    });
  }

  private getChunkKey(table: Table<unknown>, chunkIndex: number): string {
    return getChunkKeyPrefix(this.number, table.name) + chunkIndex;
  }
}
