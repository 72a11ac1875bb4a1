import { composeSyllable, decomposeSyllable, FINALS } from '@/domain/hangul/syllable';

import { pronounceBlock } from './pronounceBlock';

describe('pronounceBlock', () => {
  it.each([
    ['한', '한', 'han'],
    ['뷁', '붹', 'bwek'],
    ['꽃', '꼳', 'kkot'],
    ['삶', '삼', 'sam'],
    ['많', '만', 'man'],
    ['싫', '실', 'sil'],
    ['희', '히', 'hui'],
    ['져', '저', 'jyeo'],
    ['의', '의', 'ui'],
    ['계', '계', 'gye'],
  ])('says %s as %s and romanizes it as %s', (spelling, spokenForm, romanization) => {
    expect(pronounceBlock(spelling)).toEqual({ spelling, spokenForm, romanization });
  });

  it('reduces the 27 finals to the seven final sounds', () => {
    const spokenFinals = FINALS.slice(1)
      .map((final) => pronounceBlock(composeSyllable({ initial: 'ㄱ', vowel: 'ㅏ', final })))
      .map(({ spokenForm }) => decomposeSyllable(spokenForm).final);
    expect(new Set(spokenFinals)).toEqual(new Set('ㄱㄴㄷㄹㅁㅂㅇ'));
  });
});
