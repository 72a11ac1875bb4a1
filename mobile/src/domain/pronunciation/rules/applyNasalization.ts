import { isOneOf, zipLetters } from '../../hangul/consonants';
import { isSinoKoreanBoundary } from '../boundary';
import type { Boundary, BoundaryContext, RuleResult } from '../soundChange';

const NASAL_BY_STOP = zipLetters('ㄱㄷㅂ', 'ㅇㄴㅁ');
const MIN_SUFFIXED_STEM_LENGTH = 2;

/**
 * A stop becomes nasal before a nasal (article 18). ㄹ becomes ㄴ after a consonant (article 19),
 * though after ㄴ only in a suffix on a Sino-Korean word (article 20).
 */
export function applyNasalization(
  { final, initial }: Boundary,
  context: BoundaryContext,
): RuleResult | null {
  const nasal = NASAL_BY_STOP[final];
  if (nasal && isOneOf(initial, 'ㄴㅁ')) {
    return { cause: 'stopBeforeNasal', letters: { final: nasal } };
  }
  if (initial !== 'ㄹ') return null;
  if (isOneOf(final, 'ㄱㄷㅂㅁㅇ')) {
    return { cause: 'liquidAfterConsonant', letters: { initial: 'ㄴ' } };
  }
  const startsSuffix =
    final === 'ㄴ' &&
    context.prefix.length >= MIN_SUFFIXED_STEM_LENGTH &&
    isSinoKoreanBoundary(context);
  return startsSuffix ? { cause: 'liquidInSuffix', letters: { initial: 'ㄴ' } } : null;
}
