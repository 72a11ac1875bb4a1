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

function isColumnValid(rows: readonly Row[], columnIndex: number, column: Column): boolean {
  const { min, max, allowsNull } = column;
  const isNumber = column.allowsFraction ? Number.isFinite : Number.isInteger;
  for (let rowIndex = 0, rowCount = rows.length; rowIndex < rowCount; rowIndex += 1) {
    const value = (rows[rowIndex] as Row)[columnIndex] as number;
    if (isNumber(value) ? value < min || value > max : value !== null || !allowsNull) {
      return false;
    }
  }
  return true;
}

/**
 * Returns why one of `values` is not a valid row, or undefined. Tables hold hundreds of thousands
 * of rows and are checked on an interpreter, so this does not use Zod, and goes column by column
 * to read each column's limits once.
 */
export function findRowsError(
  table: Table<unknown>,
  values: readonly unknown[],
): string | undefined {
  const { columns, findConflict } = table;
  const columnCount = columns.length;
  if (!values.every((value) => Array.isArray(value) && value.length === columnCount)) {
    return `expected ${columnCount} values`;
  }
  const rows = values as readonly Row[];
  const invalidColumn = columns.find((column, index) => !isColumnValid(rows, index, column));
  if (invalidColumn) {
    return `${invalidColumn.name} is out of range`;
  }
  const conflictingRow = findConflict && rows.find(findConflict);
  return conflictingRow && findConflict(conflictingRow);
}

export function findRowError(table: Table<unknown>, row: unknown): string | undefined {
  return findRowsError(table, [row]);
}

export function validateRows(table: Table<unknown>, data: unknown): Row[] | undefined {
  return Array.isArray(data) && !findRowsError(table, data) ? data : undefined;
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
  items.forEach((item) => {
    const chunkIndex = getChunkIndex(table, getId(item));
    const chunk = chunks.get(chunkIndex);
    if (chunk) {
      chunk.push(item);
    } else {
      chunks.set(chunkIndex, [item]);
    }
  });
  return chunks;
}

/** `concat` copies whole arrays natively, where `flat` visits each element. */
export function concatArrays<Item>(arrays: readonly Item[][]): Item[] {
  return ([] as Item[]).concat(...arrays);
}
