import { getSpelledForm } from './boundary';
import type { PronouncedWord } from './soundChange';

/** Returns the indexes of the blocks that are not spoken as they are spelled. */
export function getChangedBlockIndexes(
  word: Pick<PronouncedWord, 'spelling' | 'spokenForm'>,
): number[] {
  return getSpelledForm(word)
    .split('')
    .flatMap((block, index) => (block === word.spokenForm[index] ? [] : [index]));
}
