import { splitFinal } from '../../hangul/consonants';
import type { Boundary, RuleResult } from '../soundChange';

/** A final other than ㅇ and ㅎ replaces a following silent ㅇ (articles 13 to 15). */
export function applyResyllabification({ final, initial }: Boundary): RuleResult | null {
  if (initial !== 'ㅇ' || final === '' || final === 'ㅇ') return null;
  const { leading, last } = splitFinal(final);
  if (last === 'ㅎ') return null;
  if (leading === '') return { cause: 'finalBeforeVowel', letters: { final: '', initial: last } };
  return {
    cause: 'clusterBeforeVowel',
    letters: { final: leading, initial: last === 'ㅅ' ? 'ㅆ' : last },
  };
}
