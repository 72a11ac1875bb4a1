import { hasActivity } from '@/domain/progress/dailyTotals';
import { needsRecord, type ProgressChange } from '@/domain/progress/progress';
import type { Card } from '@/domain/scheduling/card';

import type { Generation, RowChange } from './Generation';
import type { Write } from './JournaledStorage';
import { findRowsError, groupByChunk, type Row, type Table } from './table';
import { cardTable, dailyTotalsTable, reviewTable, sessionTable } from './tables';

const RECORD_NAMES = ['course', 'settings', 'counters'] as const;

/** Keeps the journal of a bulk change under 256 KB. */
const MAX_CARD_CHUNKS_PER_TRANSACTION = 48;

/** Splits a change to many cards into transactions. Any other change stays one transaction. */
export function splitChange({ cards = [], ...rest }: ProgressChange): ProgressChange[] {
  const chunks = [...groupByChunk(cardTable, cards, (card) => Number(card.wordId)).values()];
  const takeCards = (): ProgressChange => ({
    // `concat` copies whole arrays natively, where `flat` visits each element.
    cards: ([] as Card[]).concat(...chunks.splice(0, MAX_CARD_CHUNKS_PER_TRANSACTION)),
  });
  const changes = [{ ...rest, ...takeCards() }];
  while (chunks.length > 0) {
    changes.push(takeCards());
  }
  return changes;
}

function toRowChanges<Item>(
  table: Table<Item>,
  items: readonly Item[],
  isStored: (item: Item) => boolean,
): [Table<unknown>, RowChange[]] {
  const storedRows: Row[] = [];
  const rowChanges = items.map((item): RowChange => {
    const row = table.encodeRow(item);
    if (!isStored(item)) {
      return [row[0], null];
    }
    storedRows.push(row);
    return [row[0], row];
  });
  // Storing a row that fails validation would make its whole chunk unreadable.
  const rowError = findRowsError(table, storedRows);
  if (rowError) {
    throw new RangeError(`Invalid row in table "${table.name}": ${rowError}.`);
  }
  return [table, rowChanges];
}

function listRowChanges(change: ProgressChange): [Table<unknown>, RowChange[]][] {
  const { cards = [], dailyTotals, addedReview, removedReviewId, session } = change;
  const rowChanges = [toRowChanges(cardTable, cards, needsRecord)];
  if (dailyTotals) {
    rowChanges.push(toRowChanges(dailyTotalsTable, [dailyTotals], hasActivity));
  }
  if (addedReview) {
    rowChanges.push(toRowChanges(reviewTable, [addedReview], () => true));
  } else if (removedReviewId !== undefined) {
    rowChanges.push([reviewTable, [[Number(removedReviewId), null]]]);
  }
  if (session) {
    rowChanges.push(toRowChanges(sessionTable, [session], ({ reviews }) => reviews > 0));
  }
  return rowChanges;
}

export async function prepareChangeWrites(
  generation: Generation,
  change: ProgressChange,
): Promise<Write[]> {
  const writes = RECORD_NAMES.filter((name) => change[name]).map((name) =>
    generation.prepareRecordWrite(name, change[name]),
  );
  for (const [table, rowChanges] of listRowChanges(change)) {
    writes.push(...(await generation.prepareRowWrites(table, rowChanges)));
  }
  return writes;
}
