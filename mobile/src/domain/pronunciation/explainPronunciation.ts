import { createBoundaryContext, getSpelledForm, writeBoundary } from './boundary';
import { deriveBoundary } from './deriveBoundary';
import { getChangedBlockIndexes } from './getChangedBlockIndexes';
import type { PronouncedWord, SoundChange } from './soundChange';

/**
 * Returns the changes that turn the spelling into the spoken form, from the start of the word to
 * its end. The array is empty for a word that is spoken as it is spelled.
 */
export function explainPronunciation(word: PronouncedWord): SoundChange[] {
  const spelledForm = getSpelledForm(word);
  if (spelledForm.length !== word.spokenForm.length) {
    throw new RangeError(`spokenForm "${word.spokenForm}" must be as long as "${spelledForm}"`);
  }

  const changes: SoundChange[] = [];
  let form = spelledForm;
  for (let boundaryIndex = 0; form !== word.spokenForm; boundaryIndex += 1) {
    for (const step of deriveBoundary(createBoundaryContext(word, boundaryIndex))) {
      const formAfter = writeBoundary(form, boundaryIndex, step.boundaryAfter);
      const blockIndexes = getChangedBlockIndexes({ spelling: form, spokenForm: formAfter });
      changes.push({
        ...step,
        boundaryIndex,
        blockIndexes,
        spelledForm,
        formBefore: form,
        formAfter,
      });
      form = formAfter;
    }
  }
  return changes;
}
