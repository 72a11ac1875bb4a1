import { concatArrays } from '@/domain/concatArrays';
import { hasActivity } from '@/domain/progress/dailyTotals';
import type { ProgressChange } from '@/domain/progress/progress';
import { getListNumber, needsRecord } from '@/domain/scheduling/packedCard';

import type { Generation, RowChange } from './Generation';
import type { Write } from './JournaledStorage';
import { groupByChunk, type Table } from './table';
import { cardTable, dailyTotalsTable, reviewTable, sessionTable } from './tables';

const RECORD_NAMES = ['course', 'settings', 'counters'] as const;

/** Keeps each transaction of a bulk change within a frame, and its journal under 256 KB. */
const MAX_CARD_CHUNKS_PER_TRANSACTION = 32;

/** Splits a change to many cards into transactions. Any other change stays one transaction. */
export function splitChange({ cards = [], ...rest }: ProgressChange): ProgressChange[] {
  const chunks = [...groupByChunk(cardTable, cards, getListNumber).values()];
  const takeCards = (): ProgressChange => ({
    cards: concatArrays(chunks.splice(0, MAX_CARD_CHUNKS_PER_TRANSACTION)),
  });
  const changes = [{ ...rest, ...takeCards() }];
  while (chunks.length > 0) {
    changes.push(takeCards());
  }
  return changes;
}

type TableChanges = [table: Table<unknown>, changes: RowChange[]];

function toTableChanges<Item>(table: Table<Item>, item: Item, isStored: boolean): TableChanges {
  const row = table.encodeRow(item);
  return [table, [[row[0], isStored ? row : null]]];
}

function listTableChanges(change: ProgressChange): TableChanges[] {
  const { cards = [], dailyTotals, addedReview, removedReviewId, session } = change;
  const tableChanges: TableChanges[] = [
    [cardTable, cards.map((card) => [getListNumber(card), needsRecord(card) ? card : null])],
  ];
  if (dailyTotals) {
    tableChanges.push(toTableChanges(dailyTotalsTable, dailyTotals, hasActivity(dailyTotals)));
  }
  if (addedReview) {
    tableChanges.push(toTableChanges(reviewTable, addedReview, true));
  } else if (removedReviewId !== undefined) {
    tableChanges.push([reviewTable, [[Number(removedReviewId), null]]]);
  }
  if (session) {
    tableChanges.push(toTableChanges(sessionTable, session, session.reviews > 0));
  }
  return tableChanges;
}

export async function prepareChangeWrites(
  generation: Generation,
  change: ProgressChange,
): Promise<Write[]> {
  const writes = RECORD_NAMES.filter((name) => change[name]).map((name) =>
    generation.prepareRecordWrite(name, change[name]),
  );
  for (const [table, rowChanges] of listTableChanges(change)) {
    writes.push(...(await generation.prepareRowWrites(table, rowChanges)));
  }
  return writes;
}
