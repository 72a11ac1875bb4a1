// An index and a query pass through the same functions, so that they compare as plain strings.

/** Separates the texts of two words. */
export const ROW_SEPARATOR = '\n';
/** Separates two meanings of one word. */
export const MEANING_SEPARATOR = '|';
/** Replaces the opening parenthesis of a qualifier, so that "wear" exactly matches "wear (a hat)". */
export const QUALIFIER_SEPARATOR = '\t';

/** Returns Hangul as conjoining jamo, without an affix's hyphen. */
export function normalizeHangul(text: string): string {
  return text.replaceAll('-', '').normalize('NFKD');
}

/** Takes the result of `normalizeHangul`. */
export function extractInitials(jamo: string): string {
  return jamo.replace(/[\u1161-\u11c2]+/g, '');
}

/** Removes case, accents, punctuation and the leading "to" or "to be" of each meaning. */
export function normalizeEnglish(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(' (', QUALIFIER_SEPARATOR)
    .replace(/[-/]/g, ' ')
    .replace(/[^a-z0-9 \t\n|]/g, '')
    .replace(/(^|[\n|])(?:to be |to |be )/g, '$1');
}
