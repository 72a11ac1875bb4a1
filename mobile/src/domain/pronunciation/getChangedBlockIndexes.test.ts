import { getChangedBlockIndexes } from './getChangedBlockIndexes';

describe('getChangedBlockIndexes', () => {
  it.each([
    ['나무', '나무', []],
    ['국물', '궁물', [0]],
    ['한국어', '한구거', [1, 2]],
    ['-스럽다', '스럽따', [2]],
  ])('compares the blocks of %s and %s', (spelling, spokenForm, expected) => {
    expect(getChangedBlockIndexes({ spelling, spokenForm })).toEqual(expected);
  });
});
