import { isSyllable } from '../hangul/syllable';
import type { Word } from './word';

export interface WordFamily {
  /** The shared hanja character. */
  hanja: string;
  /** Its reading in the word that the family was found for. Other members may read it otherwise. */
  syllable: string;
  /** Lowest level first, then in the order given. Empty when no other word has this root. */
  words: Word[];
}

/** Returns one family for each distinct Sino-Korean root of `word`, in the word's order. */
export function findWordFamilies(word: Word, words: readonly Word[]): WordFamily[] {
  const characters = [...(word.hanja ?? '')];
  return word.syllables.flatMap((syllable, index) => {
    const hanja = characters[index];
    const isNewRoot = hanja && !isSyllable(hanja) && characters.indexOf(hanja) === index;
    return isNewRoot ? [{ hanja, syllable, words: findRelatives(word, hanja, words) }] : [];
  });
}

function findRelatives(word: Word, hanja: string, words: readonly Word[]): Word[] {
  // The list repeats some words, once for each sense or part of speech.
  const seenKeys = new Set([getHeadwordKey(word)]);
  return words
    .filter((candidate) => candidate.hanja?.includes(hanja))
    .sort((first, second) => first.topikLevel - second.topikLevel)
    .filter((candidate) => {
      const key = getHeadwordKey(candidate);
      const isFirstListing = !seenKeys.has(key);
      seenKeys.add(key);
      return isFirstListing;
    });
}

function getHeadwordKey({ spelling, hanja }: Word): string {
  return `${spelling} ${hanja}`;
}
