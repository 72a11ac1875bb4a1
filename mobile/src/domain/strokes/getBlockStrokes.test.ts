import fc from 'fast-check';

import { syllableArbitrary } from '../../../test/arbitraries';
import { getBlockStrokes } from './getBlockStrokes';
import { getBounds } from './stroke';

describe('getBlockStrokes', () => {
  it('returns the strokes of each role, with both consonants of a cluster', () => {
    const strokeCounts = getBlockStrokes('뷁').map(({ role, strokes }) => [role, strokes.length]);
    expect(Object.fromEntries(strokeCounts)).toEqual({ initial: 4, vowel: 5, final: 4 });
  });

  it('draws the branch of ㅝ below the bar of ㅜ', () => {
    const [bar, , branch] = getBlockStrokes('뭐')[1]!.strokes;
    expect(branch![0]!.y).toBeGreaterThan(bar![0]!.y);
  });

  it('keeps any block inside the unit square, with a margin for the pen', () => {
    fc.assert(
      fc.property(syllableArbitrary, (block) => {
        const bounds = getBounds(getBlockStrokes(block).flatMap(({ strokes }) => strokes));
        expect(Math.min(bounds.x, bounds.y)).toBeGreaterThan(0.03);
        expect(Math.max(bounds.x + bounds.width, bounds.y + bounds.height)).toBeLessThan(0.97);
      }),
    );
  });
});
