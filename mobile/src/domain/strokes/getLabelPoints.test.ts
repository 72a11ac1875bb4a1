import { INITIALS, VOWELS } from '../hangul/syllable';
import { getLabelPoints } from './getLabelPoints';
import { getLetterStrokes } from './getLetterStrokes';
import { getDistance, resampleStroke } from './stroke';

describe('getLabelPoints', () => {
  it.each([...INITIALS, ...VOWELS])('keeps the numbers of %s clear of ink and apart', (letter) => {
    const strokes = getLetterStrokes(letter);
    const strokePoints = strokes.flatMap((stroke) => resampleStroke(stroke, 100));
    const labelPoints = getLabelPoints(strokes);

    const distances = labelPoints.flatMap((labelPoint, index) =>
      [...strokePoints, ...labelPoints.slice(0, index)].map((point) =>
        getDistance(point, labelPoint),
      ),
    );

    expect(Math.min(...distances)).toBeGreaterThan(0.06);
  });
});
