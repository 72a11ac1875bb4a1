import type { PartOfSpeech, Word } from '../words/word';
import { LATIN_BY_FINAL, LATIN_BY_INITIAL, PLAIN_BY_TENSE, zipLetters } from './consonants';
import { decomposeSyllable, splitSyllables, VOWELS } from './syllable';
import type { SyllableParts } from './syllable';

const LATIN_BY_VOWEL = zipLetters(
  VOWELS.join(''),
  'a ae ya yae eo e yeo ye o wa wae oe yo u wo we wi yu eu ui i'.split(' '),
);

const NON_NOMINAL_PARTS_OF_SPEECH: readonly PartOfSpeech[] = ['verb', 'adjective', 'adverb'];

interface AlignedBlock {
  spelled: SyllableParts;
  spoken: SyllableParts;
  /** The block is in a noun, or ends the noun from which a verb is derived (축하 in 축하하다). */
  isNominal: boolean;
}

/**
 * Returns the lower-case Revised Romanization. Consonants follow `spokenForm`, except that tensing
 * is not written and a noun keeps its ㅎ. Vowels follow `spelling`.
 */
export function romanizeWord(word: Pick<Word, 'spelling' | 'spokenForm' | 'pos'>): string {
  const spelledBlocks = splitSyllables(word.spelling);
  if (spelledBlocks.length !== word.spokenForm.length) {
    throw new RangeError(
      `spokenForm "${word.spokenForm}" must have one block for each block of "${word.spelling}"`,
    );
  }
  const blocks = spelledBlocks.map((block, index) => ({
    spelled: decomposeSyllable(block),
    spoken: decomposeSyllable(word.spokenForm.charAt(index)),
    isNominal:
      !NON_NOMINAL_PARTS_OF_SPEECH.includes(word.pos) ||
      /^(하다|되다|히)$/.test(spelledBlocks.slice(index + 1).join('')),
  }));
  if (blocks.some(({ spoken }) => spoken.final !== '' && !(spoken.final in LATIN_BY_FINAL))) {
    throw new RangeError(`spokenForm "${word.spokenForm}" has a final that is never pronounced`);
  }
  return blocks
    .map(
      (block, index) =>
        romanizeInitial(block, blocks[index - 1]) +
        (LATIN_BY_VOWEL[block.spelled.vowel] ?? '') +
        romanizeFinal(block, blocks[index + 1]),
    )
    .join('');
}

function romanizeInitial(block: AlignedBlock, previous: AlignedBlock | undefined): string {
  const { spelled, spoken, isNominal } = block;
  if (spoken.initial === 'ㄹ' && previous?.spoken.final === 'ㄹ') return 'l';

  const sourceLetter = spelled.initial === 'ㅇ' ? previous?.spelled.final : spelled.initial;
  const initial =
    sourceLetter === spoken.initial
      ? spoken.initial
      : (PLAIN_BY_TENSE[spoken.initial] ?? spoken.initial);
  const latin = LATIN_BY_INITIAL[initial] ?? '';
  const keepsH = isNominal && spelled.initial === 'ㅎ' && 'ㅋㅌㅍ'.includes(initial);
  return keepsH ? `${latin}h` : latin;
}

function romanizeFinal({ spelled, spoken }: AlignedBlock, next: AlignedBlock | undefined): string {
  // A sai-siot is written even where it is heard only as tensing: 샛별 [새뼐] is saetbyeol.
  const isSilentSaiSiot =
    spelled.final === 'ㅅ' &&
    spoken.final === '' &&
    next !== undefined &&
    !'ㅇㅎ'.includes(next.spelled.initial);
  return isSilentSaiSiot ? 't' : (LATIN_BY_FINAL[spoken.final] ?? '');
}
