import { isOneOf, TENSE_BY_PLAIN } from '../../hangul/consonants';
import { precedesIOrY } from '../boundary';
import type { Boundary, BoundaryContext, RuleResult } from '../soundChange';

/**
 * Nouns with a sai-siot attached. Before a nasal or a vowel, a sai-siot sounds like the ㅅ of a root
 * (콧물, 첫눈), so the spoken form cannot identify it. An unlisted one is explained as a plain ㅅ.
 */
const NOUN_WITH_SAI_SIOT =
  /(뒷|윗|아랫|콧|잇|빗|뱃|냇|깻|훗|찻|귓|바닷|나뭇|수돗|노랫|혼잣|존댓|제삿|베갯|고춧|양칫|비눗|예삿)$/;

/**
 * The ㅅ that joins two nouns tenses a plain consonant, or is ㄴ before a nasal, or ㄴㄴ before ㅣ or
 * a y-vowel (article 30).
 */
export function applySaiSiot(
  boundary: Boundary,
  { word, prefix, spoken }: BoundaryContext,
): RuleResult | null {
  if (boundary.final !== 'ㅅ') return null;

  const tense = TENSE_BY_PLAIN[boundary.initial];
  // Only a sai-siot can be silent before a consonant: the ㅅ of a root is pronounced as ㄷ.
  if (tense && spoken.final === '') {
    return { cause: 'saiSiotBeforePlain', letters: { final: '', initial: tense } };
  }
  if (word.pos !== 'noun' || !NOUN_WITH_SAI_SIOT.test(prefix)) return null;
  if (isOneOf(boundary.initial, 'ㄴㅁ')) {
    return { cause: 'saiSiotBeforeNasal', letters: { final: 'ㄴ' } };
  }
  if (!precedesIOrY(boundary)) return null;
  return { cause: 'saiSiotBeforeI', letters: { final: 'ㄴ', initial: 'ㄴ' } };
}
