import type { CardTable } from '../progress/progress';
import { getDueTime, type PackedCard } from './packedCard';

export function filterDueCards(cards: CardTable, timestamp: number): PackedCard[] {
  return cards.filter((card): card is PackedCard => {
    const dueTime = getDueTime(card);
    return dueTime <= timestamp && dueTime !== Infinity;
  });
}

/** Returns the earliest due time of any scheduled card, or null if none is scheduled. */
export function findNextDueTime(cards: CardTable): number | null {
  const nextDueTime = cards.reduce((time, card) => Math.min(time, getDueTime(card)), Infinity);
  return nextDueTime === Infinity ? null : nextDueTime;
}
