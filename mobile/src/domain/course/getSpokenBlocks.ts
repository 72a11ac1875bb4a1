import { decomposeSyllable, splitSyllables, type SyllableParts } from '../hangul/syllable';

/** The first letter of each group stands for its sound. */
const SOUND_ALIKE_FINALS = [
  'ㄱㄲㅋㄳㄺ',
  'ㄴㄵㄶ',
  'ㄷㅅㅆㅈㅊㅌㅎ',
  'ㄹㄼㄽㄾㅀ',
  'ㅁㄻ',
  'ㅂㅍㅄㄿ',
].map((group) => [...group]);

function getFinalSound(final: string): string {
  return SOUND_ALIKE_FINALS.find((group) => group.includes(final))?.[0] ?? final;
}

function isLinked(block: SyllableParts, nextBlock: SyllableParts | undefined): boolean {
  return nextBlock?.initial === 'ㅇ' && block.final !== '' && block.final !== 'ㅇ';
}

/** Applies the two sound rules of the course: the seven final sounds and linking of a single final. */
export function getSpokenBlocks(text: string): SyllableParts[] {
  const blocks = splitSyllables(text).map(decomposeSyllable);
  return blocks.map((block, index) => {
    const previous = blocks[index - 1];
    return {
      initial: previous && isLinked(previous, block) ? previous.final : block.initial,
      vowel: block.vowel,
      final: isLinked(block, blocks[index + 1]) ? '' : getFinalSound(block.final),
    };
  });
}
