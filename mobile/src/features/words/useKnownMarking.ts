import { useMemo, useState } from 'react';

import type { CardTable } from '@/domain/progress/progress';
import { useServices, useStores } from '@/stores/AppContext';

interface Marking {
  wordIds: readonly string[];
  /** The tables just before and just after the marking. */
  previousCards: CardTable;
  markedCards: CardTable;
}

interface KnownMarking {
  /** The words of the last marking that an undo would restore. */
  restorableWordIds: readonly string[];
  /** The table before the last marking, or the current one if there is none. */
  previousCards: CardTable;
  markKnown(wordIds: readonly string[]): void;
  undoMarking(): void;
  dismissMarking(): void;
}

/** A card that has changed since the marking, also by an import or erase, is not restorable. */
function listRestorableWordIds(
  { wordIds, markedCards }: Marking,
  cards: CardTable,
): readonly string[] {
  return cards === markedCards
    ? wordIds
    : wordIds.filter((wordId) => cards[Number(wordId)] === markedCards[Number(wordId)]);
}

/** Marks words as known, with one level of undo. `cards` is the current table. */
export function useKnownMarking(cards: CardTable): KnownMarking {
  const { haptics } = useServices();
  const { progressStore } = useStores();
  const [marking, setMarking] = useState<Marking | null>(null);
  const restorableWordIds = useMemo(
    () => (marking ? listRestorableWordIds(marking, cards) : []),
    [marking, cards],
  );
  const previousCards = marking?.previousCards ?? cards;

  return {
    restorableWordIds,
    previousCards,
    markKnown(wordIds) {
      progressStore.getState().markWordsKnown(wordIds);
      const markedCards = progressStore.getState().progress.cards;
      setMarking({ wordIds, previousCards: cards, markedCards });
      haptics.playHaptic('success');
    },
    undoMarking() {
      progressStore.getState().restoreMarkedCards(restorableWordIds, previousCards);
      setMarking(null);
    },
    dismissMarking: () => setMarking(null),
  };
}
