import type { Word } from '../words/word';

export const SOUND_RULE_IDS = [
  'resyllabification',
  'codaNeutralization',
  'clusterSimplification',
  'nasalization',
  'lateralization',
  'tensification',
  'aspiration',
  'hDeletion',
  'palatalization',
  'nInsertion',
  'saiSiot',
  'monophthongization',
] as const;
export type SoundRuleId = (typeof SOUND_RULE_IDS)[number];

/** The condition under which a rule applied. Each cause has its own sentence. */
export type SoundChangeCause =
  | 'finalBeforeVowel'
  | 'clusterBeforeVowel'
  | 'obstruentInCoda'
  | 'clusterInCoda'
  | 'stopBeforeNasal'
  | 'liquidAfterConsonant'
  | 'liquidInSuffix'
  | 'nBeforeLiquid'
  | 'nAfterLiquid'
  | 'plainAfterStop'
  | 'plainAfterDeletedStop'
  | 'plainAfterVerbStem'
  | 'plainAfterSinoKoreanLiquid'
  | 'plainAfterAdnominalLiquid'
  | 'lexicalTensing'
  | 'hBeforePlain'
  | 'plainBeforeH'
  | 'hBeforeSonorant'
  | 'hBeforeS'
  | 'dentalBeforeI'
  | 'dentalBeforeHi'
  | 'compoundBeforeI'
  | 'saiSiotBeforePlain'
  | 'saiSiotBeforeNasal'
  | 'saiSiotBeforeI'
  | 'uiAfterConsonant'
  | 'uiAfterFirstBlock'
  | 'yeoAfterPalatal'
  | 'yeAfterConsonant'
  | 'irregular';

export type PronouncedWord = Pick<Word, 'spelling' | 'spokenForm' | 'pos' | 'hanja'>;

/**
 * The letters that meet between two blocks: the final of the first, then the initial and vowel of
 * the second. A letter that is absent, as at either end of the word, is the empty string.
 */
export interface Boundary {
  final: string;
  initial: string;
  vowel: string;
}

export interface BoundaryContext {
  word: PronouncedWord;
  /** The spelled blocks before the boundary. Its length is the boundary's index. */
  prefix: string;
  /** The spelled blocks after the boundary. */
  suffix: string;
  spelled: Boundary;
  spoken: Boundary;
}

export interface RuleResult {
  cause: SoundChangeCause;
  /** The letters that the rule replaces. */
  letters: Partial<Boundary>;
}

/** Returns null when the rule's condition does not hold. */
export type SoundRule = (boundary: Boundary, context: BoundaryContext) => RuleResult | null;

export interface SoundChange {
  /** Null for an irregular change, which belongs to no rule and has no guide page. */
  ruleId: SoundRuleId | null;
  cause: SoundChangeCause;
  /** The index of the block after the boundary; the block count at the end of the word. */
  boundaryIndex: number;
  boundaryBefore: Boundary;
  boundaryAfter: Boundary;
  /** The indexes of the blocks that differ between `formBefore` and `formAfter`. */
  blockIndexes: number[];
  /** The word's blocks before any change. */
  spelledForm: string;
  formBefore: string;
  formAfter: string;
}

/** True for a change that is a fact of the word, which no rule predicts. */
export function isLexicalChange({ cause }: SoundChange): boolean {
  return cause === 'lexicalTensing' || cause === 'irregular';
}
