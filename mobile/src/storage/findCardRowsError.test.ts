import { createNewCard } from '@/domain/scheduling/card';
import { packCard } from '@/domain/scheduling/packedCard';

import { findCardRowsError } from './findCardRowsError';

const VALID_ROW = packCard(createNewCard('1'));
const NON_NUMBERS = ['1', true, [], {}, undefined, NaN, Infinity];

/** The ranges of format version 1, in the order of the columns. */
const COLUMNS = [
  { name: 'wordId', min: 1, max: 10_635 },
  { name: 'state', min: 0, max: 4 },
  { name: 'stability', min: 0, max: 36_500, allowsFraction: true },
  { name: 'difficulty', min: 1, max: 10, allowsFraction: true },
  { name: 'due', min: 0, max: 253_402_300_799_999 },
  { name: 'lastReview', min: 0, max: 253_402_300_799_999, allowsNull: true },
  { name: 'lastStudyDay', min: -1, max: 2_932_896, allowsNull: true },
  { name: 'reps', min: 0, max: 1e12 },
  { name: 'lapses', min: 0, max: 1e12 },
  { name: 'romanizationVisible', min: 0, max: 1 },
  { name: 'learningStepIndex', min: 0, max: 1e12 },
  { name: 'consecutiveSuccessCount', min: 0, max: 1e12 },
  { name: 'lastReviewId', min: 0, max: 1e12, allowsNull: true },
].map((column, columnIndex) => ({ ...column, columnIndex }));

describe.each(COLUMNS)('$name', ({ name, min, max, allowsFraction, allowsNull, columnIndex }) => {
  const rangeError = `${name} is out of range`;

  function findValueError(value: unknown) {
    const row = VALID_ROW.map((validValue, index) => (index === columnIndex ? value : validValue));
    return findCardRowsError([VALID_ROW, row]);
  }

  it('accepts both bounds', () => {
    expect([min, max].map(findValueError)).toEqual([undefined, undefined]);
  });

  it('rejects a value beyond either bound', () => {
    expect([min - 1, max + 1].map(findValueError)).toEqual([rangeError, rangeError]);
  });

  it('rejects what is not a finite number', () => {
    expect(NON_NUMBERS.map(findValueError)).toEqual(NON_NUMBERS.map(() => rangeError));
  });

  it(`${allowsFraction ? 'accepts' : 'rejects'} a fraction`, () => {
    expect(findValueError(min + 0.5)).toBe(allowsFraction ? undefined : rangeError);
  });

  it(`${allowsNull ? 'accepts' : 'rejects'} null`, () => {
    expect(findValueError(null)).toBe(allowsNull ? undefined : rangeError);
  });
});

it.each(['learning', 'review', 'relearning'] as const)('needs a stability in state %s', (state) => {
  const row = packCard({ ...createNewCard('1'), state });

  expect(findCardRowsError([row])).toBe('stability is out of range');
});

it.each([[VALID_ROW.slice(1)], [[...VALID_ROW, 0]], [null], ['thirteen char']])(
  'rejects the shape %j',
  (row) => {
    expect(findCardRowsError([row])).toBe('expected 13 values');
  },
);
