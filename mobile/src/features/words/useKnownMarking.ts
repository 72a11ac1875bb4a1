import { useMemo, useState } from 'react';

import { getPackedCard, type CardTable } from '@/domain/progress/progress';
import { getListNumber, type PackedCard } from '@/domain/scheduling/packedCard';
import { useServices, useStores } from '@/stores/AppContext';

interface Marking {
  previousCards: PackedCard[];
  /** The table just after the marking. */
  markedCards: CardTable;
}

interface KnownMarking {
  /** The cards of the last marking, as they were before it. */
  restorableCards: PackedCard[];
  markKnown(wordIds: readonly string[]): void;
  undoMarking(): void;
  dismissMarking(): void;
}

/** A card that has changed since the marking, also by an import or erase, is not restorable. */
function listRestorableCards(
  { previousCards, markedCards }: Marking,
  cards: CardTable,
): PackedCard[] {
  return cards === markedCards
    ? previousCards
    : previousCards.filter(
        (card) => cards[getListNumber(card)] === markedCards[getListNumber(card)],
      );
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
      const previousCards = wordIds.map((wordId) => getPackedCard(cards, wordId));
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
