import { createBoundaryContext } from '../boundary';
import { applyMonophthongization } from './applyMonophthongization';

describe('applyMonophthongization', () => {
  it('changes ㅢ after a consonant', () => {
    const context = createBoundaryContext({ spelling: '희망', spokenForm: '히망', pos: 'noun' }, 0);
    expect(applyMonophthongization(context.spelled, context)).toEqual({
      cause: 'uiAfterConsonant',
      letters: { vowel: 'ㅣ' },
    });
  });

  it('changes 의 after the first block', () => {
    const context = createBoundaryContext({ spelling: '주의', spokenForm: '주이', pos: 'noun' }, 1);
    expect(applyMonophthongization(context.spelled, context)).toEqual({
      cause: 'uiAfterFirstBlock',
      letters: { vowel: 'ㅣ' },
    });
  });

  it('leaves 의 at the start of a word', () => {
    const context = createBoundaryContext({ spelling: '의사', spokenForm: '의사', pos: 'noun' }, 0);
    expect(applyMonophthongization(context.spelled, context)).toBeNull();
  });

  it('changes ㅕ after ㅈ', () => {
    const context = createBoundaryContext(
      { spelling: '가져오다', spokenForm: '가저오다', pos: 'verb' },
      1,
    );
    expect(applyMonophthongization(context.spelled, context)).toEqual({
      cause: 'yeoAfterPalatal',
      letters: { vowel: 'ㅓ' },
    });
  });

  it('changes ㅖ after a consonant', () => {
    const context = createBoundaryContext({ spelling: '시계', spokenForm: '시게', pos: 'noun' }, 1);
    expect(applyMonophthongization(context.spelled, context)).toEqual({
      cause: 'yeAfterConsonant',
      letters: { vowel: 'ㅔ' },
    });
  });

  it('leaves 례', () => {
    const context = createBoundaryContext({ spelling: '차례', spokenForm: '차례', pos: 'noun' }, 1);
    expect(applyMonophthongization(context.spelled, context)).toBeNull();
  });
});
