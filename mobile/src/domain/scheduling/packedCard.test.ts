import fc from 'fast-check';

import { WORD_COUNT } from '../words/wordIds';
import { CARD_STATES, createNewCard, type Card } from './card';
import {
  createPackedCard,
  getDueTime,
  markCardKnown,
  needsRecord,
  packCard,
  unpackCard,
} from './packedCard';

const cardArbitrary: fc.Arbitrary<Card> = fc.record(
  {
    wordId: fc.integer({ min: 1, max: WORD_COUNT }).map(String),
    state: fc.constantFrom(...CARD_STATES),
    stability: fc.double({ min: 0, max: 36_500, noNaN: true }),
    difficulty: fc.double({ min: 1, max: 10, noNaN: true }),
    due: fc.nat(),
    lastReview: fc.option(fc.nat()),
    lastStudyDay: fc.option(fc.nat()),
    reps: fc.nat(),
    lapses: fc.nat(),
    romanizationVisible: fc.boolean(),
    learningStepIndex: fc.nat(),
    consecutiveSuccessCount: fc.nat(),
    lastReviewId: fc.option(fc.nat().map(String)),
  },
  { noNullPrototype: true },
);

it('unpacks any card as it was packed', () => {
  fc.assert(
    fc.property(cardArbitrary, (card) => {
      expect(unpackCard(packCard(card))).toEqual(card);
    }),
  );
});

it('creates the packed form of a new card', () => {
  expect(unpackCard(createPackedCard(1977))).toEqual(createNewCard('1977'));
});

it('changes only the state when marking a card known', () => {
  fc.assert(
    fc.property(cardArbitrary, (card) => {
      expect(unpackCard(markCardKnown(packCard(card)))).toEqual({ ...card, state: 'known' });
    }),
  );
});

it('leaves its argument unchanged when marking a card known', () => {
  const card = createPackedCard(1);

  markCardKnown(card);

  expect(unpackCard(card).state).toBe('new');
});

it.each([
  ['new', Infinity],
  ['learning', 500],
  ['review', 500],
  ['relearning', 500],
  ['known', Infinity],
] as const)('gives a %s card the due time %d', (state, expectedDueTime) => {
  expect(getDueTime(packCard({ ...createNewCard('1'), state, due: 500 }))).toBe(expectedDueTime);
});

it.each([
  ['new', null, false],
  ['new', '0', true],
  ['known', null, true],
] as const)(
  'decides on a record for state %s, lastReviewId %s',
  (state, lastReviewId, expected) => {
    expect(needsRecord(packCard({ ...createNewCard('1'), state, lastReviewId }))).toBe(expected);
  },
);
