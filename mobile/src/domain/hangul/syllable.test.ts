import fc from 'fast-check';

import { syllableArbitrary } from '../../../test/arbitraries';
import { composeSyllable, decomposeSyllable, isSyllable, splitSyllables } from './syllable';

describe('decomposeSyllable', () => {
  it.each([
    ['가', 'ㄱ', 'ㅏ', ''],
    ['닭', 'ㄷ', 'ㅏ', 'ㄺ'],
    ['왔', 'ㅇ', 'ㅘ', 'ㅆ'],
    ['힣', 'ㅎ', 'ㅣ', 'ㅎ'],
  ])('splits %s into its letters', (block, initial, vowel, final) => {
    expect(decomposeSyllable(block)).toEqual({ initial, vowel, final });
  });

  it.each(['', 'a', 'ㄱ', '가나', '\ud7a4'])('rejects "%s"', (text) => {
    expect(() => decomposeSyllable(text)).toThrow(RangeError);
  });

  it('agrees with Unicode on the initial and the vowel', () => {
    fc.assert(
      fc.property(syllableArbitrary, (block) => {
        const { initial, vowel } = decomposeSyllable(block);
        expect((initial + vowel).normalize('NFKD')).toBe(block.normalize('NFD').slice(0, 2));
      }),
    );
  });
});

describe('composeSyllable', () => {
  it('inverts decomposeSyllable', () => {
    fc.assert(
      fc.property(syllableArbitrary, (block) => {
        expect(composeSyllable(decomposeSyllable(block))).toBe(block);
      }),
    );
  });

  it('rejects a consonant that cannot be a final', () => {
    expect(() => composeSyllable({ initial: 'ㄱ', vowel: 'ㅏ', final: 'ㄸ' })).toThrow(RangeError);
  });
});

describe('isSyllable', () => {
  it('accepts a precomposed block', () => {
    expect(isSyllable('한')).toBe(true);
  });

  it.each(['', 'ㅎ', '한국', '-'])('rejects "%s"', (text) => {
    expect(isSyllable(text)).toBe(false);
  });
});

describe('splitSyllables', () => {
  it('omits the hyphen of an affix', () => {
    expect(splitSyllables('-스럽다')).toEqual(['스', '럽', '다']);
  });
});
