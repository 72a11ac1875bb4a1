import { isOneOf } from '../../hangul/consonants';
import type { Boundary, BoundaryContext, RuleResult } from '../soundChange';

/** ㅢ, ㅕ and ㅖ lose their glide (article 5). */
export function applyMonophthongization(
  { initial, vowel }: Boundary,
  { prefix, spelled }: BoundaryContext,
): RuleResult | null {
  if (vowel === 'ㅢ' && spelled.initial !== 'ㅇ') {
    return { cause: 'uiAfterConsonant', letters: { vowel: 'ㅣ' } };
  }
  if (vowel === 'ㅢ' && prefix !== '') {
    return { cause: 'uiAfterFirstBlock', letters: { vowel: 'ㅣ' } };
  }
  if (vowel === 'ㅕ' && isOneOf(initial, 'ㅈㅉㅊ')) {
    return { cause: 'yeoAfterPalatal', letters: { vowel: 'ㅓ' } };
  }
  if (vowel === 'ㅖ' && !isOneOf(spelled.initial, 'ㅇㄹ')) {
    return { cause: 'yeAfterConsonant', letters: { vowel: 'ㅔ' } };
  }
  return null;
}
