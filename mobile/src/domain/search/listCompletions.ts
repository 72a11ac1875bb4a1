import { splitFinal, zipLetters } from '../hangul/consonants';
import { composeSyllable, decomposeSyllable, FINALS, isSyllable } from '../hangul/syllable';

const COMPOUND_VOWELS_BY_VOWEL = zipLetters('ㅗㅜㅡ', ['ㅘㅙㅚ', 'ㅝㅞㅟ', 'ㅢ']);

/**
 * Returns the other texts that `text` can become as typing continues on a Korean keyboard. Its last
 * vowel can become a compound (고 to 과), and its last final can become a cluster (달 to 닭) or move
 * to the next block (삭 to 사ㄱ).
 */
export function listCompletions(text: string): string[] {
  const lastBlock = text.slice(-1);
  if (!isSyllable(lastBlock)) return [];
  return completeBlock(lastBlock).map((completion) => text.slice(0, -1) + completion);
}

function completeBlock(block: string): string[] {
  const parts = decomposeSyllable(block);
  if (parts.final === '') {
    const vowels = [...(COMPOUND_VOWELS_BY_VOWEL[parts.vowel] ?? '')];
    return vowels.map((vowel) => composeSyllable({ ...parts, vowel }));
  }
  const { leading, last } = splitFinal(parts.final);
  const clusters = FINALS.filter((final) => splitFinal(final).leading === parts.final);
  return [
    composeSyllable({ ...parts, final: leading }) + last,
    ...clusters.map((final) => composeSyllable({ ...parts, final })),
  ];
}
