import { isOneOf, splitFinal } from '../../hangul/consonants';
import type { Boundary, RuleResult } from '../soundChange';

/**
 * A final ㅎ is silent before a vowel, before ㅅ, which it tenses, and, in a cluster, before ㄴ
 * or ㄹ (article 12).
 */
export function applyHDeletion({ final, initial }: Boundary): RuleResult | null {
  const { leading, last } = splitFinal(final);
  if (last !== 'ㅎ') return null;
  if (initial === 'ㅅ') return { cause: 'hBeforeS', letters: { final: leading, initial: 'ㅆ' } };
  const isSilent = initial === 'ㅇ' || (leading !== '' && isOneOf(initial, 'ㄴㄹ'));
  return isSilent ? { cause: 'hBeforeSonorant', letters: { final: leading } } : null;
}
