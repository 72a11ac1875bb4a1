import { splitFinal } from '@/domain/hangul/consonants';
import { romanizeWord } from '@/domain/hangul/romanizeWord';
import { composeSyllable, decomposeSyllable } from '@/domain/hangul/syllable';
import { createBoundaryContext } from '@/domain/pronunciation/boundary';
import { applyClusterSimplification } from '@/domain/pronunciation/rules/applyClusterSimplification';
import { applyCodaNeutralization } from '@/domain/pronunciation/rules/applyCodaNeutralization';
import { applyMonophthongization } from '@/domain/pronunciation/rules/applyMonophthongization';
import type { PronouncedWord } from '@/domain/pronunciation/soundChange';
import type { Word } from '@/domain/words/word';

function getSpokenVowel(word: PronouncedWord): string {
  const context = createBoundaryContext(word, 0);
  const result = applyMonophthongization(context.spelled, context);
  // Saying 계 as 게 is optional, so a lone block keeps its ㅖ.
  const isObligatory = result?.cause !== 'yeAfterConsonant';
  return (isObligatory ? result?.letters.vowel : undefined) ?? context.spelled.vowel;
}

function getSpokenFinal(word: PronouncedWord): string {
  const context = createBoundaryContext(word, 1);
  const { spelled } = context;
  const result = applyClusterSimplification(spelled, context) ?? applyCodaNeutralization(spelled);
  // No word ends in ㄶ or ㅀ, so the rules omit them. Their ㅎ is silent.
  return result?.letters.final ?? (splitFinal(spelled.final).leading || spelled.final);
}

/** Returns how `block` is said on its own. */
export function pronounceBlock(
  block: string,
): Pick<Word, 'spelling' | 'spokenForm' | 'romanization'> {
  const word = { spelling: block, spokenForm: block, pos: 'noun' } as const;
  const spokenForm = composeSyllable({
    initial: decomposeSyllable(block).initial,
    vowel: getSpokenVowel(word),
    final: getSpokenFinal(word),
  });
  return { spelling: block, spokenForm, romanization: romanizeWord({ ...word, spokenForm }) };
}
