import { createBoundaryContext, getSpelledForm, readBoundary, writeBoundary } from './boundary';
import type { PronouncedWord, SoundChange } from './soundChange';
import { SOUND_RULES } from './soundRules';

/**
 * Applies each change's rule to the spelling and returns the resulting form. Throws when a rule's
 * condition does not hold for the stated cause. Only an irregular change is copied unchecked.
 */
export function replaySoundChanges(word: PronouncedWord, changes: readonly SoundChange[]): string {
  return changes.reduce((form, { ruleId, cause, boundaryIndex, boundaryAfter }) => {
    if (ruleId === null) return writeBoundary(form, boundaryIndex, boundaryAfter);

    const boundary = readBoundary(form, boundaryIndex);
    const result = SOUND_RULES.get(ruleId)?.(boundary, createBoundaryContext(word, boundaryIndex));
    if (result?.cause !== cause) {
      throw new Error(`cause "${cause}" does not hold in "${form}" at boundary ${boundaryIndex}`);
    }
    return writeBoundary(form, boundaryIndex, { ...boundary, ...result.letters });
  }, getSpelledForm(word));
}
