import { LATIN_BY_FINAL, LATIN_BY_INITIAL, splitFinal } from '../hangul/consonants';
import { readBoundary } from './boundary';
import type { Boundary, SoundChange, SoundChangeCause } from './soundChange';

interface SentenceTerms extends Boundary {
  /** The last consonant of `final`, which differs from it in a cluster. */
  lastFinal: string;
  spelledFinal: string;
  /** The resulting letters with their romanization, such as "ㅇ (ng)". */
  newFinal: string;
  newInitial: string;
  /** The spelled blocks on either side of the boundary. */
  left: string;
  right: string;
  /** The blocks that change, before and after. */
  oldBlocks: string;
  newBlocks: string;
}

const SENTENCES: Record<SoundChangeCause, (terms: SentenceTerms) => string> = {
  finalBeforeVowel: ({ final }) =>
    `Before a vowel, a final ${final} moves over to start the next block.`,
  clusterBeforeVowel: ({ final, lastFinal, newInitial }) =>
    `Before a vowel, the ${lastFinal} of ${final} moves over and starts the next block as ${newInitial}.`,
  obstruentInCoda: (terms) =>
    `${describePosition(terms)}, a final ${terms.final} is said as ${terms.newFinal}.`,
  clusterInCoda: (terms) =>
    `${describePosition(terms)}, the pair ${terms.final} in ${terms.left} is said as just ${terms.newFinal}.`,
  stopBeforeNasal: ({ final, initial, newFinal }) =>
    `Before ${initial}, a final ${final} is said as ${newFinal}.`,
  liquidAfterConsonant: ({ final }) => `After a final ${final}, ㄹ is said as ㄴ (n).`,
  liquidInSuffix: ({ right }) =>
    `Here ${right} is added to a whole word that ends in ㄴ, so its ㄹ is said as ㄴ (n).`,
  nBeforeLiquid: () => 'Before ㄹ, a final ㄴ is said as ㄹ, making one long l.',
  nAfterLiquid: () => 'After a final ㄹ, ㄴ is said as ㄹ, making one long l.',
  plainAfterStop: ({ final, initial, newInitial }) =>
    `After a final ${final} sound, ${initial} is said as the tense ${newInitial}.`,
  plainAfterDeletedStop: ({ spelledFinal, initial, newInitial }) =>
    `The ${splitFinal(spelledFinal).last} of ${spelledFinal} is silent, but it still turns ${initial} into the tense ${newInitial}.`,
  plainAfterVerbStem: ({ final, initial, newInitial }) =>
    `After a verb or adjective stem that ends in the sound ${final}, ${initial} is said as the tense ${newInitial}.`,
  plainAfterSinoKoreanLiquid: ({ initial, newInitial }) =>
    `In a word built from Chinese roots, ${initial} after a final ㄹ is said as the tense ${newInitial}.`,
  plainAfterAdnominalLiquid: ({ initial, left, newInitial }) =>
    `The ㄹ of ${left} is a verb ending, and after it ${initial} is said as the tense ${newInitial}.`,
  lexicalTensing: ({ initial, right, newInitial }) =>
    `In this word the ${initial} of ${right} is said as the tense ${newInitial}, which must be remembered.`,
  hBeforePlain: ({ initial, newInitial }) =>
    `A final ㅎ and the ${initial} after it merge into the breathy ${newInitial}.`,
  plainBeforeH: ({ lastFinal, newInitial }) =>
    `A final ${lastFinal} and the ㅎ after it merge into the breathy ${newInitial}.`,
  hBeforeSonorant: ({ initial, left }) =>
    `Before ${initial === 'ㅇ' ? 'a vowel' : initial}, the final ㅎ of ${left} is silent.`,
  hBeforeS: ({ left }) => `The final ㅎ of ${left} is silent and turns ㅅ into the tense ㅆ (ss).`,
  dentalBeforeI: ({ lastFinal, right, newInitial }) =>
    `Before ${right}, a final ${lastFinal} moves over and softens to ${newInitial}.`,
  dentalBeforeHi: ({ right }) => `A final ㄷ and the ㅎ of ${right} merge and soften to ㅊ (ch).`,
  compoundBeforeI: ({ right }) =>
    `Here ${right} starts a new part of the word with an i or y sound, and ㄴ (n) is added before it.`,
  saiSiotBeforePlain: ({ initial, left, newInitial }) =>
    `The ㅅ in ${left} only joins two words: it is silent and turns ${initial} into the tense ${newInitial}.`,
  saiSiotBeforeNasal: ({ initial, left }) =>
    `The ㅅ in ${left} joins two words, and before ${initial} it is said as ㄴ (n).`,
  saiSiotBeforeI: ({ left, right }) =>
    `The ㅅ in ${left} joins two words, and before ${right} it is said as a double ㄴ (nn).`,
  uiAfterConsonant: ({ initial }) => `After ${initial}, the vowel ㅢ is said as ㅣ (i).`,
  uiAfterFirstBlock: () => 'When it does not start the word, ㅢ is usually said as ㅣ (i).',
  yeoAfterPalatal: ({ initial }) => `After ${initial}, the vowel ㅕ is said as ㅓ (eo).`,
  yeAfterConsonant: ({ initial }) => `After ${initial}, the vowel ㅖ is usually said as ㅔ (e).`,
  irregular: ({ oldBlocks, newBlocks }) =>
    `In this word ${oldBlocks} is said as ${newBlocks}, which must be remembered.`,
};

/** Returns one sentence for the learner, with the word's own letters. */
export function describeSoundChange(change: SoundChange): string {
  const { boundaryBefore, boundaryAfter, boundaryIndex, blockIndexes, spelledForm } = change;
  return SENTENCES[change.cause]({
    ...boundaryBefore,
    lastFinal: splitFinal(boundaryBefore.final).last,
    spelledFinal: readBoundary(spelledForm, boundaryIndex).final,
    newFinal: `${boundaryAfter.final} (${LATIN_BY_FINAL[boundaryAfter.final]})`,
    newInitial: `${boundaryAfter.initial} (${LATIN_BY_INITIAL[boundaryAfter.initial]})`,
    left: spelledForm.charAt(boundaryIndex - 1),
    right: spelledForm.charAt(boundaryIndex),
    oldBlocks: blockIndexes.map((index) => change.formBefore.charAt(index)).join(''),
    newBlocks: blockIndexes.map((index) => change.formAfter.charAt(index)).join(''),
  });
}

function describePosition({ initial }: Boundary): string {
  if (initial === '') return 'At the end of a word';
  return initial === 'ㅇ' ? 'At the end of the first part of this word' : `Before ${initial}`;
}
