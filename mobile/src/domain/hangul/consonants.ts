type LetterMap = Readonly<Record<string, string>>;

/** Maps each letter of `keys` to the value at the same index. */
export function zipLetters(keys: string, values: Iterable<string>): LetterMap {
  const letters = [...keys];
  return Object.fromEntries([...values].map((value, index) => [letters[index], value]));
}

export const TENSE_BY_PLAIN = zipLetters('ㄱㄷㅂㅅㅈ', 'ㄲㄸㅃㅆㅉ');
export const PLAIN_BY_TENSE = zipLetters('ㄲㄸㅃㅆㅉ', 'ㄱㄷㅂㅅㅈ');

/** Revised Romanization of an initial. The silent ㅇ has no entry. */
export const LATIN_BY_INITIAL = zipLetters(
  'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅈㅉㅊㅋㅌㅍㅎ',
  'g kk n d tt r m b pp s ss j jj ch k t p h'.split(' '),
);

/** Revised Romanization of the seven finals that are pronounced. */
export const LATIN_BY_FINAL = zipLetters('ㄱㄴㄷㄹㅁㅂㅇ', 'k n t l m p ng'.split(' '));

const CLUSTERS = 'ㄳㄵㄶㄺㄻㄼㄽㄾㄿㅀㅄ';
const FIRST_BY_CLUSTER = zipLetters(CLUSTERS, 'ㄱㄴㄴㄹㄹㄹㄹㄹㄹㄹㅂ');
const SECOND_BY_CLUSTER = zipLetters(CLUSTERS, 'ㅅㅈㅎㄱㅁㅂㅅㅌㅍㅎㅅ');

/** Splits a final into its last consonant and the one before it: ㄺ is ㄹ, ㄱ and ㄱ is '', ㄱ. */
export function splitFinal(final: string): { leading: string; last: string } {
  return { leading: FIRST_BY_CLUSTER[final] ?? '', last: SECOND_BY_CLUSTER[final] ?? final };
}

/** Unlike `String.includes`, returns false when `letter` is empty, as an absent final is. */
export function isOneOf(letter: string, letters: string): boolean {
  return letter !== '' && letters.includes(letter);
}
