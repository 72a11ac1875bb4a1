import { splitFinal } from '../hangul/consonants';
import type { SearchFieldName } from './createSearchIndex';
import { listCompletions } from './listCompletions';
import {
  extractInitials,
  MEANING_SEPARATOR,
  normalizeEnglish,
  normalizeHangul,
  QUALIFIER_SEPARATOR,
  ROW_SEPARATOR,
} from './searchText';

export interface SearchTerm {
  fieldName: SearchFieldName;
  /** Normalized as the field's text is. Never empty. */
  text: string;
  /** One of these must precede a match. The empty string allows a match anywhere. */
  anchors: readonly string[];
  /** The term is a guess at how a half-typed block continues. */
  isCompletion: boolean;
}

const ANYWHERE = [''];
const ROW_START = [ROW_SEPARATOR];
const WORD_START = [ROW_SEPARATOR, MEANING_SEPARATOR, QUALIFIER_SEPARATOR, ' '];

// A shorter text occurs inside too many words to be a useful match there.
const MIN_INNER_INITIALS_LENGTH = 2;
const MIN_INNER_ROMANIZATION_LENGTH = 3;

/** Returns the terms to look up; none when `query` has no Hangul, Latin letter or digit. */
export function parseQuery(query: string): SearchTerm[] {
  const terms = /[\u1100-\u11ffㄱ-ㅣ가-힣]/.test(query) ? parseHangul(query) : parseLatin(query);
  return terms.filter(({ text }) => text !== '');
}

function parseHangul(query: string): SearchTerm[] {
  const typed = query
    .normalize('NFC')
    .replace(/[^\u1100-\u11ffㄱ-ㅣ가-힣a-z0-9]/gi, '')
    // A keyboard merges two lone consonants, such as ㅂ and ㅅ, into a cluster.
    .replace(/[ㄱ-ㅎ]/g, (consonant) => {
      const { leading, last } = splitFinal(consonant);
      return leading + last;
    });
  const jamo = normalizeHangul(typed);
  if (extractInitials(jamo) === jamo) {
    const anchors = jamo.length < MIN_INNER_INITIALS_LENGTH ? ROW_START : ANYWHERE;
    return [{ fieldName: 'initials', text: jamo, anchors, isCompletion: false }];
  }
  const texts = [jamo, ...listCompletions(typed).map(normalizeHangul)];
  return (['spelling', 'spokenForm'] as const).flatMap((fieldName) =>
    texts.map((text) => ({ fieldName, text, anchors: ANYWHERE, isCompletion: text !== jamo })),
  );
}

function parseLatin(query: string): SearchTerm[] {
  const singleSpaced = query.replace(/[\s|]+/g, ' ').trim();
  const english = normalizeEnglish(singleSpaced).trim();
  const romanization = singleSpaced.toLowerCase().replace(/[ -]/g, '');
  const anchors = romanization.length < MIN_INNER_ROMANIZATION_LENGTH ? ROW_START : ANYWHERE;
  return [
    { fieldName: 'english', text: english, anchors: WORD_START, isCompletion: false },
    { fieldName: 'romanization', text: romanization, anchors, isCompletion: false },
  ];
}
