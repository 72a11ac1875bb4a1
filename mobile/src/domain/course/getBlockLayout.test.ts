import fc from 'fast-check';

import { syllableArbitrary } from '../../../test/arbitraries';
import { getBlockLayout, getFrameLetters } from './getBlockLayout';

function getFrames(block: string) {
  return getBlockLayout(block).slots.flatMap(({ frames }) => frames);
}

describe('getBlockLayout', () => {
  it.each([
    ['가', 'sideBySide'],
    ['얘', 'sideBySide'],
    ['문', 'stacked'],
    ['과', 'wrapped'],
    ['의', 'wrapped'],
  ])('gives %s the shape %s', (block, shape) => {
    expect(getBlockLayout(block).shape).toBe(shape);
  });

  it('puts a tall vowel on the right', () => {
    expect(getFrames('가')[1]).toEqual({ x: 0.5, y: 0, width: 0.5, height: 1 });
  });

  it('puts a flat vowel underneath', () => {
    expect(getFrames('구')[1]).toEqual({ x: 0, y: 0.5, width: 1, height: 0.5 });
  });

  it('puts the final across the bottom', () => {
    expect(getFrames('관').at(-1)).toMatchObject({ x: 0, y: expect.closeTo(2 / 3), width: 1 });
  });

  it('covers each point of the square with exactly one frame', () => {
    const coordinates = fc.nat(99).map((percent) => (percent + 0.5) / 100);
    fc.assert(
      fc.property(syllableArbitrary, coordinates, coordinates, (block, pointX, pointY) => {
        const coveringFrames = getFrames(block).filter(
          ({ x, y, width, height }) =>
            pointX > x && pointX < x + width && pointY > y && pointY < y + height,
        );
        expect(coveringFrames).toHaveLength(1);
      }),
    );
  });
});

describe('getFrameLetters', () => {
  it.each([
    ['가', 'ㅘ', ['ㅘ']],
    ['과', 'ㅘ', ['ㅗ', 'ㅏ']],
    ['과', 'ㅜ', ['ㅜ', '']],
    ['과', 'ㅓ', ['', 'ㅓ']],
  ])('in the vowel slot of %s draws %s as %j', (block, letter, expected) => {
    expect(getFrameLetters(getBlockLayout(block).slots[1]!, letter)).toEqual(expected);
  });
});
