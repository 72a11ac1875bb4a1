import { splitSyllables } from '@/domain/hangul/syllable';
import type { Word } from '@/domain/words/word';

/** Returns a level 1 noun that is spoken as spelled, with `overrides` applied. */
export function buildWord(spelling: string, overrides: Partial<Word> = {}): Word {
  return {
    id: spelling,
    spelling,
    syllables: splitSyllables(spelling),
    spokenForm: spelling,
    romanization: '',
    meaningsEn: [],
    pos: 'noun',
    topikLevel: 1,
    example: { korean: '', english: '' },
    ...overrides,
  };
}
