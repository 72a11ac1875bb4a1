import fc from 'fast-check';

import { INITIALS, VOWELS } from '../hangul/syllable';
import { createSeededRandom } from '../random';
import { getLetterStrokes } from './getLetterStrokes';
import { matchStroke } from './matchStroke';
import { getPointAtFraction, type Stroke } from './stroke';

const TOUCH_POINT_COUNT = 40;
const RUN_OPTIONS = { numRuns: 8 };

/** Returns a gesture along `stroke`: shifted, scaled, tilted, trembling and at an uneven speed. */
function createSloppyGesture(stroke: Stroke, seed: number): Stroke {
  const random = createSeededRandom(seed);
  const getNoise = (amplitude: number) => (random() * 2 - 1) * amplitude;
  const center = getPointAtFraction(stroke, 0.5);
  const [shiftX, shiftY, angle, scale] = [
    getNoise(0.06),
    getNoise(0.06),
    getNoise(0.17),
    1 + getNoise(0.2),
  ];
  return Array.from({ length: TOUCH_POINT_COUNT }, (_, index) => {
    const point = getPointAtFraction(stroke, (index / (TOUCH_POINT_COUNT - 1)) ** 2);
    const [x, y] = [(point.x - center.x) * scale, (point.y - center.y) * scale];
    return {
      x: center.x + x * Math.cos(angle) - y * Math.sin(angle) + shiftX + getNoise(0.015),
      y: center.y + x * Math.sin(angle) + y * Math.cos(angle) + shiftY + getNoise(0.015),
    };
  });
}

/** Returns an arc of ㅇ; angles are in degrees, counterclockwise from the top. */
function createArc(startAngle: number, sweepAngle: number): Stroke {
  return Array.from({ length: TOUCH_POINT_COUNT + 1 }, (_, index) => {
    const angle = ((startAngle + (sweepAngle * index) / TOUCH_POINT_COUNT) * Math.PI) / 180;
    return { x: 0.5 - 0.3 * Math.sin(angle), y: 0.5 - 0.3 * Math.cos(angle) };
  });
}

describe.each([...INITIALS, ...VOWELS])('tracing %s', (letter) => {
  const strokes = getLetterStrokes(letter);

  function assertEachGesture(check: (gesture: Stroke, strokeIndex: number) => void) {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        strokes.forEach((stroke, index) => check(createSloppyGesture(stroke, seed), index));
      }),
      RUN_OPTIONS,
    );
  }

  it('accepts a sloppy stroke', () => {
    assertEachGesture((gesture, index) =>
      expect(matchStroke(gesture, strokes, index)).toBe('match'),
    );
  });

  it('rejects a reversed stroke', () => {
    assertEachGesture((gesture, index) => {
      expect(matchStroke([...gesture].reverse(), strokes, index)).toBe('reversed');
    });
  });

  it('accepts a stroke at no other index', () => {
    assertEachGesture((gesture, index) => {
      const results = strokes.map((_, expectedIndex) =>
        matchStroke(gesture, strokes, expectedIndex),
      );
      expect(results.filter((result) => result !== 'wrongOrder')).toEqual([results[index]]);
    });
  });
});

describe('matchStroke', () => {
  it.each([
    [0, 320, 'match'],
    [0, 400, 'match'],
    [-60, 360, 'match'],
    [0, -360, 'reversed'],
    [90, -340, 'reversed'],
    [0, 180, 'mismatch'],
    [0, 720, 'mismatch'],
  ])('rates an arc from %i through %i degrees as %s', (startAngle, sweepAngle, expected) => {
    expect(matchStroke(createArc(startAngle, sweepAngle), getLetterStrokes('ㅇ'), 0)).toBe(
      expected,
    );
  });

  it.each([
    ['ㄴ', 'ㄱ'],
    ['ㅡ', 'ㅣ'],
    ['ㅇ', 'ㄱ'],
    ['ㄱ', 'ㅇ'],
  ])('rejects %s drawn for %s', (drawnLetter, letter) => {
    expect(matchStroke(getLetterStrokes(drawnLetter)[0]!, getLetterStrokes(letter), 0)).toBe(
      'mismatch',
    );
  });

  it('rejects a diagonal that skips the corner of ㄱ', () => {
    const strokes = getLetterStrokes('ㄱ');
    expect(matchStroke([strokes[0]![0]!, strokes[0]!.at(-1)!], strokes, 0)).toBe('mismatch');
  });

  it('rejects the right shape far from its position', () => {
    const strokes = getLetterStrokes('ㅣ');
    expect(
      matchStroke(
        strokes[0]!.map(({ y }) => ({ x: 0.1, y })),
        strokes,
        0,
      ),
    ).toBe('mismatch');
  });

  it.each([0, 1, 5])('rejects a tap of %i equal points', (pointCount) => {
    const tap = Array(pointCount).fill({ x: 0.5, y: 0.5 });
    expect(matchStroke(tap, getLetterStrokes('ㅣ'), 0)).toBe('mismatch');
  });

  it('throws for a strokeIndex past the last stroke', () => {
    expect(() => matchStroke([], getLetterStrokes('ㅣ'), 1)).toThrow(RangeError);
  });
});
