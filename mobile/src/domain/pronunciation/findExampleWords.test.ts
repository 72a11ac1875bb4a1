import { findExampleWords } from './findExampleWords';
import type { PronouncedWord } from './soundChange';

function createNouns(...pairs: [string, string][]): PronouncedWord[] {
  return pairs.map(([spelling, spokenForm]) => ({ spelling, spokenForm, pos: 'noun' }));
}

describe('findExampleWords', () => {
  it('returns the words that show the rule, in order', () => {
    const words = createNouns(
      ['나무', '나무'],
      ['학교', '학꾜'],
      ['국물', '궁물'],
      ['식당', '식땅'],
    );
    expect(findExampleWords(words, 'tensification', 5)).toEqual([words[1], words[3]]);
  });

  it('reads no word after reaching the limit', () => {
    const words = createNouns(['학교', '학꾜'], ['식당', 'invalid']);
    expect(findExampleWords(words, 'tensification', 1)).toEqual([words[0]]);
  });

  it('omits tensing that no rule predicts', () => {
    expect(findExampleWords(createNouns(['여권', '여꿘']), 'tensification', 5)).toEqual([]);
  });

  it('returns one of two homographs', () => {
    const words = createNouns(['식사', '식싸'], ['식사', '식싸']);
    expect(findExampleWords(words, 'tensification', 5)).toHaveLength(1);
  });

  it('finds a rule that applies to the result of another', () => {
    expect(findExampleWords(createNouns(['물약', '물략']), 'lateralization', 5)).toHaveLength(1);
  });
});
