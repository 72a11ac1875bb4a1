import { decomposeSyllable, splitSyllables, type SyllableParts } from '../hangul/syllable';

const MERGED_VOWELS: Readonly<Record<string, string>> = { ㅐ: 'ㅔ', ㅒ: 'ㅖ', ㅙ: 'ㅞ', ㅚ: 'ㅞ' };
const VOWELS_AFTER_CONSONANT: Readonly<Record<string, string>> = { ㅖ: 'ㅔ', ㅢ: 'ㅣ' };
const VOWELS_AFTER_AFFRICATE: Readonly<Record<string, string>> = {
  ㅑ: 'ㅏ',
  ㅕ: 'ㅓ',
  ㅛ: 'ㅗ',
  ㅠ: 'ㅜ',
};
const AFFRICATES = [...'ㅈㅉㅊ'];
/** The first letter of each group stands for its sound. */
const SOUND_ALIKE_FINALS = [
  'ㄱㄲㅋㄳㄺ',
  'ㄴㄵㄶ',
  'ㄷㅅㅆㅈㅊㅌㅎ',
  'ㄹㄼㄽㄾㅀ',
  'ㅁㄻ',
  'ㅂㅍㅄㄿ',
].map((group) => [...group]);

function getVowelSound(initial: string, vowel: string): string {
  const mergedVowel = MERGED_VOWELS[vowel] ?? vowel;
  if (initial === 'ㅇ') return mergedVowel;
  const reducedVowel = VOWELS_AFTER_CONSONANT[mergedVowel] ?? mergedVowel;
  if (!AFFRICATES.includes(initial)) return reducedVowel;
  return VOWELS_AFTER_AFFRICATE[reducedVowel] ?? reducedVowel;
}

function getFinalSound(final: string): string {
  return SOUND_ALIKE_FINALS.find((group) => group.includes(final))?.[0] ?? final;
}

function isLinked(block: SyllableParts, nextBlock: SyllableParts | undefined): boolean {
  return nextBlock?.initial === 'ㅇ' && block.final !== '' && block.final !== 'ㅇ';
}

/**
 * Returns a key that is equal for texts that sound alike by the rules of the course: merged
 * vowels, the seven final sounds and linking of a single final. It is not a pronunciation.
 */
export function getSoundKey(text: string): string {
  const blocks = splitSyllables(text).map(decomposeSyllable);
  const blockKeys = blocks.map((block, index) => {
    const previous = blocks[index - 1];
    const initial = previous && isLinked(previous, block) ? previous.final : block.initial;
    const final = isLinked(block, blocks[index + 1]) ? '' : getFinalSound(block.final);
    return initial + getVowelSound(initial, block.vowel) + final;
  });
  return blockKeys.join('.');
}
