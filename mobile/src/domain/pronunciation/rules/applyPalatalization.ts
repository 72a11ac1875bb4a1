import { isOneOf, splitFinal, zipLetters } from '../../hangul/consonants';
import type { Boundary, BoundaryContext, RuleResult } from '../soundChange';

const PALATAL_BY_DENTAL = zipLetters('ㄷㅌ', 'ㅈㅊ');

/** A spelled ㄷ or ㅌ becomes ㅈ or ㅊ before the suffixes 이 and 히, or 여 and 혀 (article 17). */
export function applyPalatalization(
  { final, initial, vowel }: Boundary,
  { spelled }: BoundaryContext,
): RuleResult | null {
  if (final !== spelled.final || !isOneOf(vowel, 'ㅣㅕ')) return null;
  if (final === 'ㄷ' && initial === 'ㅎ') {
    return { cause: 'dentalBeforeHi', letters: { final: '', initial: 'ㅊ' } };
  }
  const { leading, last } = splitFinal(final);
  const palatal = PALATAL_BY_DENTAL[last];
  if (initial !== 'ㅇ' || !palatal) return null;
  return { cause: 'dentalBeforeI', letters: { final: leading, initial: palatal } };
}
