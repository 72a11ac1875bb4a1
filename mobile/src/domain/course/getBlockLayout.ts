import { decomposeSyllable } from '../hangul/syllable';
import { WRAPPING_VOWEL_COMPONENTS } from './wrappingVowels';

export type SlotRole = 'initial' | 'vowel' | 'final';
type BlockShape = 'sideBySide' | 'stacked' | 'wrapped';

/** A rectangle in the unit square, with the origin at the top left. */
export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface BlockSlot {
  role: SlotRole;
  /** One frame, or two for a wrapped vowel: under the initial, then on the right. */
  frames: Frame[];
}

interface BlockLayout {
  shape: BlockShape;
  /** In writing order. The frames cover the unit square without gaps. */
  slots: BlockSlot[];
}

const HORIZONTAL_VOWELS = [...'ㅗㅛㅜㅠㅡ'];
const WRAPPED_INITIAL_WIDTH = 0.6;
const FINAL_HEIGHT = 1 / 3;

function getBlockShape(vowel: string): BlockShape {
  if (vowel in WRAPPING_VOWEL_COMPONENTS) return 'wrapped';
  return HORIZONTAL_VOWELS.includes(vowel) ? 'stacked' : 'sideBySide';
}

/** Returns the frame of the initial, then those of the vowel, in a region `height` tall. */
function getUpperFrames(shape: BlockShape, height: number): [Frame, ...Frame[]] {
  const rowHeight = height / 2;
  switch (shape) {
    case 'sideBySide':
      return [
        { x: 0, y: 0, width: 0.5, height },
        { x: 0.5, y: 0, width: 0.5, height },
      ];
    case 'stacked':
      return [
        { x: 0, y: 0, width: 1, height: rowHeight },
        { x: 0, y: rowHeight, width: 1, height: rowHeight },
      ];
    case 'wrapped':
      return [
        { x: 0, y: 0, width: WRAPPED_INITIAL_WIDTH, height: rowHeight },
        { x: 0, y: rowHeight, width: WRAPPED_INITIAL_WIDTH, height: rowHeight },
        { x: WRAPPED_INITIAL_WIDTH, y: 0, width: 1 - WRAPPED_INITIAL_WIDTH, height },
      ];
  }
}

export function getBlockLayout(block: string): BlockLayout {
  const { vowel, final } = decomposeSyllable(block);
  const shape = getBlockShape(vowel);
  const upperHeight = final ? 1 - FINAL_HEIGHT : 1;
  const [initialFrame, ...vowelFrames] = getUpperFrames(shape, upperHeight);
  const slots: BlockSlot[] = [
    { role: 'initial', frames: [initialFrame] },
    { role: 'vowel', frames: vowelFrames },
  ];
  if (final) {
    slots.push({
      role: 'final',
      frames: [{ x: 0, y: upperHeight, width: 1, height: FINAL_HEIGHT }],
    });
  }
  return { shape, slots };
}

/**
 * Returns the letter to draw in each frame of `slot` when it holds `letter`. A wrapping vowel is
 * split over a two-frame slot; any other vowel takes the frame of its orientation, and the other
 * entry is "".
 */
export function getFrameLetters(slot: BlockSlot, letter: string): readonly string[] {
  if (slot.frames.length === 1) return [letter];
  const components = WRAPPING_VOWEL_COMPONENTS[letter];
  if (components) return components;
  return HORIZONTAL_VOWELS.includes(letter) ? [letter, ''] : ['', letter];
}
