import { getSegments } from './getSegments';

function getPhonemes(spokenForm: string) {
  return getSegments(spokenForm).map(({ phonemes }) => phonemes);
}

describe('getSegments', () => {
  it('voices a plain stop only inside a word', () => {
    expect(getPhonemes('고기')).toEqual(["k'o|g'i"]);
  });

  it('gives 사 and 싸 different phonemes', () => {
    expect(getPhonemes('사')).not.toEqual(getPhonemes('싸'));
  });

  it('palatalizes ㅆ before ㅣ', () => {
    expect(getPhonemes('씨')).toEqual(["S;:'i"]);
  });

  it.each(['아빠', '기차'])('raises the pitch at the second syllable of %s', (spokenForm) => {
    expect(getSegments(spokenForm).map(({ pitchLevel }) => pitchLevel)).toEqual(['low', 'high']);
  });

  it('marks a segment that ends in a stop', () => {
    expect(getSegments('학꾜').map(({ hasFinalStop }) => hasFinalStop)).toEqual([true, false]);
  });

  it('rejects a final that no spoken form has', () => {
    expect(() => getSegments('옷')).toThrow('letter "ㅅ" has no phonemes');
  });
});
