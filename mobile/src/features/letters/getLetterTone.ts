import { VOWELS } from '@/domain/hangul/syllable';
import { LETTER_ROLE_TONES } from '@/theme/tones';

/** Outside a block, a consonant has the tone of an initial. */
export function getLetterTone(glyph: string): (typeof LETTER_ROLE_TONES)['initial' | 'vowel'] {
  return LETTER_ROLE_TONES[VOWELS.includes(glyph) ? 'vowel' : 'initial'];
}
