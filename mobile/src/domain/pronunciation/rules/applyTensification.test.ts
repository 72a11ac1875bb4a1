import { createBoundaryContext } from '../boundary';
import { applyTensification } from './applyTensification';

describe('applyTensification', () => {
  it('tenses after a stop', () => {
    const context = createBoundaryContext({ spelling: '학교', spokenForm: '학꾜', pos: 'noun' }, 1);
    expect(applyTensification(context.spelled, context)).toEqual({
      cause: 'plainAfterStop',
      letters: { initial: 'ㄲ' },
    });
  });

  it('tenses the ending after a verb stem in ㄴ', () => {
    const context = createBoundaryContext({ spelling: '신다', spokenForm: '신따', pos: 'verb' }, 1);
    expect(applyTensification(context.spelled, context)).toEqual({
      cause: 'plainAfterVerbStem',
      letters: { initial: 'ㄸ' },
    });
  });

  it('does not take a noun for a verb stem', () => {
    const context = createBoundaryContext({ spelling: '산새', spokenForm: '산쌔', pos: 'noun' }, 1);
    expect(applyTensification(context.spelled, context)).toEqual({
      cause: 'lexicalTensing',
      letters: { initial: 'ㅆ' },
    });
  });

  it('does not take a noun inside an adjective for its stem', () => {
    const context = createBoundaryContext(
      { spelling: '촌스럽다', spokenForm: '촌쓰럽따', pos: 'adjective' },
      1,
    );
    expect(applyTensification(context.spelled, context)).toEqual({
      cause: 'lexicalTensing',
      letters: { initial: 'ㅆ' },
    });
  });

  it('tenses after the deleted stop of a cluster', () => {
    const context = createBoundaryContext(
      { spelling: '넓다', spokenForm: '널따', pos: 'adjective' },
      1,
    );
    expect(applyTensification({ ...context.spelled, final: 'ㄹ' }, context)).toEqual({
      cause: 'plainAfterDeletedStop',
      letters: { initial: 'ㄸ' },
    });
  });

  it('tenses ㄷ after a Sino-Korean ㄹ', () => {
    const context = createBoundaryContext(
      { spelling: '발달', spokenForm: '발딸', pos: 'noun', hanja: '發達' },
      1,
    );
    expect(applyTensification(context.spelled, context)).toEqual({
      cause: 'plainAfterSinoKoreanLiquid',
      letters: { initial: 'ㄸ' },
    });
  });

  it('does not predict tensing of ㄱ after a Sino-Korean ㄹ', () => {
    const context = createBoundaryContext(
      { spelling: '물가', spokenForm: '물까', pos: 'noun', hanja: '物價' },
      1,
    );
    expect(applyTensification(context.spelled, context)).toEqual({
      cause: 'lexicalTensing',
      letters: { initial: 'ㄲ' },
    });
  });

  it('does not predict tensing after a native ㄹ', () => {
    const context = createBoundaryContext(
      { spelling: '술잔', spokenForm: '술짠', pos: 'noun', hanja: '술盞' },
      1,
    );
    expect(applyTensification(context.spelled, context)).toEqual({
      cause: 'lexicalTensing',
      letters: { initial: 'ㅉ' },
    });
  });

  it('tenses after the adnominal ending ㄹ', () => {
    const context = createBoundaryContext(
      { spelling: '갈수록', spokenForm: '갈쑤록', pos: 'adverb' },
      1,
    );
    expect(applyTensification(context.spelled, context)).toEqual({
      cause: 'plainAfterAdnominalLiquid',
      letters: { initial: 'ㅆ' },
    });
  });

  it('does not predict tensing after a vowel', () => {
    const context = createBoundaryContext(
      { spelling: '여권', spokenForm: '여꿘', pos: 'noun', hanja: '旅券' },
      1,
    );
    expect(applyTensification(context.spelled, context)).toEqual({
      cause: 'lexicalTensing',
      letters: { initial: 'ㄲ' },
    });
  });

  it('waits for the final to be reduced', () => {
    const context = createBoundaryContext({ spelling: '있다', spokenForm: '읻따', pos: 'verb' }, 1);
    expect(applyTensification(context.spelled, context)).toBeNull();
  });
});
