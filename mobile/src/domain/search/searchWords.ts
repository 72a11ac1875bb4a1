import type { Word } from '../words/word';
import type { SearchIndex } from './createSearchIndex';
import { parseQuery } from './parseQuery';
import type { SearchTerm } from './parseQuery';
import { MEANING_SEPARATOR, QUALIFIER_SEPARATOR, ROW_SEPARATOR } from './searchText';

/** No word or meaning is this long, so a longer query is refused without a scan. */
export const MAX_QUERY_LENGTH = 100;

// Best first. A partial match ends inside a Hangul block or a Latin word.
const EXACT = 0;
const PREFIX = 1;
const PARTIAL_PREFIX = 2;
const INNER = 3;
const PARTIAL_INNER = 4;
const MATCH_KIND_COUNT = 5;

/** Within one kind of match, spelling ranks above spoken form, and English above romanization. */
const FIELD_RANKS = { spelling: 0, initials: 0, english: 0, spokenForm: 1, romanization: 1 };
const FIELD_RANK_COUNT = 2;
const NO_MATCH_RANK = MATCH_KIND_COUNT * FIELD_RANK_COUNT;

/**
 * Returns the matching words, best match first. Ties keep the order of `indexes` and of their
 * words. A blank query matches every word.
 */
export function searchWords(indexes: readonly SearchIndex[], query: string): Word[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  if (query.trim() === '') return concatWords(indexes.map(({ words }) => words));

  const terms = parseQuery(query);
  const wordsByRank = Array.from({ length: NO_MATCH_RANK }, (): Word[] => []);
  for (const index of indexes) {
    const rankByRow = new Uint8Array(index.words.length).fill(NO_MATCH_RANK);
    for (const term of terms) {
      for (const anchor of term.anchors) rankMatches(index, term, anchor, rankByRow);
    }
    index.words.forEach((word, row) => {
      const rank = rankByRow[row] ?? NO_MATCH_RANK;
      if (rank !== NO_MATCH_RANK) wordsByRank[rank]?.push(word);
    });
  }
  return concatWords(wordsByRank);
}

/** `concat` copies whole arrays natively, where `flat` visits each element. */
function concatWords(groups: readonly (readonly Word[])[]): Word[] {
  return ([] as Word[]).concat(...groups);
}

/** Lowers `rankByRow` for each match of `term` that follows `anchor`. */
function rankMatches(
  index: SearchIndex,
  term: SearchTerm,
  anchor: string,
  rankByRow: Uint8Array,
): void {
  const { text, rowByOffset } = index.fields[term.fieldName];
  const fieldRank = FIELD_RANKS[term.fieldName];
  const pattern = anchor + term.text;
  for (let start = text.indexOf(pattern); start >= 0; start = text.indexOf(pattern, start + 1)) {
    const offset = start + anchor.length;
    const rank = classifyMatch(text, offset, term) * FIELD_RANK_COUNT + fieldRank;
    const row = rowByOffset[offset] ?? 0;
    if (rank < (rankByRow[row] ?? NO_MATCH_RANK)) rankByRow[row] = rank;
  }
}

function classifyMatch(text: string, offset: number, term: SearchTerm): number {
  const before = text.charAt(offset - 1);
  const isAtStart = before === ROW_SEPARATOR || before === MEANING_SEPARATOR;
  if (term.isCompletion) return isAtStart ? PARTIAL_PREFIX : PARTIAL_INNER;

  const after = text.charAt(offset + term.text.length);
  const isAtEnd =
    after === ROW_SEPARATOR || after === MEANING_SEPARATOR || after === QUALIFIER_SEPARATOR;
  if (isAtStart && isAtEnd) return EXACT;
  const isBeforeInitial = after >= '\u1100' && after <= '\u1112';
  if (isAtEnd || isBeforeInitial || after === ' ') return isAtStart ? PREFIX : INNER;
  return isAtStart ? PARTIAL_PREFIX : PARTIAL_INNER;
}
