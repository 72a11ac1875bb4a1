import { createBoundaryContext } from '../boundary';
import { applyNasalization } from './applyNasalization';

describe('applyNasalization', () => {
  it('nasalizes a stop before a nasal', () => {
    const context = createBoundaryContext({ spelling: '국물', spokenForm: '궁물', pos: 'noun' }, 1);
    expect(applyNasalization(context.spelled, context)).toEqual({
      cause: 'stopBeforeNasal',
      letters: { final: 'ㅇ' },
    });
  });

  it('nasalizes ㄹ after a nasal', () => {
    const context = createBoundaryContext({ spelling: '정리', spokenForm: '정니', pos: 'noun' }, 1);
    expect(applyNasalization(context.spelled, context)).toEqual({
      cause: 'liquidAfterConsonant',
      letters: { initial: 'ㄴ' },
    });
  });

  it('nasalizes ㄹ after a stop', () => {
    const context = createBoundaryContext({ spelling: '독립', spokenForm: '동닙', pos: 'noun' }, 1);
    expect(applyNasalization(context.spelled, context)).toEqual({
      cause: 'liquidAfterConsonant',
      letters: { initial: 'ㄴ' },
    });
  });

  it('nasalizes the ㄹ of a Sino-Korean suffix after ㄴ', () => {
    const context = createBoundaryContext(
      { spelling: '생산량', spokenForm: '생산냥', pos: 'noun', hanja: '生産量' },
      2,
    );
    expect(applyNasalization(context.spelled, context)).toEqual({
      cause: 'liquidInSuffix',
      letters: { initial: 'ㄴ' },
    });
  });

  it('leaves ㄹ after ㄴ inside a two-block word', () => {
    const context = createBoundaryContext(
      { spelling: '연락', spokenForm: '열락', pos: 'noun', hanja: '連絡' },
      1,
    );
    expect(applyNasalization(context.spelled, context)).toBeNull();
  });

  it('leaves ㄹ after ㄴ in a loanword', () => {
    const context = createBoundaryContext(
      { spelling: '다운로드', spokenForm: '다운노드', pos: 'noun' },
      2,
    );
    expect(applyNasalization(context.spelled, context)).toBeNull();
  });

  it('leaves a stop before a stop', () => {
    const context = createBoundaryContext({ spelling: '학교', spokenForm: '학꾜', pos: 'noun' }, 1);
    expect(applyNasalization(context.spelled, context)).toBeNull();
  });
});
