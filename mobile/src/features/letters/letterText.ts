import type { Letter, LetterGroup } from '@/domain/course/letter';

/** In the order of the chart. */
export const LETTER_GROUP_TITLES: Record<LetterGroup, string> = {
  basicVowel: 'Basic vowels',
  basicConsonant: 'Basic consonants',
  compoundVowel: 'Compound vowels',
  tenseConsonant: 'Tense consonants',
};

/** For a screen reader: "g / k" is "g or k". */
export function describeLetterSound({ sound }: Letter): string {
  return sound.replace('/', 'or');
}
