import { getMissedLetters, getTestedLetters } from './missedLetters';

describe('getMissedLetters', () => {
  it.each([
    ['가', '가', ''],
    ['가', '카', 'ㄱ'],
    ['가', '노', 'ㄱㅏ'],
    ['방', '바', 'ㅇ'],
    ['바', '방', ''],
    ['문', '눔', 'ㅁㄴ'],
    ['바다', '보도', 'ㅏ'],
  ])('for %s answered as %s returns "%s"', (expected, answer, letters) => {
    expect(getMissedLetters(expected, answer)).toEqual([...letters]);
  });
});

describe('getTestedLetters', () => {
  const item = { glyph: '가', spokenForm: '가', romanization: 'ga' };

  it('omits a letter that all options share', () => {
    expect(getTestedLetters({ ...item, kind: 'recognise', options: [...'가나다라'] })).toEqual([
      'ㄱ',
    ]);
  });

  it('returns every letter of an assembled block', () => {
    expect(getTestedLetters({ ...item, kind: 'assemble', distractors: ['ㄴ'] })).toEqual([
      'ㄱ',
      'ㅏ',
    ]);
  });
});
