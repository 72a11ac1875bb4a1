import { BASIC_STROKES } from './basicStrokes';
import { getBounds, type Stroke } from './stroke';

/** A minimum and a maximum in percent of the unit square. */
type Range = [number, number];
/** A letter with the ranges that its bounding box takes in a composed letter. */
type Component = [letter: string, xRange: Range, yRange: Range];

const FULL_HEIGHT: Range = [13, 87];
/** The index of the stroke that `lowerBranch` applies to. */
const LOWERED_BRANCH_INDICES: Readonly<Record<string, number>> = { ㅝ: 2, ㅞ: 2 };
const LOWERED_BRANCH_Y = 0.68;

function doubleConsonant(letter: string, gap: number): Component[] {
  return [
    [letter, [11, 50 - gap / 2], [24, 76]],
    [letter, [50 + gap / 2, 89], [24, 76]],
  ];
}

/** The components of the 16 composed letters, in stroke order. */
const COMPONENTS: Readonly<Record<string, readonly Component[]>> = {
  ㄲ: doubleConsonant('ㄱ', 16),
  ㄸ: doubleConsonant('ㄷ', 16),
  ㅃ: doubleConsonant('ㅂ', 18),
  ㅆ: doubleConsonant('ㅅ', 4),
  ㅉ: doubleConsonant('ㅈ', 4),
  ㅐ: [
    ['ㅏ', [36, 64], FULL_HEIGHT],
    ['ㅣ', [64, 64], FULL_HEIGHT],
  ],
  ㅒ: [
    ['ㅑ', [36, 64], FULL_HEIGHT],
    ['ㅣ', [64, 64], FULL_HEIGHT],
  ],
  ㅔ: [
    ['ㅓ', [24, 49], FULL_HEIGHT],
    ['ㅣ', [71, 71], FULL_HEIGHT],
  ],
  ㅖ: [
    ['ㅕ', [24, 49], FULL_HEIGHT],
    ['ㅣ', [71, 71], FULL_HEIGHT],
  ],
  ㅘ: [
    ['ㅗ', [11, 55], [44, 68]],
    ['ㅏ', [69, 89], FULL_HEIGHT],
  ],
  ㅙ: [
    ['ㅗ', [11, 50], [44, 68]],
    ['ㅐ', [64, 86], FULL_HEIGHT],
  ],
  ㅚ: [
    ['ㅗ', [14, 63], [44, 68]],
    ['ㅣ', [78, 78], FULL_HEIGHT],
  ],
  ㅝ: [
    ['ㅜ', [13, 63], [50, 82]],
    ['ㅓ', [58, 80], FULL_HEIGHT],
  ],
  ㅞ: [
    ['ㅜ', [11, 53], [50, 82]],
    ['ㅔ', [48, 88], FULL_HEIGHT],
  ],
  ㅟ: [
    ['ㅜ', [14, 63], [52, 82]],
    ['ㅣ', [78, 78], FULL_HEIGHT],
  ],
  ㅢ: [
    ['ㅡ', [14, 63], [64, 64]],
    ['ㅣ', [78, 78], FULL_HEIGHT],
  ],
};

/** Maps `offset`, from 0 to `extent`, onto a range. The result is a unit-square coordinate. */
function scaleToRange(offset: number, extent: number, [start, end]: Range): number {
  return (start + (extent === 0 ? 0 : (offset / extent) * (end - start))) / 100;
}

/** Moves the branch of ㅓ or ㅔ to `y`, below the bar of ㅜ, if `letter` is ㅝ or ㅞ. */
export function lowerBranch(letter: string, strokes: readonly Stroke[], y: number): Stroke[] {
  return strokes.map((stroke, index) =>
    index === LOWERED_BRANCH_INDICES[letter] ? stroke.map(({ x }) => ({ x, y })) : stroke,
  );
}

function getComponentStrokes([letter, xRange, yRange]: Component): Stroke[] {
  const strokes = getLetterStrokes(letter);
  const bounds = getBounds(strokes);
  return strokes.map((stroke) =>
    stroke.map(({ x, y }) => ({
      x: scaleToRange(x - bounds.x, bounds.width, xRange),
      y: scaleToRange(y - bounds.y, bounds.height, yRange),
    })),
  );
}

/** Returns the strokes of one of the 40 letters in stroke order. Draw them about 0.08 wide. */
export function getLetterStrokes(letter: string): readonly Stroke[] {
  const strokes = BASIC_STROKES[letter] ?? COMPONENTS[letter]?.flatMap(getComponentStrokes);
  if (!strokes) throw new RangeError(`letter must be one of the 40 letters, got "${letter}"`);
  return lowerBranch(letter, strokes, LOWERED_BRANCH_Y);
}
