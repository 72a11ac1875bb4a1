import { CARD_STATES, createNewCard, isScheduled, type Card, type CardState } from './card';

/**
 * A card as numbers. Storage and the progress file hold this layout, and so does memory: launch
 * then builds no object for a card, and a scan of all cards reads only the fields that it needs.
 */
export type PackedCard = readonly [
  listNumber: number,
  stateIndex: number,
  stability: number,
  difficulty: number,
  due: number,
  lastReview: number | null,
  lastStudyDay: number | null,
  reps: number,
  lapses: number,
  romanizationVisible: number,
  learningStepIndex: number,
  consecutiveSuccessCount: number,
  lastReviewId: number | null,
];

const NEW_INDEX = CARD_STATES.indexOf('new');
const KNOWN_INDEX = CARD_STATES.indexOf('known');
const IS_SCHEDULED_BY_STATE_INDEX = CARD_STATES.map((state) => isScheduled({ state }));
const NEW_CARD_TEMPLATE = packCard(createNewCard('0'));

export function packCard(card: Card): PackedCard {
  return [
    Number(card.wordId),
    CARD_STATES.indexOf(card.state),
    card.stability,
    card.difficulty,
    card.due,
    card.lastReview,
    card.lastStudyDay,
    card.reps,
    card.lapses,
    Number(card.romanizationVisible),
    card.learningStepIndex,
    card.consecutiveSuccessCount,
    card.lastReviewId === null ? null : Number(card.lastReviewId),
  ];
}

// Fields are read by index because array destructuring goes through the iterator protocol on Hermes.

export function unpackCard(card: PackedCard): Card {
  return {
    wordId: String(card[0]),
    state: getCardState(card),
    stability: card[2],
    difficulty: card[3],
    due: card[4],
    lastReview: card[5],
    lastStudyDay: card[6],
    reps: card[7],
    lapses: card[8],
    romanizationVisible: card[9] === 1,
    learningStepIndex: card[10],
    consecutiveSuccessCount: card[11],
    lastReviewId: card[12] === null ? null : String(card[12]),
  };
}

export function getListNumber(card: PackedCard): number {
  return card[0];
}

export function getLastReviewId(card: PackedCard): number | null {
  return card[12];
}

/** A word with no card is new. */
export function getCardState(card: PackedCard | undefined): CardState {
  return card === undefined ? 'new' : (CARD_STATES[card[1]] as CardState);
}

/** Returns Infinity for a word that is new or known, and so never due. */
export function getDueTime(card: PackedCard | undefined): number {
  return card !== undefined && IS_SCHEDULED_BY_STATE_INDEX[card[1]] ? card[4] : Infinity;
}

/** A new card with no history needs no record. */
export function needsRecord(card: PackedCard): boolean {
  return card[1] !== NEW_INDEX || card[12] !== null;
}

function replaceField(card: PackedCard, fieldIndex: number, value: number): PackedCard {
  const fields = card.slice();
  fields[fieldIndex] = value;
  return fields as unknown as PackedCard;
}

export function createPackedCard(listNumber: number): PackedCard {
  return replaceField(NEW_CARD_TEMPLATE, 0, listNumber);
}

export function markCardKnown(card: PackedCard): PackedCard {
  return replaceField(card, 1, KNOWN_INDEX);
}
