import { explainPronunciation } from './explainPronunciation';
import { isLexicalChange } from './soundChange';
import type { PronouncedWord, SoundRuleId } from './soundChange';

/**
 * For each rare rule, conjoining jamo that the NFD spelling must contain. Explaining only the words
 * that match keeps the scan of a whole level within a frame.
 */
const CANDIDATE_PATTERNS: Partial<Record<SoundRuleId, RegExp>> = {
  lateralization: /\u11ab\u1105|[\u11af-\u11b6][\u1102\u110b]/, // ㄴㄹ, or final ㄹ before ㄴ or ㅇ
  hDeletion: /[\u11ad\u11b6\u11c2]/, // final ㄶ, ㅀ or ㅎ
  palatalization: /[\u11ae\u11b4\u11c0]/, // final ㄷ, ㄾ or ㅌ
  nInsertion: /[\u11a8-\u11c2]\u110b[\u1163\u1164\u1167\u1168\u116d\u1172\u1175]/, // final, ㅣ or y
  saiSiot: /\u11ba/, // final ㅅ
  monophthongization: /[\u1168\u1174]|[\u110c-\u110e\u110b\u1112]\u1167/, // ㅖ, ㅢ or ㅕ
};

/** Returns the first `limit` words, with distinct spellings, in which the rule predicts a change. */
export function findExampleWords<T extends PronouncedWord>(
  words: readonly T[],
  ruleId: SoundRuleId,
  limit: number,
): T[] {
  const examples: T[] = [];
  const candidatePattern = CANDIDATE_PATTERNS[ruleId];
  for (const word of words) {
    if (examples.length >= limit) break;
    const isExample =
      word.spelling !== word.spokenForm &&
      (candidatePattern?.test(word.spelling.normalize('NFD')) ?? true) &&
      explainPronunciation(word).some(
        (change) => change.ruleId === ruleId && !isLexicalChange(change),
      );
    if (isExample && examples.every(({ spelling }) => spelling !== word.spelling)) {
      examples.push(word);
    }
  }
  return examples;
}
