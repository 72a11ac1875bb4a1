import { isOneOf, splitFinal, zipLetters } from '../../hangul/consonants';
import type { Boundary, RuleResult } from '../soundChange';

const ASPIRATED_BY_PLAIN = zipLetters('ㄱㄷㅂㅈ', 'ㅋㅌㅍㅊ');

/** ㅎ and a neighbouring ㄱ, ㄷ, ㅂ or ㅈ merge into an aspirated consonant (article 12). */
export function applyAspiration({ final, initial, vowel }: Boundary): RuleResult | null {
  const { leading, last } = splitFinal(final);
  if (last === 'ㅎ') {
    const aspirated = ASPIRATED_BY_PLAIN[initial];
    if (!aspirated) return null;
    return { cause: 'hBeforePlain', letters: { final: leading, initial: aspirated } };
  }
  const aspirated = ASPIRATED_BY_PLAIN[last];
  if (initial !== 'ㅎ' || !aspirated) return null;
  // Except before the suffix -히-, ㅈ and clusters are first reduced to a single stop.
  if (!isOneOf(final, 'ㄱㄷㅂ') && !isOneOf(vowel, 'ㅣㅕ')) return null;
  return { cause: 'plainBeforeH', letters: { final: leading, initial: aspirated } };
}
