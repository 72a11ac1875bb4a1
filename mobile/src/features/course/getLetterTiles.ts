import type { BoardFrame, BoardTile } from '@/components/TileBoard';
import { getTileRole, type Assembly } from '@/domain/course/assembly';
import { getBlockLayout, getFrameLetters, type SlotRole } from '@/domain/course/getBlockLayout';
import type { AnswerResult } from '@/domain/course/lessonRun';
import { decomposeSyllable } from '@/domain/hangul/syllable';
import { LETTER_ROLE_TONES } from '@/theme/tones';

import { getBoardFrame } from './getBoardFrame';

export const SLOT_NAMES: Record<SlotRole, string> = {
  initial: 'consonant',
  vowel: 'vowel',
  final: 'final',
};

function centerFrame({ width, height }: BoardFrame, container: BoardFrame): BoardFrame {
  const left = container.left + (container.width - width) / 2;
  const top = container.top + (container.height - height) / 2;
  return { left, top, width, height };
}

/** Returns the tiles of `assembly` by id. After a correct answer, the placed ones converge. */
export function getLetterTiles(
  block: string,
  assembly: Assembly,
  result: AnswerResult | null,
  blockFrame: BoardFrame,
): BoardTile[] {
  const { slots } = getBlockLayout(block);
  const expectedLetters = decomposeSyllable(block);
  return assembly.tiles.map(({ id, letter }) => {
    const slot = slots.find(({ role }) => role === getTileRole(assembly, id));
    if (!slot) {
      return { glyph: letter, accessibilityLabel: letter, tone: 'neutral', frame: undefined };
    }
    const frameLetters = getFrameLetters(slot, letter);
    const [firstPart, secondPart] = slot.frames
      .map((frame) => getBoardFrame(frame, blockFrame))
      .map((frame, index) => ({
        glyph: frameLetters[index] ?? '',
        frame: result?.isCorrect ? centerFrame(frame, blockFrame) : frame,
      }))
      .filter(({ glyph }) => glyph !== '');
    const isWrong = result !== null && letter !== expectedLetters[slot.role];
    return {
      glyph: firstPart?.glyph ?? letter,
      frame: firstPart?.frame,
      secondPart,
      accessibilityLabel: `${letter}, placed as the ${SLOT_NAMES[slot.role]}`,
      tone: isWrong ? 'danger' : LETTER_ROLE_TONES[slot.role],
    };
  });
}
