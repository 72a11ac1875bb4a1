import { createBoundaryContext } from '../boundary';
import { applyClusterSimplification } from './applyClusterSimplification';

describe('applyClusterSimplification', () => {
  it('keeps the first consonant of ㅄ', () => {
    const context = createBoundaryContext({ spelling: '값', spokenForm: '갑', pos: 'noun' }, 1);
    expect(applyClusterSimplification(context.spelled, context)).toEqual({
      cause: 'clusterInCoda',
      letters: { final: 'ㅂ' },
    });
  });

  it('keeps the second consonant of ㄺ', () => {
    const context = createBoundaryContext({ spelling: '읽다', spokenForm: '익따', pos: 'verb' }, 1);
    expect(applyClusterSimplification(context.spelled, context)).toEqual({
      cause: 'clusterInCoda',
      letters: { final: 'ㄱ' },
    });
  });

  it('keeps the ㄹ of a stem in ㄺ before ㄱ', () => {
    const context = createBoundaryContext({ spelling: '읽기', spokenForm: '일끼', pos: 'noun' }, 1);
    expect(applyClusterSimplification(context.spelled, context)).toEqual({
      cause: 'clusterInCoda',
      letters: { final: 'ㄹ' },
    });
  });

  it('keeps the ㄱ of a noun in ㄺ before ㄱ', () => {
    const context = createBoundaryContext(
      { spelling: '닭고기', spokenForm: '닥꼬기', pos: 'noun' },
      1,
    );
    expect(applyClusterSimplification(context.spelled, context)).toEqual({
      cause: 'clusterInCoda',
      letters: { final: 'ㄱ' },
    });
  });

  it('keeps the ㄹ of ㄼ', () => {
    const context = createBoundaryContext(
      { spelling: '넓다', spokenForm: '널따', pos: 'adjective' },
      1,
    );
    expect(applyClusterSimplification(context.spelled, context)).toEqual({
      cause: 'clusterInCoda',
      letters: { final: 'ㄹ' },
    });
  });

  it('keeps the ㅂ of the stem 밟', () => {
    const context = createBoundaryContext({ spelling: '밟다', spokenForm: '밥따', pos: 'verb' }, 1);
    expect(applyClusterSimplification(context.spelled, context)).toEqual({
      cause: 'clusterInCoda',
      letters: { final: 'ㅂ' },
    });
  });

  it('keeps the ㅂ of 넓 in 넓적하다', () => {
    const context = createBoundaryContext(
      { spelling: '넓적하다', spokenForm: '넙쩌카다', pos: 'adjective' },
      1,
    );
    expect(applyClusterSimplification(context.spelled, context)).toEqual({
      cause: 'clusterInCoda',
      letters: { final: 'ㅂ' },
    });
  });

  it('leaves a cluster with ㅎ', () => {
    const context = createBoundaryContext(
      { spelling: '많다', spokenForm: '만타', pos: 'adjective' },
      1,
    );
    expect(applyClusterSimplification(context.spelled, context)).toBeNull();
  });
});
