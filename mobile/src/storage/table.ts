/** One record as numbers. The first column is its id. */
export type Row = readonly [id: number, ...values: (number | null)[]];

export interface Column {
  name: string;
  min: number;
  max: number;
  allowsFraction?: boolean;
  allowsNull?: boolean;
}

/** Records stored as rows, in chunks that each cover `chunkSize` consecutive ids. */
export interface Table<Item> {
  name: string;
  chunkSize: number;
  columns: readonly Column[];
  /** Checks a rule between columns of a row whose values are each in range. */
  findConflict?(row: Row): string | undefined;
  encodeRow(item: Item): Row;
  decodeRow(row: Row): Item;
}

/**
 * Returns why `row` is invalid, or undefined. Zod is not used here: tables hold hundreds of
 * thousands of rows, and are checked on an interpreter at start-up and on import.
 */
export function findRowError(table: Table<unknown>, row: unknown): string | undefined {
  const { columns } = table;
  if (!Array.isArray(row) || row.length !== columns.length) {
    return `expected ${columns.length} values`;
  }
  for (let index = 0; index < row.length; index += 1) {
    const value: unknown = row[index];
    const column = columns[index] as Column;
    const isValid =
      typeof value === 'number'
        ? value >= column.min && value <= column.max && (value % 1 === 0 || column.allowsFraction)
        : value === null && column.allowsNull;
    if (!isValid) {
      return `${column.name} is out of range`;
    }
  }
  return table.findConflict?.(row as unknown as Row);
}

export function validateRows(table: Table<unknown>, data: unknown): Row[] | undefined {
  const isValid = Array.isArray(data) && data.every((row) => !findRowError(table, row));
  return isValid ? data : undefined;
}

export function getChunkIndex(table: Table<unknown>, id: number): number {
  return Math.floor(id / table.chunkSize);
}

/** Groups `items` by the chunk that holds their id, in order of first appearance. */
export function groupByChunk<Item>(
  table: Table<unknown>,
  items: readonly Item[],
  getId: (item: Item) => number,
): Map<number, Item[]> {
  const chunks = new Map<number, Item[]>();
  for (const item of items) {
    const chunkIndex = getChunkIndex(table, getId(item));
    const chunk = chunks.get(chunkIndex);
    if (chunk) {
      chunk.push(item);
    } else {
      chunks.set(chunkIndex, [item]);
    }
  }
  return chunks;
}
