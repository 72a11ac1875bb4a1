import { precedesIOrY } from '../boundary';
import type { Boundary, RuleResult } from '../soundChange';

/** In a compound, ㄴ may be inserted between a final and ㅣ or a y-vowel (article 29). */
export function applyNInsertion(boundary: Boundary): RuleResult | null {
  if (boundary.final === '' || !precedesIOrY(boundary)) return null;
  return { cause: 'compoundBeforeI', letters: { initial: 'ㄴ' } };
}
