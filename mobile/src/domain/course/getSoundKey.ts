import { getSpokenBlocks } from './getSpokenBlocks';

const MERGED_VOWELS: Readonly<Record<string, string>> = { ㅐ: 'ㅔ', ㅒ: 'ㅖ', ㅙ: 'ㅞ', ㅚ: 'ㅞ' };
const VOWELS_AFTER_CONSONANT: Readonly<Record<string, string>> = { ㅖ: 'ㅔ', ㅢ: 'ㅣ' };
const VOWELS_AFTER_AFFRICATE: Readonly<Record<string, string>> = {
  ㅑ: 'ㅏ',
  ㅕ: 'ㅓ',
  ㅛ: 'ㅗ',
  ㅠ: 'ㅜ',
};
const AFFRICATES = [...'ㅈㅉㅊ'];

function getVowelSound(initial: string, vowel: string): string {
  const mergedVowel = MERGED_VOWELS[vowel] ?? vowel;
  if (initial === 'ㅇ') return mergedVowel;
  const reducedVowel = VOWELS_AFTER_CONSONANT[mergedVowel] ?? mergedVowel;
  if (!AFFRICATES.includes(initial)) return reducedVowel;
  return VOWELS_AFTER_AFFRICATE[reducedVowel] ?? reducedVowel;
}

/**
 * Returns a key that is equal for texts that sound alike by the rules of the course: merged
 * vowels, the seven final sounds and linking of a single final. It is not a pronunciation.
 */
export function getSoundKey(text: string): string {
  return getSpokenBlocks(text)
    .map(({ initial, vowel, final }) => initial + getVowelSound(initial, vowel) + final)
    .join('.');
}
