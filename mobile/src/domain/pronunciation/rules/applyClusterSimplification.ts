import { zipLetters } from '../../hangul/consonants';
import type { Boundary, BoundaryContext, RuleResult } from '../soundChange';

// ㄶ and ㅀ are absent: their ㅎ is aspirated or deleted.
const FINAL_BY_CLUSTER = zipLetters('ㄳㄵㄺㄻㄼㄽㄾㄿㅄ', 'ㄱㄴㄱㅁㄹㄹㄹㅂㅂ');
/** Every other block with the final ㄺ is the stem of a verb or an adjective. */
const NOUN_WITH_RIEUL_GIYEOK = /[닭흙칡삵]$/;

/** Only one consonant of a cluster that closes a syllable is pronounced (articles 10 and 11). */
export function applyClusterSimplification(
  boundary: Boundary,
  context: BoundaryContext,
): RuleResult | null {
  const final = findExceptionalFinal(boundary, context) ?? FINAL_BY_CLUSTER[boundary.final];
  return final ? { cause: 'clusterInCoda', letters: { final } } : null;
}

function findExceptionalFinal(
  { final, initial }: Boundary,
  { prefix, suffix }: BoundaryContext,
): string | null {
  if (final === 'ㄺ' && initial === 'ㄱ' && !NOUN_WITH_RIEUL_GIYEOK.test(prefix)) return 'ㄹ';
  if (final !== 'ㄼ') return null;
  const keepsBieup = prefix.endsWith('밟') || (prefix.endsWith('넓') && /^[죽적둥]/.test(suffix));
  return keepsBieup ? 'ㅂ' : null;
}
