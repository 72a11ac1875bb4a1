import { describeSoundChange } from './describeSoundChange';
import { explainPronunciation } from './explainPronunciation';

function describeNoun(spelling: string, spokenForm: string) {
  return explainPronunciation({ spelling, spokenForm, pos: 'noun' }).map(describeSoundChange);
}

describe('describeSoundChange', () => {
  it.each([
    ['국물', '궁물', 'Before ㅁ, a final ㄱ is said as ㅇ (ng).'],
    ['학교', '학꾜', 'After a final ㄱ sound, ㄱ is said as the tense ㄲ (kk).'],
    ['옷', '옫', 'At the end of a word, a final ㅅ is said as ㄷ (t).'],
    ['입학', '이팍', 'A final ㅂ and the ㅎ after it merge into the breathy ㅍ (p).'],
    ['읽기', '일끼', 'The ㄱ of ㄺ is silent, but it still turns ㄱ into the tense ㄲ (kk).'],
    ['겉옷', '거돋', 'At the end of the first part of this word, a final ㅌ is said as ㄷ (t).'],
  ])('uses the letters of %s', (spelling, spokenForm, expected) => {
    expect(describeNoun(spelling, spokenForm)).toContain(expected);
  });

  it('names a block as it is spelled, even after an earlier change to it', () => {
    expect(describeNoun('책값', '책깝')).toContain(
      'At the end of a word, the pair ㅄ in 값 is said as just ㅂ (p).',
    );
  });

  it.each([
    ['여권', '여꿘'],
    ['싫증', '실쯩'],
  ])('says that the change in %s must be remembered', (spelling, spokenForm) => {
    expect(describeNoun(spelling, spokenForm)).toEqual([
      expect.stringContaining('must be remembered'),
    ]);
  });
});
