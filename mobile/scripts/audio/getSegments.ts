import { decomposeSyllable, splitSyllables } from '../../src/domain/hangul/syllable';

export type PitchLevel = 'low' | 'middle' | 'high';

/** A run of syllables that is synthesized in one espeak-ng call, at one pitch level. */
export interface Segment {
  /** espeak-ng phoneme mnemonics. "|" separates those that would parse as one. */
  phonemes: string;
  /** The initial of the first syllable. */
  initial: string;
  pitchLevel: PitchLevel;
  hasFinalStop: boolean;
}

type PhonemeMap = Readonly<Record<string, string>>;

/** Plain obstruents are voiceless here. Tense stops differ only after `shortenOnset`. */
const SEGMENT_INITIAL_PHONEMES: PhonemeMap = {
  ...{ ㄱ: 'k', ㄷ: 't', ㅂ: 'p', ㅈ: 'tS;', ㅅ: 's|h' },
  ...{ ㄲ: 'k', ㄸ: 't', ㅃ: 'p', ㅉ: 'tS;', ㅆ: 's:' },
  ...{ ㅋ: 'kh|h', ㅌ: 't|h', ㅍ: 'p-|h', ㅊ: 'tS;|h' },
  ...{ ㄴ: 'n', ㅁ: 'm', ㄹ: '**', ㅎ: 'h', ㅇ: '' },
};
const MEDIAL_PHONEMES: PhonemeMap = { ㄱ: 'g', ㄷ: 'd', ㅂ: 'b', ㅈ: 'dZ;', ㅅ: 's' };
/** Vowels that sound alike in Seoul speech share their phonemes. */
const VOWEL_PHONEMES: PhonemeMap = {
  ...{ ㅏ: 'a', ㅓ: '@', ㅗ: 'o', ㅜ: 'u', ㅡ: 'u-', ㅣ: 'i', ㅐ: 'e', ㅔ: 'e' },
  ...{ ㅑ: 'ja', ㅕ: 'j@', ㅛ: 'jo', ㅠ: 'ju', ㅒ: 'je', ㅖ: 'je' },
  ...{ ㅘ: 'wa', ㅝ: 'w@', ㅙ: 'we', ㅚ: 'we', ㅞ: 'we', ㅟ: 'wi', ㅢ: 'u-i' },
};
const FINAL_PHONEMES: PhonemeMap = {
  '': '',
  ㄱ: 'k',
  ㄷ: 't',
  ㅂ: 'p',
  ㄴ: 'n',
  ㅁ: 'm',
  ㅇ: 'N',
  ㄹ: 'l',
};

const HIGH_PITCH_INITIALS = [...'ㄲㄸㅃㅉㅆㅋㅌㅍㅊ'];
const MIDDLE_PITCH_INITIALS = [...'ㅅㅎ'];
const PALATALIZING_VOWELS = [...'ㅣㅑㅕㅛㅠㅟ'];
const FINAL_STOPS = [...'ㄱㄷㅂ'];

function getPhonemes(phonemeMap: PhonemeMap, letter: string): string {
  const phonemes = phonemeMap[letter];
  if (phonemes === undefined) {
    throw new RangeError(`letter "${letter}" has no phonemes in this position of a spoken form`);
  }
  return phonemes;
}

function getPitchLevel(initial: string): PitchLevel {
  if (HIGH_PITCH_INITIALS.includes(initial)) return 'high';
  return MIDDLE_PITCH_INITIALS.includes(initial) ? 'middle' : 'low';
}

function getMedialPhonemes(initial: string, previousFinal: string): string {
  if (initial === 'ㄹ' && previousFinal === 'ㄹ') return 'l';
  return MEDIAL_PHONEMES[initial] ?? getPhonemes(SEGMENT_INITIAL_PHONEMES, initial);
}

/** Starts a new segment at each tense or aspirated initial, which raises the pitch. */
export function getSegments(spokenForm: string): Segment[] {
  const segments: Segment[] = [];
  let previousFinal = '';
  for (const { initial, vowel, final } of splitSyllables(spokenForm).map(decomposeSyllable)) {
    const pitchLevel = getPitchLevel(initial);
    const openSegment = pitchLevel === 'high' ? undefined : segments.at(-1);
    const onset = openSegment
      ? getMedialPhonemes(initial, previousFinal)
      : getPhonemes(SEGMENT_INITIAL_PHONEMES, initial);
    const phonemes = [
      PALATALIZING_VOWELS.includes(vowel) ? onset.replace(/^s/, 'S;') : onset,
      // Equal stress on every syllable prevents vowel reduction.
      `'${getPhonemes(VOWEL_PHONEMES, vowel)}`,
      getPhonemes(FINAL_PHONEMES, final),
    ].join('');
    const hasFinalStop = FINAL_STOPS.includes(final);

    if (openSegment) {
      openSegment.phonemes += `|${phonemes}`;
      openSegment.hasFinalStop = hasFinalStop;
    } else {
      segments.push({ phonemes, initial, pitchLevel, hasFinalStop });
    }
    previousFinal = final;
  }
  return segments;
}
