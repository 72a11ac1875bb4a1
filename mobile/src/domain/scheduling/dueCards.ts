import type { CardTable } from '../progress/progress';
import { isScheduled, type Card } from './card';

export function filterDueCards(cards: CardTable, timestamp: number): Card[] {
  return cards.filter(
    (card): card is Card => card !== undefined && card.due <= timestamp && isScheduled(card),
  );
}

/** Returns the earliest due time of any scheduled card, or null if none is scheduled. */
export function findNextDueTime(cards: CardTable): number | null {
  let nextDueTime = Infinity;
  for (const card of cards) {
    if (card !== undefined && card.due < nextDueTime && isScheduled(card)) {
      nextDueTime = card.due;
    }
  }
  return nextDueTime === Infinity ? null : nextDueTime;
}
