/** One record as numbers. The first column is its id. */
export type Row = readonly [id: number, ...values: (number | null)[]];

/** Returns why one of `values` is not a valid row, or undefined. */
export type RowsCheck = (values: readonly unknown[]) => string | undefined;

/** Records stored as rows, in chunks that each cover `chunkSize` consecutive ids. */
export interface Table<Item> {
  name: string;
  chunkSize: number;
  findRowsError: RowsCheck;
  encodeRow(item: Item): Row;
  decodeRow(row: Row): Item;
}

export function validateRows(table: Table<unknown>, data: unknown): Row[] | undefined {
  return Array.isArray(data) && !table.findRowsError(data) ? data : undefined;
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
