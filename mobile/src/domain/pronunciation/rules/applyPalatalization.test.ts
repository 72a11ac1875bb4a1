import { createBoundaryContext } from '../boundary';
import { applyPalatalization } from './applyPalatalization';

describe('applyPalatalization', () => {
  it('changes ㄷ before 이 to ㅈ', () => {
    const context = createBoundaryContext(
      { spelling: '굳이', spokenForm: '구지', pos: 'adverb' },
      1,
    );
    expect(applyPalatalization(context.spelled, context)).toEqual({
      cause: 'dentalBeforeI',
      letters: { final: '', initial: 'ㅈ' },
    });
  });

  it('changes ㅌ before 이 to ㅊ', () => {
    const context = createBoundaryContext(
      { spelling: '같이', spokenForm: '가치', pos: 'adverb' },
      1,
    );
    expect(applyPalatalization(context.spelled, context)).toEqual({
      cause: 'dentalBeforeI',
      letters: { final: '', initial: 'ㅊ' },
    });
  });

  it('merges ㄷ and 히 into 치', () => {
    const context = createBoundaryContext(
      { spelling: '닫히다', spokenForm: '다치다', pos: 'verb' },
      1,
    );
    expect(applyPalatalization(context.spelled, context)).toEqual({
      cause: 'dentalBeforeHi',
      letters: { final: '', initial: 'ㅊ' },
    });
  });

  it('leaves ㅌ before another vowel', () => {
    const context = createBoundaryContext(
      { spelling: '같은', spokenForm: '가튼', pos: 'adjective' },
      1,
    );
    expect(applyPalatalization(context.spelled, context)).toBeNull();
  });

  it('leaves a ㄷ that comes from neutralization', () => {
    const context = createBoundaryContext(
      { spelling: '첫인상', spokenForm: '처딘상', pos: 'noun' },
      1,
    );
    expect(applyPalatalization({ ...context.spelled, final: 'ㄷ' }, context)).toBeNull();
  });
});
