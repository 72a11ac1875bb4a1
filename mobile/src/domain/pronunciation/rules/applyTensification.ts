import { isOneOf, TENSE_BY_PLAIN } from '../../hangul/consonants';
import { isSinoKoreanBoundary } from '../boundary';
import type { Boundary, BoundaryContext, RuleResult, SoundChangeCause } from '../soundChange';

/** Endings and bound nouns that follow only the adnominal ending -(으)ㄹ (article 27). */
const AFTER_ADNOMINAL_LIQUID = /^(수록|걸$|밖에|세라|지라도|지언정|진대|데없|것없)/;

/** A plain consonant becomes tense (articles 23 to 28). */
export function applyTensification(
  boundary: Boundary,
  context: BoundaryContext,
): RuleResult | null {
  const initial = TENSE_BY_PLAIN[boundary.initial];
  if (!initial) return null;
  const cause = findCause(boundary, context);
  return cause ? { cause, letters: { initial } } : null;
}

function findCause(
  { final, initial }: Boundary,
  context: BoundaryContext,
): SoundChangeCause | null {
  if (isOneOf(final, 'ㄱㄷㅂ')) return 'plainAfterStop';
  if (isOneOf(final, 'ㄴㅁ') && endsVerbStem(context)) return 'plainAfterVerbStem';
  if (final === 'ㄹ') {
    if (isOneOf(context.spelled.final, 'ㄺㄼㄾ')) return 'plainAfterDeletedStop';
    if (isOneOf(initial, 'ㄷㅅㅈ') && isSinoKoreanBoundary(context)) {
      return 'plainAfterSinoKoreanLiquid';
    }
    if (AFTER_ADNOMINAL_LIQUID.test(context.suffix)) return 'plainAfterAdnominalLiquid';
  }
  return final === '' || isOneOf(final, 'ㄴㄹㅁㅇ') ? 'lexicalTensing' : null;
}

function endsVerbStem({ word, suffix }: BoundaryContext): boolean {
  return (word.pos === 'verb' || word.pos === 'adjective') && suffix.length === 1;
}
