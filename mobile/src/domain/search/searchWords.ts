import { concatArrays } from '../concatArrays';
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

// A one-letter query has thousands of matches, and numbers compare faster than strings.
const ROW_CODE = ROW_SEPARATOR.charCodeAt(0);
const MEANING_CODE = MEANING_SEPARATOR.charCodeAt(0);
const QUALIFIER_CODE = QUALIFIER_SEPARATOR.charCodeAt(0);
const SPACE_CODE = 0x20;
const FIRST_INITIAL_CODE = 0x1100;
const LAST_INITIAL_CODE = 0x1112;

/**
 * Returns the matching words, best match first. Ties keep the order of `indexes` and of their
 * words. A blank query matches every word.
 */
export function searchWords(indexes: readonly SearchIndex[], query: string): Word[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  if (query.trim() === '') return concatArrays(indexes.map(({ words }) => words));

  const terms = parseQuery(query);
  const wordsByRank = Array.from({ length: NO_MATCH_RANK }, (): Word[] => []);
  for (const index of indexes) {
    const rankByRow = new Uint8Array(index.words.length).fill(NO_MATCH_RANK);
    for (const term of terms) {
      for (const anchor of term.anchors) rankMatches(index, term, anchor, rankByRow);
    }
    const { words } = index;
    for (let row = 0, rowCount = words.length; row < rowCount; row += 1) {
      const rank = rankByRow[row] as number;
      if (rank !== NO_MATCH_RANK) wordsByRank[rank]?.push(words[row] as Word);
    }
  }
  return concatArrays(wordsByRank);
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
  const before = text.charCodeAt(offset - 1);
  const isAtStart = before === ROW_CODE || before === MEANING_CODE;
  if (term.isCompletion) return isAtStart ? PARTIAL_PREFIX : PARTIAL_INNER;

  const after = text.charCodeAt(offset + term.text.length);
  const isAtEnd = after === ROW_CODE || after === MEANING_CODE || after === QUALIFIER_CODE;
  if (isAtStart && isAtEnd) return EXACT;
  const isBeforeInitial = after >= FIRST_INITIAL_CODE && after <= LAST_INITIAL_CODE;
  if (isAtEnd || isBeforeInitial || after === SPACE_CODE) return isAtStart ? PREFIX : INNER;
  return isAtStart ? PARTIAL_PREFIX : PARTIAL_INNER;
}
