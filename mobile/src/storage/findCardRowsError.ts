import { CARD_STATES, isScheduled } from '@/domain/scheduling/card';
import { getCardState, type PackedCard } from '@/domain/scheduling/packedCard';
import { WORD_COUNT } from '@/domain/words/wordIds';

import { MAX_COUNT, MAX_STUDY_DAY, MAX_TIMESTAMP, MIN_STUDY_DAY } from './valueLimits';

const COLUMN_COUNT: PackedCard['length'] = 13;

// The bounds of stability in ts-fsrs, in days. A card that was never graded has 0.
const MIN_STABILITY = 0.001;
const MAX_STABILITY = 36_500;

const { isFinite, isInteger } = Number;

/** `card` has the right length, but its values are not yet known to be numbers. */
function findInvalidColumn(card: PackedCard): string | undefined {
  const { 0: wordId, 1: state, 2: stability, 3: difficulty, 4: due, 5: lastReview } = card;
  const { 6: lastStudyDay, 7: reps, 8: lapses, 9: romanizationVisible } = card;
  const { 10: stepIndex, 11: successCount, 12: lastReviewId } = card;
  if (!isInteger(wordId) || wordId < 1 || wordId > WORD_COUNT) {
    return 'wordId';
  }
  if (!isInteger(state) || state < 0 || state >= CARD_STATES.length) {
    return 'state';
  }
  if (!isFinite(stability) || stability < 0 || stability > MAX_STABILITY) {
    return 'stability';
  }
  if (stability < MIN_STABILITY && isScheduled({ state: getCardState(card) })) {
    return 'stability';
  }
  if (!isFinite(difficulty) || difficulty < 1 || difficulty > 10) {
    return 'difficulty';
  }
  if (!isInteger(due) || due < 0 || due > MAX_TIMESTAMP) {
    return 'due';
  }
  if (
    lastReview !== null &&
    (!isInteger(lastReview) || lastReview < 0 || lastReview > MAX_TIMESTAMP)
  ) {
    return 'lastReview';
  }
  if (
    lastStudyDay !== null &&
    (!isInteger(lastStudyDay) || lastStudyDay < MIN_STUDY_DAY || lastStudyDay > MAX_STUDY_DAY)
  ) {
    return 'lastStudyDay';
  }
  if (!isInteger(reps) || reps < 0 || reps > MAX_COUNT) {
    return 'reps';
  }
  if (!isInteger(lapses) || lapses < 0 || lapses > MAX_COUNT) {
    return 'lapses';
  }
  if (romanizationVisible !== 0 && romanizationVisible !== 1) {
    return 'romanizationVisible';
  }
  if (!isInteger(stepIndex) || stepIndex < 0 || stepIndex > MAX_COUNT) {
    return 'learningStepIndex';
  }
  if (!isInteger(successCount) || successCount < 0 || successCount > MAX_COUNT) {
    return 'consecutiveSuccessCount';
  }
  if (
    lastReviewId !== null &&
    (!isInteger(lastReviewId) || lastReviewId < 0 || lastReviewId > MAX_COUNT)
  ) {
    return 'lastReviewId';
  }
  return undefined;
}

/**
 * Checking every card is the largest part of a launch. On an interpreter, comparisons that are
 * written out take a third less time than `createRowsCheck`.
 */
export function findCardRowsError(values: readonly unknown[]): string | undefined {
  for (let index = 0; index < values.length; index += 1) {
    const value = values[index];
    if (!Array.isArray(value) || value.length !== COLUMN_COUNT) {
      return `expected ${COLUMN_COUNT} values`;
    }
    const columnName = findInvalidColumn(value as unknown as PackedCard);
    if (columnName) {
      return `${columnName} is out of range`;
    }
  }
  return undefined;
}
