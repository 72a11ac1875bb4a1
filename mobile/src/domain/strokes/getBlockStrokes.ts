import { getBlockLayout, getFrameLetters } from '../course/getBlockLayout';
import type { BlockSlot, Frame, SlotRole } from '../course/getBlockLayout';
import { splitFinal } from '../hangul/consonants';
import { decomposeSyllable } from '../hangul/syllable';
import { getLetterStrokes, lowerBranch } from './getLetterStrokes';
import { getBounds, type Stroke } from './stroke';

/** In units of the square, on each side of a letter. */
const FRAME_PADDING = 0.05;
/** The largest ratios of a consonant's scale on one axis to that on the other. */
const MAX_HORIZONTAL_STRETCH = 2.2;
const MAX_VERTICAL_STRETCH = 1.5;
/** The position of the branch of ㅝ and ㅞ, as a fraction of the height of the vowel. */
const LOWERED_BRANCH_FRACTION = 0.78;
/** Limits the scale across the stem of a vowel, which keeps its branches short. */
const MAX_BRANCH_SCALE = 0.8;

interface SlotStrokes {
  role: SlotRole;
  strokes: Stroke[];
}

/** Returns the x and y scale. A lone line has an extent of 0, so its maximum scale is Infinity. */
function getScales(role: SlotRole, bounds: Frame, frame: Frame): [number, number] {
  const maxX = (frame.width - 2 * FRAME_PADDING) / bounds.width;
  const maxY = (frame.height - 2 * FRAME_PADDING) / bounds.height;
  if (role !== 'vowel') {
    return [
      Math.min(maxX, maxY * MAX_HORIZONTAL_STRETCH),
      Math.min(maxY, maxX * MAX_VERTICAL_STRETCH),
    ];
  }
  return bounds.height > bounds.width
    ? [Math.min(maxX, MAX_BRANCH_SCALE), maxY]
    : [maxX, Math.min(maxY, MAX_BRANCH_SCALE)];
}

function fitLetter(letter: string, role: SlotRole, frame: Frame): Stroke[] {
  const strokes = getLetterStrokes(letter);
  const bounds = getBounds(strokes);
  const [scaleX, scaleY] = getScales(role, bounds, frame);
  return strokes.map((stroke) =>
    stroke.map(({ x, y }) => ({
      x: frame.x + frame.width / 2 + (x - bounds.x - bounds.width / 2) * scaleX,
      y: frame.y + frame.height / 2 + (y - bounds.y - bounds.height / 2) * scaleY,
    })),
  );
}

/** The two consonants of a cluster share their frame side by side. */
function fitLetterOrCluster(letter: string, role: SlotRole, frame: Frame): Stroke[] {
  const { leading, last } = splitFinal(letter);
  if (!leading) return fitLetter(letter, role, frame);
  const width = frame.width / 2;
  return [
    ...fitLetter(leading, role, { ...frame, width }),
    ...fitLetter(last, role, { ...frame, x: frame.x + width, width }),
  ];
}

function getSlotStrokes(slot: BlockSlot, letter: string): Stroke[] {
  const frameLetters = getFrameLetters(slot, letter);
  const strokes = slot.frames.flatMap((frame, index) =>
    fitLetterOrCluster(frameLetters[index] ?? letter, slot.role, frame),
  );
  const { y, height } = getBounds(strokes);
  return lowerBranch(letter, strokes, y + height * LOWERED_BRANCH_FRACTION);
}

/** Returns the strokes of `block` in the unit square, by role. Draw them about 0.055 wide. */
export function getBlockStrokes(block: string): SlotStrokes[] {
  const parts = decomposeSyllable(block);
  return getBlockLayout(block).slots.map((slot) => ({
    role: slot.role,
    strokes: getSlotStrokes(slot, parts[slot.role]),
  }));
}
