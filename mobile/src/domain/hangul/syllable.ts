/** The letters of a syllable block, as compatibility jamo. */
export interface SyllableParts {
  initial: string;
  vowel: string;
  /** Empty when the block has no final consonant. */
  final: string;
}

// The three lists are in Unicode order, which the code point arithmetic below relies on.
export const INITIALS: readonly string[] = [...'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ'];
export const VOWELS: readonly string[] = [...'ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ'];
/** Index 0 is the empty string: no final consonant. */
export const FINALS: readonly string[] = [
  '',
  ...'ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ',
];

const FIRST_SYLLABLE_CODE = 0xac00;

export function isSyllable(text: string): boolean {
  return /^[가-힣]$/.test(text);
}

/** Returns the syllable blocks of `text`, without other characters such as an affix's hyphen. */
export function splitSyllables(text: string): string[] {
  return text.match(/[가-힣]/g) ?? [];
}

export function decomposeSyllable(block: string): SyllableParts {
  const offset = block.charCodeAt(0) - FIRST_SYLLABLE_CODE;
  const initial = INITIALS[Math.floor(offset / (VOWELS.length * FINALS.length))];
  const vowel = VOWELS[Math.floor(offset / FINALS.length) % VOWELS.length];
  const final = FINALS[offset % FINALS.length];
  if (block.length !== 1 || initial === undefined || vowel === undefined || final === undefined) {
    throw new RangeError(`block must be one precomposed Hangul syllable, got "${block}"`);
  }
  return { initial, vowel, final };
}

export function composeSyllable({ initial, vowel, final }: SyllableParts): string {
  const initialIndex = INITIALS.indexOf(initial);
  const vowelIndex = VOWELS.indexOf(vowel);
  const finalIndex = FINALS.indexOf(final);
  if (initialIndex < 0 || vowelIndex < 0 || finalIndex < 0) {
    throw new RangeError(`No syllable has initial="${initial}" vowel="${vowel}" final="${final}"`);
  }
  const offset = (initialIndex * VOWELS.length + vowelIndex) * FINALS.length + finalIndex;
  return String.fromCharCode(FIRST_SYLLABLE_CODE + offset);
}
