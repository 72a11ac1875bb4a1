import { useMemo, useState } from 'react';

import { getCard, type CardTable } from '@/domain/progress/progress';
import type { Card } from '@/domain/scheduling/card';
import { useServices, useStores } from '@/stores/AppContext';

interface Marking {
  previousCards: Card[];
  /** The table just after the marking. */
  markedCards: CardTable;
}

interface KnownMarking {
  /** The cards of the last marking, as they were before it. */
  restorableCards: Card[];
  markKnown(wordIds: readonly string[]): void;
  undoMarking(): void;
  dismissMarking(): void;
}

/** A card that has changed since the marking, also by an import or erase, is not restorable. */
function listRestorableCards({ previousCards, markedCards }: Marking, cards: CardTable): Card[] {
  return cards === markedCards
    ? previousCards
    : previousCards.filter(({ wordId }) => cards[Number(wordId)] === markedCards[Number(wordId)]);
}

/** Marks words as known, with one level of undo. `cards` is the current table. */
export function useKnownMarking(cards: CardTable): KnownMarking {
  const { haptics } = useServices();
  const { progressStore } = useStores();
  const [marking, setMarking] = useState<Marking | null>(null);
  const restorableCards = useMemo(
    () => (marking ? listRestorableCards(marking, cards) : []),
    [marking, cards],
  );

  return {
    restorableCards,
    markKnown(wordIds) {
      const previousCards = wordIds.map((wordId) => getCard(cards, wordId));
      progressStore.getState().markWordsKnown(wordIds);
      setMarking({ previousCards, markedCards: progressStore.getState().progress.cards });
      haptics.playHaptic('success');
    },
    undoMarking() {
      progressStore.getState().restoreMarkedCards(restorableCards);
      setMarking(null);
    },
    dismissMarking: () => setMarking(null),
  };
}
