import type { Boundary, RuleResult } from '../soundChange';

/** ㄴ becomes ㄹ on either side of ㄹ (article 20). */
export function applyLateralization({ final, initial }: Boundary): RuleResult | null {
  if (final === 'ㄴ' && initial === 'ㄹ')
    return { cause: 'nBeforeLiquid', letters: { final: 'ㄹ' } };
  if (final === 'ㄹ' && initial === 'ㄴ')
    return { cause: 'nAfterLiquid', letters: { initial: 'ㄹ' } };
  return null;
}
