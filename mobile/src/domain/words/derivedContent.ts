import { romanizeWord } from '../hangul/romanizeWord';
import { splitSyllables } from '../hangul/syllable';
import type { Word } from './word';

export function deriveWordFields(word: Word): Pick<Word, 'syllables' | 'romanization'> {
  return { syllables: splitSyllables(word.spelling), romanization: romanizeWord(word) };
}

/** Returns, sorted, each spelling that more than one of `words` has. */
export function listHomographs(words: readonly Word[]): string[] {
  const spellings = words.map((word) => word.spelling).sort();
  return [...new Set(spellings.filter((spelling, index) => spelling === spellings[index - 1]))];
}
