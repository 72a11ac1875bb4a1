import type { Word } from '../words/word';
import {
  extractInitials,
  MEANING_SEPARATOR,
  normalizeEnglish,
  normalizeHangul,
  ROW_SEPARATOR,
} from './searchText';

export type SearchFieldName = 'spelling' | 'spokenForm' | 'initials' | 'english' | 'romanization';

/** One attribute of all words as a single string, which native `indexOf` can scan. */
export interface SearchField {
  text: string;
  /** For each offset in `text`, the index of the word that it belongs to. */
  rowByOffset: Uint16Array;
}

export interface SearchIndex {
  words: readonly Word[];
  fields: Record<SearchFieldName, SearchField>;
}

const MAX_WORD_COUNT = 2 ** 16;

/** Indexes the words of one level, which must be in teaching order. */
export function createSearchIndex(words: readonly Word[]): SearchIndex {
  if (words.length > MAX_WORD_COUNT) {
    throw new RangeError(`words.length must be at most ${MAX_WORD_COUNT}, got ${words.length}`);
  }
  const joinRows = (getText: (word: Word) => string): string =>
    words.map(getText).join(ROW_SEPARATOR);
  const spellings = normalizeHangul(joinRows((word) => word.spelling));
  const changedSpokenForms = joinRows((word) =>
    word.spokenForm === word.spelling ? '' : word.spokenForm,
  );
  const meanings = joinRows((word) => word.meaningsEn.join(MEANING_SEPARATOR));
  return {
    words,
    fields: {
      spelling: createField(spellings),
      spokenForm: createField(normalizeHangul(changedSpokenForms)),
      initials: createField(extractInitials(spellings)),
      english: createField(normalizeEnglish(meanings)),
      romanization: createField(joinRows((word) => word.romanization)),
    },
  };
}

function createField(rows: string): SearchField {
  // With a separator at both ends, every match has a character before and after it.
  const text = ROW_SEPARATOR + rows + ROW_SEPARATOR;
  const rowByOffset = new Uint16Array(text.length);
  for (let row = 0, start = 1; start < text.length; row += 1) {
    const end = text.indexOf(ROW_SEPARATOR, start);
    rowByOffset.fill(row, start, end);
    start = end + 1;
  }
  return { text, rowByOffset };
}
