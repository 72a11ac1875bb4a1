import { hasActivity } from '@/domain/progress/dailyTotals';
import { needsRecord, type ProgressChange } from '@/domain/progress/progress';

import type { Generation, RowChange } from './Generation';
import type { Write } from './JournaledStorage';
import { findRowError, groupByChunk, type Table } from './table';
import { cardTable, dailyTotalsTable, reviewTable, sessionTable } from './tables';

const RECORD_NAMES = ['course', 'settings', 'counters'] as const;

/** Keeps the journal of a bulk change under 256 KB. */
const MAX_CARD_CHUNKS_PER_TRANSACTION = 48;

/** Splits a change to many cards into transactions. Any other change stays one transaction. */
export function splitChange({ cards = [], ...rest }: ProgressChange): ProgressChange[] {
  const chunks = [...groupByChunk(cardTable, cards, (card) => Number(card.wordId)).values()];
  const takeCards = (): ProgressChange => ({
    cards: chunks.splice(0, MAX_CARD_CHUNKS_PER_TRANSACTION).flat(),
  });
  const changes = [{ ...rest, ...takeCards() }];
  while (chunks.length > 0) {
    changes.push(takeCards());
  }
  return changes;
}

function toRowChange<Item>(table: Table<Item>, item: Item, isStored: boolean): RowChange {
  const row = table.encodeRow(item);
  // Storing a row that fails validation would make its whole chunk unreadable.
  const rowError = isStored ? findRowError(table, row) : undefined;
  if (rowError) {
    throw new RangeError(`Invalid row in table "${table.name}": ${rowError}.`);
  }
  return [row[0], isStored ? row : null];
}

function listRowChanges(change: ProgressChange): [Table<unknown>, RowChange[]][] {
  const { cards = [], dailyTotals, addedReview, removedReviewId, session } = change;
  const rowChanges: [Table<unknown>, RowChange[]][] = [
    [cardTable, cards.map((card) => toRowChange(cardTable, card, needsRecord(card)))],
  ];
  if (dailyTotals) {
    const rowChange = toRowChange(dailyTotalsTable, dailyTotals, hasActivity(dailyTotals));
    rowChanges.push([dailyTotalsTable, [rowChange]]);
  }
  if (addedReview) {
    rowChanges.push([reviewTable, [toRowChange(reviewTable, addedReview, true)]]);
  } else if (removedReviewId !== undefined) {
    rowChanges.push([reviewTable, [[Number(removedReviewId), null]]]);
  }
  if (session) {
    rowChanges.push([sessionTable, [toRowChange(sessionTable, session, session.reviews > 0)]]);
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
