import { romanizeWord } from './romanizeWord';

function romanizeNoun(spelling: string, spokenForm: string) {
  return romanizeWord({ spelling, spokenForm, pos: 'noun' });
}

// The place names are examples of the standard, 국어의 로마자 표기법.
describe('romanizeWord', () => {
  it.each([
    ['백암', '배감', 'baegam'],
    ['월곶', '월곧', 'wolgot'],
    ['국물', '궁물', 'gungmul'],
    ['왕십리', '왕심니', 'wangsimni'],
    ['학여울', '항녀울', 'hangnyeoul'],
    ['해돋이', '해도지', 'haedoji'],
  ])('writes the spoken consonants of %s', (spelling, spokenForm, expected) => {
    expect(romanizeNoun(spelling, spokenForm)).toBe(expected);
  });

  it.each([
    ['설악', '서락', 'seorak'],
    ['칠곡', '칠곡', 'chilgok'],
    ['신라', '실라', 'silla'],
    ['알약', '알략', 'allyak'],
  ])('writes the ㄹ of %s by its position', (spelling, spokenForm, expected) => {
    expect(romanizeNoun(spelling, spokenForm)).toBe(expected);
  });

  it.each([
    ['학교', '학꾜', 'hakgyo'],
    ['울산', '울싼', 'ulsan'],
    ['값이', '갑씨', 'gapsi'],
  ])('does not write the tensing in %s', (spelling, spokenForm, expected) => {
    expect(romanizeNoun(spelling, spokenForm)).toBe(expected);
  });

  it.each([
    ['벚꽃', '벋꼳', 'beotkkot'],
    ['떡볶이', '떡뽀끼', 'tteokbokki'],
  ])('writes a tense letter that %s is spelled with', (spelling, spokenForm, expected) => {
    expect(romanizeNoun(spelling, spokenForm)).toBe(expected);
  });

  it.each([
    ['희망', '히망', 'huimang'],
    ['시계', '시게', 'sigye'],
  ])('writes the spelled vowels of %s', (spelling, spokenForm, expected) => {
    expect(romanizeNoun(spelling, spokenForm)).toBe(expected);
  });

  it.each([
    ['축하', '추카', 'chukha'],
    ['집현전', '지편전', 'jiphyeonjeon'],
    ['맏형', '마텽', 'mathyeong'],
  ])('keeps the ㅎ of the noun %s', (spelling, spokenForm, expected) => {
    expect(romanizeNoun(spelling, spokenForm)).toBe(expected);
  });

  it.each([
    ['좋다', '조타', 'jota'],
    ['굳히다', '구치다', 'guchida'],
    ['못하다', '모타다', 'motada'],
    ['도착하다', '도차카다', 'dochakada'],
  ])('merges the ㅎ of the verb or adjective %s', (spelling, spokenForm, expected) => {
    expect(romanizeWord({ spelling, spokenForm, pos: 'verb' })).toBe(expected);
  });

  it('keeps the ㅎ of the noun inside a 하다 verb', () => {
    expect(romanizeWord({ spelling: '입학하다', spokenForm: '이파카다', pos: 'verb' })).toBe(
      'iphakada',
    );
  });

  it.each(['새뼐', '샏뼐'])('writes the sai-siot of 샛별 when it is spoken as %s', (spokenForm) => {
    expect(romanizeNoun('샛별', spokenForm)).toBe('saetbyeol');
  });

  it('omits the hyphen of an affix', () => {
    expect(romanizeWord({ spelling: '-님', spokenForm: '님', pos: 'suffix' })).toBe('nim');
  });

  it('rejects a spoken form of another length', () => {
    expect(() => romanizeNoun('학교', '학')).toThrow(RangeError);
  });

  it('rejects a spoken form with a final that is never pronounced', () => {
    expect(() => romanizeNoun('인터넷', '인터넷')).toThrow(RangeError);
  });
});
