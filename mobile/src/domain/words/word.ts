export const TOPIK_LEVELS = [1, 2, 3, 4, 5, 6] as const;
export type TopikLevel = (typeof TOPIK_LEVELS)[number];

export const PARTS_OF_SPEECH = [
  'noun',
  'bound noun',
  'pronoun',
  'numeral',
  'verb',
  'adjective',
  'adverb',
  'determiner',
  'interjection',
  'contraction',
  'prefix',
  'suffix',
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export interface Word {
  /** The number in the official list. It never changes. */
  id: string;
  /** Includes the hyphen of a prefix or suffix. */
  spelling: string;
  syllables: string[];
  /** The standard pronunciation, one block for each of `syllables`. */
  spokenForm: string;
  romanization: string;
  meaningsEn: string[];
  pos: PartOfSpeech;
  topikLevel: TopikLevel;
  example: { korean: string; english: string };
  audioKey?: string;
  politeForm?: string;
  /** One character for each of `syllables`; a syllable that is not Sino-Korean stays in Hangul. */
  hanja?: string;
  /** The usual pronunciation of a loanword, where it differs from `spokenForm`. */
  colloquialForm?: string;
}

/** An entry of a word file. Its `spokenForm` is the dictionary's, misprints included. */
export interface WordEntry extends Word {
  /** The standard pronunciation, on the few words whose dictionary entry breaks its rules. */
  correctedSpokenForm?: string;
}

export function resolveWordEntry(entry: WordEntry): Word {
  return entry.correctedSpokenForm ? { ...entry, spokenForm: entry.correctedSpokenForm } : entry;
}
